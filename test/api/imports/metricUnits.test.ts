import {expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {parseFile} from '../../support/manifestParsing.ts';

test("reads a value without a unit in the company's", async () => {
  const {shipments} = await parseFile(
    buildCsv('Tracking;Address;Weight;Volume', `A1;${ADDRESS};10;1`),
    {unitSystem: 'metric'},
  );

  expect(shipments).toMatchObject([{weightLb: 22.046, volumeFt3: 35.315}]);
});

test("rounds the weight of an order's items once", async () => {
  const {shipments} = await parseFile(
    buildCsv(
      'Order;Address;Item;Weight (kg)',
      ...[1, 1, 1, 1, 1, 5].map(
        (weight, index) => `A1;${ADDRESS};Lamp ${index};${weight}`,
      ),
    ),
  );

  expect(shipments).toMatchObject([{weightLb: 22.046}]);
});
