import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationPermission, Permissions} from '@/shared/device/location';

async function readAndroidLocation(
  getStatuses: typeof checkMultiple,
): Promise<LocationPermission> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  const statuses = await getStatuses([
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

async function readIosLocation(
  getStatuses: typeof checkMultiple,
): Promise<LocationPermission> {
  const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
  const statuses = await getStatuses([LOCATION_WHEN_IN_USE]);
  if (statuses[LOCATION_WHEN_IN_USE] !== 'granted') {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

function readLocationPermission(
  getStatuses: typeof checkMultiple,
): Promise<LocationPermission> {
  return Platform.OS === 'ios'
    ? readIosLocation(getStatuses)
    : readAndroidLocation(getStatuses);
}

export function checkLocationPermission(): Promise<LocationPermission> {
  return readLocationPermission(checkMultiple);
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
  requestLocation: () => readLocationPermission(requestMultiple),
  openSettings: () => openSettings('application'),
};
