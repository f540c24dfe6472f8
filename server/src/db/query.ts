import {getElement, type Page} from '@tramo/domain';
import type pg from 'pg';

export type Database = pg.Pool | pg.PoolClient;

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

/** Runs a statement and returns its rows with camelCase keys. */
export async function queryRows<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const {fields, rows} = await db.query<unknown[]>({
    text,
    values,
    rowMode: 'array',
  });
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(
    row =>
      Object.fromEntries(keys.map((key, index) => [key, row[index]])) as Row,
  );
}

export async function queryOptionalRow<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, text, values);
  return row;
}

/** Runs a statement that always returns a row, such as an aggregate or `INSERT ... RETURNING`. */
export async function queryRow<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row> {
  return getElement(await queryRows<Row>(db, text, values), 0);
}

export async function executeStatement(
  db: Database,
  text: string,
  values: unknown[],
): Promise<void> {
  await queryRows(db, text, values);
}

/** Returns one array per key, as the parameters of an `unnest` statement. */
export function extractColumns<Row>(
  rows: readonly Row[],
  keys: (keyof Row)[],
): unknown[][] {
  return keys.map(key => rows.map(row => row[key]));
}

/** Builds a page from rows that were selected with `LIMIT limit + 1`. */
export function createPage<Item extends {id: string}>(
  rows: Item[],
  limit: number,
): Page<Item> {
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? getElement(rows, limit - 1).id : null,
  };
}
