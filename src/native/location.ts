import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import type {LocationFailure, LocationService} from '@/shared/device/location';

function classifyFailure(error: GeolocationError): LocationFailure {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'denied';
    case error.POSITION_UNAVAILABLE:
      return 'services_off';
    default:
      return 'no_fix';
  }
}

export const location: LocationService = {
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
      error => onFailure(classifyFailure(error)),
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
