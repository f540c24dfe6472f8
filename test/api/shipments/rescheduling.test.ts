import {addDays, shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createDraftRoute,
  createShipment,
  editShipment,
  getRoute,
  getShipment,
  getStop,
  listNotifications,
  listNotificationTypes,
  receiveBoxes,
  recordFailure,
  recordProof,
} from '../../support/builders.ts';
import {getTomorrow} from '../../support/builders/estimates.ts';

function sendServiceDate(
  company,
  {id},
  {dayCount = 1, command = 'reschedule'} = {},
) {
  return company.dispatcher.send(shipmentEndpoints[command], {
    params: {id},
    body: {serviceDate: addDays(company.today, dayCount)},
  });
}

describe.for(['reschedule', 'update'])('a later date sent to %s', command => {
  test('removes the stop of a delivery that is out, and asks for its boxes', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, {boxCount: 2});

    const {body} = await sendServiceDate(company, stop.shipment, {command});

    expect(body).toMatchObject({
      state: 'returned',
      serviceDate: getTomorrow(company),
      boxes: [{state: 'on_vehicle'}, {state: 'on_vehicle'}],
    });
    expect((await getStop(company, stop)).state).toBe('canceled');
    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'stop_rescheduled', stops: [{carriedBoxCount: 2}]},
    ]);
  });

  test('takes a shipment off a draft', async ({company}) => {
    const route = await createDraftRoute(company, {shipments: [{}, {}]});

    const {body} = await sendServiceDate(company, route.stops[0].shipment, {
      command,
    });

    expect(body.state).toBe('received');
    expect((await getRoute(company, route)).stopCount).toBe(1);
  });

  test('keeps the stop of a route that is driven on that date', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, {
      date: getTomorrow(company),
    });

    const {body} = await sendServiceDate(company, route.stops[0].shipment, {
      command,
    });

    expect(body.state).toBe('routed');
  });
});

test('an edit of the date and the address is one notification', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  await editShipment(company, stop.shipment, {
    serviceDate: getTomorrow(company),
    addressText: '9 Calle Sol',
  });

  expect(await listNotificationTypes(company.driver)).toEqual([
    'stop_rescheduled',
  ]);
});

test("an offline driver's failure of a rescheduled stop counts no attempt", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await sendServiceDate(company, stop.shipment);

  await recordFailure(company.driver, stop);
  await receiveBoxes(company, stop.shipment.boxes);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'received',
    attempts: 0,
  });
});

test("an offline driver's delivery of a rescheduled stop is applied", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await sendServiceDate(company, stop.shipment);

  await recordProof(company.driver, stop);

  expect((await getShipment(company, stop.shipment)).state).toBe('delivered');
});

test('a rescheduled pickup waits for another route', async ({company}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  const {body} = await sendServiceDate(company, stop.shipment);

  expect(body).toMatchObject({state: 'manifested', attempts: 0});
});

test('rescheduling a failed stop tells its driver not to try again', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);

  await sendServiceDate(company, stop.shipment);

  expect(await listNotificationTypes(company.driver)).toEqual([
    'stop_rescheduled',
  ]);
});

test('the same date a second time changes nothing', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const first = await sendServiceDate(company, stop.shipment);

  const second = await sendServiceDate(company, stop.shipment);

  expect(second.body).toEqual(first.body);
});

test('a past date is refused', async ({company}) => {
  const shipment = await createShipment(company);

  const {body} = await sendServiceDate(company, shipment, {dayCount: -1});

  expect(body.error.code).toBe('service_date_in_past');
});

test.for([
  ['is delivered', {}, 'invalid_shipment_state'],
  ['has a proof in review', {requestReview: true}, 'shipment_awaits_review'],
])(
  'a shipment that %s is refused',
  async ([, proofFields, code], {company}) => {
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop, proofFields);

    const {body} = await sendServiceDate(company, stop.shipment);

    expect(body.error.code).toBe(code);
  },
);
