import {
  createCandidateMatcher,
  getElement,
  newShipmentSchema,
  type ReceivingResult,
  type UnmanifestedPackage,
} from '@tramo/domain';
import {bindBoxCodes} from '../boxes/bindBoxCodes.ts';
import {listBoxesOfShipments} from '../boxes/boxQueries.ts';
import type {RequestContext} from '../context.ts';
import {runCommand} from '../db/runCommand.ts';
import {createShipment} from '../shipments/createShipment.ts';
import {locateShipments} from '../shipments/locateShipments.ts';
import {getShipment} from '../shipments/shipmentQueries.ts';
import {receiveBox} from './receiveBox.ts';

export async function receiveUnmanifestedPackage(
  requestContext: RequestContext,
  {scannedCode, ...fields}: UnmanifestedPackage,
): Promise<ReceivingResult> {
  const newShipment = getElement(
    await locateShipments(requestContext, [newShipmentSchema.parse(fields)]),
    0,
  );
  const matchesScannedCode = createCandidateMatcher(scannedCode);

  return runCommand(requestContext, async context => {
    const shipmentId = await createShipment(context, newShipment);
    if (!matchesScannedCode(fields.trackingCode)) {
      const boxes = await listBoxesOfShipments(context, [shipmentId]);
      await bindBoxCodes(
        context,
        boxes.map(box => ({boxId: box.id, code: scannedCode})),
      );
    }
    const shipment = await getShipment(context, shipmentId);
    return receiveBox(
      context,
      {shipment, box: getElement(shipment.boxes, 0)},
      true,
    );
  });
}
