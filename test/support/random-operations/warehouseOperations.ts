import {shipmentEndpoints, warehouseEndpoints} from '@tramo/domain';
import {
  ADDRESS,
  createShipment,
  getShipment,
  listOpenShipments,
} from '../builders.ts';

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

function receiveUnmanifestedPackage({company, pickElement, sendCommand}) {
  const code = pickElement(['STRAY1', 'STRAY2', '#1001']);
  return sendCommand(
    warehouseEndpoints.receiveUnmanifestedPackage,
    {},
    {
      scannedCode: code,
      trackingCode: code,
      clientId: company.client.id,
      addressText: ADDRESS,
    },
  );
}

async function undoReceipt({pickElement, pickShipment, sendCommand}) {
  const {boxes} = await pickShipment({state: 'received'});
  await sendCommand(warehouseEndpoints.undoReceipt, pickElement(boxes));
}

export const operations = [
  {
    runOperation: undoReceipt,
    weight: 1,
    endpoints: [warehouseEndpoints.undoReceipt],
  },
  {
    runOperation: scanShipment,
    weight: 4,
    endpoints: [shipmentEndpoints.create, warehouseEndpoints.receiveBox],
  },
  {
    runOperation: receiveUnmanifestedPackage,
    weight: 1,
    endpoints: [warehouseEndpoints.receiveUnmanifestedPackage],
  },
];
