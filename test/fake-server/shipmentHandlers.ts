import {randomUUID} from 'node:crypto';
import {
  assertCodesAreAvailable,
  assertShipmentTransition,
  getBoxBarcodes,
  getCoordinates,
  shipmentEndpoints,
} from '@tramo/domain';
import {findZoneId} from '@tramo/server/settings/zones/findZoneId.ts';
import {testClock} from '../support/testClock.ts';
import {createFilteredPage} from './store.ts';

/** This server has no address data, so a shipment is located only by its own coordinates. */
export function addShipment(store, fields) {
  const id = randomUUID();
  const zoneId = fields.zoneId ?? findZoneId(store.zones.listRecords(), fields);
  return store.shipments.saveRecord({
    ...fields,
    id,
    clientName: store.clients.getRecord(fields.clientId).name,
    zoneId,
    zoneName: store.zones.findRecord(zoneId)?.name ?? null,
    serviceDate: fields.serviceDate ?? store.company.today,
    precision: getCoordinates(fields) ? 'exact' : 'none',
    state: 'manifested',
    attempts: 0,
    extraAttempts: 0,
    hold: null,
    remainderOf: null,
    lastFailureReason: null,
    createdAt: testClock.now().toISOString(),
    boxes: getBoxBarcodes(fields).map((barcode, index) => ({
      id: randomUUID(),
      shipmentId: id,
      number: index + 1,
      barcode,
      boundCode: null,
      state: 'expected',
      receivedAt: null,
      loadedAt: null,
      holder: null,
      labelPrinted: false,
    })),
  });
}

export function transitionShipment(store, shipmentId, state) {
  const shipment = store.shipments.getRecord(shipmentId);
  assertShipmentTransition(shipment, state);
  shipment.state = state;
}

export function getShipmentDetail(store, id) {
  return {
    ...store.shipments.getRecord(id),
    events: [],
    route: null,
    remainders: [],
    isSettled: false,
    proofs: store.proofs.listRecords().filter(proof => proof.shipmentId === id),
  };
}

function createShipment({store}, {body}) {
  assertCodesAreAvailable(body, store.shipments.listRecords());
  return getShipmentDetail(store, addShipment(store, body).id);
}

export const shipmentHandlers = [
  [
    shipmentEndpoints.list,
    ({store}, {query: {state, type, clientId, zoneId}}) =>
      createFilteredPage(store.shipments.listRecords().reverse(), {
        state,
        type,
        clientId,
        zoneId,
      }),
  ],
  [
    shipmentEndpoints.get,
    ({store}, {params}) => getShipmentDetail(store, params.id),
  ],
  [shipmentEndpoints.create, createShipment],
];
