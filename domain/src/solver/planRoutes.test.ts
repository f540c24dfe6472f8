import fc from 'fast-check';
import {expect, test} from 'vitest';
import {checkPlan} from '../../../bench/planning/checkPlan.ts';
import {generateDay} from '../../../bench/planning/generateDay.ts';
import {createProblem} from '../../../bench/planning/instance.ts';
import {buildLineProblem} from '../../../test/support/planningProblems.ts';
import {PLANNING_OBJECTIVES} from './planningProblem.ts';
import {planRoutes} from './planRoutes.ts';

const OPTIONS = {iterationLimit: 1000, seed: 1};
const OBJECTIVES = [undefined, ...PLANNING_OBJECTIVES];
const LOCATION_COUNT = 30;

const locationIndex = fc.nat(LOCATION_COUNT - 1);
/** The matrix is random, so it is neither symmetric nor metric, and its diagonal is not zero. */
const problemArbitrary = fc.record({
  stops: fc.array(
    fc.record({
      locationIndex,
      serviceSeconds: fc.nat(20),
      weightLb: fc.nat(20),
      volumeFt3: fc.nat(20).map(quarters => quarters / 4),
      windowStartSeconds: fc.oneof(fc.constant(0), fc.nat(1000)),
      windowEndSeconds: fc.oneof(fc.constant(86_400), fc.nat(3000)),
    }),
    {maxLength: 80, size: 'max'},
  ),
  vehicles: fc.array(
    fc.record({
      startLocationIndex: locationIndex,
      endLocationIndex: locationIndex,
      shiftStartSeconds: fc.nat(300),
      shiftEndSeconds: fc.oneof(fc.constant(Infinity), fc.nat(3000)),
      maxWeightLb: fc.oneof(fc.constant(Infinity), fc.nat(400)),
      maxVolumeFt3: fc.nat(150),
      maxStopCount: fc.nat(60),
    }),
    {maxLength: 4},
  ),
  travelSeconds: fc.array(fc.nat(300), {
    minLength: LOCATION_COUNT ** 2,
    maxLength: LOCATION_COUNT ** 2,
  }),
});

test.for(OBJECTIVES)(
  'keeps every limit and every stop, with objective %s',
  objective => {
    fc.assert(
      fc.property(problemArbitrary, problem => {
        const result = planRoutes(problem, {iterationLimit: 200, objective});

        expect(checkPlan(problem, result).violations).toEqual([]);
      }),
      {seed: 1, numRuns: 100},
    );
  },
);

test('gives the same result for the same seed', () => {
  const problem = createProblem(generateDay(200, 3));

  expect(planRoutes(problem, OPTIONS)).toEqual(planRoutes(problem, OPTIONS));
});

test('fills one van with the far stops and the other with the near ones', () => {
  // Multiplying by 37 shuffles the positions 1 to 100.
  const stops = Array.from({length: 100}, (_, index) => ({
    position: 1 + ((index * 37) % 100),
  }));
  const problem = buildLineProblem(stops, [
    {maxStopCount: 60},
    {maxStopCount: 60},
  ]);

  const result = planRoutes(problem, {iterationLimit: 5000});

  expect(checkPlan(problem, result)).toMatchObject({
    unassignedCount: 0,
    travelSeconds: 2 * 100 + 2 * 40,
  });
});

test('follows the faster direction of an asymmetric matrix', () => {
  const problem = {
    ...buildLineProblem([{position: 1}, {position: 2}], [{}]),
    travelSeconds: [
      [0, 9, 1],
      [1, 0, 9],
      [9, 1, 0],
    ].flat(),
  };

  expect(planRoutes(problem, OPTIONS).routes).toEqual([[1, 0]]);
});

test('takes a longer way to meet the windows', () => {
  const problem = buildLineProblem(
    [
      {position: 300, windowStartSeconds: 2000},
      {position: 100, windowStartSeconds: 1000, windowEndSeconds: 1000},
      {position: 200, windowEndSeconds: 200},
    ],
    [{}],
  );

  expect(planRoutes(problem, OPTIONS).routes).toEqual([[2, 1, 0]]);
});

test('prefers two far stops to one near stop when not all fit', () => {
  const problem = buildLineProblem(
    [
      {position: 1, weightLb: 10},
      {position: 5000, weightLb: 5},
      {position: -5000, weightLb: 5},
    ],
    [{maxWeightLb: 10}],
  );

  expect(planRoutes(problem, OPTIONS).unassignedStopIndices).toEqual([0]);
});

test('fills a van exactly with decimal weights', () => {
  const problem = buildLineProblem(
    [
      {position: 1, weightLb: 0.1},
      {position: 2, weightLb: 0.2},
    ],
    [{maxWeightLb: 0.3}],
  );

  expect(planRoutes(problem, OPTIONS).unassignedStopIndices).toEqual([]);
});

test.for(OBJECTIVES)(
  'assigns every stop even with no time to search, with objective %s',
  objective => {
    const problem = createProblem(generateDay(200, 4));

    const result = planRoutes(problem, {timeLimitMs: 0, objective});

    expect(checkPlan(problem, result)).toMatchObject({
      unassignedCount: 0,
      violations: [],
    });
  },
);

test.for([
  ['no limit', {}, {}, 'Expected a finite limit'],
  ['a limit that is NaN', {}, {timeLimitMs: NaN}, 'timeLimitMs=NaN'],
  [
    'a matrix that is not square',
    {travelSeconds: [0, 1, 1]},
    OPTIONS,
    'length=3',
  ],
  [
    'a location outside the matrix',
    {travelSeconds: [0]},
    OPTIONS,
    'locationIndex=1',
  ],
])('rejects %s', ([, overrides, options, message]) => {
  const problem = {...buildLineProblem([{position: 1}], [{}]), ...overrides};

  expect(() => planRoutes(problem, options)).toThrow(message);
});
