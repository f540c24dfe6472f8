import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createSeededRandom} from '../common/random.ts';
import {getPartSizes, splitIntoParts} from './zoneSplitting.ts';

const TOWNS = [
  {lat: 18.2, lng: -66.5},
  {lat: 18.4, lng: -66.5},
  {lat: 18.2, lng: -66.1},
  {lat: 18.4, lng: -66.1},
];

function createShipments(count) {
  const getRandom = createSeededRandom(count);
  return Array.from({length: count}, (_, index) => {
    const town = TOWNS[index % TOWNS.length];
    return {
      index,
      town,
      lat: town.lat + getRandom() / 50,
      lng: town.lng + getRandom() / 50,
    };
  });
}

test.each([
  [0, []],
  [150, [150]],
  [151, [76, 75]],
  [301, [101, 100, 100]],
])('%i shipments form parts of sizes %j', (shipmentCount, expectedSizes) => {
  expect(getPartSizes(shipmentCount)).toEqual(expectedSizes);
});

test('puts each shipment in exactly one part of the announced size', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1000}), count => {
      const parts = splitIntoParts(createShipments(count));

      expect(parts.map(part => part.length)).toEqual(getPartSizes(count));
      expect(new Set(parts.flat()).size).toBe(count);
    }),
    {seed: 1},
  );
});

test('gives each of four towns its own part', () => {
  const parts = splitIntoParts(createShipments(480));

  expect(parts.map(part => new Set(part.map(({town}) => town)).size)).toEqual([
    1, 1, 1, 1,
  ]);
});

test('groups the unlocated shipments in the last part, so that the others can be ordered', () => {
  const unlocatedShipments = [
    {lat: null, lng: null},
    {lat: null, lng: null},
  ];

  const parts = splitIntoParts([
    ...unlocatedShipments,
    ...createShipments(400),
  ]);

  expect(
    parts.map(part => part.filter(({lat}) => lat === null).length),
  ).toEqual([0, 0, 2]);
});
