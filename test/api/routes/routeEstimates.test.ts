import {companyEndpoints, userEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRoute,
  closeRouteOfStop,
  createDispatchedRoute,
  createDraftRoute,
  getRoute,
  offsetNorth,
  recordProof,
  updateCompany,
  updateUser,
} from '../../support/builders.ts';
import {
  getRouteEstimate,
  getTomorrow,
  listArrivalTimes,
} from '../../support/builders/estimates.ts';
import {MINUTE_MS, testClock} from '../../support/testClock.ts';

/** Each leg is 10 km, which takes 1,000 seconds by default. */
function listDistantPoints(company, count) {
  return Array.from({length: count}, (_, index) =>
    offsetNorth(company.homeDepot, 10_000 * (index + 1)),
  );
}

async function listTomorrowsArrivalTimes(company) {
  const route = await createDraftRoute(company, {
    date: getTomorrow(company),
    shipments: listDistantPoints(company, 2),
  });
  return listArrivalTimes(company, await getRouteEstimate(company, route));
}

describe('GET /routes/:id/estimate', () => {
  test('needs no settings', async ({company}) => {
    expect(await listTomorrowsArrivalTimes(company)).toEqual([
      '08:16',
      '08:36',
    ]);
  });

  test("follows the company's hours and minutes per stop", async ({
    company,
  }) => {
    await updateCompany(company, {shiftStart: '07:00', minutesPerStop: 10});

    expect(await listTomorrowsArrivalTimes(company)).toEqual([
      '07:16',
      '07:43',
    ]);
  });

  test("follows the driver's own shift", async ({company}) => {
    await updateUser(company, company.driver, {shiftStart: '10:00'});

    expect(await listTomorrowsArrivalTimes(company)).toEqual([
      '10:16',
      '10:36',
    ]);
  });

  test('continues from each proof', async ({company}) => {
    const route = await createDispatchedRoute(company, {
      shipments: listDistantPoints(company, 2),
    });
    const proofTimeMs = testClock.now().setMilliseconds(0);

    await recordProof(company.driver, route.stops[0], {
      at: new Date(proofTimeMs).toISOString(),
    });

    expect((await getRouteEstimate(company, route)).stops).toMatchObject([
      {
        stopId: route.stops[1].id,
        estimatedArrivalAt: new Date(proofTimeMs + 1_000_000).toISOString(),
      },
    ]);
  });

  test('counts the minutes after a window', async ({company}) => {
    const [point] = listDistantPoints(company, 1);
    const route = await createDraftRoute(company, {
      date: getTomorrow(company),
      shipments: [{...point, windowEnd: '08:10'}],
    });

    expect((await getRouteEstimate(company, route)).stops[0].lateMinutes).toBe(
      6,
    );
  });

  test('has no stops for a closed route', async ({company}) => {
    const route = await createDispatchedRoute(company);
    await closeRouteOfStop(company, route.stops[0]);

    expect(await getRouteEstimate(company, route)).toMatchObject({
      stops: [],
      estimatedFinishAt: null,
    });
  });
});

test('closing a route fits the travel model to the recent proofs', async ({
  company,
}) => {
  const route = await createDispatchedRoute(company, {
    type: 'pickup',
    shipments: Array(101).fill({}),
  });
  const startMs = testClock.now().getTime() - 700 * MINUTE_MS;
  for (const stop of route.stops) {
    const at = new Date(startMs + 6 * MINUTE_MS * stop.seq).toISOString();
    await recordProof(company.driver, stop, {
      kind: 'failed',
      reason: 'Nobody home',
      at,
    });
  }

  await closeRoute(company, route);

  expect((await getRoute(company, route)).travelModel).toEqual({
    travelFactor: 1,
    stopSeconds: 360,
  });
});

describe('a shift that ends before it starts is refused', () => {
  test('for a driver', async ({company}) => {
    await updateUser(company, company.driver, {shiftStart: '10:00'});

    const response = await company.admin.send(userEndpoints.update, {
      params: company.driver.user,
      body: {shiftEnd: '09:00'},
    });

    expect(response.body.error.code).toBe('invalid_shift');
  });

  test('for the company', async ({company}) => {
    const response = await company.admin.send(companyEndpoints.update, {
      body: {shiftStart: '18:00'},
    });

    expect(response.body.error.code).toBe('invalid_shift');
  });
});
