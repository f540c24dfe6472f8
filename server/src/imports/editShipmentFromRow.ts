import {
  assignRowBarcodes,
  getRowChanges,
  type ImportCells,
  type ShipmentPreview,
} from '@tramo/domain';
import {editShipment} from '../operations/shipments/editShipment.ts';
import type {CommandContext} from '../platform/context.ts';
import {saveBarcodes} from '../shipments/boxes/saveBarcodes.ts';
import {getShipment} from '../shipments/shipmentQueries.ts';

/** Applies a row as an ordinary edit, so that the history records it and a driver is told. */
export async function editShipmentFromRow(
  context: CommandContext,
  shipmentId: string,
  row: {cells: ImportCells; shipment: ShipmentPreview},
): Promise<void> {
  const changes = getRowChanges(row, await getShipment(context, shipmentId));
  await editShipment(context, shipmentId, {
    ...changes,
    fileZoneId: row.shipment.zoneId,
  });

  const {barcodes} = row.shipment;
  if (barcodes) {
    const shipment = await getShipment(context, shipmentId);
    await saveBarcodes(
      context,
      shipment,
      assignRowBarcodes(shipment.boxes, barcodes),
    );
  }
}
