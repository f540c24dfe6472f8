import {
  routeEndpoints,
  shipmentEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';
import {createDraftRoute} from '../builders.ts';

/** Loads one of a stop's two boxes, leaves the stop behind, changes the route, and scans the boxes at the van again. */
async function interruptLoading({
  company,
  drivers,
  pickElement,
  pickMost,
  sendCommand,
}) {
  const route = await createDraftRoute(company, {shipments: [{boxCount: 2}]});
  const [{id: stopId, shipment}] = route.stops;
  await sendCommand(warehouseEndpoints.loadBox, route, {
    code: pickElement(shipment.boxes).barcode,
  });
  await sendCommand(warehouseEndpoints.leaveStopBehind, route, {stopId});
  await sendCommand(
    ...pickElement([
      [shipmentEndpoints.cancel, shipment, {reason: 'withdrawn'}],
      [routeEndpoints.restartLoading, route],
      [routeEndpoints.update, route, {driverId: pickElement(drivers).user.id}],
    ]),
  );
  for (const {barcode} of pickMost(shipment.boxes)) {
    await sendCommand(
      pickElement([
        warehouseEndpoints.unloadBox,
        warehouseEndpoints.putStopBack,
      ]),
      route,
      {code: barcode},
    );
  }
}

/** Scans or marks a box of any shipment, finished ones included. */
async function changeBox({pickElement, pickShipment, sendCommand}) {
  const box = pickElement((await pickShipment()).boxes);
  await sendCommand(
    ...pickElement([
      [warehouseEndpoints.receiveBox, {}, {code: box.barcode, confirmed: true}],
      [warehouseEndpoints.updateBox, box, {labelPrinted: !box.labelPrinted}],
      [warehouseEndpoints.markLabelsPrinted, {}, {boxIds: [box.id]}],
    ]),
  );
}

async function writeOffBox({pickCachedStop, pickElement, sendCommand}) {
  const {stop} = await pickCachedStop();
  const shipment = await sendCommand(shipmentEndpoints.cancel, stop.shipment, {
    reason: 'withdrawn',
  });
  if (shipment) {
    await sendCommand(
      warehouseEndpoints.writeOffBox,
      pickElement(shipment.boxes),
    );
  }
}

export const operations = [
  {
    runOperation: interruptLoading,
    weight: 2,
    endpoints: [
      warehouseEndpoints.leaveStopBehind,
      warehouseEndpoints.unloadBox,
      warehouseEndpoints.putStopBack,
      routeEndpoints.restartLoading,
      routeEndpoints.update,
    ],
  },
  {
    runOperation: changeBox,
    weight: 2,
    endpoints: [
      warehouseEndpoints.updateBox,
      warehouseEndpoints.markLabelsPrinted,
    ],
  },
  {
    runOperation: writeOffBox,
    weight: 1,
    endpoints: [warehouseEndpoints.writeOffBox],
  },
];
