import {describe, expect, test} from 'vitest';
import {
  listRemainingStops,
  listSkippedStops,
  positionNewStops,
} from './visitOrder.ts';

// Every point is on one meridian: the depot at latitude 0, and the end point at 10.
const DEPOT = {lat: 0, lng: 0};

function buildStop(id, lat, fields = {}) {
  return {
    id,
    state: 'pending',
    visitedAt: null,
    dispatchedAt: '2026-03-11T08:00:00.000Z',
    shipment: {lat, lng: 0},
    ...fields,
  };
}

function buildDoneStop(id, lat, time = '10:00') {
  return buildStop(id, lat, {
    state: 'done',
    visitedAt: `2027-01-08T${time}:00Z`,
  });
}

function buildRoute(stops, nextStopId = null) {
  return {stops, nextStopId, endPoint: {lat: 10, lng: 0}};
}

function joinIds(stops) {
  return stops.map(stop => stop.id).join('');
}

function insertStop(stops, newStop, position = 'cheapest') {
  return joinIds(
    positionNewStops(buildRoute(stops), [newStop], position, DEPOT),
  );
}

describe('after a stop out of order', () => {
  const stops = [buildStop('A', 1), buildDoneStop('B', 2), buildStop('C', 3)];

  test('the driver continues from that stop', () => {
    expect(joinIds(listRemainingStops(buildRoute(stops)))).toBe('CA');
  });

  test('the stops before it are skipped', () => {
    expect(joinIds(listSkippedStops(buildRoute(stops)))).toBe('A');
  });

  test('the stop that the office put next is still next', () => {
    expect(joinIds(listRemainingStops(buildRoute(stops, 'A')))).toBe('AC');
  });
});

test.each(['transferred', 'canceled'])(
  'a late proof of a %s stop skips no stop',
  state => {
    const route = buildRoute([
      buildStop('A', 1),
      {...buildDoneStop('B', 2), state},
      buildStop('C', 3),
    ]);

    expect(joinIds(listRemainingStops(route))).toBe('AC');
  },
);

test('a driver who goes back continues from there', () => {
  const route = buildRoute([
    buildDoneStop('A', 1, '11:00'),
    buildStop('B', 2),
    buildDoneStop('C', 3, '10:00'),
    buildStop('D', 4),
  ]);

  expect(joinIds(listRemainingStops(route))).toBe('BD');
});

describe('a new stop', () => {
  const stops = [buildStop('A', 2), buildStop('B', 4), buildStop('C', 6)];

  test.for([
    [1, 'NABC'],
    [5, 'ABNC'],
    [4, 'ABNC'],
    [7, 'ABCN'],
    [null, 'ABCN'],
  ])('at latitude %s gives the order %s', ([lat, expected]) => {
    expect(insertStop(stops, buildStop('N', lat))).toBe(expected);
  });

  test('goes first when it is to be next', () => {
    expect(insertStop(stops, buildStop('N', 7), 'next')).toBe('NABC');
  });

  test("is measured from the driver's last stop, not from the depot", () => {
    const stopsFromNorth = [
      buildDoneStop('A', 20),
      buildStop('B', 4),
      buildStop('C', 6),
    ];

    expect(insertStop(stopsFromNorth, buildStop('N', 15))).toBe('NBC');
  });
});
