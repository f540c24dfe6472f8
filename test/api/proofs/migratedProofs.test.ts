import {shipmentEndpoints} from '@tramo/domain';
import {expect, test as baseTest} from 'vitest';
import {PONCE} from '../../support/builders.ts';
import {readReleaseFixture} from '../../support/releaseFixture.ts';
import {startUpgradedServer} from '../../support/startUpgradedServer.ts';
import {buildActor} from '../../support/testCompany.ts';

const RELEASED_RESPONSES = readReleaseFixture('responses');
const PROOFS = RELEASED_RESPONSES['/proofs'].items;
const FAILURE = PROOFS.find(({kind}) => kind === 'failed');
const DELIVERY = PROOFS.find(
  ({kind, status}) => kind === 'delivered' && status === 'applied',
);

/** What version 1.0.0 wrote when the address was edited after the failure. */
const EDIT_ADDRESS = `
  UPDATE shipments SET address_text = '${PONCE.addressText}', lat = ${PONCE.pin.lat}, lng = ${PONCE.pin.lng}
  WHERE id = '${FAILURE.shipmentId}';
  INSERT INTO shipment_events (company_id, shipment_id, type, user_id, details, at)
  SELECT company_id, shipment_id, 'edited', author_id, '{"fields": "addressText"}', uploaded_at + interval '1 second'
  FROM proofs WHERE id = '${FAILURE.id}';`;

const DELIVERED_AT = '2026-03-01T03:50:00.000Z';
const DELAY_UPLOAD = `
  UPDATE stops SET dispatched_at = '2026-02-28T20:00Z' WHERE id = '${DELIVERY.stopId}';
  UPDATE proofs SET at = '${DELIVERED_AT}' WHERE id = '${DELIVERY.id}';`;

const test = baseTest.extend(
  'admin',
  {scope: 'file'},
  async ({}, {onCleanup}) => {
    const server = await startUpgradedServer(EDIT_ADDRESS + DELAY_UPLOAD);
    onCleanup(server.stopServer);
    return buildActor(server, null, readReleaseFixture('sessions')[0]);
  },
);

function getShipment(admin, {shipmentId}) {
  return admin.request(shipmentEndpoints.get, {params: {id: shipmentId}});
}

async function getSnapshot(admin, proof) {
  const {proofs} = await getShipment(admin, proof);
  return proofs.find(({id}) => id === proof.id).snapshot;
}

test('a migrated proof takes the values of a shipment that was not edited since', async ({
  admin,
}) => {
  const {recipientName, addressText, lat, lng, instructionLabel, boxCount} =
    RELEASED_RESPONSES[`/shipments/${DELIVERY.shipmentId}`];

  expect(await getSnapshot(admin, DELIVERY)).toMatchObject({
    recipientName,
    addressText,
    lat,
    lng,
    instructionLabel,
    boxCount,
  });
});

test('a migrated proof keeps its dispatched pin, and does not claim a later address', async ({
  admin,
}) => {
  const {lat, lng} = RELEASED_RESPONSES[`/shipments/${FAILURE.shipmentId}`];

  expect(await getSnapshot(admin, FAILURE)).toMatchObject({
    addressText: '',
    lat,
    lng,
  });
});

test('a migrated event occurred at the time of its proof', async ({admin}) => {
  const {events} = await getShipment(admin, DELIVERY);

  expect(events.find(({type}) => type === 'delivered').occurredAt).toBe(
    DELIVERED_AT,
  );
});
