import {describe, expect, test} from 'vitest';
import {
  ADDRESS,
  buildCsv,
  buildJson,
  readManifestFixture,
} from '../../support/builders.ts';
import {buildWorkbook, parseFile} from '../../support/manifestParsing.ts';

const EXPECTED = JSON.parse(readManifestFixture('expected.json').bytes);
const HEADER = 'Tracking,Address,Weight';
const FIRST_ROW = `A1,${ADDRESS},2`;
const SECOND_ROW = `A2,${ADDRESS},3`;
const SHEET_HEADER = HEADER.split(',');

describe('sample files', () => {
  test.each(EXPECTED.validFiles)(
    '%s gives the expected shipments',
    async name => {
      const {shipments} = await parseFile(readManifestFixture(name));

      expect(shipments).toMatchObject(EXPECTED.shipments);
    },
  );

  test.each(Object.entries(EXPECTED.errorsByFile))(
    '%s flags the expected cells',
    async (name, expectedErrors) => {
      const {errors} = await parseFile(readManifestFixture(name));

      expect(errors.map(([row, field]) => ({row, field}))).toEqual(
        expectedErrors,
      );
    },
  );
});

describe('CSV', () => {
  test.each([
    [
      'export details',
      ['Client:,Acme', 'Phone:,555', '', HEADER, FIRST_ROW, SECOND_ROW],
    ],
    [
      'a repeated header',
      [HEADER, FIRST_ROW, HEADER.toUpperCase(), SECOND_ROW],
    ],
    [
      'totals',
      [HEADER, FIRST_ROW, ',Subtotal,2', SECOND_ROW, 'TOTAL:,2 envíos,5 lb'],
    ],
    [
      'numbered blank rows',
      [`#,${HEADER}`, `1,${FIRST_ROW}`, `2,${SECOND_ROW}`, '3,,,'],
    ],
    ['a rule of dashes', [HEADER, '---,---,---', FIRST_ROW, SECOND_ROW]],
    ['mixed line ends', [`${HEADER}\r`, `${FIRST_ROW}\r${SECOND_ROW}`]],
    [
      'a delimiter after each data row',
      [HEADER, `${FIRST_ROW},`, `${SECOND_ROW},`],
    ],
    [
      'spaces around quoted cells',
      [HEADER, 'A1, "1 Sol, Ponce" , 2', SECOND_ROW],
    ],
    [
      'pipes',
      [HEADER, FIRST_ROW, SECOND_ROW].map(line => line.replaceAll(',', '|')),
    ],
  ])('reads exactly the shipments of a file with %s', async (_name, lines) => {
    const {trackingCodes} = await parseFile(buildCsv(...lines));

    expect(trackingCodes).toEqual(['A1', 'A2']);
  });

  test('reports the titles and totals that it leaves out', async () => {
    const {omittedLines} = await parseFile(
      buildCsv('January 7', HEADER, FIRST_ROW, 'Total,,2'),
    );

    expect(omittedLines).toEqual(['January 7', 'Total 2']);
  });

  test('keeps a shipment to a recipient named Total', async () => {
    const {trackingCodes} = await parseFile(
      buildCsv('Name,Tracking,Address', `Total,1001,${ADDRESS}`),
    );

    expect(trackingCodes).toEqual(['1001']);
  });

  test('keeps a shipment that a sort moved above the header', async () => {
    const {trackingCodes} = await parseFile(
      buildCsv(FIRST_ROW, HEADER, SECOND_ROW),
    );

    expect(trackingCodes).toEqual(['A1', 'A2']);
  });

  test('keeps the first row of a file without a header', async () => {
    const {columns} = await parseFile(buildCsv(FIRST_ROW, SECOND_ROW));

    expect(columns[0]).toEqual({header: '', sample: 'A1'});
  });

  test('flags a row that an unquoted delimiter shifts into a blank column', async () => {
    const {errors} = await parseFile(
      buildCsv(
        'Tracking,Address,Notes',
        `A1,${ADDRESS},`,
        `A2,${ADDRESS}, Ponce,`,
      ),
    );

    expect(errors).toEqual([[2, 'addressText', 'misaligned_row']]);
  });

  test('flags the rows when every one has an unquoted comma', async () => {
    const {errors} = await parseFile(
      buildCsv(
        'Tracking,Address,Recipient,Notes',
        `A1,${ADDRESS}, Ponce,Ana,`,
        `A2,${ADDRESS}, Ponce,Luis,`,
      ),
    );

    expect(errors).toEqual([
      [1, 'addressText', 'misaligned_row'],
      [2, 'addressText', 'misaligned_row'],
    ]);
  });

  test('refuses an unclosed quotation mark with its line', async () => {
    const file = buildCsv(HEADER, '', 'A1,"1 Sol,2', 'A2,"2 Sol",3');

    await expect(parseFile(file)).rejects.toMatchObject({
      code: 'file_unclosed_quote',
      details: {line: 3},
    });
  });
});

describe('JSON', () => {
  test('reads an array of rows', async () => {
    const {trackingCodes} = await parseFile(
      buildJson([
        ['Tracking', 'Address'],
        ['A1', ADDRESS],
      ]),
    );

    expect(trackingCodes).toEqual(['A1']);
  });

  test('reads nested objects', async () => {
    const order = {
      name: '#1001',
      trackingNumber: 'A1',
      billing_address: {name: 'Accounts', address1: '1 Main St'},
      shipping_address: {
        name: 'Ana',
        address1: ADDRESS,
        city: 'Ponce',
        zip: 716,
      },
      weight: {value: 32, units: 'ounces'},
    };

    const {shipments} = await parseFile(buildJson({data: {orders: [order]}}));

    expect(shipments).toMatchObject([
      {
        recipientName: 'Ana',
        addressText: `${ADDRESS}, Ponce`,
        postalCode: '00716',
        weightLb: 2,
      },
    ]);
  });

  test('reads a document that is one shipment', async () => {
    const {trackingCodes} = await parseFile(
      buildJson({tracking: 'A1', address: ADDRESS, items: [{barcode: 'X'}]}),
    );

    expect(trackingCodes).toEqual(['A1']);
  });

  test('flags a numeric tracking code that has lost digits', async () => {
    const {errors} = await parseFile(
      buildJson([{tracking: 2 ** 60, address: ADDRESS}]),
    );

    expect(errors).toEqual([[1, 'trackingCode', 'damaged_number']]);
  });
});

describe('workbooks', () => {
  const twoSheets = buildWorkbook({
    Notes: [['Read me'], ['Call first']],
    Monday: [SHEET_HEADER, ['A1', ADDRESS]],
    Tuesday: [SHEET_HEADER, ['A2', ADDRESS]],
  });

  test('names the sheets when several hold shipments', async () => {
    await expect(parseFile(twoSheets)).rejects.toMatchObject({
      code: 'file_several_sheets',
      details: {sheetNames: ['Monday', 'Tuesday']},
    });
  });

  test('reads the chosen sheet', async () => {
    const {trackingCodes} = await parseFile({
      ...twoSheets,
      sheetName: 'Tuesday',
    });

    expect(trackingCodes).toEqual(['A2']);
  });

  test.each([
    [
      'a formula that was never calculated',
      {t: 'n', f: '1+1', v: 0},
      'spreadsheet_error',
    ],
    ['an error cell', {t: 'e', v: 7}, 'spreadsheet_error'],
    ['a formula without a result', {t: 'n', f: '1+1'}, 'spreadsheet_error'],
    [
      'a number that became a date',
      {t: 'n', v: 46_144, z: 'd-mmm'},
      'not_a_number',
    ],
  ])('flags %s', async (_name, cell, code) => {
    const {errors} = await parseFile(
      buildWorkbook({Orders: [SHEET_HEADER, ['A1', ADDRESS, cell]]}),
    );

    expect(errors).toEqual([[1, 'weightLb', code]]);
  });

  test('repeats a merged address and counts a merged weight once', async () => {
    const merges = [1, 2].map(column => ({
      s: {r: 1, c: column},
      e: {r: 2, c: column},
    }));

    const {shipments} = await parseFile(
      buildWorkbook(
        {Orders: [SHEET_HEADER, ['A1', ADDRESS, '9 lb'], ['A2']]},
        {'!merges': merges},
      ),
    );

    expect(shipments).toMatchObject([
      {addressText: ADDRESS, weightLb: 9},
      {addressText: ADDRESS, weightLb: 0},
    ]);
  });

  test('reads a shipment whose cells are all merged over two rows once', async () => {
    const merges = [0, 1].map(column => ({
      s: {r: 1, c: column},
      e: {r: 2, c: column},
    }));
    const rows = [
      SHEET_HEADER,
      ['A1', ADDRESS],
      [{t: 'z', z: '0.00'}],
      ['A2', ADDRESS],
    ];

    const {trackingCodes} = await parseFile(
      buildWorkbook({Orders: rows}, {'!merges': merges}),
    );

    expect(trackingCodes).toEqual(['A1', 'A2']);
  });
});
