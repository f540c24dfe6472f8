import {inject, test as baseTest} from 'vitest';
import {startRealServer} from './startRealServer.ts';
import {createTestCompany} from './testCompany.ts';

/** Gives a test the real `server`, and a new `company` of its own. */
export const test = baseTest
  .extend('sharedServer', {scope: 'worker'}, async ({}, {onCleanup}) => {
    const server = await startRealServer({databaseUrl: inject('databaseUrl')});
    onCleanup(server.stopServer);
    return server;
  })
  .extend('server', ({sharedServer}, {onCleanup}) => {
    onCleanup(sharedServer.resetTime);
    return sharedServer;
  })
  .extend('company', ({server}) => createTestCompany(server));
