import {expect, test} from 'vitest';
import {createSeededRandom} from '../common/random.ts';
import {fitTravelModel} from './fitTravelModel.ts';
import {estimateTravelSeconds} from './travelModel.ts';

const TRUE_MODEL = {travelFactor: 1.6, stopSeconds: 120};

/** `getExtraSeconds` returns the delay before the proof of an index. */
function createPositions(
  count,
  getExtraSeconds = () => 0,
  driverId = 'driver',
) {
  const getRandom = createSeededRandom(1);
  const positions = [{driverId, lat: 18, lng: -66, timeMs: 0}];
  for (let index = 1; index < count; index++) {
    const previous = positions.at(-1);
    const point = {lat: previous.lat + 0.01 * getRandom(), lng: -66};
    const seconds =
      estimateTravelSeconds(previous, point, TRUE_MODEL) +
      TRUE_MODEL.stopSeconds +
      getExtraSeconds(index);
    positions.push({
      driverId,
      ...point,
      timeMs: previous.timeMs + 1000 * seconds,
    });
  }
  return positions;
}

test('travel takes factor × meters^0.75 seconds', () => {
  const tenKilometersNorth = {lat: 0.089932, lng: 0};

  expect(
    estimateTravelSeconds({lat: 0, lng: 0}, tenKilometersNorth, TRUE_MODEL),
  ).toBe(1600);
});

test('recovers the factor and the time per stop', () => {
  expect(fitTravelModel(createPositions(300))).toEqual(TRUE_MODEL);
});

test('needs 100 legs', () => {
  expect(fitTravelModel(createPositions(100))).toBeNull();
  expect(fitTravelModel(createPositions(101))).not.toBeNull();
});

test('ignores breaks', () => {
  const positions = createPositions(300, index =>
    index % 10 === 0 ? 2700 : 0,
  );

  expect(fitTravelModel(positions)).toEqual(TRUE_MODEL);
});

test('counts the proofs of one visit once', () => {
  const positions = createPositions(300).flatMap(position => [
    position,
    position,
    position,
  ]);

  expect(fitTravelModel(positions)).toEqual(TRUE_MODEL);
});

test("takes no leg between two drivers' proofs", () => {
  const otherPositions = createPositions(150, undefined, 'other').map(
    position => ({
      ...position,
      lng: -67,
      timeMs: position.timeMs + 60_000,
    }),
  );

  expect(fitTravelModel([...createPositions(150), ...otherPositions])).toEqual(
    TRUE_MODEL,
  );
});

test('keeps the default factor when all legs are equally long', () => {
  const positions = Array.from({length: 150}, (_, index) => ({
    driverId: 'driver',
    lat: 18 + 0.001 * index,
    lng: -66,
    timeMs: 300_000 * index,
  }));

  expect(fitTravelModel(positions)).toEqual({
    travelFactor: 1,
    stopSeconds: 266,
  });
});
