import {
  COMPLETED_OUTCOMES,
  type Settlement,
  type WorkDayKey,
  type WorkEntry,
  type WorkTotals,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryFilteredRows,
  queryRows,
  serializeRows,
} from '../../platform/db/query.ts';
import {upsertDaysAsUnpriced} from '../pricing/workDayQueries.ts';

export const IS_COMPLETED = `outcome = ANY('{${COMPLETED_OUTCOMES.join()}}')`;

const WORK_COLUMNS = `
  party_id, proof_id, handover_item_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key, charge_id, is_first_attempt, is_on_time`;

export async function insertWorkEntries(
  scope: CompanyScope,
  entries: WorkEntry[],
): Promise<void> {
  const columns = `${WORK_COLUMNS}, stop_count, package_count, box_count, weight_lb, volume_ft3, weight_kg, volume_m3, charge_amount, reversed_number`;
  await executeStatement(
    scope.db,
    `INSERT INTO work_entries (company_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::work_entries, $2)`,
    [scope.companyId, serializeRows(entries)],
  );
  await upsertDaysAsUnpriced(scope, entries);
}

/** Returns, oldest first, each party's sum for each proof, handover or charge that is not reversed, with the settlement of its first entry. */
export function listRecordedWork(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<(WorkEntry & {settlementNumber: string | null})[]> {
  return queryRows(
    db,
    `SELECT ${WORK_COLUMNS},
            sum(stop_count) AS stop_count, sum(package_count) AS package_count, sum(box_count) AS box_count,
            sum(weight_lb)::text AS weight_lb, sum(volume_ft3)::text AS volume_ft3,
            sum(weight_kg)::text AS weight_kg, sum(volume_m3)::text AS volume_m3, sum(charge_amount)::text AS charge_amount,
            min((SELECT number FROM settlements WHERE company_id = $1 AND id = settlement_id))
              FILTER (WHERE stop_count = 1 OR charge_amount > 0) AS settlement_number
     FROM work_entries
     WHERE company_id = $1 AND shipment_id = ANY($2)
     GROUP BY ${WORK_COLUMNS}
     HAVING sum(stop_count) > 0 OR sum(charge_amount) > 0
     ORDER BY min(creation_order)`,
    [companyId, shipmentIds],
  );
}

/** Returns those of `shipmentIds` whose completed work is in a closed settlement of either party, and is not reversed. */
export async function listSettledShipmentIds(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{shipmentId: string}>(
    db,
    `SELECT DISTINCT shipment_id
     FROM work_entries
     WHERE company_id = $1 AND shipment_id = ANY($2) AND ${IS_COMPLETED}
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
export async function updateWorkClient(
  scope: CompanyScope,
  shipmentIds: string[],
  clientId: string,
): Promise<void> {
  const {db, companyId} = scope;
  const isMoved =
    'company_id = $1 AND shipment_id = ANY($2) AND settlement_id IS NULL AND reversed_number IS NULL';
  const oldDays = await queryRows<WorkDayKey>(
    db,
    `SELECT party_id, date FROM work_entries WHERE ${isMoved}`,
    [companyId, shipmentIds],
  );
  const newDays = await queryRows<WorkDayKey>(
    db,
    `UPDATE work_entries
     SET client_id = $3, party_id = CASE party_id WHEN client_id THEN $3 ELSE party_id END
     WHERE ${isMoved}
     RETURNING party_id, date`,
    [companyId, shipmentIds, clientId],
  );
  await upsertDaysAsUnpriced(scope, [...oldDays, ...newDays]);
}

/** Sums the party's unsettled one-off charges of `dates`. */
export function listChargeTotals(
  {db, companyId}: CompanyScope,
  partyId: string,
  dates: string[],
): Promise<WorkTotals['chargeTotals']> {
  return queryRows(
    db,
    `SELECT charge_id AS id, reversed_number, shipment_id, tracking_code,
            sum(sign(charge_amount)) AS qty, sum(charge_amount)::text AS amount,
            (SELECT label FROM shipment_charges WHERE company_id = $1 AND id = charge_id)
     FROM work_entries
     WHERE company_id = $1 AND party_id = $2 AND date = ANY($3) AND settlement_id IS NULL AND charge_id IS NOT NULL
     GROUP BY charge_id, reversed_number, shipment_id, tracking_code
     HAVING sum(charge_amount) <> 0
     ORDER BY min(creation_order)`,
    [companyId, partyId, dates],
  );
}

export async function updateWorkSettlement(
  {db, companyId}: CompanyScope,
  {id, partyId}: Settlement,
  dates: string[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `UPDATE work_entries SET settlement_id = $2
     WHERE company_id = $1 AND party_id = $3 AND date = ANY($4) AND settlement_id IS NULL`,
    [companyId, id, partyId, dates],
  );
}
