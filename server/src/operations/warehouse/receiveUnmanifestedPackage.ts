import {
  createCandidateMatcher,
  getElement,
  newShipmentSchema,
  type ReceivingResult,
  type UnmanifestedPackage,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {runCommand} from '../../platform/db/runCommand.ts';
import {bindBoxCodes} from '../../shipments/boxes/bindBoxCodes.ts';
import {listBoxesOfShipments} from '../../shipments/boxes/boxQueries.ts';
import {createShipment} from '../../shipments/createShipments.ts';
import {locateShipment} from '../../shipments/locateShipments.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {updateShipmentAsUnmanifested} from '../../shipments/unmanifestedQueries.ts';
import {receiveBox} from './receiveBox.ts';

export async function receiveUnmanifestedPackage(
  context: RequestContext,
  {scannedCode, ...fields}: UnmanifestedPackage,
): Promise<ReceivingResult> {
  const newShipment = await locateShipment(
    context,
    newShipmentSchema.parse(fields),
  );
  const matchesScannedCode = createCandidateMatcher(scannedCode);

  return runCommand(context, async commandContext => {
    const shipmentId = await createShipment(commandContext, newShipment);
    await updateShipmentAsUnmanifested(commandContext, shipmentId);
    if (!matchesScannedCode(fields.trackingCode)) {
      const boxes = await listBoxesOfShipments(commandContext, [shipmentId]);
      await bindBoxCodes(
        commandContext,
        shipmentId,
        boxes.map(box => ({boxId: box.id, code: scannedCode})),
      );
    }
    const shipment = await getShipment(commandContext, shipmentId);
    return receiveBox(
      commandContext,
      {shipment, box: getElement(shipment.boxes, 0)},
      {code: scannedCode, confirmed: true},
    );
  });
}
