import type {
  ActivityEntry,
  ActivityQuery,
  ActivityRecordType,
  NewActivityEntry,
  Page,
  RecordState,
} from '@tramo/domain';
import type {CompanyScope, TimedScope} from '../../platform/context.ts';
import {
  convertToCamelCase,
  createPage,
  executeStatement,
  queryFilteredRows,
  queryRows,
  serializeRows,
} from '../../platform/db/query.ts';

export interface ActivityScope extends TimedScope {
  /** Null in a script. */
  actor: {id: string} | null;
}

/** Each value is SQL. */
interface TrackedTable {
  table: string;
  name: string;
  companyColumn?: string;
  keyColumn?: string;
  rate?: string;
}

const PARTY_NAME = `coalesce(
  (SELECT name FROM clients WHERE company_id = $1 AND id = party_id),
  (SELECT name FROM users WHERE company_id = $1 AND id = party_id))`;

const TERMS_CURRENCY = `coalesce(
  (SELECT currency FROM rates WHERE company_id = $1 AND party_id = party_terms.party_id LIMIT 1),
  (SELECT currency FROM companies WHERE id = $1))`;

const TRACKED_TABLES: Record<ActivityRecordType, TrackedTable> = {
  company: {table: 'companies', name: 'name', companyColumn: 'id'},
  user: {table: 'users', name: 'name'},
  client: {table: 'clients', name: 'name'},
  zone: {table: 'zones', name: 'name'},
  instruction: {table: 'instructions', name: 'label'},
  failureReason: {table: 'failure_reasons', name: 'label'},
  apiKey: {table: 'api_keys', name: 'name'},
  webhook: {
    table: 'webhooks',
    name: '(SELECT name FROM clients WHERE company_id = $1 AND id = client_id)',
  },
  terms: {
    table: 'party_terms',
    name: PARTY_NAME,
    keyColumn: 'party_id',
    rate: `json_build_object('unit', NULL, 'currency', ${TERMS_CURRENCY})`,
  },
  rate: {
    table: 'rates',
    name: PARTY_NAME,
    keyColumn: 'party_id',
    rate: "json_build_object('unit', unit, 'currency', currency)",
  },
};

/** Reads whole rows, so that a new column is tracked without a change here. */
export async function listRecordStates(
  {db, companyId}: CompanyScope,
  recordType: ActivityRecordType,
  keys: string[],
): Promise<RecordState[]> {
  const {
    table,
    name,
    companyColumn = 'company_id',
    keyColumn = 'id',
    rate = 'NULL',
  } = TRACKED_TABLES[recordType];
  const rows = await queryRows<Omit<RecordState, 'recordType'>>(
    db,
    `SELECT id AS record_id, ${name} AS record_name, ${rate} AS rate, to_json(${table}) AS fields
     FROM ${table} WHERE ${companyColumn} = $1 AND ${keyColumn} = ANY($2)`,
    [companyId, keys],
  );
  return rows.map(row => ({
    ...row,
    recordType,
    fields: Object.fromEntries(
      Object.entries(row.fields).map(([column, value]) => [
        convertToCamelCase(column),
        value,
      ]),
    ),
  }));
}

/** Returns the names of the tracked records among `ids`, by id. */
export async function findRecordNames(
  {db, companyId}: CompanyScope,
  ids: string[],
): Promise<Map<unknown, string>> {
  const rows = await queryRows<{id: string; name: string}>(
    db,
    Object.values(TRACKED_TABLES)
      .map(
        ({table, name, companyColumn = 'company_id'}) =>
          `SELECT id, ${name} AS name FROM ${table} WHERE ${companyColumn} = $1 AND id = ANY($2)`,
      )
      .join(' UNION ALL '),
    [companyId, ids],
  );
  return new Map(rows.map(({id, name}) => [id, name]));
}

export function insertActivityEntries(
  {db, companyId, actor, now}: ActivityScope,
  entries: NewActivityEntry[],
): Promise<void> {
  const columns = 'action, record_type, record_id, record_name, rate, changes';
  return executeStatement(
    db,
    `INSERT INTO activity_entries (company_id, actor_id, actor_name, at, ${columns})
     SELECT $1::uuid, $2::uuid, (SELECT name FROM users WHERE company_id = $1 AND id = $2), $3, ${columns}
     FROM json_populate_recordset(NULL::activity_entries, $4)`,
    [companyId, actor?.id, now, serializeRows(entries)],
  );
}

export async function listActivityEntries(
  {db, companyId}: CompanyScope,
  {recordType, actorId, cursor, limit}: ActivityQuery,
): Promise<Page<ActivityEntry>> {
  const rows = await queryFilteredRows<ActivityEntry>(
    db,
    `SELECT id, actor_id, actor_name, action, record_type, record_id, record_name, rate, changes, at
     FROM activity_entries
     WHERE company_id = $1
       AND ($2::text IS NULL OR record_type = $2)
       AND ($3::uuid IS NULL OR actor_id = $3)
       AND ($4::uuid IS NULL
            OR creation_order < (SELECT creation_order FROM activity_entries WHERE company_id = $1 AND id = $4))
     ORDER BY creation_order DESC
     LIMIT $5 + 1`,
    [companyId, recordType, actorId, cursor, limit],
  );
  return createPage(rows, limit);
}
