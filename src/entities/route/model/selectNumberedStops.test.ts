import {createMapProjection} from '@/shared/lib/createMapProjection';
import {selectNumberedStops} from './selectNumberedStops';

/** 145 stops along the equator, 0.001° apart. */
const STOPS = Array.from({length: 145}, (_, index) => ({
  seq: index + 1,
  shipment: {lat: 0, lng: 0.001 * (index + 1)},
}));

function listNumbers(lngSpan) {
  const projection = createMapProjection(
    {center: {lat: 0, lng: 0.073}, latSpan: lngSpan, lngSpan},
    {width: 400, height: 400},
  );
  return selectNumberedStops(STOPS, projection).map(stop => stop.seq);
}

test('a whole long route shows a few spaced numbers', () => {
  expect(listNumbers(0.17)).toEqual([1, 27, 53, 79, 105, 131]);
});

test('a close view numbers every visible stop', () => {
  expect(listNumbers(0.005)).toEqual([71, 72, 73, 74, 75]);
});
