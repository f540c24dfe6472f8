import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import type {LocationFailure, LocationService} from '@/shared/device/location';
import {checkLocationPermission} from './permissions';

/**
 * POSITION_UNAVAILABLE also reports a weak signal, so only Android's message shows that location is off.
 * iOS reports that as a denied permission.
 */
const SERVICES_OFF_MESSAGE =
  /FusedLocationProvider\/settings|No location provider available/;

function classifyFailure(error: GeolocationError): LocationFailure | null {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  return SERVICES_OFF_MESSAGE.test(error.message) ? 'services_off' : null;
}

export const location: LocationService = {
  checkPermission: checkLocationPermission,
  watchPosition(onFix, onFailure) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      ({coords, timestamp}) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        }),
      error => {
        const failure = classifyFailure(error);
        if (failure) {
          onFailure(failure);
        }
      },
      // Android's defaults accept a cached, low-accuracy fix, such as the previous stop's.
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 1000,
        maximumAge: 5000,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
