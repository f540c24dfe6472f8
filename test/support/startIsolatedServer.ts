import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databaseAdmin.ts';
import {startRealServer} from './startRealServer.ts';

/** Starts the real server on a database of its own, which `stopServer` drops. `sqlDump` runs before the migrations. */
export async function startIsolatedServer({sqlDump, ...options} = {}) {
  const databaseUrl = await createTemporaryDatabase(sqlDump);
  const server = await startRealServer({databaseUrl, ...options});
  return {
    ...server,
    databaseUrl,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}
