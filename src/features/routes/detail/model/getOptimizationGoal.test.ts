import {getOptimizationGoal} from './getOptimizationGoal';

function buildOrder(latitudes) {
  return latitudes.map(lat => ({shipment: {lat, lng: 0}}));
}

const DIRECT = buildOrder([1, 2, 3]);
const DETOUR = buildOrder([1, 3, 2]);

test('an order that got shorter needs no explanation', () => {
  expect(getOptimizationGoal(DETOUR, DIRECT, DIRECT)).toBe('distance');
});

test('a shortest order that is longer than the former is due to its fixed ends', () => {
  expect(getOptimizationGoal(DIRECT, DETOUR, DETOUR)).toBe('fixedEnds');
});

test('an order that is longer than the shortest is due to the windows', () => {
  expect(getOptimizationGoal(DIRECT, DIRECT, DETOUR)).toBe('windows');
});
