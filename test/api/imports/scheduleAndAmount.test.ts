import {describe, expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {
  buildWorkbook,
  parseColumns,
  parseFile,
} from '../../support/manifestParsing.ts';

describe('service date', () => {
  test.each([
    '2027-12-22',
    '20271222',
    '22/12/2027',
    '12/22/27',
    '22-Dec-27',
    'December 22, 2027',
    'miércoles, 22 de diciembre de 2027',
    '2027-12-22T00:00:00Z',
    '2027-12-23T02:00:00Z',
    '46743',
  ])('reads %s', async text => {
    const {shipments} = await parseColumns('Delivery date', text);

    expect(shipments).toMatchObject([{serviceDate: '2027-12-22'}]);
  });

  test("follows the order of the column's other dates", async () => {
    const {shipments} = await parseColumns(
      'Delivery date',
      '03/04/2027',
      '25/04/2027',
    );

    expect(shipments[0].serviceDate).toBe('2027-04-03');
  });

  test.each([
    ['Delivery date', '', '2027-01-07'],
    ['Date', '2027-01-09', '2027-01-09'],
    ['Date', '2027-01-05', '2027-01-07'],
    ['Fecha;Total', '2027-01-09;30', '2027-01-07'],
  ])('on 2027-01-07, %s = %j gives %s', async (headers, row, serviceDate) => {
    expect((await parseColumns(headers, row)).shipments).toMatchObject([
      {serviceDate},
    ]);
  });

  test("reads a workbook's dates and times by their values", async () => {
    const {shipments} = await parseFile(
      buildWorkbook({
        Orders: [
          ['Tracking', 'Address', 'Delivery date', 'Earliest time'],
          [
            'A1',
            ADDRESS,
            {t: 'n', v: 46_480, z: 'm/d/yy'},
            {t: 'n', v: 14 / 24, z: 'h:mm'},
          ],
        ],
      }),
    );

    expect(shipments).toMatchObject([
      {serviceDate: '2027-04-03', windowStart: '14:00'},
    ]);
  });
});

describe('window', () => {
  test.each([
    ['Horario', '14:00-16:00', '14:00', '16:00'],
    ['Horario', '2-4 PM', '14:00', '16:00'],
    ['Horario', '11 – 1pm', '11:00', '13:00'],
    ['Horario', '9-5', '09:00', '17:00'],
    ['Horario', '9 a. m. a 12 p. m.', '09:00', '12:00'],
    ['Horario', 'De 9 a 13 hs', '09:00', '13:00'],
    ['Horario', 'Antes de las 2:30 pm', null, '14:30'],
    ['Horario', '10 to noon', '10:00', '12:00'],
    ['Horario', '14:00', '14:00', '14:00'],
    ['Horario', 'Por la tarde', null, null],
    ['Time window from;Time window to', '8:00;3:30 PM', '08:00', '15:30'],
    ['Earliest Time;Latest Time', '10:30:00;', '10:30', null],
    [
      'dropoff.timeslot',
      '2027-12-22 14:00 - 2027-12-22 16:00',
      '14:00',
      '16:00',
    ],
    ['dropoff.timeslot', '2027-12-22 10:00-11:00', '10:00', '11:00'],
    [
      'completeAfter;completeBefore',
      '2027-12-22T18:00:00Z;2027-12-22T12:00:00-08:00',
      '14:00',
      '16:00',
    ],
  ])('reads %s = %s', async (headers, row, windowStart, windowEnd) => {
    expect((await parseColumns(headers, row)).shipments).toMatchObject([
      {windowStart, windowEnd},
    ]);
  });

  test('gives its date to the shipment', async () => {
    const {shipments} = await parseColumns(
      'completeBefore',
      '12/22/2027 4:00 PM',
    );

    expect(shipments).toMatchObject([
      {serviceDate: '2027-12-22', windowEnd: '16:00'},
    ]);
  });
});

test.each([
  ['US', '$1,250.50', '1250.50'],
  ['US', '45,5 USD', '45.50'],
  ['US', '1,250', '1250.00'],
  ['CL', '$ 45.000', '45000.00'],
  ['US', '0', null],
  ['US', 'Pagado', null],
])(
  'in %s, reads the amount to collect %s as %s',
  async (country, text, collectAmount) => {
    const {shipments} = await parseFile(
      buildCsv('Guía;Dirección;Monto a cobrar', `A1;${ADDRESS};${text}`),
      {country},
    );

    expect(shipments).toMatchObject([{collectAmount}]);
  },
);

test.each([
  ['Delivery date', '03/04/2027', 'serviceDate', 'ambiguous_date'],
  ['Delivery date', '31/02/2027', 'serviceDate', 'invalid_date'],
  ['Horario', '2-4', 'windowStart', 'invalid_time'],
  ['Horario', '25:00-26:00', 'windowStart', 'invalid_time'],
  ['Horario', '16:00-14:00', 'windowEnd', 'reversed_window'],
  ['Horario', '16:00-10:00', 'windowEnd', 'reversed_window'],
  ['COD amount', '-5', 'collectAmount', 'invalid_amount'],
  ['COD amount', '45.500', 'collectAmount', 'invalid_amount'],
  ['COD amount', '45 EUR', 'collectAmount', 'invalid_amount'],
])('flags %s = %s in %s as %s', async (headers, row, field, code) => {
  expect((await parseColumns(headers, row)).errors).toEqual([[1, field, code]]);
});
