import {parseArgs} from 'node:util';
import {runScript} from '@tramo/server/app/cli/script.ts';
import {dropDatabase, prepareDatabase} from './databaseAdmin.ts';
import {readDevSettings} from './devSettings.ts';
import {inspectDatabase, seedEmptyDatabase} from './seed/seedEmptyDatabase.ts';

runScript(async () => {
  const {values} = parseArgs({options: {'no-seed': {type: 'boolean'}}});
  const settings = readDevSettings();
  if ((await inspectDatabase(settings.DATABASE_URL)) === 'foreign') {
    throw new Error(
      'DATABASE_URL names a database that holds companies but not the sample one; it was not dropped',
    );
  }
  await dropDatabase(settings.DATABASE_URL);
  await prepareDatabase(settings.DATABASE_URL);
  if (!values['no-seed']) {
    await seedEmptyDatabase(settings);
  }
});
