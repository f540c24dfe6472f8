import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './createCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsHandler = jest.fn();
let globalHandler;

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{}]);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: true});
  globalHandler = crashlyticsHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => (globalHandler = handler),
  };
});

function getRecordedError(thrownValue) {
  createCrashReporter().reportError(thrownValue);
  return recordError.mock.lastCall[1];
}

test('a build without Firebase files never starts Crashlytics', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().reportError(new Error());

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a debug build keeps the original global handler', () => {
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: false});

  createCrashReporter();

  expect(globalHandler).toBe(crashlyticsHandler);
});

test('an uncaught error reaches Crashlytics with its name as the message', () => {
  createCrashReporter();

  globalHandler(new TypeError('Ana Rivera'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test.each(['Ana Rivera', 'Ana Rivera\n    at Calle Luna 10:30:00'])(
  'the reported stack keeps its frames and omits the message %j',
  message => {
    const frame = '    at StopCard (address at index.android.bundle:1:2048)';
    const error = new TypeError(message);
    error.stack = `TypeError: ${message}\n${frame}`;

    expect(getRecordedError(error).stack).toBe(`TypeError\n${frame}`);
  },
);

test('a thrown string is reported by its type', () => {
  expect(getRecordedError('Ana Rivera').message).toBe(
    'A value of type string was thrown',
  );
});
