import {hash} from 'node:crypto';
import {getElement, type Page} from '@tramo/domain';
import type pg from 'pg';

export type Database = pg.Pool | pg.PoolClient;

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

/**
 * PostgreSQL estimates one row for a company that its statistics have not seen. It then reads the company
 * through any index and joins quadratically. It cannot see the value of a subquery, so it plans for the
 * largest company instead, and that plan serves every company.
 */
function hideCompanyFromPlanner(text: string): string {
  return text.replace(
    /\bcompany_id = (?<parameter>\$\d+)/g,
    'company_id = (SELECT $<parameter>::uuid)',
  );
}

async function sendQuery<Row>(
  db: Database,
  query: pg.QueryConfig,
): Promise<Row[]> {
  const {fields, rows} = await db.query<unknown[]>({
    ...query,
    text: hideCompanyFromPlanner(query.text),
    rowMode: 'array',
  });
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

/** Runs a statement and returns its rows with camelCase keys. Each connection prepares a given `text` once. */
export function queryRows<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return sendQuery(db, {name: hash('sha1', text), text, values});
}

/** Like `queryRows`, for a statement whose best plan depends on its values, such as a search. */
export function queryRowsUnprepared<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return sendQuery(db, {text, values});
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
