import {shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createReceivedShipment,
  createShipment,
  createZone,
  editShipment,
} from '../../support/builders.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

async function listTrackingCodes({dispatcher}, query) {
  const {items} = await dispatcher.request(shipmentEndpoints.list, {query});
  return items.map(shipment => shipment.trackingCode);
}

test.for([
  ['the last digits of its code', '2697'],
  ['a box barcode', 'box-77'],
  ['a scanned carrier label', '1001921334250001000300779017972697'],
  ['a name without accents, in any order', "o'neil jose"],
  ['a phone number in another format', '+1 (787) 555 0102'],
  ['the end of a phone number', '555-0102'],
  ['a street', 'PONCE DE LEON'],
])('finds a shipment by %s', async ([, search], {company}) => {
  await createShipment(company, {trackingCode: 'OTHER'});
  await createShipment(company, {
    trackingCode: '779017972697',
    barcodes: ['BOX-77'],
    recipientName: 'José O’Neil',
    phone: '787-555-0102',
    addressText: '1510 Ave. Ponce de León',
  });

  expect(await listTrackingCodes(company, {search})).toEqual(['779017972697']);
});

test.for([
  ['Avenida Magdalena 1077', {addressText: '1077 Ave. Magdalena'}],
  ['avda magdalena #1077', {addressText: '1077 Avenida Magdalena'}],
  ['12 North Main Street', {addressText: '12 N Main St'}],
  ['C/ Mayor 5', {addressText: 'Calle Mayor, 5'}],
  ['19395557788', {phone: '(939) 555-7788'}],
  ['9395557788', {phone: '+1 939 555 7788'}],
  ['+34 612 34 56 78', {phone: '612345678'}],
  ['5215512345678', {phone: '55 1234 5678'}],
])('the search %s finds %j', async ([search, fields], {company}) => {
  await createShipment(company, {phone: '787-555-7788'});
  const {trackingCode} = await createShipment(company, fields);

  expect(await listTrackingCodes(company, {search})).toEqual([trackingCode]);
});

const RANKED_SHIPMENTS = [
  {trackingCode: 'JUAN-CRUZ'},
  {trackingCode: 'JUANCRUZ2'},
  {trackingCode: 'NAME', recipientName: 'Juan Cruz'},
  {trackingCode: 'LONGER', recipientName: 'Juana Cruzado'},
  {trackingCode: 'CITY', recipientName: 'María Cruz'},
];
const RANKED_CODES = RANKED_SHIPMENTS.map(shipment => shipment.trackingCode);

async function createRankedShipments(company) {
  for (const fields of RANKED_SHIPMENTS) {
    await createShipment(company, fields);
  }
}

test('ranks the code, then the name, then the rest', async ({company}) => {
  await createRankedShipments(company);

  expect(await listTrackingCodes(company, {search: 'Juan Cruz'})).toEqual(
    RANKED_CODES,
  );
});

test('ranks two characters of a code above those of a name', async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'ZU1'});
  await createShipment(company, {trackingCode: '1ZU'});
  await createShipment(company, {trackingCode: 'NAME', recipientName: 'Zulma'});

  expect(await listTrackingCodes(company, {search: 'zu'})).toEqual([
    '1ZU',
    'ZU1',
    'NAME',
  ]);
});

test('ranks a two-letter name above those that contain it', async ({
  company,
}) => {
  await createShipment(company, {
    trackingCode: 'WORD',
    recipientName: 'Wei Li',
  });
  await createShipment(company, {trackingCode: 'PART', recipientName: 'Lisa'});

  expect(await listTrackingCodes(company, {search: 'li'})).toEqual([
    'WORD',
    'PART',
  ]);
});

test('the pages of a search continue across its ranks', async ({company}) => {
  await createShipment(company, {
    trackingCode: 'OLDEST',
    recipientName: 'Cruz',
  });
  await createRankedShipments(company);

  const codes = [];
  let cursor;
  do {
    const page = await company.dispatcher.request(shipmentEndpoints.list, {
      query: {search: 'Juan Cruz', limit: 1, cursor},
    });
    codes.push(...page.items.map(shipment => shipment.trackingCode));
    cursor = page.nextCursor;
  } while (cursor);

  expect(codes).toEqual([...RANKED_CODES, 'OLDEST']);
});

test('counts the matches of every rank', async ({company}) => {
  await createRankedShipments(company);
  await createShipment(company);

  const result = await company.dispatcher.request(shipmentEndpoints.count, {
    query: {search: 'Juan Cruz'},
  });

  expect(result).toEqual({count: RANKED_SHIPMENTS.length, hasMore: false});
});

test.for([
  [{zoneId: 'none'}, ['UNKNOWN']],
  [{precision: 'doubtful'}, ['UNKNOWN']],
  [{precision: 'exact'}, ['ZONED']],
])('filters the location by %j', async ([query, expectedCodes], {company}) => {
  await createZone(company);
  await createShipment(company, {trackingCode: 'ZONED', postalCode: '00901'});
  await createShipment(company, {
    trackingCode: 'UNKNOWN',
    addressText: 'Nowhere',
    lat: null,
    lng: null,
  });

  expect(await listTrackingCodes(company, query)).toEqual(expectedCodes);
});

test.for(['%', '_', '\\'])(
  'treats %s in a search as text',
  async (search, {company}) => {
    await createShipment(company);

    expect(await listTrackingCodes(company, {search})).toEqual([]);
  },
);

test('finds a shipment by its edited name', async ({company}) => {
  const shipment = await createShipment(company);

  await editShipment(company, shipment, {recipientName: 'Noemí Pagán'});

  expect(await listTrackingCodes(company, {search: 'pagan'})).toEqual([
    shipment.trackingCode,
  ]);
});

test.for([
  [{state: 'received'}, ['RECEIVED']],
  [{type: 'pickup'}, ['PICKUP']],
  [{serviceDate: '2099-01-01'}, ['FUTURE']],
  [{dateFrom: '2099-01-01', dateTo: '2099-01-01'}, ['FUTURE']],
  [{dateTo: '2098-12-31'}, ['PICKUP', 'RECEIVED']],
  [{scope: 'today'}, ['PICKUP', 'RECEIVED']],
])('filters by %j', async ([query, expectedCodes], {company}) => {
  await createReceivedShipment(company, {trackingCode: 'RECEIVED'});
  await createShipment(company, {trackingCode: 'PICKUP', type: 'pickup'});
  await createShipment(company, {
    trackingCode: 'FUTURE',
    serviceDate: '2099-01-01',
  });

  expect(await listTrackingCodes(company, query)).toEqual(expectedCodes);
});

test('a cursor continues after the previous page', async ({company}) => {
  for (const trackingCode of ['A', 'B', 'C']) {
    await createShipment(company, {trackingCode});
  }

  const {nextCursor} = await company.dispatcher.request(
    shipmentEndpoints.list,
    {query: {limit: 2}},
  );

  expect(await listTrackingCodes(company, {cursor: nextCursor})).toEqual(['A']);
});

test('the export keeps codes and formula-like names as text', async ({
  company,
}) => {
  await createShipment(company, {
    trackingCode: '0000012345',
    recipientName: '=1+1',
    weightLb: 2.5,
  });

  const bytes = await company.dispatcher.request(shipmentEndpoints.export, {
    query: {locale: 'es'},
  });

  expect(readWorkbookRecords(bytes)['Envíos']).toMatchObject([
    {
      'Código de rastreo': '0000012345',
      Destinatario: '=1+1',
      Estado: 'Registrado',
      'Peso (lb)': 2.5,
    },
  ]);
});

async function createShipmentWithCopies(server, company, copyCount) {
  const {id} = await createShipment(company);
  const columns = `company_id, client_id, type, recipient_name, phone, address_text, postal_code, lat, lng, precision,
    weight_lb, volume_ft3, box_count, notes, service_date, created_at, state_changed_at`;
  await server.dependencies.pool.query(
    `WITH copies AS (
       INSERT INTO shipments (tracking_code, ${columns})
       SELECT 'COPY' || generate_series(1, $2), ${columns} FROM shipments WHERE id = $1
       RETURNING company_id, creation_order
     )
     INSERT INTO shipment_search (company_id, creation_order, codes, name, text) SELECT *, '', '', 'copy' FROM copies`,
    [id, copyCount],
  );
}

test('counts at most 1,000 matches of a search', async ({company, server}) => {
  await createShipmentWithCopies(server, company, 1001);

  const result = await company.dispatcher.request(shipmentEndpoints.count, {
    query: {search: 'copy'},
  });

  expect(result).toEqual({count: 1000, hasMore: true});
});

test('the export refuses more than 20,000 shipments', async ({
  company,
  server,
}) => {
  await createShipmentWithCopies(server, company, 20_000);

  const {body} = await company.dispatcher.send(shipmentEndpoints.export);

  expect(body.error.code).toBe('export_too_large');
});
