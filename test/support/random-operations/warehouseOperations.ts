import {warehouseEndpoints} from '@tramo/domain';
import {createShipment, getShipment, listOpenShipments} from '../builders.ts';

const MAX_OPEN_SHIPMENT_COUNT = 4;

async function scanShipment({company, pickElement, pickMost, sendCommand}) {
  const shipments = await listOpenShipments(company);
  const {boxes} =
    shipments.length < MAX_OPEN_SHIPMENT_COUNT
      ? await createShipment(company, {boxCount: pickElement([1, 2])})
      : await getShipment(company, pickElement(shipments));
  for (const {barcode, shipmentId} of pickMost(boxes)) {
    await sendCommand(
      warehouseEndpoints.receiveBox,
      {},
      {code: barcode, shipmentId, confirmed: true},
    );
  }
}

export const operations = [{runOperation: scanShipment, weight: 4}];
