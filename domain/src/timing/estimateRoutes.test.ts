import {expect, test} from 'vitest';
import {estimateRoutes} from './estimateRoutes.ts';
import {createDayClock, parseTimeOfDay} from './secondsOfDay.ts';

const DATE = '2026-03-11';
const COMPANY = {homeDepot: {lat: 0, lng: 0}, timeZone: 'UTC'};
/** 10 km, which takes 10 minutes under `TRAVEL_MODEL`. */
const LEG_DEGREES = 0.089932;
const TRAVEL_MODEL = {travelFactor: 0.6, stopSeconds: 300};

function getTimestamp(time) {
  return `${DATE}T${time}:00.000Z`;
}

function createStop(
  legCount,
  {visitedTime, state = visitedTime ? 'done' : 'pending', ...shipment} = {},
) {
  return {
    id: `stop-${legCount}`,
    state,
    visitedAt: visitedTime ? getTimestamp(visitedTime) : null,
    dispatchedAt: null,
    shipment: {
      lat: legCount * LEG_DEGREES,
      lng: 0,
      addressText: `${legCount} Main St`,
      postalCode: '',
      ...shipment,
    },
  };
}

function createRoute(stops, fields = {}) {
  return {
    id: 'route',
    number: 2,
    driverId: 'driver',
    date: DATE,
    state: 'draft',
    endPoint: COMPANY.homeDepot,
    shiftStart: '08:00',
    travelModel: TRAVEL_MODEL,
    stops,
    ...fields,
  };
}

function estimateRouteAt(time, stops, otherRoutes = []) {
  return estimateRoutes(
    [createRoute(stops), ...otherRoutes],
    COMPANY,
    new Date(getTimestamp(time)),
  ).get('route');
}

function listArrivalTimes({stops}) {
  return stops.map(stop => stop.estimatedArrivalAt.slice(11, 16));
}

test('a route leaves the depot when the shift starts', () => {
  expect(
    listArrivalTimes(estimateRouteAt('06:00', [createStop(1), createStop(2)])),
  ).toEqual(['08:10', '08:25']);
});

test('a draft leaves now once the shift has started', () => {
  expect(listArrivalTimes(estimateRouteAt('10:00', [createStop(1)]))).toEqual([
    '10:10',
  ]);
});

test('a dispatched route left at its dispatch', () => {
  const stop = {...createStop(1), dispatchedAt: getTimestamp('09:56')};

  expect(listArrivalTimes(estimateRouteAt('10:00', [stop]))).toEqual(['10:06']);
});

test('the finish includes the drive to the end point', () => {
  expect(estimateRouteAt('08:00', [createStop(1)]).estimatedFinishAt).toBe(
    getTimestamp('08:25'),
  );
});

test('the estimate continues from the latest proof', () => {
  const stops = [createStop(1, {visitedTime: '09:00'}), createStop(2)];

  expect(listArrivalTimes(estimateRouteAt('09:02', stops))).toEqual(['09:10']);
});

test('no arrival is in the past', () => {
  const stops = [
    createStop(1, {visitedTime: '09:00'}),
    createStop(2),
    createStop(3),
  ];

  expect(listArrivalTimes(estimateRouteAt('10:00', stops))).toEqual([
    '10:00',
    '10:15',
  ]);
});

test('a skipped stop comes after those ahead', () => {
  const stops = [
    createStop(1),
    createStop(2, {visitedTime: '09:00'}),
    createStop(3),
  ];

  expect(
    estimateRouteAt('09:00', stops).stops.map(stop => stop.stopId),
  ).toEqual(['stop-3', 'stop-1']);
});

test('a stop whose proof is in review has no estimate', () => {
  const stops = [createStop(1, {visitedTime: '09:00', state: 'pending'})];

  expect(estimateRouteAt('09:00', stops)).toMatchObject({
    stops: [],
    estimatedFinishAt: null,
  });
});

test('parcels for one address share a visit', () => {
  const stops = [createStop(1), createStop(1), createStop(2)];

  expect(listArrivalTimes(estimateRouteAt('08:00', stops))).toEqual([
    '08:10',
    '08:10',
    '08:25',
  ]);
});

test('two addresses with one pin take a visit each', () => {
  const stops = [createStop(1), createStop(1, {addressText: '9 Side St'})];

  expect(listArrivalTimes(estimateRouteAt('08:00', stops))).toEqual([
    '08:10',
    '08:15',
  ]);
});

test('an early driver waits for the window', () => {
  const stops = [createStop(1, {windowStart: '09:00'}), createStop(2)];

  expect(listArrivalTimes(estimateRouteAt('08:00', stops))).toEqual([
    '09:00',
    '09:15',
  ]);
});

test.each([
  ['08:10', 0],
  ['08:09', 1],
  [null, 0],
])(
  'an arrival at 08:10 with windowEnd=%s is %i minutes late',
  (windowEnd, expected) => {
    expect(
      estimateRouteAt('08:00', [createStop(1, {windowEnd})]).stops[0]
        .lateMinutes,
    ).toBe(expected);
  },
);

test('an arrival within the last minute of its window is not late', () => {
  // It arrives about 20 seconds after 08:10.
  const stop = createStop(1.05, {windowEnd: '08:10'});

  expect(estimateRouteAt('08:00', [stop]).stops[0].lateMinutes).toBe(0);
});

test("a driver's second route leaves after the first", () => {
  const firstRoute = createRoute([createStop(1)], {id: 'first', number: 1});

  expect(
    listArrivalTimes(estimateRouteAt('08:00', [createStop(1)], [firstRoute])),
  ).toEqual(['08:35']);
});

test.each([
  ['2026-03-08', 'America/New_York', '2026-03-08T13:00:00.000Z'],
  ['2026-11-01', 'America/New_York', '2026-11-01T14:00:00.000Z'],
  ['2026-04-05', 'Pacific/Auckland', '2026-04-04T21:00:00.000Z'],
])(
  '09:00 is right on %s, when the clocks change in %s',
  (date, timeZone, expected) => {
    expect(
      createDayClock(date, timeZone).getTimestamp(parseTimeOfDay('09:00')),
    ).toBe(expected);
  },
);
