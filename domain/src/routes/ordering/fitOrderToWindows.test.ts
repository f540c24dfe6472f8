import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DEFAULT_TRAVEL_MODEL} from '../../timing/travelModel.ts';
import {fitOrderToWindows} from './fitOrderToWindows.ts';

const DEPOT = {lat: 0, lng: 0};
const TIMING = {
  origin: DEPOT,
  endPoint: DEPOT,
  departureSeconds: 8 * 3600,
  travelModel: DEFAULT_TRAVEL_MODEL,
};

/** Fits stops that lie due north of the depot, about 3 minutes apart. A stop's id is its index. */
function fitStops(shipments) {
  const {stops, lateStopCount} = fitOrderToWindows(
    shipments.map((shipment, id) => ({
      id,
      shipment: {
        lat: 0.01 * (id + 1),
        lng: 0,
        addressText: 'Calle Sol',
        postalCode: '00901',
        windowStart: null,
        windowEnd: null,
        ...shipment,
      },
    })),
    TIMING,
  );
  return {ids: stops.map(stop => stop.id), lateStopCount};
}

test('keeps the shortest order when it meets every window', () => {
  expect(fitStops([{}, {}, {windowEnd: '12:00'}, {}])).toEqual({
    ids: [0, 1, 2, 3],
    lateStopCount: 0,
  });
});

test('moves a stop forward to meet its window', () => {
  expect(fitStops([{}, {}, {windowEnd: '08:12'}, {}])).toEqual({
    ids: [0, 2, 1, 3],
    lateStopCount: 0,
  });
});

test('serves other stops instead of waiting for a window', () => {
  expect(fitStops([{}, {windowStart: '10:00'}, {lat: 0.021}, {}]).ids).toEqual([
    0, 2, 1, 3,
  ]);
});

test('keeps a stop that cannot be on time from making another late', () => {
  expect(
    fitStops([{}, {windowEnd: '08:01'}, {windowEnd: '08:12'}, {}]),
  ).toEqual({ids: [0, 2, 1, 3], lateStopCount: 1});
});

test('moves the parcels of one address together', () => {
  const {ids} = fitStops([
    {},
    {},
    {lat: 0.03, windowEnd: '08:12'},
    {lat: 0.03},
    {},
  ]);

  expect(ids).toEqual([0, 2, 3, 1, 4]);
});

test('returns every stop once, between the same ends', () => {
  const shipment = fc.record({
    lat: fc.nat(8).map(step => step / 100),
    windowStart: fc.constantFrom(null, '08:20'),
    windowEnd: fc.constantFrom(null, '08:20', '08:45'),
  });
  fc.assert(
    fc.property(
      fc.array(shipment, {minLength: 1, maxLength: 30}),
      shipments => {
        const {ids} = fitStops(shipments);

        expect(ids.toSorted((first, second) => first - second)).toEqual([
          ...shipments.keys(),
        ]);
        expect([ids[0], ids.at(-1)]).toEqual([0, shipments.length - 1]);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
