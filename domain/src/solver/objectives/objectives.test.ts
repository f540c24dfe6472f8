import {describe, expect, test} from 'vitest';
import {checkPlan} from '../../../../bench/planning/checkPlan.ts';
import {generateDay} from '../../../../bench/planning/generateDay.ts';
import {solveInstance} from '../../../../bench/planning/solveInstance.ts';
import {buildLineProblem} from '../../../../test/support/planningProblems.ts';
import {PLANNING_OBJECTIVES} from '../planningProblem.ts';
import {planRoutes} from '../planRoutes.ts';

const iterationLimit = 2000;

function buildStops(positions, overrides = {}) {
  return positions.map(position => ({position, ...overrides}));
}

/** Returns each vehicle's stop indices in ascending order. */
function assignStops(objective, stops, vehicles) {
  const {routes} = planRoutes(buildLineProblem(stops, vehicles), {
    iterationLimit,
    objective,
  });
  return routes.map(route => route.toSorted((first, second) => first - second));
}

function countStops(routes) {
  return routes.map(route => route.length);
}

describe('even_workload', () => {
  test('uses every driver', () => {
    const routes = assignStops(
      'even_workload',
      buildStops([1000, 1001, 1002]),
      [{}, {}, {}],
    );

    expect(countStops(routes)).toEqual([1, 1, 1]);
  });

  test('at least halves the spread of a day', () => {
    const day = generateDay(400, 4);

    const even = solveInstance(day, {
      iterationLimit: 8000,
      objective: 'even_workload',
    });
    const shortest = solveInstance(day, {iterationLimit: 8000});

    expect(even.spreadSeconds).toBeLessThan(shortest.spreadSeconds / 2);
  });

  test("counts a driver's work on other routes", () => {
    const stops = buildStops([1, 2, 3, 4, 5, 6], {serviceSeconds: 600});

    const routes = assignStops('even_workload', stops, [
      {priorWorkSeconds: 1200},
      {},
    ]);

    expect(countStops(routes)).toEqual([2, 4]);
  });
});

describe('fewest_drivers', () => {
  test('frees a driver even from their own zone', () => {
    const stops = [
      ...buildStops([1000, 1001, 1002], {zoneId: 'east'}),
      ...buildStops([-1000, -1001], {zoneId: 'west'}),
    ];

    const routes = assignStops('fewest_drivers', stops, [
      {zoneIds: ['east']},
      {zoneIds: ['west']},
    ]);

    expect(countStops(routes).toSorted()).toEqual([0, 5]);
  });

  test('prefers one large van to several small ones', () => {
    const stops = buildStops(Array.from({length: 90}, (_, index) => index + 1));
    const vehicles = [30, 30, 30, 90].map(maxWeightLb => ({maxWeightLb}));

    expect(countStops(assignStops('fewest_drivers', stops, vehicles))).toEqual([
      0, 0, 0, 90,
    ]);
  });

  test('keeps a driver whom only one stop needs', () => {
    const stops = [
      {position: 1},
      {position: 2},
      {position: 3, windowStartSeconds: 50_000},
    ];
    const vehicles = [
      {shiftEndSeconds: 30_000},
      {shiftStartSeconds: 50_000, maxStopCount: 1},
    ];

    expect(assignStops('fewest_drivers', stops, vehicles)).toEqual([
      [0, 1],
      [2],
    ]);
  });
});

describe.for(PLANNING_OBJECTIVES)('either objective: %s', objective => {
  test('keeps drivers in their own zones', () => {
    const stops = [
      ...buildStops([100, 101], {zoneId: 'east'}),
      ...buildStops([-100, -101], {zoneId: 'west'}),
    ];
    const vehicles = ['west', 'east'].map(zoneId => ({
      zoneIds: [zoneId],
      maxStopCount: 2,
    }));

    expect(assignStops(objective, stops, vehicles)).toEqual([
      [2, 3],
      [0, 1],
    ]);
  });

  test('keeps a stop with its neighbors, though the other route passes it', () => {
    const stops = buildStops([100, 101, 102, 1000, 1001, 1002], {
      serviceSeconds: 3000,
    });

    const routes = assignStops(objective, stops, [
      {maxStopCount: 4},
      {maxStopCount: 4},
    ]);

    expect(routes.toSorted()).toEqual([
      [0, 1, 2],
      [3, 4, 5],
    ]);
  });

  test('takes a short detour that replaces waiting', () => {
    const problem = buildLineProblem(
      [
        {position: 10, windowEndSeconds: 10},
        {position: 11, windowStartSeconds: 3000},
        {position: -1, serviceSeconds: 3000},
      ],
      [{}],
    );

    const result = planRoutes(problem, {iterationLimit, objective});

    expect(checkPlan(problem, result).waitingSeconds).toBe(0);
  });

  test('gives an address to one driver', () => {
    const stops = [
      {position: 5, zoneId: 'east'},
      {position: 5, zoneId: 'west'},
    ];

    const routes = assignStops(objective, stops, [
      {zoneIds: ['east']},
      {zoneIds: ['west']},
    ]);

    expect(routes).toContainEqual([0, 1]);
  });

  test('splits an address that no van can take whole', () => {
    const routes = assignStops(objective, buildStops([5, 5, 5, 5]), [
      {maxWeightLb: 2},
      {maxWeightLb: 2},
    ]);

    expect(countStops(routes)).toEqual([2, 2]);
  });
});
