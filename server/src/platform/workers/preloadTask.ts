import {defineWorkerTask} from './workerTask.ts';

/** Loads another task's module into the ready worker, so that its first request does not wait for it. */
export default defineWorkerTask(import.meta.url, async (moduleUrl: string) => {
  await import(moduleUrl);
});
