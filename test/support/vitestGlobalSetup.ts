import {
  createTemporaryDatabase,
  dropDatabase,
  runWithPool,
} from '../../dev/server/databaseAdmin.ts';

export default async function setUpDatabase(project) {
  const databaseUrl = await createTemporaryDatabase();
  // The database is dropped after the run, so a commit need not wait for the disk.
  await runWithPool(databaseUrl, pool =>
    pool.query(
      `ALTER DATABASE ${new URL(databaseUrl).pathname.slice(1)} SET synchronous_commit = off`,
    ),
  );
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
