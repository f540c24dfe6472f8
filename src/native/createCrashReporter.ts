import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '@/shared/device/system';
import {redactError} from './redactError';

/** Reports nothing in a build without Firebase files, nor in a debug build, where collection is disabled. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return {reportError: () => undefined};
  }

  // getCrashlytics() has installed a global handler that would send the error's message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );
  return {reportError: error => recordError(crashlytics, redactError(error))};
}
