import {
  groupBy,
  type DescribedEntry,
  type LedgerEntry,
  type WorkDayKey,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {extractColumns, queryRows} from '../../platform/db/query.ts';

export interface LedgerDay<Entry> extends WorkDayKey {
  entries: Entry[];
}

const ENTRY_COLUMNS = `
  coalesce(proof_id, handover_item_id) AS source_id, outcome, entry.client_id, routes.driver_id, zone_id, route_id, address_key,
  stop_count, package_count, box_count, weight_lb, weight_kg, volume_ft3, volume_m3, charge_amount,
  is_first_attempt, is_on_time, reversed_number, settlements.number AS settlement_number`;

const ENTRY_JOINS = `
  LEFT JOIN routes ON routes.company_id = $1 AND routes.id = route_id
  LEFT JOIN settlements ON settlements.company_id = $1 AND settlements.id = settlement_id`;

export async function listLedgerDays(
  {db, companyId}: CompanyScope,
  days: WorkDayKey[],
): Promise<LedgerDay<LedgerEntry>[]> {
  const entries = await queryRows<LedgerEntry & {dayIndex: number}>(
    db,
    `SELECT ordinality - 1 AS day_index, ${ENTRY_COLUMNS}
     FROM unnest($2::uuid[], $3::date[]) WITH ORDINALITY AS day (party_id, date)
     JOIN work_entries entry USING (party_id, date) ${ENTRY_JOINS}
     WHERE entry.company_id = $1
     ORDER BY entry.creation_order`,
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
            routes.number AS route_number, zones.name AS zone_name
     FROM work_entries entry ${ENTRY_JOINS}
     LEFT JOIN zones ON zones.company_id = $1 AND zones.id = zone_id
     WHERE entry.company_id = $1 AND entry.party_id = $2 AND entry.date = $3
     ORDER BY tracking_code, source_id, entry.creation_order`,
    [companyId, day.partyId, day.date],
  );
  return {...day, entries};
}
