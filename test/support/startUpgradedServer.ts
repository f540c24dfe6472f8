import {readFile} from 'node:fs/promises';
import {RELEASE_DIRECTORY} from './releaseFixture.ts';
import {startIsolatedServer} from './startIsolatedServer.ts';

/** Restores the release's database and media, runs `releaseSql`, applies the later migrations, and starts a server. */
export async function startUpgradedServer(releaseSql = '') {
  const dump = await readFile(`${RELEASE_DIRECTORY}/database.sql`, 'utf8');
  const server = await startIsolatedServer({
    sqlDump: `${dump} RESET search_path; ${releaseSql}`,
    initialMediaDirectory: `${RELEASE_DIRECTORY}/media`,
  });
  // The stored access tokens expire 10 minutes after the test clock's start, so this server's clock starts there.
  server.shiftTime(-performance.now());
  return server;
}
