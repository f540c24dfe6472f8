import {shipmentEndpoints} from '@tramo/domain';

async function cancelShipment({pickShipment, sendCommand}) {
  const shipment = await pickShipment();
  if (shipment) {
    await sendCommand(shipmentEndpoints.cancel, shipment, {reason: 'lost'});
  }
}

export const operations = [{runOperation: cancelShipment, weight: 1}];
