import fc from 'fast-check';
import {expect, test} from 'vitest';
import {measureDistanceM, measurePathLengthM} from '../../common/geography.ts';
import {optimizeRoute} from './optimizeRoute.ts';

const ORIGIN = {lat: 0, lng: 0};

function createGridPointArbitrary(stepCount) {
  const offset = fc.nat(stepCount).map(step => (step / stepCount) * 0.1);
  return fc.record({
    lat: offset.map(value => 18 + value),
    lng: offset.map(value => value - 66),
  });
}

/** Checks `predicate` on seeded problems. The coarse grid produces repeated stops and equal distances. */
function assertForProblems({minLength = 2, maxLength}, predicate) {
  const point = fc.oneof(
    createGridPointArbitrary(3),
    createGridPointArbitrary(10_000),
  );
  const problem = fc
    .array(point, {minLength, maxLength, size: 'max'})
    .chain(stops =>
      fc.record({
        stops: fc.constant(stops),
        startIndex: fc.nat(stops.length - 1),
        returnPoint: point,
      }),
    );
  fc.assert(fc.property(problem, predicate), {seed: 1, numRuns: 50});
}

function measureOrderM(stops, order) {
  return measurePathLengthM(order.map(index => stops[index]));
}

function listPermutations(items) {
  return items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.toSpliced(index, 1)).map(rest => [
          item,
          ...rest,
        ]),
      );
}

test('returns every stop exactly once', () => {
  assertForProblems({minLength: 1, maxLength: 150}, problem => {
    expect(
      optimizeRoute(problem).toSorted((first, second) => first - second),
    ).toEqual([...problem.stops.keys()]);
  });
});

test('starts at startIndex', () => {
  assertForProblems({maxLength: 20}, problem => {
    expect(optimizeRoute(problem)[0]).toBe(problem.startIndex);
  });
});

test('ends at the other location nearest returnPoint, the lowest index on a tie', () => {
  assertForProblems({maxLength: 20}, problem => {
    const distances = problem.stops.map(stop =>
      measureDistanceM(stop, problem.stops[problem.startIndex]) === 0
        ? Infinity
        : measureDistanceM(stop, problem.returnPoint),
    );
    fc.pre(distances.some(Number.isFinite));

    expect(optimizeRoute(problem).at(-1)).toBe(
      distances.indexOf(Math.min(...distances)),
    );
  });
});

test('equals brute force up to 8 stops', () => {
  assertForProblems({maxLength: 8}, problem => {
    const order = optimizeRoute(problem);
    const lengths = listPermutations(order.slice(1, -1)).map(innerOrder =>
      measureOrderM(problem.stops, [order[0], ...innerOrder, order.at(-1)]),
    );

    expect(measureOrderM(problem.stops, order)).toBeCloseTo(
      Math.min(...lengths),
      1,
    );
  });
});

test('gives the same order for the same problem', () => {
  assertForProblems({maxLength: 20}, problem => {
    expect(optimizeRoute(problem)).toEqual(optimizeRoute(problem));
  });
});

test('crosses an 11 by 11 grid without a diagonal', () => {
  // Multiplying by 37 shuffles the cells, so that the input order is no help.
  const stops = Array.from({length: 121}, (_, index) => (index * 37) % 121).map(
    cell => ({
      lat: Math.floor(cell / 11) / 1000,
      lng: (cell % 11) / 1000,
    }),
  );

  const order = optimizeRoute({
    stops,
    startIndex: 0,
    returnPoint: {lat: 1, lng: 1},
  });

  expect(measureOrderM(stops, order)).toBeCloseTo(
    120 * measureDistanceM(ORIGIN, {lat: 0.001, lng: 0}),
    0,
  );
});

test('keeps the stops of one building together, in their given order', () => {
  const stops = [0, 0.02, 0.01, 0.02, 0.03, 0.01].map(lat => ({lat, lng: 0}));

  expect(
    optimizeRoute({stops, startIndex: 0, returnPoint: {lat: 1, lng: 0}}),
  ).toEqual([0, 2, 5, 1, 3, 4]);
});

test('visits the address nearest the depot once, though it has two parcels', () => {
  const stops = [0.01, 0.03, 0.01, 0.02].map(lat => ({lat, lng: 0}));

  expect(optimizeRoute({stops, startIndex: 0, returnPoint: ORIGIN})).toEqual([
    0, 2, 1, 3,
  ]);
});

test.for([
  ['no stops', [], 0, []],
  ['one stop', [ORIGIN], 0, [0]],
  ['two stops', [{lat: 1, lng: 1}, ORIGIN], 1, [1, 0]],
  [
    'stops that are all at one point',
    [ORIGIN, ORIGIN, ORIGIN, ORIGIN],
    2,
    [2, 1, 3, 0],
  ],
])('orders %s', ([, stops, startIndex, expected]) => {
  expect(optimizeRoute({stops, startIndex, returnPoint: ORIGIN})).toEqual(
    expected,
  );
});
