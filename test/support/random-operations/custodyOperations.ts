import {
  getPendingStops,
  routeEndpoints,
  shipmentEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';

/** Loads most of a stop's boxes, changes the route under them, and scans some of them at the van again. */
async function interruptLoading({
  drivers,
  pickElement,
  pickMost,
  pickRoute,
  sendCommand,
}) {
  const route = await pickRoute('draft', 'loading');
  const stop = route && pickElement(getPendingStops(route));
  if (stop?.shipment.type !== 'delivery') {
    return;
  }
  const {id: stopId, shipment} = stop;
  for (const {barcode} of pickMost(shipment.boxes)) {
    await sendCommand(warehouseEndpoints.loadBox, route, {code: barcode});
  }
  await sendCommand(warehouseEndpoints.leaveStopBehind, route, {
    stopId,
    boxIds: [pickElement(shipment.boxes).id],
  });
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

async function withdrawShipment({pickElement, pickShipment, sendCommand}) {
  const shipment = await pickShipment();
  if (shipment) {
    await sendCommand(shipmentEndpoints.cancel, shipment, {
      reason: pickElement(['withdrawn', 'returned_to_client']),
      receiverName: 'Carla Client',
    });
  }
}

/** Scans, undoes or writes off a box of any shipment, finished ones included. */
async function changeBox({pickElement, pickShipment, sendCommand}) {
  const box = pickElement((await pickShipment())?.boxes ?? []);
  if (box) {
    await sendCommand(
      ...pickElement([
        [
          warehouseEndpoints.receiveBox,
          {},
          {code: box.barcode, confirmed: true},
        ],
        [warehouseEndpoints.undoReceipt, box],
        [warehouseEndpoints.writeOffBox, box],
      ]),
    );
  }
}

export const operations = [
  {runOperation: interruptLoading, weight: 2},
  {runOperation: withdrawShipment, weight: 1},
  {runOperation: changeBox, weight: 1},
];
