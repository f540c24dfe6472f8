import {
  getElement,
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
import {decodeEntries, type EncodedEntries} from './decodeEntries.ts';

export interface LedgerDay<Entry> extends WorkDayKey {
  /** The settlements that hold or are reversed by the entries. */
  settlementNumbers: string[];
  /** Entries take several times the memory of their JSON, so call it when the day is priced. */
  decodeEntries: () => Entry[];
}

/** The SQL of each field. `driverId` follows from `routeId`. */
type EntryFields<Entry> = Record<Exclude<keyof Entry, 'driverId'>, string>;

/** Subqueries, because a join would hash all the company's rows for each day. */
const LEDGER_FIELDS: EntryFields<LedgerEntry> = {
  sourceId: 'coalesce(proof_id, handover_item_id)',
  outcome: 'outcome',
  clientId: 'client_id',
  zoneId: 'zone_id',
  routeId: 'route_id',
  addressKey: 'address_key',
  stopCount: 'stop_count',
  packageCount: 'package_count',
  boxCount: 'box_count',
  weightLb: 'weight_lb',
  weightKg: 'weight_kg',
  volumeFt3: 'volume_ft3',
  volumeM3: 'volume_m3',
  chargeAmount: 'charge_amount',
  isFirstAttempt: 'is_first_attempt',
  isOnTime: 'is_on_time',
  reversedNumber: 'reversed_number',
  settlementNumber:
    '(SELECT number FROM settlements WHERE settlement_id IS NOT NULL AND company_id = $1 AND id = settlement_id)',
};

const DESCRIBED_FIELDS: EntryFields<DescribedEntry> = {
  ...LEDGER_FIELDS,
  shipmentId: 'shipment_id',
  trackingCode: 'tracking_code',
  recipientName: 'recipient_name',
  addressText: 'address_text',
  routeNumber:
    '(SELECT number FROM routes WHERE company_id = $1 AND id = route_id)',
  zoneName: '(SELECT name FROM zones WHERE company_id = $1 AND id = zone_id)',
};

/** Reads each day as one JSON array per field. pg decodes rows cell by cell, which takes longer than pricing them. */
async function listDays<Entry extends LedgerEntry>(
  {db, companyId}: CompanyScope,
  days: WorkDayKey[],
  fields: EntryFields<Entry>,
  entryOrder: string,
): Promise<LedgerDay<Entry>[]> {
  const selections = Object.entries<string>(fields).map(
    ([name, expression]) => `${expression} AS "${name}"`,
  );
  const columns = Object.keys(fields).map(
    name => `'${name}', array_agg("${name}")`,
  );
  const rows = await queryRows<
    Omit<LedgerDay<Entry>, 'decodeEntries'> & EncodedEntries
  >(
    db,
    `SELECT * FROM unnest($2::uuid[], $3::date[]) AS day (party_id, date), LATERAL (
       SELECT count(*) AS entry_count, json_build_object(${columns.join()})::text AS columns_json,
              (SELECT json_object_agg(id, driver_id) FROM routes
               WHERE company_id = $1 AND id = ANY(array_agg(DISTINCT "routeId"))) AS driver_ids_by_route_id,
              array_remove('{}' || array_agg(DISTINCT "settlementNumber") || array_agg(DISTINCT "reversedNumber"), NULL) AS settlement_numbers
       FROM (
         SELECT ${selections.join()} FROM work_entries
         WHERE company_id = $1 AND party_id = day.party_id AND date = day.date
         ORDER BY ${entryOrder}
       ) AS entry
     ) AS entries`,
    [companyId, ...extractColumns(days, ['partyId', 'date'])],
  );
  return rows.map(({partyId, date, settlementNumbers, ...entries}) => ({
    partyId,
    date,
    settlementNumbers,
    decodeEntries: () => decodeEntries<Entry>(entries),
  }));
}

export function listLedgerDays(
  scope: CompanyScope,
  days: WorkDayKey[],
): Promise<LedgerDay<LedgerEntry>[]> {
  return listDays<LedgerEntry>(scope, days, LEDGER_FIELDS, 'creation_order');
}

/** The entries are in order of tracking code, and those of one stop are oldest first. */
export async function getDescribedDay(
  scope: CompanyScope,
  day: WorkDayKey,
): Promise<LedgerDay<DescribedEntry>> {
  const days = await listDays<DescribedEntry>(
    scope,
    [day],
    DESCRIBED_FIELDS,
    'tracking_code, "sourceId", creation_order',
  );
  return getElement(days, 0);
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
