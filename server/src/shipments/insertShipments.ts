import {setImmediate} from 'node:timers/promises';
import {
  getBoxBarcodes,
  getElement,
  getReservedCodes,
  type Box,
  type NewShipment,
  type ShipmentLocation,
} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryRows,
} from '../platform/db/query.ts';
import {analyzeInsertedRows} from '../platform/db/refreshStatistics.ts';
import {findZoneId} from '../settings/zones/findZoneId.ts';
import {listActiveZonesByAge} from '../settings/zones/zoneQueries.ts';
import {insertBoxes} from './boxes/boxQueries.ts';
import {getBarcodeAliases, insertScanAliases} from './scans/scanAliases.ts';
import {buildSearchEntry, saveSearchEntries} from './search/shipmentSearch.ts';

export type LocatedShipment = NewShipment & ShipmentLocation;

type ShipmentRow = LocatedShipment & {id: string; hasChosenZone: boolean};

function insertShipmentRows(
  context: CommandContext,
  rows: ShipmentRow[],
): Promise<void> {
  return executeStatement(
    context.db,
    `INSERT INTO shipments (
       company_id, created_at, state_changed_at, created_by, id, client_id, type, tracking_code, recipient_name, phone,
       address_text, postal_code, lat, lng, precision, weight_lb, volume_ft3, box_count, instruction_id,
       zone_id, notes, service_date, has_chosen_zone)
     SELECT $1, $2, $2, $3, * FROM unnest(
       $4::uuid[], $5::uuid[], $6::text[], $7::text[], $8::text[], $9::text[],
       $10::text[], $11::text[], $12::float8[], $13::float8[], $14::text[], $15::numeric[], $16::numeric[], $17::int[], $18::uuid[],
       $19::uuid[], $20::text[], $21::date[], $22::boolean[])`,
    [
      context.companyId,
      context.now,
      context.user.id,
      ...extractColumns(rows, [
        'id',
        'clientId',
        'type',
        'trackingCode',
        'recipientName',
        'phone',
        'addressText',
        'postalCode',
        'lat',
        'lng',
        'precision',
        'weightLb',
        'volumeFt3',
        'boxCount',
        'instructionId',
        'zoneId',
        'notes',
        'serviceDate',
        'hasChosenZone',
      ]),
    ],
  );
}

function listNewBoxes(
  row: ShipmentRow,
): Pick<Box, 'shipmentId' | 'number' | 'barcode'>[] {
  return getBoxBarcodes(row).map((barcode, index) => ({
    shipmentId: row.id,
    number: index + 1,
    barcode,
  }));
}

/** Creates manifested shipments with their zones and boxes. Returns their ids, in order. */
export async function insertShipments(
  context: CommandContext,
  shipments: LocatedShipment[],
): Promise<string[]> {
  const zones = await listActiveZonesByAge(context);
  const newIds = await queryRows<{id: string}>(
    context.db,
    'SELECT generate_ordered_id() AS id FROM generate_series(1, $1::int)',
    [shipments.length],
  );
  const rows = shipments.map((shipment, index) => ({
    id: getElement(newIds, index).id,
    hasChosenZone: shipment.zoneId !== null,
    ...shipment,
    zoneId: shipment.zoneId ?? findZoneId(zones, shipment),
    serviceDate: shipment.serviceDate ?? context.company.today,
  }));

  const [, searchEntries] = await Promise.all([
    insertShipmentRows(context, rows),
    // Node builds these while PostgreSQL inserts, after other requests have had a turn.
    setImmediate().then(() =>
      rows.map(row => buildSearchEntry(row, getBoxBarcodes(row))),
    ),
  ]);
  await analyzeInsertedRows(context.db, rows.length);
  const [, aliases] = await Promise.all([
    insertBoxes(context, rows.flatMap(listNewBoxes)),
    setImmediate().then(() =>
      rows.flatMap(row =>
        getReservedCodes(row).flatMap(code => getBarcodeAliases(row.id, code)),
      ),
    ),
  ]);
  await analyzeInsertedRows(context.db, rows.length);
  await insertScanAliases(context, aliases);
  await saveSearchEntries(context, searchEntries);
  context.publishChange({type: 'shipments_changed'});
  return rows.map(row => row.id);
}
