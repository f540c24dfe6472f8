import {expect, test} from 'vitest';
import {getDriverWorkload} from './driverWorkload.ts';

const TODAY = '2027-01-08';

function buildRoute(stopCount, fields = {}) {
  return {
    driverId: 'luis',
    state: 'dispatched',
    date: TODAY,
    stopCount,
    doneStopCount: 0,
    failedStopCount: 0,
    pendingWeightLb: 10 * stopCount,
    ...fields,
  };
}

function getWorkload(routes) {
  return getDriverWorkload(routes, 'luis', {date: TODAY, today: TODAY});
}

test("sums the stops and weight of all of a driver's routes", () => {
  const routes = [
    buildRoute(1),
    buildRoute(60, {state: 'loading'}),
    buildRoute(5, {date: '2027-01-07'}),
  ];

  expect(getWorkload(routes)).toMatchObject({stopCount: 66, weightLb: 660});
});

test.for([{state: 'closed'}, {date: '2027-01-09'}, {driverId: 'marisol'}])(
  'leaves out a route with %o',
  fields => {
    expect(getWorkload([buildRoute(3, fields)]).stopCount).toBe(0);
  },
);

test('lists the longest dispatched route first', () => {
  const {routes} = getWorkload([
    buildRoute(60, {state: 'draft'}),
    buildRoute(1),
    buildRoute(5),
  ]);

  expect(routes.map(route => route.stopCount)).toEqual([5, 1, 60]);
});
