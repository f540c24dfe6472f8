import {randomUUID} from 'node:crypto';
import {
  MAX_PAGE_SIZE,
  shipmentEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';

export const DESTINATION = {lat: 18.45, lng: -66.07};

const METERS_PER_LATITUDE_DEGREE = 111_195;

export function offsetNorth({lat, lng}, distanceM) {
  return {lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng};
}

export function createShipment(company, fields = {}) {
  return company.dispatcher.request(shipmentEndpoints.create, {
    body: {
      clientId: company.client.id,
      trackingCode: `T${randomUUID().slice(0, 8).toUpperCase()}`,
      recipientName: 'Rita Recipient',
      addressText: '254 Calle Luna, San Juan',
      ...DESTINATION,
      ...fields,
    },
  });
}

export function getShipment(company, {id}) {
  return company.dispatcher.request(shipmentEndpoints.get, {params: {id}});
}

export function cancelShipment(company, {id}) {
  return company.admin.request(shipmentEndpoints.cancel, {
    params: {id},
    body: {reason: 'withdrawn'},
  });
}

export function scanAtReceiving(company, code, fields = {}) {
  return company.dispatcher.request(warehouseEndpoints.receiveBox, {
    body: {code, ...fields},
  });
}

export async function receiveBoxes(company, boxes, fields) {
  for (const box of boxes) {
    await scanAtReceiving(company, box.barcode, {
      shipmentId: box.shipmentId,
      ...fields,
    });
  }
}

export async function createReceivedShipment(company, fields = {}) {
  const shipment = await createShipment(company, fields);
  await receiveBoxes(company, shipment.boxes, {confirmed: true});
  return getShipment(company, shipment);
}

export async function listItems(company, endpoint, query = {}) {
  const page = await company.admin.request(endpoint, {
    query: {...query, limit: MAX_PAGE_SIZE},
  });
  return page.items;
}

export async function listOpenShipments(company) {
  return (await listItems(company, shipmentEndpoints.list)).filter(
    ({type, state}) =>
      !['canceled', type === 'pickup' ? 'received' : 'delivered'].includes(
        state,
      ),
  );
}
