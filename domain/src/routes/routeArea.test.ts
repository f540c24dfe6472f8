import {expect, test} from 'vitest';
import {isOutsideRouteArea} from './routeArea.ts';

// 0.01 degrees of latitude are about 1.1 km.
test.for([
  ['in the zone', {lat: 0.02, zoneId: 'own'}, false],
  ['just across its border', {lat: 0.003, zoneId: 'other'}, false],
  ['in another zone', {lat: 0.02, zoneId: 'other'}, true],
  ['at the far end of a large zone', {lat: 0.1, zoneId: 'own'}, true],
  ['without a location, in another zone', {lat: null, zoneId: 'other'}, true],
])('an address %s', ([, fields, expected]) => {
  const routeDestinations = [{lat: 0, lng: 0, zoneId: 'own'}];

  expect(isOutsideRouteArea({lng: 0, ...fields}, routeDestinations)).toBe(
    expected,
  );
});
