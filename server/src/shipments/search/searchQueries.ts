import type {Shipment, ShipmentQuery} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
} from '../../platform/db/query.ts';
import {buildTodayCondition} from '../shipmentConditions.ts';
import {SELECT_SHIPMENTS} from '../shipmentQueries.ts';

/** Returns the rows for `createPage`, newest first. `patterns` are LIKE patterns that must all match. */
export function findShipments(
  {db, company}: RequestContext,
  query: ShipmentQuery & {id?: string},
  patterns: string[] = [],
): Promise<Shipment[]> {
  const {scope, state, type, clientId, zoneId, serviceDate, id} = query;
  const filters = [scope, state, type, clientId, zoneId, serviceDate, id];
  const values = [
    company.id,
    company.today,
    company.timeZone,
    ...filters,
    query.cursor,
    query.limit,
  ];
  // One condition per pattern, because the trigram index cannot serve LIKE ALL.
  const searchJoin = `
    JOIN shipment_search ON shipment_search.company_id = $1 AND shipment_search.creation_order = shipments.creation_order
      ${patterns.map((_, index) => `AND text LIKE $${values.length + index + 1}`).join(' ')}`;

  return queryFilteredRows(
    db,
    `${SELECT_SHIPMENTS} ${patterns.length > 0 ? searchJoin : ''}
     WHERE shipments.company_id = $1
       AND ($4::text IS NULL OR shipments.creation_order = ANY(ARRAY(
              SELECT creation_order FROM shipments WHERE company_id = $1 AND ${buildTodayCondition('$2', '$3')})))
       AND ($5::text IS NULL OR state = $5)
       AND ($6::text IS NULL OR type = $6)
       AND ($7::uuid IS NULL OR client_id = $7)
       AND ($8::uuid IS NULL OR zone_id = $8)
       AND ($9::date IS NULL OR service_date = $9)
       AND ($10::uuid IS NULL OR shipments.id = $10)
       AND ($11::uuid IS NULL
            OR shipments.creation_order < (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = $11))
     ORDER BY shipments.creation_order DESC
     LIMIT $12 + 1`,
    [...values, ...patterns],
  );
}

/** Returns by id when each shipment reached its state, as `YYYY-MM-DD HH:MM` in the company's time zone. */
export async function listStateTimes(
  {db, company}: RequestContext,
  shipmentIds: string[],
): Promise<Map<string, string>> {
  const rows = await queryRows<{id: string; time: string}>(
    db,
    `SELECT id, to_char(state_changed_at AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS time
     FROM shipments WHERE company_id = $1 AND id = ANY($2)`,
    [company.id, shipmentIds, company.timeZone],
  );
  return new Map(rows.map(({id, time}) => [id, time]));
}

export interface SearchEntry {
  id: string;
  text: string;
}

export function upsertSearchEntries(
  {db, companyId}: CompanyScope,
  entries: SearchEntry[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO shipment_search (company_id, creation_order, text)
     SELECT $1::uuid, (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = entry.id), text
     FROM unnest($2::uuid[], $3::text[]) AS entry (id, text)
     ON CONFLICT (company_id, creation_order) DO UPDATE SET text = excluded.text`,
    [companyId, ...extractColumns(entries, ['id', 'text'])],
  );
}
