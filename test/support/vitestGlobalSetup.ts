import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databaseAdmin.ts';

export default async function setUpDatabase(project) {
  const databaseUrl = await createTemporaryDatabase();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
