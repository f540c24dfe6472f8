import {expect, test} from 'vitest';
import {PRECISIONS} from '../shipments/shipment.ts';
import {countRouteBoxes, getDispatchWarnings} from './routeRules.ts';

test.each([
  ['warn', ['none']],
  ['block', ['none', 'area', 'approximate']],
])(
  'in %s mode, dispatch warns about the precisions %j',
  (distanceMode, expectedPrecisions) => {
    const stops = PRECISIONS.map(precision => ({
      state: 'pending',
      shipment: {precision},
      proofRules: {distanceMode},
    }));

    const {unlocatedStops, impreciseStops} = getDispatchWarnings({stops});

    expect(
      [...unlocatedStops, ...impreciseStops].map(
        stop => stop.shipment.precision,
      ),
    ).toEqual(expectedPrecisions);
  },
);

test.each([
  [['delivery', 'pickup'], 2],
  [['pickup', 'pickup'], 4],
])('the stops %j of 2 boxes each count %i boxes', (types, expectedCount) => {
  const stops = types.map(type => ({shipment: {type, boxCount: 2}}));

  expect(countRouteBoxes(stops)).toBe(expectedCount);
});
