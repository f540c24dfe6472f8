import {
  hasQuantity,
  type PartyKey,
  type SettledWork,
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
  party_id, proof_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key`;

const QUANTITY_SUMS = `
  sum(stop_count) AS stop_count, sum(box_count) AS box_count,
  sum(weight_lb)::text AS weight_lb, sum(volume_ft3)::text AS volume_ft3`;

const ADDRESSES =
  "json_agg(json_build_object('addressKey', address_key, 'stopCount', stop_count))";

type PartyDate = Pick<WorkEntry, 'partyId' | 'date'>;

export function insertWorkEntries(
  {db, companyId}: CompanyScope,
  entries: WorkEntry[],
): Promise<void> {
  const columns = `${WORK_COLUMNS}, stop_count, box_count, weight_lb, volume_ft3, reversed_number`;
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

export async function isShipmentSettled(
  scope: CompanyScope,
  shipmentId: string,
): Promise<boolean> {
  const work = await listRecordedWork(scope, shipmentId);
  return work.some(({settlementNumber}) => settlementNumber !== null);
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
     GROUP BY party_id, date, route_id, reversed_number`,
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

/** The equivalent of `isWorkInDraft` for a row of `work_entries` and a row of `settlements`. */
export const WORK_IN_DRAFT_CONDITION = `(
  work_entries.party_id = settlements.party_id AND settlement_id IS NULL AND date <= settlements.period_to
  AND (date >= settlements.period_from OR EXISTS (
    SELECT FROM settlements closed
    WHERE closed.company_id = settlements.company_id AND closed.party_id = settlements.party_id
      AND closed.state = 'closed' AND date BETWEEN closed.period_from AND closed.period_to)))`;

/** Sets `settlement_id` on the entries of a draft that is closing. */
export function updateWorkSettlement(
  {db, companyId}: CompanyScope,
  settlementId: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE work_entries SET settlement_id = $2
     FROM settlements
     WHERE settlements.company_id = $1 AND settlements.id = $2 AND ${WORK_IN_DRAFT_CONDITION}`,
    [companyId, settlementId],
  );
}
