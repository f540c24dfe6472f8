import {defineWorkerTask} from '../platform/workers/workerTask.ts';

export default defineWorkerTask(
  import.meta.url,
  async () => (await import('./previewImport.ts')).previewImport,
);
