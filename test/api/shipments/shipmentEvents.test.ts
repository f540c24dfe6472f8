import {reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildPickedBoxes,
  createDispatchedStop,
  createShipment,
  createZone,
  editShipment,
  getShipment,
  recordPickup,
  setDefaultInstruction,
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

test('an edit records the old and the new value of each changed field', async ({
  company,
}) => {
  const shipment = await createShipment(company, {weightLb: 2, phone: '555'});

  const {events} = await editShipment(company, shipment, {
    recipientName: 'Nora New',
    weightLb: 3.5,
    phone: '555',
  });

  expect(events.at(-1).details.changes).toEqual([
    {field: 'recipientName', oldValue: 'Rita Recipient', newValue: 'Nora New'},
    {field: 'weightLb', oldValue: 2, newValue: 3.5},
  ]);
});

test('an edit of the instruction records its labels', async ({company}) => {
  const {id} = await setDefaultInstruction(company, 'Ring twice');
  await setDefaultInstruction(company, 'Leave at the gate');

  const {events} = await editShipment(company, await createShipment(company), {
    instructionId: id,
  });

  expect(events.at(-1).details.changes).toMatchObject([
    {oldValue: 'Leave at the gate', newValue: 'Ring twice'},
  ]);
});

test("a pickup's correction records the old and the new values", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    boxCount: 3,
  });
  await recordPickup(
    company.driver,
    stop,
    buildPickedBoxes(stop.shipment.boxes.slice(1)),
  );

  await company.admin.request(reviewEndpoints.correctPickup, {
    params: stop.shipment,
    body: {boxCount: 2, weightLb: 7, volumeFt3: 0},
  });

  const {events} = await getShipment(company, stop.shipment);
  expect(events.at(-1).details.changes).toEqual([
    {field: 'boxCount', oldValue: 3, newValue: 2},
    {field: 'weightLb', oldValue: 0, newValue: 7},
  ]);
});
