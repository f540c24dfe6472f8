import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';

/** Nothing deletes their rows, so a reference to them needs no index. */
const PERMANENT_TABLES = ['companies', 'proofs'];

/** An index serves a foreign key when its first column, `company_id` aside, is the key's. */
const SELECT_UNINDEXED_KEYS = `
  SELECT conrelid::regclass || '.' || key_column.attname AS name
  FROM pg_constraint
  JOIN pg_attribute AS key_column ON attrelid = conrelid AND attnum = conkey[cardinality(conkey)]
  WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND confrelid <> ALL($1::regclass[])
    AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid
        AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', key_column.attname))
        AND key_column.attname = coalesce(
          nullif(pg_get_indexdef(indexrelid, 1, true), 'company_id'), pg_get_indexdef(indexrelid, 2, true)))
  ORDER BY name`;

test('every foreign key that a delete must check has an index', async ({
  server,
}) => {
  const {rows} = await server.dependencies.pool.query(SELECT_UNINDEXED_KEYS, [
    PERMANENT_TABLES,
  ]);

  expect(rows.map(row => row.name)).toEqual([]);
});
