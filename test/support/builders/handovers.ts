import {handoverEndpoints} from '@tramo/domain';
import {uploadImage} from './proofs.ts';

async function buildHandover(actor, recipientType, boxes) {
  return {
    recipientType,
    boxIds: boxes.map(box => box.id),
    receiverName: 'Hugo Holder',
    signatureUrl: await uploadImage(actor, 'signature.png'),
  };
}

export async function sendHandover({dispatcher}, recipientType, boxes) {
  return dispatcher.send(handoverEndpoints.create, {
    body: await buildHandover(dispatcher, recipientType, boxes),
  });
}

/** Hands over every box of `shipments`. */
export async function handOverShipments(
  {dispatcher},
  recipientType,
  ...shipments
) {
  const boxes = shipments.flatMap(shipment => shipment.boxes);
  return dispatcher.request(handoverEndpoints.create, {
    body: await buildHandover(dispatcher, recipientType, boxes),
  });
}

export function voidHandover(company, {id}, fields = {}) {
  return company.admin.request(handoverEndpoints.void, {
    params: {id},
    body: {reason: 'Wrong parcel', ...fields},
  });
}
