import {publicPageEndpoints, routeEndpoints} from '@tramo/domain';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {expect, inject, onTestFinished, vi} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDispatchedStop,
  createShipment,
  deliverTwoOfThree,
  eraseRecipients,
  getShipment,
} from '../../support/builders.ts';
import {fetchPage} from '../../support/pages.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {DAY_MS, HOUR_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

async function getStatus(url) {
  return (await fetchPage(url)).status;
}

function replaceLink(company, {id}) {
  return company.dispatcher.request(publicPageEndpoints.replaceTrackingLink, {
    params: {id},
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
