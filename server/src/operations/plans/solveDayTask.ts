import {solveDay} from '@tramo/domain';
import {defineWorkerTask} from '../../platform/workers/workerTask.ts';

export default defineWorkerTask(
  import.meta.url,
  () => Promise.resolve(solveDay),
  'planning',
);
