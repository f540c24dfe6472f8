import {defineWorkerTask} from '@tramo/server/platform/workers/workerTask.ts';

/** Sets `startFlag[0]` first, in memory that the test shares. */
function blockThread({durationMs, startFlag}) {
  Atomics.store(startFlag, 0, 1);
  return Atomics.wait(startFlag, 0, 1, durationMs);
}

export default defineWorkerTask(import.meta.url, () =>
  Promise.resolve(blockThread),
);
