import {describe, expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {parseColumns, parseFile} from '../../support/manifestParsing.ts';

function parseItems(...lines) {
  return parseFile(buildCsv('Order,SKU,Address,Weight (lb)', ...lines));
}

describe('item lines', () => {
  test.each([
    ['repeat the address', `1001,Tea,${ADDRESS},`],
    ['leave the address blank', '1001,Tea,,'],
    ['leave the order and the address blank', ',Tea,,'],
  ])('make one shipment when they %s', async (_name, line) => {
    const {trackingCodes} = await parseItems(
      `1001,Mug,${ADDRESS},`,
      line,
      `1002,Mug,${ADDRESS},`,
    );

    expect(trackingCodes).toEqual(['1001', '1002']);
  });

  test('make one shipment with the package line above them', async () => {
    const {trackingCodes} = await parseItems(
      `1001,,${ADDRESS},`,
      '1002,Mug,,',
      '1003,Tea,,',
    );

    expect(trackingCodes).toEqual(['1001']);
  });

  test('do not give a package line the weight of another order', async () => {
    const {errors} = await parseItems(`1001,,${ADDRESS},2`, '1002,Mug,,3');

    expect(errors).toEqual([[2, 'addressText', 'required']]);
  });

  test('stay an error when their addresses differ', async () => {
    const {errors} = await parseItems(
      `1001,Mug,${ADDRESS},`,
      '1001,Tea,9 Calle Sol,',
    );

    expect(errors).toEqual([[2, 'trackingCode', 'duplicate_in_file']]);
  });

  test('do not merge with another order that lacks its address', async () => {
    const {errors} = await parseItems(`1001,Mug,${ADDRESS},`, '1002,Tea,,');

    expect(errors).toEqual([[2, 'addressText', 'required']]);
  });

  test.each([
    ['add up weights that differ', 3, 5],
    ['count a repeated weight once', 2, 2],
  ])('%s', async (_name, secondWeight, weightLb) => {
    const {shipments} = await parseItems(
      `1001,Mug,${ADDRESS},2`,
      `1001,Tea,${ADDRESS},${secondWeight}`,
    );

    expect(shipments).toMatchObject([{weightLb}]);
  });
});

describe('orders that are left out', () => {
  test.each([
    ['Status', 'wc-cancelled', 'canceled'],
    ['Estado', 'Venta cancelada. No despaches.', 'canceled'],
    ['Cancelled at', '2027-01-05 10:00:00 -0400', 'canceled'],
    ['Cancelled', 'false', null],
    ['Estado de la orden;Estado del pago', 'Abierta;Reembolsado', 'refunded'],
    ['Financial Status', 'refunded', 'refunded'],
    ['Financial Status', 'partially_refunded', null],
    ['Ship Country', 'AU', 'foreign'],
    ['País', 'México', 'foreign'],
    ['País', 'EE. UU.', null],
    ['Billing Country', 'Australia', null],
  ])('%s = %s gives the reason %s', async (headers, row, reason) => {
    expect((await parseColumns(headers, row)).exclusionReasons).toEqual([
      reason,
    ]);
  });

  test('do not include those to Puerto Rico', async () => {
    const {exclusionReasons} = await parseColumns(
      'Country',
      'US',
      'PR',
      'Puerto Rico',
    );

    expect(exclusionReasons).toEqual([null, null, null]);
  });

  test('include one whose address ends with another country', async () => {
    const {exclusionReasons} = await parseFile(
      buildCsv(
        'Order;Address',
        '1001;8 Wattle Lane, Parramatta NSW 2150, Australia',
        '1002;1 Peach St, Atlanta 30301, Georgia',
      ),
    );

    expect(exclusionReasons).toEqual(['foreign', null]);
  });
});
