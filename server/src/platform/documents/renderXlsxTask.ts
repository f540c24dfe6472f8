import {defineWorkerTask} from '../workers/workerTask.ts';

export default defineWorkerTask(
  import.meta.url,
  async () => (await import('./renderXlsx.ts')).renderXlsx,
);
