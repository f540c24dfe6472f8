import {zoneEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createShipment,
  createZone,
  getShipment,
} from '../../support/builders.ts';

test('a new zone takes the unrouted shipments that it covers', async ({
  company,
}) => {
  const shipment = await createShipment(company, {postalCode: '00901'});

  const zone = await createZone(company);

  expect((await getShipment(company, shipment)).zoneId).toBe(zone.id);
});

test('a shipment leaves a zone that drops its postal code', async ({
  company,
}) => {
  const zone = await createZone(company);
  const shipment = await createShipment(company, {postalCode: '00901'});

  await company.admin.request(zoneEndpoints.update, {
    params: zone,
    body: {postalCodes: ['00907']},
  });

  expect((await getShipment(company, shipment)).zoneId).toBeNull();
});

test("a removed zone's shipments move to the next zone that covers them", async ({
  company,
}) => {
  const olderZone = await createZone(company);
  const newerZone = await createZone(company, {name: 'Metro'});
  const shipment = await createShipment(company, {postalCode: '00901'});

  await company.admin.request(zoneEndpoints.delete, {params: olderZone});

  expect((await getShipment(company, shipment)).zoneId).toBe(newerZone.id);
});

test('refuses a default driver who is not a driver', async ({company}) => {
  const response = await company.admin.send(zoneEndpoints.create, {
    body: {name: 'Metro', defaultDriverId: company.dispatcher.user.id},
  });

  expect(response.body.error.code).toBe('driver_not_available');
});

test('zones are listed by letter and number, without regard to accents or case', async ({
  company,
}) => {
  const expectedNames = ['Ángeles', 'bayamón', 'Zone 2', 'Zone 10'];
  for (const name of expectedNames.toReversed()) {
    await createZone(company, {name});
  }

  const {items} = await company.admin.request(zoneEndpoints.list);

  expect(items.map(zone => zone.name)).toEqual(expectedNames);
});
