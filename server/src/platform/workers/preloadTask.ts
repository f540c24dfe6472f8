import {defineWorkerTask, loadTaskImplementation} from './workerTask.ts';

/** Loads another task's implementation into the ready worker, so that its first request does not wait for it. */
async function preloadImplementation(moduleUrl: string): Promise<void> {
  await loadTaskImplementation(moduleUrl);
}

export default defineWorkerTask(import.meta.url, () =>
  Promise.resolve(preloadImplementation),
);
