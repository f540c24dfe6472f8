import fc from 'fast-check';
import {expect, test} from 'vitest';
import {computeSettlement} from './computeSettlement.ts';
import {RATE_UNITS} from './rate.ts';

// The expected totals use only integers: quantities in thousandths and rates in ten-thousandths.

const stopArbitrary = fc.record({
  day: fc.integer({min: 1, max: 9}),
  route: fc.nat(2),
  houseNumber: fc.nat(3),
  boxCount: fc.integer({min: 1, max: 9}),
  weight: fc.nat(999_999),
  volume: fc.nat(99_999),
  metricWeight: fc.nat(999_999),
  metricVolume: fc.nat(99_999),
});
const priceArbitrary = fc.record({
  unit: fc.constantFrom(...RATE_UNITS),
  changeDay: fc.integer({min: 2, max: 9}),
  oldRate: fc.nat(9_999_999),
  newRate: fc.nat(9_999_999),
});

function formatScaled(value, decimalCount) {
  const digits = String(value).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

function formatDay(day) {
  return `2027-01-0${day}`;
}

function getExpectedCents(unit, stops, rate) {
  function countDistinct(getKey) {
    return 1000 * new Set(stops.map(getKey)).size;
  }
  function sumField(field) {
    return stops.reduce((sum, stop) => sum + stop[field], 0);
  }
  const quantity = {
    package: 1000 * stops.length,
    stop: 1000 * stops.length,
    box: 1000 * sumField('boxCount'),
    lb: sumField('weight'),
    kg: sumField('metricWeight'),
    ft3: sumField('volume'),
    m3: sumField('metricVolume'),
    day: countDistinct(({day}) => day),
    route: countDistinct(({day, route}) => [day, route].join()),
    address: countDistinct(({day, route, houseNumber}) =>
      [day, route, houseNumber].join(),
    ),
  }[unit];
  return (BigInt(quantity) * BigInt(rate) + 50_000n) / 100_000n;
}

function getExpectedTotal(stops, prices) {
  const cents = prices.reduce(
    (sum, {unit, changeDay, oldRate, newRate}) =>
      sum +
      getExpectedCents(
        unit,
        stops.filter(({day}) => day < changeDay),
        oldRate,
      ) +
      getExpectedCents(
        unit,
        stops.filter(({day}) => day >= changeDay),
        newRate,
      ),
    0n,
  );
  return formatScaled(cents, 2);
}

function buildLedger(stops, prices) {
  return {
    rates: prices.flatMap(({unit, changeDay, oldRate, newRate}) => [
      {
        id: `old ${unit}`,
        unit,
        amount: formatScaled(oldRate, 4),
        effectiveFrom: null,
        effectiveTo: formatDay(changeDay - 1),
      },
      {
        id: `new ${unit}`,
        unit,
        amount: formatScaled(newRate, 4),
        effectiveFrom: formatDay(changeDay),
        effectiveTo: null,
      },
    ]),
    work: stops.map(
      ({
        day,
        route,
        houseNumber,
        boxCount,
        weight,
        volume,
        metricWeight,
        metricVolume,
      }) => ({
        date: formatDay(day),
        routeId: `${day}-${route}`,
        stopCount: 1,
        packageCount: 1,
        boxCount,
        weightLb: formatScaled(weight, 3),
        volumeFt3: formatScaled(volume, 3),
        weightKg: formatScaled(metricWeight, 3),
        volumeM3: formatScaled(metricVolume, 3),
        addresses: [
          {addressKey: `${houseNumber} calle luna 00901`, stopCount: 1},
        ],
        reversedNumber: null,
      }),
    ),
    settledWork: [],
    ratesByNumber: new Map(),
  };
}

test('totals equal an independent integer calculation', () => {
  fc.assert(
    fc.property(
      fc.array(stopArbitrary, {maxLength: 60, size: 'max'}),
      fc.uniqueArray(priceArbitrary, {selector: price => price.unit}),
      (stops, prices) => {
        const {total} = computeSettlement(buildLedger(stops, prices), {
          periodFrom: formatDay(1),
          adjustments: [],
          locale: 'en',
        });

        expect(total).toBe(getExpectedTotal(stops, prices));
      },
    ),
    {seed: 9, numRuns: 500},
  );
});
