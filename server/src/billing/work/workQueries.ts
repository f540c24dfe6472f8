import {
  hasQuantity,
  type PartyKey,
  type SettledWork,
  type Settlement,
  type UnsettledWork,
  type WorkEntry,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
  serializeRows,
} from '../../platform/db/query.ts';

const WORK_COLUMNS = `
  party_id, proof_id, handover_item_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key`;

const QUANTITY_SUMS = `
  sum(stop_count) AS stop_count, sum(package_count) AS package_count, sum(box_count) AS box_count,
  sum(weight_lb)::text AS weight_lb, sum(volume_ft3)::text AS volume_ft3,
  sum(weight_kg)::text AS weight_kg, sum(volume_m3)::text AS volume_m3`;

const ADDRESSES =
  "json_agg(json_build_object('addressKey', address_key, 'stopCount', stop_count))";

/** True for an entry that changes settled work whose proof stands. A void takes in the unsettled corrections. */
const IS_CORRECTION = `(
  reversed_number IS NOT NULL AND (
    SELECT sum(stop_count) FROM work_entries other
    WHERE company_id = $1 AND other.shipment_id = work_entries.shipment_id
      AND other.party_id = work_entries.party_id
      AND coalesce(other.proof_id, other.handover_item_id) = coalesce(work_entries.proof_id, work_entries.handover_item_id)
  ) > 0)`;

type PartyDate = Pick<WorkEntry, 'partyId' | 'date'>;

export function insertWorkEntries(
  {db, companyId}: CompanyScope,
  entries: WorkEntry[],
): Promise<void> {
  const columns = `${WORK_COLUMNS}, stop_count, package_count, box_count, weight_lb, volume_ft3, weight_kg, volume_m3, reversed_number`;
  return executeStatement(
    db,
    `INSERT INTO work_entries (company_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::work_entries, $2)`,
    [companyId, serializeRows(entries)],
  );
}

/** Returns each party's sum for the proof that is not reversed, with the settlement that holds its first entry. */
export function listRecordedWork(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<(WorkEntry & {settlementNumber: string | null})[]> {
  return queryRows(
    db,
    `SELECT ${WORK_COLUMNS}, ${QUANTITY_SUMS},
            min((SELECT number FROM settlements WHERE company_id = $1 AND id = settlement_id))
              FILTER (WHERE stop_count = 1) AS settlement_number
     FROM work_entries
     WHERE company_id = $1 AND shipment_id = $2
     GROUP BY ${WORK_COLUMNS}
     HAVING sum(stop_count) > 0`,
    [companyId, shipmentId],
  );
}

/** Returns those of `shipmentIds` whose work is in a closed settlement of either party, and is not reversed. */
export async function listSettledShipmentIds(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{shipmentId: string}>(
    db,
    `SELECT DISTINCT shipment_id
     FROM work_entries
     WHERE company_id = $1 AND shipment_id = ANY($2)
     GROUP BY shipment_id, proof_id, handover_item_id, party_id
     HAVING sum(stop_count) > 0 AND count(settlement_id) > 0`,
    [companyId, shipmentIds],
  );
  return rows.map(row => row.shipmentId);
}

export async function isShipmentSettled(
  scope: CompanyScope,
  shipmentId: string,
): Promise<boolean> {
  return (await listSettledShipmentIds(scope, [shipmentId])).length > 0;
}

/** Bills the shipments' unsettled work to `clientId`. A credit for settled work stays with the client that was billed. */
export function updateWorkClient(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
  clientId: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE work_entries
     SET client_id = $3, party_id = CASE party_id WHEN client_id THEN $3 ELSE party_id END
     WHERE company_id = $1 AND shipment_id = ANY($2) AND settlement_id IS NULL AND reversed_number IS NULL`,
    [companyId, shipmentIds, clientId],
  );
}

/** Leaves out the work whose entries add up to nothing. */
export async function listUnsettledWork(
  {db, companyId}: CompanyScope,
  parties: PartyKey[],
): Promise<(UnsettledWork & PartyDate)[]> {
  const work = await queryFilteredRows<UnsettledWork & PartyDate>(
    db,
    `SELECT party_id, date, route_id, reversed_number, ${QUANTITY_SUMS},
            coalesce(${ADDRESSES} FILTER (
              WHERE reversed_number IS NOT NULL
                 OR party_id IN (SELECT party_id FROM rates WHERE company_id = $1 AND unit = 'address')
            ), '[]') AS addresses,
            EXISTS (
              SELECT FROM settlements
              WHERE company_id = $1 AND party_id = work_entries.party_id AND state = 'closed'
                AND date BETWEEN period_from AND period_to
            ) AS is_late
     FROM work_entries
     WHERE company_id = $1 AND party_id = ANY($2) AND settlement_id IS NULL
     GROUP BY party_id, date, route_id, reversed_number, ${IS_CORRECTION}`,
    [companyId, parties.map(party => party.partyId)],
  );
  return work.filter(hasQuantity);
}

/** Returns the work in order of closing. The work of a date is in the settlement of its period or in a later one. */
export function listSettledWork(
  {db, companyId}: CompanyScope,
  dates: PartyDate[],
): Promise<(SettledWork & PartyDate)[]> {
  return queryFilteredRows(
    db,
    `SELECT party_id, date, route_id, reversed_number, number AS settlement_number, ${QUANTITY_SUMS},
            ${ADDRESSES} AS addresses
     FROM (SELECT DISTINCT * FROM unnest($2::uuid[], $3::date[])) AS dates (party_id, date)
     JOIN settlements USING (party_id)
     JOIN work_entries USING (company_id, party_id, date)
     WHERE company_id = $1 AND period_to >= date AND settlement_id = settlements.id
     GROUP BY party_id, date, route_id, reversed_number, number
     ORDER BY number COLLATE natural_order`,
    [companyId, ...extractColumns(dates, ['partyId', 'date'])],
  );
}

/** The equivalent of `isWorkInDraft` for a row of `work_entries`. Each argument is an SQL expression. */
export function buildWorkInDraftCondition(
  partyId: string,
  periodFrom: string,
  periodTo: string,
): string {
  return `(
    party_id = ${partyId} AND settlement_id IS NULL AND date <= ${periodTo}
    AND (date >= ${periodFrom} OR EXISTS (
      SELECT FROM settlements
      WHERE company_id = $1 AND party_id = ${partyId} AND state = 'closed' AND date BETWEEN period_from AND period_to)))`;
}

/** Sets `settlement_id` on the entries of a draft that is closing. */
export function updateWorkSettlement(
  {db, companyId}: CompanyScope,
  {id, partyId, periodFrom, periodTo}: Settlement,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE work_entries SET settlement_id = $2
     WHERE company_id = $1 AND ${buildWorkInDraftCondition('$3', '$4', '$5')}`,
    [companyId, id, partyId, periodFrom, periodTo],
  );
}
