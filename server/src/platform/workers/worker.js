import {register} from 'tsx/esm/api';

// This entry point is JavaScript, because a worker thread does not inherit the TypeScript loader.
register();

const {runWorkerRequest} = await import('./runWorkerRequest.ts');
export default runWorkerRequest;
