import {dashboardEndpoints, proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRouteOfStop,
  createDispatchedStop,
  createFailedRoute,
  FAILURE,
  recordFailure,
  recordProof,
  voidProof,
} from '../../support/builders.ts';

const VISITS_BY_CAUSE = {
  not_attempted: () => {},
  attempt_failed: (company, stop) => recordFailure(company.driver, stop),
  proof_voided: async (company, stop) =>
    voidProof(company, await recordProof(company.driver, stop)),
  proof_rejected: async ({admin, driver}, stop) =>
    admin.request(proofEndpoints.reject, {
      params: await recordProof(driver, stop, {
        ...FAILURE,
        requestReview: true,
      }),
    }),
};

async function listFailures(company) {
  return (await company.dispatcher.request(dashboardEndpoints.get))
    .failedDeliveries;
}

test.for(Object.keys(VISITS_BY_CAUSE))(
  'a closed route and the Dashboard name the cause %s',
  async (cause, {company}) => {
    const stop = await createDispatchedStop(company);
    await VISITS_BY_CAUSE[cause](company, stop);

    const {stops} = await closeRouteOfStop(company, stop);

    expect(stops).toMatchObject([{state: 'failed', failureCause: cause}]);
    expect(await listFailures(company)).toMatchObject([
      {cause, reason: cause === 'attempt_failed' ? FAILURE.reason : null},
    ]);
  },
);

test("a route's failed attempts leave out its unvisited stops", async ({
  company,
}) => {
  const {stops} = await createFailedRoute(company, {shipments: [{}, {}]});

  expect(await closeRouteOfStop(company, stops[0])).toMatchObject({
    failedStopCount: 2,
    failedAttemptCount: 1,
  });
});

test('the Dashboard lists a failed pickup as a pickup', async ({company}) => {
  await recordFailure(
    company.driver,
    await createDispatchedStop(company, {type: 'pickup'}),
  );

  expect(await listFailures(company)).toMatchObject([{type: 'pickup'}]);
});
