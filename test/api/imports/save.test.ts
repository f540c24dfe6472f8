import {importEndpoints, shipmentEndpoints} from '@tramo/domain';
import {saveLocationCorrection} from '@tramo/server/geocoding/companyPins.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  createInstruction,
  createShipment,
  createZone,
  readManifestFixture,
  uploadFile,
} from '../../support/builders.ts';

function sendSave({dispatcher}, batch, body = {}) {
  return dispatcher.send(importEndpoints.save, {params: batch, body});
}

/** Returns the company's shipments, oldest first. */
async function listShipments({dispatcher}) {
  return (await dispatcher.request(shipmentEndpoints.list)).items.reverse();
}

test('creates no shipment before the save', async ({company}) => {
  await uploadFile(company, buildManifest('A1'));

  expect(await listShipments(company)).toEqual([]);
});

test("stores a workbook's values", async ({company}) => {
  const batch = await uploadFile(
    company,
    readManifestFixture('title-and-number-formats.xlsx'),
  );

  await sendSave(company, batch);

  expect(await listShipments(company)).toMatchObject(
    JSON.parse(readManifestFixture('expected.json').bytes).shipments,
  );
});

test('refuses to save while a row has an error', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1', 'A1'));

  expect(await sendSave(company, batch)).toMatchObject({
    status: 422,
    body: {error: {code: 'import_has_errors'}},
  });
});

test('keeps the errors of the rows that it skipped', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1', 'A1'));

  const {body} = await sendSave(company, batch, {skipInvalid: true});

  expect(body).toMatchObject({
    state: 'saved',
    rows: 2,
    savedCount: 1,
    errors: [{row: 2}],
  });
});

test('applies the service date to every row, and the default type to rows without one', async ({
  company,
}) => {
  const batch = await uploadFile(
    company,
    buildCsv(
      'Tracking,Address,Tipo',
      `A1,${ADDRESS},`,
      `A2,${ADDRESS},Entrega`,
    ),
  );
  const serviceDate = '2030-05-06';
  await company.dispatcher.request(importEndpoints.update, {
    params: batch,
    body: {defaultType: 'pickup', serviceDate},
  });

  await sendSave(company, batch);

  expect(await listShipments(company)).toMatchObject([
    {type: 'pickup', serviceDate},
    {type: 'delivery', serviceDate},
  ]);
});

test('finds a zone and an instruction that were created after the upload', async ({
  company,
}) => {
  const batch = await uploadFile(
    company,
    buildCsv(
      'Tracking,Address,Zona,Instrucción',
      `A1,${ADDRESS},rio piedras,FRAGIL`,
    ),
  );
  await company.dispatcher.request(importEndpoints.setColumnMapping, {
    params: batch,
    body: {
      columnMapping: ['trackingCode', 'addressText', 'zone', 'instruction'],
    },
  });
  const zone = await createZone(company, {
    name: 'Río Piedras',
    postalCodes: ['00925'],
  });
  const instruction = await createInstruction(company, {label: 'Frágil'});

  await sendSave(company, batch);

  expect(await listShipments(company)).toMatchObject([
    {zoneId: zone.id, instructionId: instruction.id},
  ]);
});

test('uses a pin that was corrected after the upload', async ({
  server,
  company,
}) => {
  const batch = await uploadFile(company, buildManifest('A1'));
  const point = {lat: 18.41, lng: -66.02};
  await saveLocationCorrection(
    {db: server.dependencies.pool, companyId: company.id, company},
    {addressText: ADDRESS, postalCode: ''},
    point,
  );

  await sendSave(company, batch);

  expect((await listShipments(company))[0]).toMatchObject({
    ...point,
    precision: 'manual',
  });
});

test('accepts only one of two concurrent saves of a batch', async ({
  company,
}) => {
  const batch = await uploadFile(company, buildManifest('A1'));

  const responses = await Promise.all([
    sendSave(company, batch),
    sendSave(company, batch),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('saves a row of two overlapping files once', async ({company}) => {
  const batches = [
    await uploadFile(company, buildManifest('A1', 'A2')),
    await uploadFile(company, buildManifest('A2', 'A3')),
  ];

  await Promise.all(
    batches.map(batch => sendSave(company, batch, {skipInvalid: true})),
  );

  const shipments = await listShipments(company);
  expect(shipments.map(({trackingCode}) => trackingCode).sort()).toEqual([
    'A1',
    'A2',
    'A3',
  ]);
});

test('refuses to save a discarded batch', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1'));
  await company.dispatcher.request(importEndpoints.discard, {params: batch});

  expect((await sendSave(company, batch)).body.error.code).toBe(
    'import_not_in_review',
  );
});

test('a review shows a code that was taken after the upload', async ({
  company,
}) => {
  const batch = await uploadFile(company, buildManifest('A1', 'A2'));
  await createShipment(company, {trackingCode: 'A2'});

  const {errors} = await company.dispatcher.request(importEndpoints.get, {
    params: batch,
  });

  expect(errors).toMatchObject([{row: 2, field: 'trackingCode'}]);
});

test('a page finds an invalid row far down the file', async ({company}) => {
  const batch = await uploadFile(
    company,
    buildManifest('A1', 'A2', 'A3', 'A1'),
  );

  const {items} = await company.dispatcher.request(importEndpoints.listRows, {
    params: batch,
    query: {status: 'invalid', limit: 1},
  });

  expect(items).toMatchObject([{row: 4}]);
});
