import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  deliverTwoOfThree,
  getShipment,
  readSampleImage,
  recordProof,
  sendUndo,
  updateCompany,
  uploadImage,
} from '../../support/builders.ts';
import {fetchPage} from '../../support/pages.ts';

async function openPage(company, shipment, suffix = '') {
  return fetchPage((await getShipment(company, shipment)).trackingUrl + suffix);
}

async function leaveAtDoor({driver}, stop) {
  return recordProof(driver, stop, {
    isLeftAtDoor: true,
    receiverName: null,
    photoUrl: await uploadImage(driver),
  });
}

test('the page shows the courier, the shop, the history and the amount', async ({
  company,
}) => {
  const {shipment} = await createDispatchedStop(company, {
    trackingCode: 'CA-1',
    collectAmount: '45.50',
    boxCount: 3,
    postalCode: '00911-1234',
  });

  const {text} = await openPage(company, shipment);

  expect(text).toContain('Test Courier Shipment from Acme · CA-1');
  expect(text).toMatch(
    /Have \$45.50 ready.+On the way.+In our warehouse.+Order registered.+3 boxes for 00911 /,
  );
});

test('once out, it shows the stops ahead and an hour that starts with the window', async ({
  company,
}) => {
  const {stops} = await createDispatchedRoute(company, {
    shipments: [
      {addressText: '1 Calle Sol'},
      {addressText: '2 Calle Sol'},
      {windowStart: '15:00'},
    ],
  });

  const {text} = await openPage(company, stops[2].shipment);

  expect(text).toContain(
    'Arrives today between 3:00 PM and 4:00 PM Diego has 2 stops before yours',
  );
});

test("it shows none of the recipient's details, and no ordinary photo", async ({
  company,
}) => {
  const {driver} = company;
  const stop = await createDispatchedStop(company, {
    phone: '787-555-0111',
    notes: 'Gate code',
  });
  await recordProof(driver, stop, {
    photoUrl: await uploadImage(driver),
    signatureUrl: await uploadImage(driver, 'signature.png'),
  });

  const {html} = await openPage(company, stop.shipment);

  expect(html).toContain('Delivered');
  expect(html).not.toMatch(/Rita|Calle Luna|555-0111|Gate code|18\.45|<img/);
  expect((await openPage(company, stop.shipment, '/photo')).status).toBe(404);
});

test('it shows the photo of a parcel left at the door', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await leaveAtDoor(company, stop);

  const {bytes} = await openPage(company, stop.shipment, '/photo');

  expect(bytes.equals(readSampleImage('doorstep.jpg'))).toBe(true);
});

test('an undone delivery leaves neither its line nor its photo', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await sendUndo(company.driver, await leaveAtDoor(company, stop));

  expect((await openPage(company, stop.shipment)).text).not.toContain(
    'Delivered',
  );
  expect((await openPage(company, stop.shipment, '/photo')).status).toBe(404);
});

test('a canceled order asks for no money', async ({company}) => {
  const shipment = await cancelShipment(
    company,
    await createShipment(company, {collectAmount: '45.50'}),
  );

  const {text} = await openPage(company, shipment);

  expect(text).toContain('Canceled');
  expect(text).not.toContain('45.50');
});

test("a partial delivery links to its remainder's page", async ({company}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);

  const {html} = await openPage(company, stop.shipment);

  expect(html).toContain('2 of 3 boxes delivered');
  expect(html).toContain(remainder.trackingUrl);
});

test("it offers the courier's phone number", async ({company}) => {
  await updateCompany(company, {phone: '787-555-0100'});

  expect(
    (await openPage(company, await createShipment(company))).html,
  ).toContain('href="tel:+17875550100"');
});

test('markup in a code stays text', async ({company}) => {
  const shipment = await createShipment(company, {trackingCode: '<i>A1</i>'});

  expect((await openPage(company, shipment)).html).toContain(
    '&lt;i&gt;A1&lt;/i&gt;',
  );
});

test.for([
  ['', 'fr', 'Order registered'],
  ['', 'es-MX,en;q=0.5', 'Pedido registrado'],
  ['?locale=es', 'en', 'Pedido registrado'],
])(
  'with query "%s" and browser language %s it says "%s"',
  async ([query, language, expectedText], {company}) => {
    const {trackingUrl} = await createShipment(company);

    const {text} = await fetchPage(trackingUrl + query, {
      headers: {'Accept-Language': language},
    });

    expect(text).toContain(expectedText);
  },
);

test('it is not indexed, stored or named as a referrer', async ({company}) => {
  const {headers} = await openPage(company, await createShipment(company));

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('with its stylesheet its size is under 20 KB', async ({
  server,
  company,
}) => {
  const {shipment} = await createDispatchedStop(company, {
    collectAmount: '45.50',
  });

  const page = await openPage(company, shipment);
  const stylesheet = await fetchPage(`${server.url}/assets/pages.css`);

  expect(stylesheet.status).toBe(200);
  expect(page.bytes.length + stylesheet.bytes.length).toBeLessThan(20_000);
});
