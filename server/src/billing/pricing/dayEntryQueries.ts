import {
  groupBy,
  type DescribedEntry,
  type LedgerEntry,
  type WorkDayKey,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  extractColumns,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';

export interface LedgerDay<Entry> extends WorkDayKey {
  entries: Entry[];
}

/** Subqueries, because a join would hash all the company's routes for each batch. */
const ENTRY_COLUMNS = `
  coalesce(proof_id, handover_item_id) AS source_id, outcome, client_id, zone_id, route_id, address_key,
  stop_count, package_count, box_count, weight_lb, weight_kg, volume_ft3, volume_m3, charge_amount,
  is_first_attempt, is_on_time, reversed_number,
  (SELECT driver_id FROM routes WHERE company_id = $1 AND id = route_id),
  (SELECT number FROM settlements WHERE settlement_id IS NOT NULL AND company_id = $1 AND id = settlement_id) AS settlement_number`;

export async function listLedgerDays(
  {db, companyId}: CompanyScope,
  days: WorkDayKey[],
): Promise<LedgerDay<LedgerEntry>[]> {
  const entries = await queryRows<LedgerEntry & {dayIndex: number}>(
    db,
    `SELECT ordinality - 1 AS day_index, ${ENTRY_COLUMNS}
     FROM unnest($2::uuid[], $3::date[]) WITH ORDINALITY AS day (party_id, date)
     JOIN work_entries USING (party_id, date)
     WHERE company_id = $1
     ORDER BY creation_order`,
    [companyId, ...extractColumns(days, ['partyId', 'date'])],
  );
  const entriesByDayIndex = groupBy(entries, entry => entry.dayIndex);
  return days.map((day, index) => ({
    ...day,
    entries: entriesByDayIndex.get(index) ?? [],
  }));
}

/** The entries are in order of tracking code, and those of one stop are oldest first. */
export async function getDescribedDay(
  {db, companyId}: CompanyScope,
  day: WorkDayKey,
): Promise<LedgerDay<DescribedEntry>> {
  const entries = await queryRows<DescribedEntry>(
    db,
    `SELECT ${ENTRY_COLUMNS}, shipment_id, tracking_code, recipient_name, address_text,
            (SELECT number FROM routes WHERE company_id = $1 AND id = route_id) AS route_number,
            (SELECT name FROM zones WHERE company_id = $1 AND id = zone_id) AS zone_name
     FROM work_entries
     WHERE company_id = $1 AND party_id = $2 AND date = $3
     ORDER BY tracking_code, source_id, creation_order`,
    [companyId, day.partyId, day.date],
  );
  return {...day, entries};
}

/** Returns the first date on which a party has an entry of a proof or a handover item, or null. */
export function findSourceDate(
  {db, companyId}: CompanyScope,
  partyId: string,
  sourceId: string,
): Promise<string | null> {
  return queryValue(
    db,
    `SELECT min(date) FROM (
       SELECT date FROM work_entries WHERE company_id = $1 AND party_id = $2 AND handover_item_id = $3
       UNION ALL
       SELECT date FROM work_entries
       WHERE company_id = $1 AND party_id = $2 AND proof_id = $3
         AND shipment_id = (SELECT shipment_id FROM proofs WHERE company_id = $1 AND id = $3)
     ) AS entry`,
    [companyId, partyId, sourceId],
  );
}
