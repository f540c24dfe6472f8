import {
  DOUBTFUL_PRECISIONS,
  getElement,
  getScopedClientId,
  type ClientStatusFacts,
  type Company,
  type PageQuery,
  type Shipment,
  type ShipmentFilter,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
} from '../../platform/db/query.ts';
import {buildTodayCondition} from '../shipmentConditions.ts';
import {SELECT_SHIPMENTS} from '../shipmentQueries.ts';
import {CLIENT_STATUS_FACTS} from '../tracking/clientStatusQueries.ts';

export interface SearchPattern {
  column: Exclude<keyof SearchEntry, 'id'>;
  operator: 'LIKE' | '~';
  value: string;
}

/** Patterns that must all match. */
export type SearchRank = SearchPattern[];

/** Selects the shipments of some of the groups that `countMatchesByStatusFacts` returns. */
export interface StatusFilter {
  statusFacts?: ClientStatusFacts[];
}

export interface StatusGroup {
  facts: ClientStatusFacts;
  count: number;
}

interface ShipmentCriteria
  extends Omit<ShipmentFilter, 'search'>, StatusFilter {
  id?: string;
  rank?: SearchRank;
  excludedRanks?: SearchRank[];
}

/** Appends `value` to a statement's `values`, and returns its placeholder. */
function bindValue(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

function buildRankCondition(values: unknown[], rank: SearchRank): string {
  // One condition per pattern, because the trigram index cannot serve LIKE ALL.
  const conditions = rank.map(
    ({column, operator, value}) =>
      `shipment_search.${column} ${operator} ${bindValue(values, value)}`,
  );
  return `(${conditions.join(' AND ')})`;
}

function buildSearchJoin(
  values: unknown[],
  {rank, excludedRanks = []}: ShipmentCriteria,
): string {
  return rank
    ? `JOIN shipment_search ON shipment_search.company_id = $1 AND shipment_search.creation_order = shipments.creation_order
         AND ${[rank, ...excludedRanks].map(patterns => buildRankCondition(values, patterns)).join(' AND NOT ')}`
    : '';
}

/** `OFFSET 0` makes the planner find today's shipments first, instead of filtering the history in a list's order. */
function buildShipmentsOfToday(
  values: unknown[],
  {today, timeZone}: Company,
): string {
  const condition = buildTodayCondition(
    bindValue(values, today),
    bindValue(values, timeZone),
  );
  return `(SELECT * FROM shipments WHERE company_id = $1 AND ${condition} OFFSET 0) shipments`;
}

/** Returns the FROM and WHERE clauses that select the matching `shipments`, with their values. */
function buildFilter(
  {company, accessScope}: RequestContext,
  criteria: ShipmentCriteria,
): {clauses: string; values: unknown[]} {
  const {scope, zoneId, precision} = criteria;
  const values = [
    company.id,
    criteria.state,
    criteria.type,
    criteria.clientId,
    zoneId === 'none' ? null : zoneId,
    zoneId === 'none',
    criteria.serviceDate,
    criteria.dateFrom,
    criteria.dateTo,
    precision === 'doubtful' ? DOUBTFUL_PRECISIONS : precision && [precision],
    criteria.id,
    getScopedClientId(accessScope),
    criteria.statusFacts,
  ];
  const clauses = `
     FROM ${scope === 'today' ? buildShipmentsOfToday(values, company) : 'shipments'}
     ${buildSearchJoin(values, criteria)}
     WHERE shipments.company_id = $1
       AND ($2::text IS NULL OR state = $2)
       AND ($3::text IS NULL OR type = $3)
       AND ($4::uuid IS NULL OR client_id = $4)
       AND ($5::uuid IS NULL OR zone_id = $5)
       AND (NOT $6 OR zone_id IS NULL)
       AND ($7::date IS NULL OR service_date = $7)
       AND ($8::date IS NULL OR service_date >= $8)
       AND ($9::date IS NULL OR service_date <= $9)
       AND ($10::text[] IS NULL OR precision = ANY($10))
       AND ($11::uuid IS NULL OR shipments.id = $11)
       AND ($12::uuid IS NULL OR client_id = $12)
       AND ($13::jsonb[] IS NULL OR ${CLIENT_STATUS_FACTS} = ANY($13))`;
  return {clauses, values};
}

/** Returns the rows for `createPage`, newest first. Only those of the page are joined with their client and zone. */
export function findShipments(
  context: RequestContext,
  criteria: ShipmentCriteria,
  {cursor, limit}: PageQuery,
): Promise<Shipment[]> {
  const {clauses, values} = buildFilter(context, criteria);
  const cursorId = bindValue(values, cursor);
  return queryFilteredRows(
    context.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND shipments.creation_order = ANY(ARRAY(
       SELECT shipments.creation_order ${clauses}
         AND (${cursorId}::uuid IS NULL
              OR shipments.creation_order < (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = ${cursorId}))
       ORDER BY shipments.creation_order DESC
       LIMIT ${bindValue(values, limit + 1)}))
     ORDER BY shipments.creation_order DESC`,
    values,
  );
}

/** Stops counting at `maxCount`, so that the cost does not grow with the history. */
export async function countMatchingShipments(
  context: RequestContext,
  criteria: ShipmentCriteria,
  maxCount: number,
): Promise<number> {
  const {clauses, values} = buildFilter(context, criteria);
  const rows = await queryFilteredRows<{count: number}>(
    context.db,
    `SELECT count(*) FROM (SELECT ${clauses} LIMIT ${bindValue(values, maxCount)}) AS matches`,
    values,
  );
  return getElement(rows, 0).count;
}

/** Like `countMatchingShipments`, in groups that each have one client status. */
export function countMatchesByStatusFacts(
  context: RequestContext,
  criteria: ShipmentCriteria,
  maxCount: number,
): Promise<StatusGroup[]> {
  const {clauses, values} = buildFilter(context, criteria);
  return queryFilteredRows(
    context.db,
    `SELECT facts, count(*)
     FROM (SELECT ${CLIENT_STATUS_FACTS} AS facts ${clauses} LIMIT ${bindValue(values, maxCount)}) AS matches
     GROUP BY facts`,
    values,
  );
}

/** Returns the index of the first of `ranks` that the shipment matches. */
export async function findRankIndex(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  ranks: SearchRank[],
): Promise<number | undefined> {
  const values = [companyId, shipmentId];
  const conditions = ranks.map(rank => buildRankCondition(values, rank));
  const [row] = await queryFilteredRows<{index: number | null}>(
    db,
    `SELECT array_position(ARRAY[${conditions.join(', ')}], true) - 1 AS index
     FROM shipment_search
     WHERE company_id = $1 AND creation_order = (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = $2)`,
    values,
  );
  return row?.index ?? undefined;
}

export interface SearchEntry {
  id: string;
  codes: string;
  name: string;
  /** Everything that can be searched, `codes` and `name` included. */
  text: string;
}

export function upsertSearchEntries(
  {db, companyId}: CompanyScope,
  entries: SearchEntry[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO shipment_search (company_id, creation_order, codes, name, text)
     SELECT $1::uuid, (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = entry.id), codes, name, text
     FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[]) AS entry (id, codes, name, text)
     ON CONFLICT (company_id, creation_order) DO UPDATE SET codes = excluded.codes, name = excluded.name, text = excluded.text`,
    [companyId, ...extractColumns(entries, ['id', 'codes', 'name', 'text'])],
  );
}
