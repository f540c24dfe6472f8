import {publicPageEndpoints, routeEndpoints} from '@tramo/domain';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {expect, inject, onTestFinished, vi} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  deliverTwoOfThree,
  eraseRecipients,
  getShipment,
  readSampleImage,
  recordProof,
  sendUndo,
  updateCompany,
  uploadImage,
} from '../../support/builders.ts';
import {fetchPage} from '../../support/pages.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {DAY_MS, HOUR_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

async function openPage(company, shipment, suffix = '') {
  return fetchPage((await getShipment(company, shipment)).trackingUrl + suffix);
}

async function getStatus(url) {
  return (await fetchPage(url)).status;
}

function replaceLink(company, {id}) {
  return company.dispatcher.request(publicPageEndpoints.replaceTrackingLink, {
    params: {id},
  });
}

async function leaveAtDoor({driver}, stop) {
  return recordProof(driver, stop, {
    isLeftAtDoor: true,
    receiverName: null,
    photoUrl: await uploadImage(driver),
  });
}

async function createCompanyOnNewServer(options) {
  const server = await startRealServer({
    databaseUrl: inject('databaseUrl'),
    ...options,
  });
  onTestFinished(server.stopServer);
  return createTestCompany(server);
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

  expect((await openPage(company, shipment)).text).not.toContain('45.50');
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

test('with its stylesheet it weighs under 20 KB', async ({server, company}) => {
  const {shipment} = await createDispatchedStop(company, {
    collectAmount: '45.50',
  });

  const page = await openPage(company, shipment);
  const stylesheet = await fetchPage(`${server.url}/assets/pages.css`);

  expect(stylesheet.status).toBe(200);
  expect(page.bytes.length + stylesheet.bytes.length).toBeLessThan(20_000);
});

test('a token with another signature or length opens nothing', async ({
  company,
}) => {
  const {trackingUrl} = await createShipment(company);

  expect(await getStatus(trackingUrl.replace(/\/t\/.{8}/, '/t/AAAAAAAA'))).toBe(
    404,
  );
  expect(await getStatus(trackingUrl.slice(0, -1))).toBe(404);
});

test.for([
  [30 * DAY_MS - HOUR_MS, 200],
  [30 * DAY_MS + HOUR_MS, 404],
])(
  '%i ms after its shipment ends, a link answers %i',
  async ([elapsedMs, expectedStatus], {server, company}) => {
    const {trackingUrl} = await cancelShipment(
      company,
      await createShipment(company),
    );

    server.advanceTime(elapsedMs);

    expect(await getStatus(trackingUrl)).toBe(expectedStatus);
  },
);

test('a link stays active while a remainder is open', async ({
  server,
  company,
}) => {
  const {stop} = await deliverTwoOfThree(company);
  const {trackingUrl} = await getShipment(company, stop.shipment);

  server.advanceTime(31 * DAY_MS);

  expect(await getStatus(trackingUrl)).toBe(200);
});

test('erasing the recipient ends the link', async ({company}) => {
  const shipment = await cancelShipment(company, await createShipment(company));

  await eraseRecipients(company, shipment);

  expect(await getStatus(shipment.trackingUrl)).toBe(404);
});

test('replacing a link ends the old one', async ({company}) => {
  const shipment = await createShipment(company);

  const {trackingUrl} = await replaceLink(company, shipment);

  expect([
    await getStatus(shipment.trackingUrl),
    await getStatus(trackingUrl),
  ]).toEqual([404, 200]);
});

test("replacing a link also ends its remainder's", async ({company}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);

  await replaceLink(company, stop.shipment);

  expect(await getStatus(remainder.trackingUrl)).toBe(404);
});

test("a driver's route carries the links", async ({company}) => {
  const {shipment} = await createDispatchedStop(company);

  const {items} = await company.driver.request(routeEndpoints.listAssigned);

  expect(items[0].stops[0].trackingUrl).toBe(
    (await getShipment(company, shipment)).trackingUrl,
  );
});

test('one address gets 120 requests a minute', async ({server}) => {
  const pages = await Promise.all(
    Array.from({length: 121}, () =>
      fetchPage(`${server.url}/t/unknown`, {
        headers: {'X-Forwarded-For': '203.0.113.7'},
      }),
    ),
  );

  expect(pages.filter(page => page.status === 429)).toHaveLength(1);
});

test('the log has no token', async () => {
  let log = '';
  const company = await createCompanyOnNewServer({
    logger: createLogger('info', {write: line => (log += line)}),
  });
  const {trackingUrl} = await createShipment(company);

  await fetchPage(trackingUrl);
  await fetchPage(`${trackingUrl}/photo`);

  await vi.waitFor(() => expect(log).toContain('"/t/:token/photo"'));
  expect(log).not.toContain(trackingUrl.split('/').at(-1));
});

test('without PUBLIC_URL there are no links', async () => {
  const company = await createCompanyOnNewServer({publicUrl: null});

  expect((await createShipment(company)).trackingUrl).toBeNull();
  expect(await company.admin.request(publicPageEndpoints.getAddresses)).toEqual(
    {portalUrl: null},
  );
});
