import {authEndpoints, proofEndpoints, reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  cancelShipment,
  closeRouteOfStop,
  createDispatchedStop,
  createDraftRoute,
  createReturnedStop,
  leaveStopBehind,
  listReviewTypes,
  receiveBoxes,
  recordPickup,
  recordProof,
  routeShipments,
} from '../../support/builders.ts';
import {HOUR_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

/** Also signs the office in again, since its access tokens expire meanwhile. */
async function advanceHours(server, company, hourCount) {
  server.advanceTime(hourCount * HOUR_MS);
  for (const {session, credentials} of [company.admin, company.dispatcher]) {
    Object.assign(
      session,
      await company.anonymous.request(authEndpoints.login, {body: credentials}),
    );
  }
}

async function createPendingProof(company) {
  return recordProof(company.driver, await createDispatchedStop(company), {
    requestReview: true,
  });
}

test('a shipment is listed once it has no attempt left', async ({company}) => {
  await allowOneAttempt(company);

  const {shipmentId} = await createReturnedStop(company);

  expect(
    (await company.dispatcher.request(reviewEndpoints.list)).items,
  ).toMatchObject([{type: 'max_attempts', shipmentId}]);
});

test('a granted attempt makes the shipment routable', async ({company}) => {
  await allowOneAttempt(company);
  const {shipment} = await createReturnedStop(company);

  await company.admin.request(reviewEndpoints.grantAttempt, {params: shipment});

  expect((await routeShipments(company, [shipment])).stopCount).toBe(1);
});

test('a shipment with an attempt left is granted no other', async ({
  company,
}) => {
  const {shipment} = await createReturnedStop(company);

  const response = await company.admin.send(reviewEndpoints.grantAttempt, {
    params: shipment,
  });

  expect(response.body.error.code).toBe('review_item_resolved');
});

test('canceling a shipment without attempts resolves its item', async ({
  company,
}) => {
  await allowOneAttempt(company);
  const stop = await createReturnedStop(company);

  await cancelShipment(company, stop.shipment);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a box left behind is listed until Receiving scans it', async ({
  company,
}) => {
  const [stop] = (await createDraftRoute(company)).stops;
  await leaveStopBehind(company, stop);
  expect(await listReviewTypes(company)).toEqual(['box_left_behind']);

  await receiveBoxes(company, stop.shipment.boxes);

  expect(await listReviewTypes(company)).toEqual([]);
});

test.for([
  [23, []],
  [25, ['return_not_scanned', 'pickup_not_scanned']],
])(
  'after %i hours, an unscanned return and pickup are listed as %j',
  async ([hourCount, expectedTypes], {server, company}) => {
    await closeRouteOfStop(company, await createDispatchedStop(company));
    await recordPickup(
      company.driver,
      await createDispatchedStop(company, {type: 'pickup'}),
    );

    await advanceHours(server, company, hourCount);

    expect(await listReviewTypes(company)).toEqual(expectedTypes);
  },
);

test('a pickup with a box that never arrives is received by a correction', async ({
  server,
  company,
}) => {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    boxCount: 2,
  });
  await recordPickup(company.driver, stop);
  await receiveBoxes(company, stop.shipment.boxes.slice(1));
  await advanceHours(server, company, 25);

  const pickup = await company.admin.request(reviewEndpoints.correctPickup, {
    params: stop.shipment,
    body: {boxCount: 1, weightLb: 0, volumeFt3: 0},
  });

  expect(pickup.state).toBe('received');
});

test("counts only the company's own items", async ({server, company}) => {
  await createPendingProof(company);
  await createPendingProof(await createTestCompany(server));

  expect(await company.dispatcher.request(reviewEndpoints.count)).toEqual({
    count: 1,
  });
});

test('the next page follows a cursor whose item is resolved', async ({
  company,
}) => {
  const firstProof = await createPendingProof(company);
  const secondProof = await createPendingProof(company);
  const {nextCursor} = await company.admin.request(reviewEndpoints.list, {
    query: {limit: 1},
  });
  await company.admin.request(proofEndpoints.accept, {params: firstProof});

  const page = await company.admin.request(reviewEndpoints.list, {
    query: {cursor: nextCursor},
  });

  expect(page.items).toMatchObject([{id: secondProof.id}]);
});
