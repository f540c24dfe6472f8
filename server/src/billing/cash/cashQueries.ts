import {
  getScopedDriverId,
  HELD_METHODS,
  type CashBalance,
  type CashEntry,
  type CashEntryQuery,
  type Page,
  type PaymentTotal,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  createPage,
  queryFilteredRows,
  queryRows,
  queryValue,
  serializeRows,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

type EntryReferences = Record<
  'routeId' | 'clientId' | 'proofId' | 'handoverItemId',
  string | null
>;

export type NewCashEntry = Pick<
  CashEntry,
  'type' | 'amount' | 'currency' | 'date'
> &
  Partial<
    Pick<CashEntry, 'method' | 'driverId' | 'shipmentId'> & EntryReferences
  > & {
    reversedEntryId?: string;
    settlementId?: string;
  };

const IS_REVERSED =
  'EXISTS (SELECT FROM cash_entries WHERE company_id = $1 AND reversed_entry_id = entry.id)';
const IS_STANDING_COLLECTION = `entry.type = 'collection' AND NOT ${IS_REVERSED}`;

const ENTRY_COLUMNS = `
  id, type, amount::text, currency, method, shipment_id, driver_id, date, at, ${IS_REVERSED} AS is_reversed,
  (SELECT tracking_code FROM shipments WHERE company_id = $1 AND id = entry.shipment_id),
  (SELECT name FROM users WHERE id = entry.driver_id) AS driver_name,
  (SELECT name FROM users WHERE id = entry.author_id) AS author_name`;

/** Selects the `Collection` of a proof or a handover item, whose id is the SQL expression `sourceId`. */
export function buildCollectionSelect(
  column: 'proof_id' | 'handover_item_id',
  sourceId: string,
): string {
  return `(
    SELECT json_build_object('id', entry.id, 'method', method, 'amount', amount::text, 'currency', entry.currency)
    FROM cash_entries entry
    WHERE entry.company_id = $1 AND ${column} = ${sourceId} AND ${IS_STANDING_COLLECTION})`;
}

/** Also adds the entry to its driver's balance. Returns its id. */
export function insertCashEntry(
  {db, companyId, actor, now}: RequestContext,
  entry: NewCashEntry,
): Promise<string> {
  const columns = `
    type, amount, currency, method, driver_id, route_id, client_id, shipment_id, proof_id, handover_item_id,
    reversed_entry_id, settlement_id, date`;
  return queryValue(
    db,
    `WITH entry AS (
       INSERT INTO cash_entries (company_id, author_id, at, ${columns})
       SELECT $1, $2, $3, ${columns} FROM json_populate_recordset(NULL::cash_entries, $4)
       RETURNING *
     ),
     balance AS (
       INSERT INTO cash_balances (company_id, driver_id, currency, amount)
       SELECT $1, driver_id, currency, amount
       FROM entry
       WHERE driver_id IS NOT NULL AND (method IS NULL OR method = ANY($5))
       ON CONFLICT (company_id, driver_id, currency) DO UPDATE SET amount = cash_balances.amount + excluded.amount
     )
     SELECT id FROM entry`,
    [companyId, actor.id, now, serializeRows([entry]), HELD_METHODS],
  );
}

export function getCashEntry(
  scope: CompanyScope,
  entryId: string,
): Promise<CashEntry> {
  return queryRecord(
    scope,
    'cash entry',
    entryId,
    `SELECT ${ENTRY_COLUMNS} FROM cash_entries entry WHERE company_id = $1 AND id = $2`,
  );
}

export function getEntryReferences(
  scope: CompanyScope,
  entryId: string,
): Promise<EntryReferences> {
  return queryRecord(
    scope,
    'cash entry',
    entryId,
    'SELECT route_id, client_id, proof_id, handover_item_id FROM cash_entries WHERE company_id = $1 AND id = $2',
  );
}

export async function listCashEntries(
  {db, companyId, accessScope}: RequestContext,
  {driverId, cursor, limit}: CashEntryQuery,
): Promise<Page<CashEntry>> {
  const rows = await queryFilteredRows<CashEntry>(
    db,
    `SELECT ${ENTRY_COLUMNS}
     FROM cash_entries entry
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR driver_id = $2)
       AND ($3::uuid IS NULL
            OR creation_order < (SELECT creation_order FROM cash_entries WHERE company_id = $1 AND id = $3))
     ORDER BY creation_order DESC
     LIMIT $4 + 1`,
    [companyId, getScopedDriverId(accessScope) ?? driverId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** Without `driverId`, it lists every driver who has held money. */
export function listCashBalances(
  {db, companyId}: CompanyScope,
  driverId?: string,
): Promise<CashBalance[]> {
  return queryRows(
    db,
    `SELECT driver_id, users.name AS driver_name, currency, balance.amount::text,
            greatest(balance.amount - on_road.amount, 0.00)::text AS shortage
     FROM cash_balances balance
     JOIN users ON users.id = driver_id
     CROSS JOIN LATERAL (
       SELECT coalesce(sum(entry.amount), 0) AS amount
       FROM routes
       JOIN cash_entries entry ON entry.company_id = $1 AND entry.route_id = routes.id
       WHERE routes.company_id = $1 AND routes.driver_id = balance.driver_id AND routes.state <> 'closed'
         AND entry.currency = balance.currency AND entry.method = ANY($3) AND ${IS_STANDING_COLLECTION}
         AND NOT EXISTS (
           SELECT FROM cash_entries
           WHERE company_id = $1 AND driver_id = balance.driver_id AND type = 'deposit'
             AND creation_order > entry.creation_order)
     ) on_road
     WHERE balance.company_id = $1 AND ($2::uuid IS NULL OR driver_id = $2)
     ORDER BY users.name, driver_id, currency`,
    [companyId, driverId, HELD_METHODS],
  );
}

export function listPaymentTotals(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<PaymentTotal[]> {
  return queryRows(
    db,
    `SELECT method <> ALL($3) AS is_electronic, currency, count(*), sum(amount)::text AS amount
     FROM cash_entries entry
     WHERE company_id = $1 AND route_id = $2 AND ${IS_STANDING_COLLECTION}
     GROUP BY is_electronic, currency
     ORDER BY is_electronic, currency`,
    [companyId, routeId, HELD_METHODS],
  );
}
