import {retentionEndpoints} from '@tramo/domain';

function buildErasure(shipments) {
  return {body: {shipmentIds: shipments.map(shipment => shipment.id)}};
}

export function sendErasure({admin}, ...shipments) {
  return admin.send(
    retentionEndpoints.eraseRecipients,
    buildErasure(shipments),
  );
}

export function eraseRecipients({admin}, ...shipments) {
  return admin.request(
    retentionEndpoints.eraseRecipients,
    buildErasure(shipments),
  );
}

export function setRetention({admin}, body) {
  return admin.request(retentionEndpoints.update, {body});
}
