import {screen, waitFor} from '@testing-library/react-native';
import {signInToPortal, submitPortalForm} from '../../../dev/http/portalForms';
import {
  buildManifest,
  createReturnedStop,
  createShipment,
  getShipment,
} from '../../support/builders';
import {createClientLogin} from '../../support/pages';
import {
  createTestDevice,
  interceptRequests,
  renderApp,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createCredentials, createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openShipmentMenu({trackingCode}) {
  const app = await renderAppAs(company.dispatcher);
  await app.fillField('Tracking code, name or address', trackingCode);
  await app.pressButton(new RegExp(trackingCode));
  await app.pressButton('More actions');
  return app;
}

test('Share status reports a failed order in the warehouse as failed', async () => {
  const app = await openShipmentMenu(
    (await createReturnedStop(company)).shipment,
  );

  await app.pressButton('Share status');

  await waitFor(() =>
    expect(app.phone.getState().sharedTexts[0]).toMatch(
      /: Failed attempt\n.+\nReason: Nobody home\nhttp/,
    ),
  );
});

test('the office replaces a tracking link', async () => {
  const shipment = await createShipment(company);
  const app = await openShipmentMenu(shipment);

  await app.pressButton('Replace tracking link');
  await app.pressButton('Replace link');

  await screen.findByText('Tracking link replaced');
  expect((await getShipment(company, shipment)).trackingUrl).not.toBe(
    shipment.trackingUrl,
  );
});

test("an administrator gives a client's employee a login", async () => {
  const {email, password} = createCredentials();
  const app = await renderMenuScreen(company.admin, 'Settings');
  await app.pressButton('Drivers and users');
  await app.pressButton(/user$/);

  await app.fillField('Name', 'Carla Client');
  await app.selectOption(/^Role/, /^Client/);
  await app.selectOption(/Choose a client/, 'Acme');
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton('Save');

  expect(await screen.findByText('Client · Acme')).toBeVisible();
});

test("the sign-in screen tells a client's user where to sign in", async () => {
  const {email, password} = (await createClientLogin(company)).credentials;
  const app = renderApp(realServer);

  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');

  expect(
    await screen.findByText(`${realServer.url}/portal`, {exact: false}),
  ).toBeVisible();
});

test("the Dashboard leads to the review of a client's upload", async () => {
  const cookie = await signInToPortal(
    realServer.url,
    (await createClientLogin(company)).credentials,
  );
  const form = new FormData();
  form.append('file', new File([buildManifest('A1').bytes], 'orders.csv'));
  await submitPortalForm(realServer.url, '/uploads', form, cookie);
  const app = await renderAppAs(company.dispatcher);

  await app.pressButton(/Acme · orders.csv/);
  await app.pressButton('Save valid rows');

  expect(await screen.findByText('1 shipment saved')).toBeVisible();
});

test('Settings says why there are no tracking links', async () => {
  const device = interceptRequests(
    createTestDevice(),
    async (config, sendRequest) => {
      const response = await sendRequest();
      return config.url.endsWith('/public-pages')
        ? {...response, data: {portalUrl: null}}
        : response;
    },
  );
  await renderMenuScreen(company.admin, 'Settings', device);

  expect(
    await screen.findByText(/does not know its public address/),
  ).toBeVisible();
});
