import {
  dashboardEndpoints,
  mediaEndpoints,
  getMediaId,
  proofEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../support/apiTest.ts';
import {
  buildProof,
  createDispatchedRoute,
  DESTINATION,
  getShipment,
  offsetNorth,
  readSampleImage,
  recordProof,
  uploadImage,
} from '../support/builders.ts';

test('a delivery proof counts on the dashboard', async ({company}) => {
  const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});

  await recordProof(company.driver, stops[0]);

  expect(
    (await company.dispatcher.request(dashboardEndpoints.get)).shipmentCounts,
  ).toMatchObject({delivered: 1, out: 1});
});

test('a retried proof is stored once', async ({company}) => {
  const [stop] = (await createDispatchedRoute(company)).stops;
  const body = buildProof(stop);

  await company.driver.request(proofEndpoints.create, {body});
  await company.driver.request(proofEndpoints.create, {body});

  expect((await getShipment(company, stop.shipment)).proofs).toHaveLength(1);
});

test('rejects an unconfirmed far proof with its distance', async ({
  company,
}) => {
  const [stop] = (await createDispatchedRoute(company)).stops;

  const response = await company.driver.send(proofEndpoints.create, {
    body: buildProof(stop, offsetNorth(DESTINATION, 500)),
  });

  expect(response.body.error).toMatchObject({
    code: 'distance_exceeded',
    details: {distanceM: 500},
  });
});

test('the office reads the bytes that the driver uploaded', async ({
  company,
}) => {
  const url = await uploadImage(company.driver, 'signature.png');

  const bytes = await company.dispatcher.request(mediaEndpoints.get, {
    params: {id: getMediaId(url)},
  });

  expect(readSampleImage('signature.png').equals(bytes)).toBe(true);
});
