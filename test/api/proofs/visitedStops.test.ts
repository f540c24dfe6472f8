import {proofEndpoints, routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRoute,
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  FAILURE,
  getShipment,
  getStop,
  receiveBoxes,
  recordFailure,
  recordProof,
  scanAtReceiving,
  transferStop,
} from '../../support/builders.ts';

function requestReview(company, stop, fields = {}) {
  return recordProof(company.driver, stop, {...fields, requestReview: true});
}

function decideProof(company, proof, decision) {
  return company.admin.request(proofEndpoints[decision], {params: proof});
}

async function sendTransfer(company, {routeId}, stopIds) {
  const {user} = await company.createActor('driver');
  return company.dispatcher.send(routeEndpoints.transfer, {
    params: {id: routeId},
    body: {driverId: user.id, stopIds},
  });
}

async function closeWithProofInReview(company, fields) {
  const stop = await createDispatchedStop(company);
  const proof = await requestReview(company, stop, fields);
  await closeRouteOfStop(company, stop);
  return {stop, proof};
}

test('a transfer leaves a stop whose proof awaits review', async ({
  company,
}) => {
  const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await requestReview(company, stops[0]);

  const {body} = await sendTransfer(company, stops[0]);

  expect(body.stops).toMatchObject([{shipmentId: stops[1].shipmentId}]);
  expect((await getStop(company, stops[0])).state).toBe('pending');
});

test('a transfer that names a stop in review is refused with its number', async ({
  company,
}) => {
  const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await requestReview(company, stops[1]);

  const {body} = await sendTransfer(
    company,
    stops[1],
    stops.map(({id}) => id),
  );

  expect(body.error).toMatchObject({
    code: 'stop_awaits_review',
    details: {seq: 2},
  });
});

test('a transfer says why it cannot move the only pending stop', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await requestReview(company, stop);

  const {body} = await sendTransfer(company, stop);

  expect(body.error.code).toBe('stop_awaits_review');
});

test("a stop is not transferred again while the first driver's proof awaits review", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);
  await requestReview(company, stop);

  const {body} = await sendTransfer(company, target.stop);

  expect(body.error.code).toBe('stop_awaits_review');
});

test('a stop in review does not keep its route from closing', async ({
  company,
}) => {
  const route = await createDispatchedRoute(company);
  await requestReview(company, route.stops[0]);

  expect((await closeRoute(company, route)).state).toBe('closed');
});

test('closing leaves a stop in review and its shipment as they are', async ({
  company,
}) => {
  const {stop} = await closeWithProofInReview(company);

  expect(await getStop(company, stop)).toMatchObject({
    state: 'pending',
    hasProofInReview: true,
    shipment: {state: 'out'},
  });
});

test('closing does not return a failed stop whose second visit awaits review', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);
  await requestReview(company, stop);

  await closeRouteOfStop(company, stop);

  expect((await getShipment(company, stop.shipment)).state).toBe('failed');
});

test('a driver is not asked to return a box whose delivery awaits review', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);
  await requestReview(company, stop);

  expect((await closeRouteOfStop(company, stop)).boxesToReturn).toEqual([]);
});

test.for([
  ['accept', 'delivery', {}, 'done', 'delivered'],
  ['reject', 'delivery', {}, 'failed', 'returned'],
  ['accept', 'failure', FAILURE, 'failed', 'returned'],
])(
  'the decision to %s a %s finishes its stop on a closed route',
  async ([decision, , fields, stopState, shipmentState], {company}) => {
    const {stop, proof} = await closeWithProofInReview(company, fields);

    await decideProof(company, proof, decision);

    expect(await getStop(company, stop)).toMatchObject({
      state: stopState,
      shipment: {state: shipmentState},
    });
  },
);

test('a return scan does not call a stop in review not attempted', async ({
  company,
}) => {
  const {stop} = await closeWithProofInReview(company);

  await scanAtReceiving(company, stop.shipment.boxes[0].barcode, {
    confirmed: true,
  });

  const {state, events} = await getShipment(company, stop.shipment);
  expect(state).toBe('received');
  expect(events.map(event => event.type)).not.toContain('not_attempted');
});

test('the new stop names a failure that was saved before the transfer', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);

  await recordFailure(company.driver, stop);

  expect((await getStop(company, target.stop)).earlierVisit).toEqual({
    driverName: 'Diego Driver',
    reason: FAILURE.reason,
    isInReview: false,
  });
});

test('failures before and after a transfer are two attempts', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);
  await recordFailure(company.driver, stop);
  await recordFailure(target.driver, target.stop);

  await receiveBoxes(company, stop.shipment.boxes);

  expect((await getShipment(company, stop.shipment)).attempts).toBe(2);
});
