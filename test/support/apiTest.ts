import {inject, test as baseTest} from 'vitest';
import {startRealServer} from './startRealServer.ts';
import {createTestCompany} from './testCompany.ts';

// Vitest sets a worker's fixture up again for each file that extends `test`.
let workerServer;

/** Gives a test the real `server`, and a new `company` of its own. */
export const test = baseTest
  .extend('sharedServer', {scope: 'worker'}, async ({}, {onCleanup}) => {
    if (!workerServer) {
      workerServer = await startRealServer({
        databaseUrl: inject('databaseUrl'),
      });
      onCleanup(workerServer.stopServer);
    }
    return workerServer;
  })
  .extend('server', ({sharedServer}, {onCleanup}) => {
    onCleanup(sharedServer.resetTime);
    return sharedServer;
  })
  .extend('company', ({server}) => createTestCompany(server));
