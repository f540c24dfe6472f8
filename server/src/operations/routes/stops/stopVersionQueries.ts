import {getStopVersion, type SentStopVersion, type Stop} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryRows,
  serializeRows,
} from '../../../platform/db/query.ts';

/** Returns the versions in the order in which they were sent. */
export function listStopVersions(
  {db, companyId}: CompanyScope,
  stopId: string,
): Promise<SentStopVersion[]> {
  return queryRows(
    db,
    `SELECT version, sent_at, snapshot, proof_rules FROM stop_versions
     WHERE company_id = $1 AND stop_id = $2
     ORDER BY creation_order`,
    [companyId, stopId],
  );
}

/** Returns those of `stops` that have changed since they were last sent. */
export async function listChangedStops(
  {db, companyId}: CompanyScope,
  stops: Stop[],
): Promise<Stop[]> {
  const rows = await queryRows<{id: string}>(
    db,
    `SELECT id FROM unnest($2::uuid[], $3::text[]) AS input (id, version)
     WHERE version IS DISTINCT FROM (
       SELECT version FROM stop_versions WHERE company_id = $1 AND stop_id = input.id ORDER BY creation_order DESC LIMIT 1)`,
    [companyId, ...extractColumns(stops, ['id', 'version'])],
  );
  const changedStopIds = new Set(rows.map(row => row.id));
  return stops.filter(stop => changedStopIds.has(stop.id));
}

export function insertStopVersions(
  {db, companyId, now}: RequestContext,
  stops: Stop[],
): Promise<void> {
  const columns = 'stop_id, version, snapshot, proof_rules';
  const rows = stops.map(stop => ({...getStopVersion(stop), stopId: stop.id}));
  return executeStatement(
    db,
    `INSERT INTO stop_versions (company_id, sent_at, ${columns})
     SELECT $1, $2, ${columns} FROM json_populate_recordset(NULL::stop_versions, $3)`,
    [companyId, now, serializeRows(rows)],
  );
}
