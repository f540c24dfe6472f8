import {describe, expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {parseColumns, parseFile} from '../../support/manifestParsing.ts';

describe('values', () => {
  test.each([
    ['Weight', '2,5', {weightLb: 2.5}],
    ['Weight', '1.234,5', {weightLb: 1234.5}],
    ['Weight', '1 234', {weightLb: 1234}],
    ['Weight', '0,125', {weightLb: 0.125}],
    ['Weight', '2.5e1', {weightLb: 25}],
    ['Weight', '24 oz', {weightLb: 1.5}],
    ['Weight', '2 lb 4 oz', {weightLb: 2.25}],
    ['Peso (kg)', '10', {weightLb: 22.046}],
    ['Kilos', '10', {weightLb: 22.046}],
    ['Peso (kg)', '10 lbs.', {weightLb: 10}],
    ['Weight;Unit', '500;g', {weightLb: 1.102}],
    ['Weight;Volume', '2.500;0.400', {weightLb: 2.5}],
    ['Volumen m³', '1', {volumeFt3: 35.315}],
    ['Bultos', '3 cajas', {boxCount: 3}],
    ['Weight;Boxes', 'NULL;-', {weightLb: 0, boxCount: 1}],
    ['Zip', '901.0', {postalCode: '00901'}],
    ['Zip', '9011234', {postalCode: '00901-1234'}],
    ['Zip', '="00901"', {postalCode: '00901'}],
    ['Name', 'Jose\u0301\u00A0Peña\0', {recipientName: 'José Peña'}],
    ['Last name;First name', 'Peña;Ana', {recipientName: 'Ana Peña'}],
    [
      'Pueblo;Urbanización;Apto',
      'Ponce;La Rambla;2B',
      {addressText: `${ADDRESS}, 2B, Urb. La Rambla, Ponce`},
    ],
    [
      'Notes;Instructions',
      'Fragile;Call',
      {notes: 'Notes: Fragile\nInstructions: Call'},
    ],
    ['Tipo', 'RECOGIDA', {type: 'pickup'}],
    ['Lat;Lon', '18,45;−66,07', {lat: 18.45, lng: -66.07}],
    ['Lat;Lon', '0;0', {lat: null, lng: null}],
    ['Barcodes', 'X1, X2', {barcodes: ['X1', 'X2'], boxCount: 2}],
  ])('reads %s = %j as %j', async (headers, row, expected) => {
    expect((await parseColumns(headers, row)).shipments).toMatchObject([
      expected,
    ]);
  });

  test.each([
    ['Weight', '1,234', 'weightLb', 'ambiguous_number'],
    ['Weight', '1.234', 'weightLb', 'ambiguous_number'],
    ['Weight', '1,2,3', 'weightLb', 'not_a_number'],
    ['Weight', '2 stone', 'weightLb', 'not_a_number'],
    ['Weight', '1e999', 'weightLb', 'not_a_number'],
    ['Weight;Unit', '2;100', 'weightLb', 'not_a_number'],
    ['Boxes', '1000', 'boxCount', 'too_big'],
    ['Name', '#N/A', 'recipientName', 'spreadsheet_error'],
    ['City', '#¡REF!', 'addressText', 'spreadsheet_error'],
    ['Phone', '7,87555E+09', 'phone', 'damaged_number'],
    ['Zip', 'Ponce', 'postalCode', 'invalid_postal_code'],
    ['Lat;Lon', '-66.07;18.45', 'lat', 'far_from_depot'],
    ['Lat;Lon', ';-66.07', 'lat', 'required'],
    ['Barcodes;Boxes', 'X1;2', 'barcodes', 'barcode_count'],
    ['Barcodes', 'X1,x1', 'barcodes', 'barcode_count'],
  ])('flags %s = %j in %s as %s', async (headers, row, field, code) => {
    expect((await parseColumns(headers, row)).errors).toEqual([
      [1, field, code],
    ]);
  });

  test.each([
    ['2,5', 1.234],
    ['2.5', 1234],
  ])('reads 1,234 in a column with %s as %d', async (otherValue, weightLb) => {
    const {shipments} = await parseColumns('Weight', '1,234', otherValue);

    expect(shipments[0].weightLb).toBe(weightLb);
  });

  test('applies a row of units below the header', async () => {
    const {shipments} = await parseFile(
      buildCsv('Tracking,Address,Weight', ',,(oz)', `A1,${ADDRESS},32`),
    );

    expect(shipments).toMatchObject([{weightLb: 2}]);
  });

  test('flags a row that has a city and no street', async () => {
    const {errors} = await parseFile(
      buildCsv('Tracking,Address,City', 'A1,,Ponce'),
    );

    expect(errors).toEqual([[1, 'addressText', 'required']]);
  });

  test('does not repeat a city that the address includes', async () => {
    const {shipments} = await parseFile(
      buildCsv('Tracking,Address,City', 'A1,"1 Sol\nPonce",PONCE'),
    );

    expect(shipments[0].addressText).toBe('1 Sol, Ponce');
  });

  test('puts the house number after the street outside the US', async () => {
    const {shipments} = await parseFile(
      buildCsv('Guía,Calle,Número', 'A1,Calle Castillo,12'),
      {country: 'ES'},
    );

    expect(shipments[0].addressText).toBe('Calle Castillo 12');
  });

  test('reads a Puerto Rico address as a US one', async () => {
    const {shipments} = await parseFile(
      buildCsv('Guía,Calle,Número,CP', 'A1,Calle Sol,12,901'),
      {country: 'PR'},
    );

    expect(shipments).toMatchObject([
      {addressText: '12 Calle Sol', postalCode: '00901'},
    ]);
  });

  test("flags a tracking code that equals another row's box barcode", async () => {
    const {errors} = await parseFile(
      buildCsv('Tracking,Address,Boxes', `A,${ADDRESS},2`, `a-2,${ADDRESS},1`),
    );

    expect(errors).toEqual([[2, 'trackingCode', 'duplicate_in_file']]);
  });
});
