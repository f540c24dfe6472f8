import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
} from 'react-native-permissions';
import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'blocked', 'denied'],
])(
  'on Android, fine location %s and coarse location %s is %s',
  async (fineStatus, coarseStatus, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkMultiple.mockResolvedValue({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(await location.checkPermission()).toBe(expectedPermission);
  },
);

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['blocked', 'full', 'denied'],
])(
  'on iOS, location %s with %s accuracy is %s',
  async (status, accuracy, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    checkMultiple.mockResolvedValue({
      [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: status,
    });
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await location.checkPermission()).toBe(expectedPermission);
  },
);

test.each([
  [1, 'User denied access to location services.', ['denied']],
  [
    2,
    'Location not available (FusedLocationProvider/settings).',
    ['services_off'],
  ],
  [2, 'No location provider available.', ['services_off']],
  [2, 'Location not available (FusedLocationProvider).', []],
])(
  'error %i, "%s", reports the failures %j',
  (code, message, expectedFailures) => {
    const failures = [];
    location.watchPosition(jest.fn(), failure => failures.push(failure));
    const [, emitError] = Geolocation.watchPosition.mock.lastCall;

    emitError({code, message, PERMISSION_DENIED: 1});

    expect(failures).toEqual(expectedFailures);
  },
);

test.each([
  ['iOS ignores a fix that was cached 30 s ago', 'ios', 0],
  ['Android accepts a fix on a phone whose clock is 30 s fast', 'android', 1],
])('%s', (_name, platform, expectedFixCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onFix = jest.fn();
  location.watchPosition(onFix, jest.fn());
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;

  emitPosition({coords: {}, timestamp: Date.now() - 30_000});

  expect(onFix).toHaveBeenCalledTimes(expectedFixCount);
});
