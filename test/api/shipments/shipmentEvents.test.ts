import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createShipment,
  createZone,
  getShipment,
} from '../../support/builders.ts';

test('creating a shipment writes an event with an id and an actor', async ({
  company,
}) => {
  const {events} = await createShipment(company);

  expect(events).toMatchObject([
    {
      type: 'manifested',
      id: expect.any(String),
      userId: company.dispatcher.user.id,
    },
  ]);
});

test('a new zone writes an event for the shipment that it takes', async ({
  company,
}) => {
  const shipment = await createShipment(company, {postalCode: '00901'});

  const zone = await createZone(company, {postalCodes: ['00901']});

  expect((await getShipment(company, shipment)).events.at(-1)).toMatchObject({
    type: 'zone_changed',
    details: {zoneName: zone.name},
    userId: company.admin.user.id,
  });
});
