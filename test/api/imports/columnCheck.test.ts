import {importEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  createClient,
  editImportRow,
  readManifestFixture,
  saveBatch,
  uploadFile,
} from '../../support/builders.ts';

const UNITLESS_FILE = buildFile('Peso', '10');
const CODELESS_FILE = buildCsv('Name,Address', `Ana,${ADDRESS}`);

function buildFile(headers, ...rows) {
  return buildCsv(
    `Tracking,Address,${headers}`,
    ...rows.map((row, index) => `A${index},${ADDRESS},${row}`),
  );
}

function updateImport({dispatcher}, batch, body) {
  return dispatcher.request(importEndpoints.update, {params: batch, body});
}

function confirmColumns(
  {dispatcher},
  batch,
  columnMapping = batch.columnMapping,
) {
  return dispatcher.request(importEndpoints.setColumnMapping, {
    params: batch,
    body: {columnMapping},
  });
}

test('a plain file needs no check', async ({company}) => {
  const batch = await uploadFile(company, readManifestFixture('clean.csv'));

  expect(batch.needsColumnCheck).toBe(false);
});

test.for([
  ['a weight without a unit', UNITLESS_FILE],
  ['a volume without a unit', buildFile('Volume', '2')],
  ['an ambiguous date', buildFile('Delivery date', '03/04/2027')],
  ['two phone columns', buildFile('Phone,Mobile', '111,222')],
  ['a filled column that is not used', buildFile('Color', 'Red')],
])('%s needs a check', async ([, file], {company}) => {
  expect((await uploadFile(company, file)).needsColumnCheck).toBe(true);
});

test("asks for a missing unit, and reads the company's until it is answered", async ({
  company,
}) => {
  const batch = await uploadFile(company, UNITLESS_FILE);

  expect(batch).toMatchObject({
    questions: [{name: 'weightUnit', header: 'Peso', samples: ['10']}],
    previewRows: [{weightLb: 10}],
  });
  expect(batch.weightUnit).toBeUndefined();
});

test.for([
  [{weightUnit: 'kg'}, UNITLESS_FILE, {weightLb: 22.046}],
  [{volumeUnit: 'm3'}, buildFile('Volume', '1'), {volumeFt3: 35.315}],
  [
    {dateOrder: 'dmy'},
    buildFile('Delivery date', '03/04/2027'),
    {serviceDate: '2027-04-03'},
  ],
])(
  "applies the answer %j to the client's next file",
  async ([answer, file, expected], {company}) => {
    await updateImport(company, await uploadFile(company, file), answer);

    expect(await uploadFile(company, file)).toMatchObject({
      needsColumnCheck: false,
      previewRows: [expected],
    });
  },
);

test('asks another client again', async ({company}) => {
  await updateImport(company, await uploadFile(company, UNITLESS_FILE), {
    weightUnit: 'kg',
  });
  const client = await createClient(company, {name: 'Globex'});

  const batch = await uploadFile(company, UNITLESS_FILE, {clientId: client.id});

  expect(batch.needsColumnCheck).toBe(true);
});

test('an answer does not override a unit that the file states', async ({
  company,
}) => {
  const batch = await uploadFile(company, buildFile('Peso', '10 lb'));

  const {previewRows} = await updateImport(company, batch, {weightUnit: 'kg'});

  expect(previewRows).toMatchObject([{weightLb: 10}]);
});

test('a checked layout needs no second check when another unknown column is filled', async ({
  company,
}) => {
  await confirmColumns(
    company,
    await uploadFile(company, buildFile('Color,Coupon', 'Red,')),
  );

  const batch = await uploadFile(
    company,
    buildFile('Color,Coupon', 'Red,SALE'),
  );

  expect(batch.needsColumnCheck).toBe(false);
});

test('a column that was empty at the check is used, and checked, once it is filled', async ({
  company,
}) => {
  await confirmColumns(
    company,
    await uploadFile(company, buildFile('COD', '')),
  );

  expect(await uploadFile(company, buildFile('COD', '45.50'))).toMatchObject({
    needsColumnCheck: true,
    previewRows: [{collectAmount: '45.50'}],
  });
});

test("stores the meaning of the client's own type words", async ({company}) => {
  const file = buildFile('Tipo', 'E', 'r');
  const batch = await confirmColumns(company, await uploadFile(company, file), [
    'trackingCode',
    'addressText',
    'type',
  ]);
  await updateImport(company, batch, {typeWords: {E: 'delivery'}});
  await updateImport(company, batch, {typeWords: {R: 'pickup'}});

  const {previewRows} = await uploadFile(company, file);

  expect(previewRows).toMatchObject([{type: 'delivery'}, {type: 'pickup'}]);
});

test('finds a chosen header row again under a longer title', async ({
  company,
}) => {
  const lines = ['Name,Phone', 'Boleta,Dónde', `B-101,${ADDRESS}`];
  await updateImport(company, await uploadFile(company, buildCsv(...lines)), {
    headerRow: 2,
  });

  expect(await uploadFile(company, buildCsv('Monday', ...lines))).toMatchObject(
    {headerRow: 3, previewRows: [{trackingCode: 'B-101'}]},
  );
});

test('refuses a header row that has no data below it', async ({company}) => {
  const response = await company.dispatcher.send(importEndpoints.update, {
    params: await uploadFile(company, UNITLESS_FILE),
    body: {headerRow: 2},
  });

  expect(response.status).toBe(400);
});

test('keeps a correction on its order when item lines are merged', async ({
  company,
}) => {
  const batch = await uploadFile(
    company,
    buildCsv(
      'Order,Address,Cosa',
      `1001,${ADDRESS},Mug`,
      '1001,,Tea',
      `1002,${ADDRESS},Mug`,
    ),
  );
  await editImportRow(company, batch, 3, {boxCount: 4});

  expect(
    await confirmColumns(company, batch, [
      'trackingCode',
      'addressText',
      'item',
    ]),
  ).toMatchObject({
    rows: 2,
    lineCount: 3,
    previewRows: [{boxCount: 1}, {trackingCode: '1002', boxCount: 4}],
  });
});

test('includes a canceled order by hand', async ({company}) => {
  const batch = await uploadFile(company, buildFile('Status', 'Cancelled'));

  const result = await editImportRow(company, batch, 1, {excluded: false});

  expect([batch.validRowCount, result.validRowCount]).toEqual([0, 1]);
});

test('recognizes a file that was saved before, and not one that was only uploaded', async ({
  company,
}) => {
  await uploadFile(company, CODELESS_FILE);
  const savedBatch = await saveBatch(
    company,
    await uploadFile(company, CODELESS_FILE),
  );

  const batch = await uploadFile(company, CODELESS_FILE);

  expect([savedBatch.sameFileImportedAt, batch.sameFileImportedAt]).toEqual([
    null,
    savedBatch.createdAt,
  ]);
});
