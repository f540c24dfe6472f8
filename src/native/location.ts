import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationFailure, LocationService} from '@/shared/device/location';
import {checkLocationPermission} from './permissions';

const MAX_CACHE_AGE_MS = 5000;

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

/**
 * iOS ignores `maximumAge`, and dates a fix by the phone's clock. Android applies `maximumAge`,
 * and can date a fix by the satellites' clock, which a comparison with the phone's would misjudge.
 */
function isOutdated(timestamp: number): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_CACHE_AGE_MS;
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
      ({coords, timestamp}) => {
        if (!isOutdated(timestamp)) {
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          });
        }
      },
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
        maximumAge: MAX_CACHE_AGE_MS,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
