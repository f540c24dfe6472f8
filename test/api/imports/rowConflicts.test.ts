import {addDays} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  createReceivedShipment,
  createShipment,
  deliverRoute,
  editImportRow,
  getShipment,
  saveBatch,
  uploadFile,
} from '../../support/builders.ts';

const KNOWN = {trackingCode: 'A1', addressText: ADDRESS, postalCode: '00901'};

function uploadRow(company, line) {
  return uploadFile(
    company,
    buildCsv('Tracking,Recipient,Address,Zip,Boxes', line),
  );
}

function resolveConflict(company, batch, action) {
  const [{row, conflict}] = batch.errors;
  return editImportRow(company, batch, row, {
    resolution: {action, shipmentId: conflict.shipmentId},
  });
}

async function saveRow(company, line, action) {
  const batch = await uploadRow(company, line);
  return saveBatch(company, await resolveConflict(company, batch, action));
}

test.for([
  [
    `A1,Omar Vélez,${ADDRESS},00901,1`,
    'recipientName',
    'Rita Recipient',
    'Omar Vélez',
  ],
  [
    'A1,Rita Recipient,9 Calle Sol,00901,1',
    'addressText',
    ADDRESS,
    '9 Calle Sol',
  ],
  [`A1,Rita Recipient,${ADDRESS},00680,1`, 'postalCode', '00901', '00680'],
  [`A1,Rita Recipient,${ADDRESS},00901,3`, 'boxCount', '1', '3'],
])(
  'reports how %s differs',
  async ([line, field, shipmentValue, rowValue], {company}) => {
    const shipment = await createShipment(company, KNOWN);

    const {errors} = await uploadRow(company, line);

    expect(errors).toMatchObject([
      {
        code: 'shipment_differs',
        trackingCode: 'A1',
        conflict: {
          shipmentId: shipment.id,
          differences: [{field, shipmentValue, rowValue}],
        },
      },
    ]);
  },
);

test.for([
  'a1,RITA  RECIPIENT,254 calle luna.,00901-1234,2',
  `A1,,${ADDRESS},,`,
])('takes %s for the same shipment', async (line, {company}) => {
  await createShipment(company, {...KNOWN, boxCount: 2});

  const {errors} = await uploadRow(company, line);

  expect(errors).toMatchObject([{code: 'already_imported'}]);
});

test('a corrected code that collides is an error to correct', async ({
  company,
}) => {
  await createShipment(company, KNOWN);
  const batch = await uploadFile(company, buildManifest('B1'));

  const {errors} = await editImportRow(company, batch, 1, {trackingCode: 'A1'});

  expect(errors).toMatchObject([{code: 'code_in_use', value: 'A1'}]);
});

describe('Update the shipment', () => {
  test("applies the row's values, and keeps those that it leaves blank", async ({
    company,
  }) => {
    const shipment = await createShipment(company, {
      ...KNOWN,
      phone: '555',
      boxCount: 2,
    });

    await saveRow(
      company,
      'A1,Omar Vélez,68 Calle Inexistente,00680,',
      'update',
    );

    expect(await getShipment(company, shipment)).toMatchObject({
      recipientName: 'Omar Vélez',
      addressText: '68 Calle Inexistente',
      precision: 'area',
      phone: '555',
      boxCount: 2,
    });
  });

  test("applies the row's date, window and amount", async ({company}) => {
    const shipment = await createShipment(company, KNOWN);
    const serviceDate = addDays(company.today, 2);
    const batch = await uploadFile(
      company,
      buildCsv(
        'Tracking,Address,Delivery date,Time window,COD',
        `A1,9 Calle Sol,${serviceDate},14:00-16:00,45.50`,
      ),
    );

    await saveBatch(company, await resolveConflict(company, batch, 'update'));

    expect(await getShipment(company, shipment)).toMatchObject({
      serviceDate,
      windowStart: '14:00',
      windowEnd: '16:00',
      collectAmount: '45.50',
    });
  });

  test('changes nothing before Save', async ({company}) => {
    const shipment = await createShipment(company, KNOWN);
    const batch = await uploadRow(company, `A1,Omar Vélez,${ADDRESS},,`);

    await resolveConflict(company, batch, 'update');

    expect(await getShipment(company, shipment)).toEqual(shipment);
  });

  test("gives the boxes the row's barcodes", async ({company}) => {
    const shipment = await createShipment(company, {
      ...KNOWN,
      barcodes: ['X1'],
    });
    const batch = await uploadFile(
      company,
      buildCsv('Tracking,Address,Barcodes', `A1,${ADDRESS},"X1,X2"`),
    );

    await saveBatch(company, await resolveConflict(company, batch, 'update'));

    expect((await getShipment(company, shipment)).boxes).toMatchObject([
      {barcode: 'X1'},
      {barcode: 'X2'},
    ]);
  });

  test('does not apply to a delivered shipment', async ({company}) => {
    await deliverRoute(company, {shipments: [KNOWN]});
    const batch = await uploadRow(company, `A1,Omar Vélez,${ADDRESS},,`);

    const {errors} = await resolveConflict(company, batch, 'update');

    expect(errors).toMatchObject([{conflict: {canUpdate: false}}]);
  });

  test('is not offered when it would delete a received box', async ({
    company,
  }) => {
    await createReceivedShipment(company, {...KNOWN, boxCount: 2});

    const {errors} = await uploadRow(company, `A1,,${ADDRESS},,1`);

    expect(errors).toMatchObject([{conflict: {canUpdate: false}}]);
  });

  test("asks again when the row's code names another shipment", async ({
    company,
  }) => {
    await createShipment(company, KNOWN);
    const other = await createShipment(company, {...KNOWN, trackingCode: 'A2'});
    const batch = await uploadRow(company, `A1,Omar Vélez,${ADDRESS},,`);
    await resolveConflict(company, batch, 'update');

    const {errors} = await editImportRow(company, batch, 1, {
      trackingCode: 'A2',
    });

    expect(errors).toMatchObject([{conflict: {shipmentId: other.id}}]);
  });
});

describe('Save as new', () => {
  test('numbers each further shipment under one code', async ({company}) => {
    await createShipment(company, KNOWN);
    await saveRow(company, `A1,Omar Vélez,${ADDRESS},,`, 'save_as_new');

    const {previewRows} = await saveRow(
      company,
      `A1,Irma Soler,${ADDRESS},,`,
      'save_as_new',
    );

    expect(previewRows).toMatchObject([
      {trackingCode: 'A1-R3', originalCode: 'A1'},
    ]);
  });

  test('skips a number that an unrelated shipment has', async ({company}) => {
    await createShipment(company, KNOWN);
    await createShipment(company, {trackingCode: 'A1-R2'});
    await createShipment(company, {trackingCode: 'A1-R3'});

    const {previewRows} = await saveRow(
      company,
      `A1,Omar Vélez,${ADDRESS},,`,
      'save_as_new',
    );

    expect(previewRows).toMatchObject([{trackingCode: 'A1-R4'}]);
  });

  test('the same row is then known as sent', async ({company}) => {
    await createShipment(company, KNOWN);
    await saveRow(company, `A1,Omar Vélez,${ADDRESS},,`, 'save_as_new');

    const {errors} = await uploadRow(company, `A1,Omar Vélez,${ADDRESS},,`);

    expect(errors).toMatchObject([{code: 'already_imported'}]);
  });
});
