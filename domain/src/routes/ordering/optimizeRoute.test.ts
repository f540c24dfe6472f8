import fc from 'fast-check';
import {expect, test} from 'vitest';
import {optimizeRoute} from './optimizeRoute.ts';

function createPointsOnMeridian(latitudes) {
  return latitudes.map(lat => ({lat, lng: 0}));
}

test('visits stops on a line in their order', () => {
  const stops = createPointsOnMeridian([0.03, 0.01, 0.04, 0, 0.02]);

  expect(
    optimizeRoute({stops, startIndex: 3, returnPoint: {lat: 1, lng: 0}}),
  ).toEqual([3, 1, 4, 0, 2]);
});

test('returns every stop exactly once', () => {
  const coordinate = fc.double({min: 0, max: 0.1, noNaN: true});
  const point = fc.record({lat: coordinate, lng: coordinate});

  fc.assert(
    fc.property(
      fc.array(point, {minLength: 1, maxLength: 30}),
      point,
      (stops, returnPoint) => {
        const order = optimizeRoute({stops, startIndex: 0, returnPoint});
        expect(order.toSorted((first, second) => first - second)).toEqual([
          ...stops.keys(),
        ]);
      },
    ),
    {seed: 1},
  );
});
