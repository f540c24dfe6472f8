import type {ParsedRow} from '@tramo/domain';
import {
  locateShipments,
  type GeocodingContext,
} from '../shipments/locateShipments.ts';

export async function locateImportRows(
  context: GeocodingContext,
  rows: ParsedRow[],
): Promise<ParsedRow[]> {
  const validRows = rows.filter(row => row.shipment);
  const shipments = await locateShipments(
    context,
    validRows.flatMap(row => row.shipment ?? []),
  );
  const shipmentsByRow = new Map(
    validRows.map((row, index) => [row, shipments[index]]),
  );
  return rows.map(row => ({...row, shipment: shipmentsByRow.get(row) ?? null}));
}
