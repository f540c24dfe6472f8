import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import type {BackgroundTask} from '@/shared/device/system';

const TASK_NAME = 'sync-driver';
/** The shortest interval that Android allows. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope in the entry point: the system can start the app for the task alone, without React. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTask: BackgroundTask = {
  setIsScheduled: isScheduled =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES})
      : unregisterTaskAsync(TASK_NAME),
};
