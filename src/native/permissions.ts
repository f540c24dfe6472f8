import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationPermission, Permissions} from '@/shared/device/location';

async function requestAndroidLocation(): Promise<LocationPermission> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'denied';
}

async function requestIosLocation(): Promise<LocationPermission> {
  if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted') {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === 'granted' ? 'granted' : 'denied';
  },
  requestLocation:
    Platform.OS === 'ios' ? requestIosLocation : requestAndroidLocation,
  openSettings: () => openSettings('application'),
};
