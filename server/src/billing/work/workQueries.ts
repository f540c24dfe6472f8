import type {PartyKey, UnsettledWork, WorkEntry} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRows,
  serializeRows,
} from '../../platform/db/query.ts';
import {IS_COMPLETED} from '../pricing/pricedWorkQueries.ts';
import {buildRateMatch, buildRates} from '../pricing/priceListQueries.ts';

const WORK_COLUMNS = `
  party_id, proof_id, handover_item_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key, charge_id, is_first_attempt, is_on_time`;

export function insertWorkEntries(
  {db, companyId}: CompanyScope,
  entries: WorkEntry[],
): Promise<void> {
  const columns = `${WORK_COLUMNS}, stop_count, package_count, box_count, weight_lb, volume_ft3, weight_kg, volume_m3, charge_amount, reversed_number`;
  return executeStatement(
    db,
    `INSERT INTO work_entries (company_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::work_entries, $2)`,
    [companyId, serializeRows(entries)],
  );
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

/** Leaves out the work whose entries add up to nothing, and the failed and returned work that is free. */
export async function listUnsettledWork(
  {db, companyId}: CompanyScope,
  parties: PartyKey[],
): Promise<(UnsettledWork & {partyId: string})[]> {
  const workByParty: (UnsettledWork & {partyId: string})[][] = [];
  // One statement per party, so that no result is large enough to stall the event loop.
  for (const partyId of new Set(parties.map(party => party.partyId))) {
    workByParty.push(
      await queryRows(
        db,
        `SELECT $2::uuid AS party_id, date,
                coalesce(sum(stop_count) FILTER (WHERE reversed_number IS NULL AND ${IS_COMPLETED}), 0) AS completed_stop_count,
                EXISTS (
                  SELECT FROM settlements
                  WHERE company_id = $1 AND party_id = $2 AND state = 'closed' AND date BETWEEN period_from AND period_to
                ) AS is_late
         FROM work_entries entry
         WHERE company_id = $1 AND party_id = $2 AND settlement_id IS NULL
           AND (${IS_COMPLETED} OR charge_id IS NOT NULL OR EXISTS (
             SELECT FROM ${buildRates('$2', "coalesce(reversed_number, '')")} AS rate WHERE ${buildRateMatch('entry')}))
         GROUP BY date, reversed_number
         HAVING (sum(stop_count), sum(box_count), sum(weight_lb), sum(volume_ft3), sum(charge_amount)) <> (0, 0, 0, 0, 0)`,
        [companyId, partyId],
      ),
    );
  }
  return workByParty.flat();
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
