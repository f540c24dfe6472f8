import {screen} from '@testing-library/react-native';
import {shipmentEndpoints} from '@tramo/domain';
import {createHttpClient} from '../../../dev/http/createHttpClient';
import {createApiKey, createWebhook} from '../../support/builders';
import {openSettings} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

test('the key that a creation shows is accepted by the API', async () => {
  const app = await openSettings(company.admin, [/^API keys/]);
  await app.pressButton('New API key');
  await app.selectOption('Client', /^Acme/);
  await app.fillField('Name', 'Web shop');

  await app.pressButton('Create key');

  const key = (await screen.findByText(/^tramo_/)).props.children;
  const api = createHttpClient(realServer.url, () => key);
  expect((await api.send(shipmentEndpoints.list)).status).toBe(200);
});

test('a key is revoked after a confirmation', async () => {
  const apiKey = await createApiKey(company);
  const app = await openSettings(company.admin, [/^API keys/]);

  await app.pressButton(/^Web shop/);
  await screen.findByText('Revoke “Web shop”?');
  await app.pressButton('Revoke');

  await screen.findByText('No API keys');
  expect((await apiKey.send(shipmentEndpoints.list)).status).toBe(401);
});

test('a URL that is not HTTPS gets its explanation', async () => {
  const app = await openSettings(company.admin, [/^Webhooks/]);
  await app.pressButton('New webhook');
  await app.selectOption('Client', /^Acme/);
  await app.fillField('URL', 'http://shop.test');

  await app.pressButton('Create webhook');

  expect(await screen.findByText(/^Use https:/)).toBeOnTheScreen();
});

test('Send a test adds a delivery to the list', async () => {
  await createWebhook(company);
  const app = await openSettings(company.admin, [/^Webhooks/]);
  await app.pressButton(/^Acme/);

  await app.pressButton('Send a test');

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});
