import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createCompany} from '@tramo/server/companies/createCompany.ts';
import {startLocalServer} from '../../dev/server/startLocalServer.ts';

/** Starts the real server with a temporary media directory. */
export async function startRealServer(options) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tramo-media-'));
  const server = await startLocalServer({mediaDirectory, ...options});
  return {
    ...server,
    createCompany: (company, admin) =>
      createCompany(server.dependencies.pool, company, admin),
    async stopServer() {
      await server.stopServer();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
