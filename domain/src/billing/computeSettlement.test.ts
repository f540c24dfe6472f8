import {expect, test} from 'vitest';
import {computeSettlement} from './computeSettlement.ts';
import {NO_TERMS} from './partyTerms.ts';
import {DEFAULT_CONDITIONS} from './rateConditions.ts';

// test/api/settlements/randomPrices.test.ts compares whole drafts with an independent calculation.

function computeLines({rate = {}, quantity = '1', terms = {}, options = {}}) {
  const price = {
    ...DEFAULT_CONDITIONS,
    id: 'rate',
    unit: 'package',
    amount: '1.00',
    zoneNames: [],
    clientName: null,
    ...rate,
  };
  return computeSettlement(
    {
      rateTotals: [
        {kind: 'period', reversedNumber: null, rateId: price.id, quantity},
      ],
      minimumTotals: [],
      chargeTotals: [],
      priceList: {rates: [price], terms: {...NO_TERMS, ...terms}},
    },
    {
      adjustments: [],
      locale: 'en',
      localeTag: 'en-US',
      unitSystem: 'imperial',
      ...options,
    },
  ).lines;
}

test('a line is rounded once, half up', () => {
  expect(computeLines({rate: {amount: '1.005'}, quantity: '3'})).toMatchObject([
    {amount: '3.02'},
  ]);
});

test.each(['surcharge', 'tax'])('one %s does not apply to another', kind => {
  const percentage = {label: 'A', percent: '10', kind};

  const lines = computeLines({
    quantity: '100',
    terms: {percentageLines: [percentage, percentage]},
  });

  expect(lines.map(line => line.amount)).toEqual(['100.00', '10.00', '10.00']);
});

test.each([
  [{minWeightLb: 50}, {}, 'Packages · Over 50\u00a0lb'],
  [
    {maxWeightLb: 22.046},
    {unitSystem: 'metric'},
    'Packages · Up to 10\u00a0kg',
  ],
  [{zoneNames: ['Caguas', 'Dorado']}, {}, 'Packages · Caguas, Dorado'],
  [{outcomes: ['failed']}, {locale: 'es'}, 'Paquetes · Intento fallido'],
  [
    {unit: 'lb', includedQuantity: 100},
    {},
    'Weight (lb) · After the first 100\u00a0lb',
  ],
  [{unit: 'box', includedQuantity: 1}, {}, 'Boxes · After the first'],
])('describes the rate %j with the options %j as %s', (rate, options, desc) => {
  expect(computeLines({rate, options})).toMatchObject([{desc}]);
});
