import {importEndpoints} from '@tramo/domain';
import {
  listStoredRows,
  serializeImportRows,
  upsertImportRows,
} from '@tramo/server/imports/importRowQueries.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  createClient,
  createShipment,
  readManifestFixture,
  uploadFile,
} from '../../support/builders.ts';

const UNKNOWN_HEADERS_FILE = buildCsv('Clave,Origen', `A1,${ADDRESS}`);

function updateRow({dispatcher}, {id}, row, body) {
  return dispatcher.request(importEndpoints.updateRow, {
    params: {id, row},
    body,
  });
}

function sendMapping({dispatcher}, batch, columnMapping) {
  return dispatcher.send(importEndpoints.setColumnMapping, {
    params: batch,
    body: {columnMapping},
  });
}

test('counts the valid rows by precision', async ({company}) => {
  const file = buildCsv(
    'Tracking,Address,Zip,Lat,Lng',
    'A1,1 Zzz,,18.4,-66',
    'A2,1 Zzz,00901,,',
    'A3,1 Zzz,,,',
    'A4,,,,',
  );

  const {precisionCounts} = await uploadFile(company, file);

  expect(precisionCounts).toMatchObject({exact: 1, area: 1, none: 1});
});

test('refuses 5,001 rows with 413', async ({company}) => {
  const response = await company.dispatcher.send(importEndpoints.create, {
    body: {clientId: company.client.id},
    file: buildManifest(...Array(5001).fill('A1')),
  });

  expect(response).toMatchObject({
    status: 413,
    body: {error: {code: 'too_many_rows'}},
  });
});

test('names the first row of a repeated code', async ({company}) => {
  const {errors} = await uploadFile(company, buildManifest('A1', 'A2', 'a2'));

  expect(errors).toMatchObject([
    {row: 3, code: 'duplicate_in_file', firstRow: 2},
  ]);
});

test('reports only that a resent row was already imported', async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'A1'});

  const {errors} = await uploadFile(
    company,
    buildCsv('Tracking,Address', 'a1,'),
  );

  expect(errors).toMatchObject([{code: 'already_imported'}]);
});

test('names the other client that uses a code', async ({company}) => {
  const client = await createClient(company);
  await createShipment(company, {trackingCode: 'A1', clientId: client.id});

  const {errors} = await uploadFile(company, buildManifest('A1'));

  expect(errors).toMatchObject([{code: 'code_in_use', clientName: 'Globex'}]);
});

test("does not take another shipment's box barcode for a resent row", async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'A', boxCount: 2});

  const {errors} = await uploadFile(company, buildManifest('A-2'));

  expect(errors).toMatchObject([{code: 'code_in_use'}]);
});

test('validates and locates a corrected row', async ({company}) => {
  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Address,Zip', 'A1,,00901'),
  );

  const result = await updateRow(company, batch, 1, {addressText: '1 Zzz'});

  expect(result).toMatchObject({
    errors: [],
    previewRows: [{addressText: '1 Zzz', precision: 'area'}],
  });
});

test('clears a duplicate when its first row gets another code', async ({
  company,
}) => {
  const batch = await uploadFile(company, buildManifest('A1', 'A1'));

  const {errors} = await updateRow(company, batch, 1, {trackingCode: 'A2'});

  expect(errors).toEqual([]);
});

test('keeps the weight of a kilogram column when the user removes its sign', async ({
  company,
}) => {
  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Address,Peso kg', `A1,${ADDRESS},-1`),
  );

  const {previewRows} = await updateRow(company, batch, 1, {
    weightLb: batch.errors[0].value.replace('-', ''),
  });

  expect(previewRows[0].weightLb).toBe(2.205);
});

test('reads the rows again with a new mapping', async ({company}) => {
  const batch = await uploadFile(company, UNKNOWN_HEADERS_FILE);

  const {body} = await sendMapping(company, batch, [
    'trackingCode',
    'addressText',
  ]);

  expect(body.previewRows).toMatchObject([
    {trackingCode: 'A1', addressText: ADDRESS},
  ]);
});

test('keeps corrections when the mapping changes', async ({company}) => {
  const batch = await uploadFile(company, UNKNOWN_HEADERS_FILE);
  await updateRow(company, batch, 1, {boxCount: 3});

  const {body} = await sendMapping(company, batch, [
    'trackingCode',
    'addressText',
  ]);

  expect(body.previewRows[0].boxCount).toBe(3);
});

test('stores a mapping for its client only', async ({company}) => {
  await sendMapping(company, await uploadFile(company, UNKNOWN_HEADERS_FILE), [
    'trackingCode',
    'addressText',
  ]);
  const otherClient = await createClient(company);
  const file = buildCsv('ORIGEN,CLAVE', `${ADDRESS},A2`);

  const batches = [
    await uploadFile(company, file),
    await uploadFile(company, file, {clientId: otherClient.id}),
  ];

  expect(batches.map(batch => batch.columnMapping)).toEqual([
    ['addressText', 'trackingCode'],
    [null, null],
  ]);
});

test.for([
  ['too few columns', ['trackingCode']],
  ['a field in two columns', ['trackingCode', 'trackingCode']],
])('refuses a mapping with %s', async ([, mapping], {company}) => {
  const batch = await uploadFile(company, UNKNOWN_HEADERS_FILE);

  expect((await sendMapping(company, batch, mapping)).status).toBe(400);
});

test('pages through the valid rows', async ({company}) => {
  const batch = await uploadFile(
    company,
    readManifestFixture('two-missing-addresses.csv'),
  );

  const page = await company.dispatcher.request(importEndpoints.listRows, {
    params: batch,
    query: {status: 'valid', cursor: '5', limit: 2},
  });

  expect(page).toMatchObject({items: [{row: 6}, {row: 8}], nextCursor: '8'});
});

test("a later page reports a duplicate of an earlier page's row", async ({
  company,
}) => {
  const batch = await uploadFile(
    company,
    buildManifest('A1', 'A1', 'A3', 'A4'),
  );

  const page = await company.dispatcher.request(importEndpoints.listRows, {
    params: batch,
    query: {cursor: '1', limit: 1},
  });

  expect(page).toMatchObject({
    items: [{row: 2, errors: [{code: 'duplicate_in_file'}]}],
    nextCursor: '2',
  });
});

test('lists batches newest first, without the discarded ones', async ({
  company,
}) => {
  const oldest = await uploadFile(company, buildManifest('A1'));
  const discarded = await uploadFile(company, buildManifest('A2'));
  const newest = await uploadFile(company, buildManifest('A3'));
  await company.dispatcher.request(importEndpoints.discard, {
    params: discarded,
  });

  const {items} = await company.dispatcher.request(importEndpoints.list);

  expect(items.map(item => item.id)).toEqual([newest.id, oldest.id]);
});

test('refuses to overwrite a row that changed after it was read', async ({
  company,
  server,
}) => {
  const batch = await uploadFile(company, UNKNOWN_HEADERS_FILE);
  const scope = {
    db: server.dependencies.pool,
    companyId: company.dispatcher.user.companyId,
  };
  const storedRows = await listStoredRows(scope, batch.id);
  await updateRow(company, batch, 1, {notes: 'Changed'});

  await expect(
    upsertImportRows(
      scope,
      batch.id,
      serializeImportRows([storedRows[0].content], storedRows),
    ),
  ).rejects.toMatchObject({code: 'import_changed'});
});
