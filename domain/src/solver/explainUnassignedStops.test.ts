import {expect, test} from 'vitest';
import {buildLineProblem} from '../../../test/support/planningProblems.ts';
import {explainUnassignedStops} from './explainUnassignedStops.ts';

/** Explains why `stop` is left out when the first vehicle has one other stop. */
function explainStop(stop, vehicles) {
  const problem = buildLineProblem(
    [{position: 100}, {position: 200, ...stop}],
    vehicles,
  );
  const routes = vehicles.map((_, index) => (index === 0 ? [0] : []));
  return explainUnassignedStops(problem, {routes, unassignedStopIndices: [1]});
}

test.for([
  [
    'is heavier than any van allows',
    {weightLb: 11},
    {maxWeightLb: 10},
    'weight',
  ],
  [
    'is heavier than the weight left',
    {weightLb: 10},
    {maxWeightLb: 10},
    'weight',
  ],
  [
    'is larger than the volume left',
    {volumeFt3: 10},
    {maxVolumeFt3: 10},
    'volume',
  ],
  ['is one too many', {}, {maxStopCount: 1}, 'stop_count'],
  [
    'is too far for the shift',
    {position: 5000},
    {shiftEndSeconds: 500},
    'shift',
  ],
  ['takes longer than the time left', {}, {shiftEndSeconds: 500}, 'shift'],
  [
    'cannot be reached in its window',
    {windowEndSeconds: 199},
    {},
    'time_window',
  ],
])('explains a stop that %s', ([, stop, vehicle, reason]) => {
  expect(explainStop(stop, [vehicle])).toEqual([{stopIndex: 1, reason}]);
});

test('ignores the vans that could never take the stop', () => {
  const vehicles = [{maxStopCount: 1}, {maxWeightLb: 10}, {maxWeightLb: 10}];

  expect(explainStop({weightLb: 11}, vehicles)).toEqual([
    {stopIndex: 1, reason: 'stop_count'},
  ]);
});
