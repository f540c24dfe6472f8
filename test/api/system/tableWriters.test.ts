import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {groupBy} from '@tramo/domain';
import {expect, test} from 'vitest';

const SOURCE_DIRECTORY = 'server/src';
const WRITE_STATEMENT = /\b(?:INSERT INTO|UPDATE|DELETE FROM) ([a-z_]+)/g;

function listWrites(fileName) {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const [moduleName] = fileName.split(path.sep);
  return [...source.matchAll(WRITE_STATEMENT)].map(([, table]) => ({
    table,
    moduleName,
  }));
}

test('each table is written by one module', () => {
  const writes = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('Queries.ts'))
    .flatMap(listWrites);

  expect(writes).toContainEqual({table: 'shipments', moduleName: 'shipments'});
  for (const [table, tableWrites] of groupBy(writes, write => write.table)) {
    expect(
      [...new Set(tableWrites.map(write => write.moduleName))],
      table,
    ).toHaveLength(1);
  }
});
