import {runScript} from '@tramo/server/app/cli/script.ts';
import {dropDatabase} from './databaseAdmin.ts';
import {readDevSettings} from './devSettings.ts';
import {
  inspectDatabase,
  prepareSampleDatabase,
} from './seed/prepareSampleDatabase.ts';

runScript(async () => {
  const settings = readDevSettings();
  if ((await inspectDatabase(settings.DATABASE_URL)) === 'foreign') {
    throw new Error(
      'DATABASE_URL names a database that holds companies but not the sample one; it was not dropped',
    );
  }
  await dropDatabase(settings.DATABASE_URL);
  await prepareSampleDatabase(settings);
});
