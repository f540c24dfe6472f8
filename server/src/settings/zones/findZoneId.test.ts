import {expect, test} from 'vitest';
import {findZoneId} from './findZoneId.ts';

const TRIANGLE = [
  [18, -67],
  [19, -66],
  [18, -65],
];

function buildZone(id, fields) {
  return {id, postalCodes: [], polygon: null, ...fields};
}

function buildShipment(postalCode) {
  return {postalCode, lat: 18.4, lng: -66};
}

test.each([
  ['00901', '00901-1234'],
  ['00901', '009011234'],
  ['00901-1234', '00901'],
  ['901', '00901'],
  ['00901', '901'],
  ['sw1a 1aa', 'SW1A1AA'],
])('a zone with %s matches a shipment with %s', (zoneCode, shipmentCode) => {
  const zones = [buildZone('postal', {postalCodes: [zoneCode]})];

  expect(findZoneId(zones, buildShipment(shipmentCode))).toBe('postal');
});

test.each([
  ['00901', '90100'],
  ['01310-100', '01310-200'],
  ['-', ''],
])(
  'a zone with %j does not match a shipment with %j',
  (zoneCode, shipmentCode) => {
    const zones = [buildZone('postal', {postalCodes: [zoneCode]})];

    expect(findZoneId(zones, buildShipment(shipmentCode))).toBeNull();
  },
);

test("a polygon takes precedence over an older zone's postal code", () => {
  const zones = [
    buildZone('postal', {postalCodes: ['00901']}),
    buildZone('drawn', {polygon: TRIANGLE}),
  ];

  expect(findZoneId(zones, buildShipment('00901'))).toBe('drawn');
});

test('the oldest of two overlapping polygons takes precedence', () => {
  const zones = [
    buildZone('older', {polygon: TRIANGLE}),
    buildZone('newer', {polygon: TRIANGLE}),
  ];

  expect(findZoneId(zones, buildShipment(''))).toBe('older');
});
