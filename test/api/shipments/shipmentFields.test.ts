import {shipmentEndpoints, warehouseEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildManifest,
  createShipment,
  listItems,
  saveBatch,
  sendEdit,
  uploadFile,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

const AFTERNOON = {windowStart: '14:00', windowEnd: '16:00'};
const ABSENT_FIELDS = {windowStart: null, windowEnd: null, collectAmount: null};

test('stores a window and an amount to collect', async ({company}) => {
  const shipment = await createShipment(company, {
    ...AFTERNOON,
    collectAmount: '45.5',
  });

  expect(shipment).toMatchObject({...AFTERNOON, collectAmount: '45.50'});
});

test('an absent window and amount are null', async ({company}) => {
  expect(await createShipment(company)).toMatchObject(ABSENT_FIELDS);
});

test('an amount of zero is nothing to collect', async ({company}) => {
  const shipment = await createShipment(company, {collectAmount: '0.00'});

  expect(shipment.collectAmount).toBeNull();
});

test.for([
  {windowStart: '16:00', windowEnd: '14:00'},
  {windowStart: '24:00'},
  {windowEnd: '14:00:30'},
  {collectAmount: '-1'},
  {collectAmount: '1.005'},
])('refuses %o', async (fields, {company}) => {
  await expect(createShipment(company, fields)).rejects.toThrow(
    'invalid_request',
  );
});

test('an edit clears the window and the amount', async ({company}) => {
  const shipment = await createShipment(company, {
    ...AFTERNOON,
    collectAmount: '10',
  });

  const {body} = await sendEdit(company, shipment, ABSENT_FIELDS);

  expect(body).toMatchObject(ABSENT_FIELDS);
});

test('refuses an edit that moves the start past the stored end', async ({
  company,
}) => {
  const shipment = await createShipment(company, AFTERNOON);

  const {body} = await sendEdit(company, shipment, {windowStart: '17:00'});

  expect(body.error.details.fields).toEqual(['windowEnd']);
});

test.for([undefined, ' '])(
  'generates a code for trackingCode=%j',
  async (trackingCode, {company}) => {
    const shipment = await createShipment(company, {trackingCode});

    expect(shipment.trackingCode).toMatch(/^TR[2-9B-Z]{10}$/);
    expect(shipment.boxes[0].barcode).toBe(shipment.trackingCode);
  },
);

test('an imported shipment names its import', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1'));

  await saveBatch(company, batch);

  expect(await listItems(company, shipmentEndpoints.list)).toMatchObject([
    {trackingCode: 'A1', importId: batch.id},
  ]);
});

test.for([
  [{...AFTERNOON, collectAmount: '45.50'}, '14:00–16:00 · Collect $45.50'],
  [{windowStart: '14:00'}, 'After 14:00'],
  [{windowEnd: '16:00'}, 'Before 16:00'],
])('the label of %o reads "%s"', async ([fields, expected], {company}) => {
  const {boxes} = await createShipment(company, fields);

  const bytes = await company.dispatcher.request(
    warehouseEndpoints.renderLabels,
    {body: {boxIds: [boxes[0].id]}},
  );

  expect(await extractPdfText(bytes)).toContain(expected);
});
