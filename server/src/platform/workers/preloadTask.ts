import type {WorkerPool} from './createWorkerPool.ts';
import {defineWorkerTask} from './workerTask.ts';

/** @public The worker imports it by name. */
export async function loadModule(moduleUrl: string): Promise<void> {
  await import(moduleUrl);
}

/** Loads a task's libraries into the ready worker, so that its first request does not wait for them. */
export function preloadTask(
  workerPool: WorkerPool,
  {moduleUrl}: {moduleUrl: string},
): Promise<void> {
  return workerPool.runTask(
    defineWorkerTask(import.meta.url, loadModule),
    moduleUrl,
  );
}
