import type {
  CollectionTotal,
  NewSettlement,
  PageQuery,
  Settlement,
  SettlementCollection,
  SettlementSelector,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryFilteredRows,
  queryRows,
} from '../../platform/db/query.ts';

/** A closed period covers the entry's date, so the entry joins the client's next settlement. */
const IS_LATE = `EXISTS (
  SELECT FROM settlements
  WHERE company_id = $1 AND party_id = entry.client_id AND state = 'closed'
    AND entry.date BETWEEN period_from AND period_to)`;

/** A collection and its refund in one settlement cancel out, and neither is listed. */
const IS_LISTED = `NOT EXISTS (
    SELECT FROM cash_entries
    WHERE company_id = $1 AND reversed_entry_id = entry.id AND settlement_id IS NOT DISTINCT FROM entry.settlement_id)
  AND (entry.type = 'collection' OR entry.settlement_id IS DISTINCT FROM
    (SELECT settlement_id FROM cash_entries WHERE company_id = $1 AND id = entry.reversed_entry_id))`;

/** Each argument is an SQL expression. */
function buildDraftCondition(
  clientId: string,
  periodFrom: string,
  periodTo: string,
): string {
  return `entry.settlement_id IS NULL AND entry.client_id = ${clientId}
    AND entry.date <= ${periodTo} AND (entry.date >= ${periodFrom} OR ${IS_LATE})`;
}

export function listDraftCollectionTotals(
  {db, companyId}: CompanyScope,
  {partyId, periodFrom, periodTo}: NewSettlement,
): Promise<Omit<CollectionTotal, 'netDue'>[]> {
  return queryFilteredRows(
    db,
    `SELECT currency, count(*), sum(amount)::text AS amount
     FROM cash_entries entry
     WHERE company_id = $1 AND ${buildDraftCondition('$2', '$3', '$4')} AND ${IS_LISTED}
     GROUP BY currency
     ORDER BY currency`,
    [companyId, partyId, periodFrom, periodTo],
  );
}

/** With a `limit`, returns one more row, as `createPage` expects. */
export function listSettlementCollections(
  {db, companyId}: CompanyScope,
  {id, state, partyId, periodFrom, periodTo}: SettlementSelector,
  {cursor, limit}: Partial<PageQuery> = {},
): Promise<SettlementCollection[]> {
  return queryFilteredRows(
    db,
    `SELECT entry.id, date, method, amount::text, currency, shipment_id, tracking_code
     FROM cash_entries entry
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
     WHERE entry.company_id = $1 AND ${IS_LISTED}
       AND (settlement_id = $2 OR ($2 IS NULL AND ${buildDraftCondition('$3', '$4', '$5')}))
       AND ($6::uuid IS NULL OR (date, entry.creation_order) >
         (SELECT date, creation_order FROM cash_entries WHERE company_id = $1 AND id = $6))
     ORDER BY date, entry.creation_order
     LIMIT $7 + 1`,
    [
      companyId,
      state === 'closed' ? id : null,
      partyId,
      periodFrom,
      periodTo,
      cursor,
      limit,
    ],
  );
}

/** Returns each date on which a client has a collection to settle. */
export function listUnsettledCollectionDates({
  db,
  companyId,
}: CompanyScope): Promise<{partyId: string; date: string; isLate: boolean}[]> {
  return queryRows(
    db,
    `SELECT client_id AS party_id, date, ${IS_LATE} AS is_late
     FROM (
       SELECT DISTINCT client_id, date FROM cash_entries entry
       WHERE company_id = $1 AND settlement_id IS NULL AND client_id IS NOT NULL AND ${IS_LISTED}
     ) entry`,
    [companyId],
  );
}

/** Stamps the draft's entries, and stores their totals with it. */
export function updateCollectionSettlement(
  {db, companyId}: CompanyScope,
  {id, partyId, periodFrom, periodTo, collectionTotals}: Settlement,
): Promise<void> {
  return executeStatement(
    db,
    `WITH settled_entry AS (
       UPDATE cash_entries entry SET settlement_id = $2
       WHERE company_id = $1 AND ${buildDraftCondition('$3', '$4', '$5')}
     )
     UPDATE settlements SET collection_totals = $6 WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      id,
      partyId,
      periodFrom,
      periodTo,
      JSON.stringify(collectionTotals),
    ],
  );
}

/** Credits the shipments' unsettled collections to `clientId`. The refund of a settled one stays with the client that was paid. */
export function updateCollectionClient(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
  clientId: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE cash_entries entry SET client_id = $3
     WHERE company_id = $1 AND shipment_id = ANY($2) AND settlement_id IS NULL
       AND NOT EXISTS (
         SELECT FROM cash_entries WHERE company_id = $1 AND id = entry.reversed_entry_id AND settlement_id IS NOT NULL)`,
    [companyId, shipmentIds, clientId],
  );
}
