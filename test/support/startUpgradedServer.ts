import {readFile} from 'node:fs/promises';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databaseAdmin.ts';
import {RELEASE_DIRECTORY} from './releaseFixture.ts';
import {startRealServer} from './startRealServer.ts';

/** Restores the release's database and media, applies the later migrations, and starts a server on them. */
export async function startUpgradedServer() {
  const databaseUrl = await createTemporaryDatabase(
    await readFile(`${RELEASE_DIRECTORY}/database.sql`, 'utf8'),
  );
  const server = await startRealServer({
    databaseUrl,
    initialMediaDirectory: `${RELEASE_DIRECTORY}/media`,
  });
  return {
    ...server,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}
