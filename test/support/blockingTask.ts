import {defineWorkerTask} from '@tramo/server/platform/workers/workerTask.ts';

/** Blocks its thread for `durationMs`. It sets `startFlag[0]` first, in memory that the test shares. */
export default defineWorkerTask(import.meta.url, ({durationMs, startFlag}) => {
  Atomics.store(startFlag, 0, 1);
  return Atomics.wait(startFlag, 0, 1, durationMs);
});
