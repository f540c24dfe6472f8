import {readFile} from 'node:fs/promises';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databaseAdmin.ts';
import {RELEASE_DIRECTORY} from './releaseFixture.ts';
import {startRealServer} from './startRealServer.ts';

/** Restores the release's database and media, runs `releaseSql`, applies the later migrations, and starts a server. */
export async function startUpgradedServer(releaseSql = '') {
  const dump = await readFile(`${RELEASE_DIRECTORY}/database.sql`, 'utf8');
  const databaseUrl = await createTemporaryDatabase(
    `${dump} RESET search_path; ${releaseSql}`,
  );
  const server = await startRealServer({
    databaseUrl,
    initialMediaDirectory: `${RELEASE_DIRECTORY}/media`,
  });
  // The stored access tokens expire 10 minutes after the test clock's start, so this server's clock starts there.
  server.shiftTime(-performance.now());
  return {
    ...server,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}
