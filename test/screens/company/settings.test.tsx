import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  authEndpoints,
  clientEndpoints,
  companyEndpoints,
  instructionEndpoints,
  userEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {createDraftRoute, createShipment} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  openSettings,
  renderAppAs,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createCredentials, createTestCompany} from '../../support/testCompany';

const NEW_PASSWORD = 'a new passphrase';
const SQUARE = [
  [18.4, -66.1],
  [18.5, -66.1],
  [18.5, -66],
  [18.4, -66],
];

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function saveForm(app, confirmation = 'Saved') {
  await app.pressButton('Save');
  await screen.findByText(confirmation);
}

async function getOnlyZone() {
  const {items} = await company.admin.request(zoneEndpoints.list);
  return items[0];
}

function signIn(credentials) {
  return company.anonymous.send(authEndpoints.login, {body: credentials});
}

test('a zone is created from pasted postal codes and a drawn area', async () => {
  const app = await openSettings(company.admin, ['Zones', 'Add zone']);
  await app.fillField('Name', 'North');
  await app.fillField('Postal codes', '00901\n00907, 901');

  for (const [index, [lat, lng]] of SQUARE.entries()) {
    fireEvent.press(screen.getByLabelText('Zone map'), {lat, lng});
    await screen.findByLabelText(`Corner ${index + 1}`);
  }
  await saveForm(app);

  expect(await getOnlyZone()).toMatchObject({
    postalCodes: ['00901', '00907'],
    polygon: SQUARE,
  });
});

test("a zone's corners can be moved and removed", async () => {
  await company.admin.request(zoneEndpoints.create, {
    body: {name: 'North', polygon: SQUARE},
  });
  const app = await openSettings(company.admin, ['Zones', /North/]);

  fireEvent.press(await screen.findByLabelText('Corner 4'));
  await app.pressButton('Remove corner');
  await waitFor(() =>
    expect(screen.queryByLabelText('Corner 4')).not.toBeOnTheScreen(),
  );
  fireEvent(screen.getByLabelText('Corner 1'), 'dragEnd', {
    lat: 18.3,
    lng: -66.2,
  });
  await saveForm(app);

  expect((await getOnlyZone()).polygon).toEqual([
    [18.3, -66.2],
    SQUARE[1],
    SQUARE[2],
  ]);
});

test('without a map, an area of two typed corners is refused at its field', async () => {
  const app = await openSettings(company.admin, ['Zones', 'Add zone'], {
    ...createTestDevice(),
    map: null,
  });
  await app.fillField('Corners', '18.4, -66.1\n18.5, -66.1');

  await app.pressButton('Save');

  expect(
    await screen.findByText('An area needs from 3 to 500 corners.'),
  ).toBeOnTheScreen();
});

test('a new driver with a return point can sign in', async () => {
  const credentials = createCredentials();
  const app = await openSettings(company.admin, [
    'Drivers and users',
    'Add user',
  ]);
  await app.fillField('Name', 'Nora New');
  await app.fillField('Email', credentials.email);
  await app.fillField('Password', credentials.password);
  await app.pressControl('switch', 'Returns to the depot');
  await app.fillField(/^Coordinates/, '18.3, -66.2');

  await saveForm(app);

  expect((await signIn(credentials)).body.user).toMatchObject({
    role: 'driver',
    returnPoint: {lat: 18.3, lng: -66.2},
  });
});

test('deactivating a driver with an open route shows a warning', async () => {
  await createDraftRoute(company);
  const app = await openSettings(company.admin, [
    'Drivers and users',
    /Diego Driver/,
  ]);

  await app.pressControl('switch', 'Active');

  expect(
    await screen.findByText('This driver has 1 open route'),
  ).toBeOnTheScreen();
});

test("a manager resets a driver's password from the read-only screen", async () => {
  const manager = await company.createActor('manager');
  const app = await openSettings(manager, [
    'Drivers and users',
    /Diego Driver/,
  ]);
  await screen.findByText('Only an administrator can change this.');
  await app.pressButton('Reset password');
  await app.fillField('New password', NEW_PASSWORD);

  await saveForm(app, 'Password changed');

  const {email} = company.driver.user;
  expect((await signIn({email, password: NEW_PASSWORD})).status).toBe(200);
});

test('a refused save shows its error and keeps the input', async () => {
  const app = await openSettings(company.admin, ['Clients', 'Add client']);
  await app.fillField('Name', 'ACME');

  await app.pressButton('Save');

  await screen.findByText('“Acme” already exists. Use another name.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ACME');
});

test("a client's default instruction is picked from a sheet", async () => {
  const {admin, client} = company;
  const instruction = await admin.request(instructionEndpoints.create, {
    body: {label: 'Photo at the door'},
  });
  const app = await openSettings(admin, ['Clients', /Acme/]);
  await app.selectOption('Default instruction', /Photo at the door/);

  await saveForm(app);

  expect(
    await admin.request(clientEndpoints.get, {params: client}),
  ).toMatchObject({defaultInstructionId: instruction.id});
});

test('a deleted client with shipments stays in the list as inactive', async () => {
  await createShipment(company);
  const app = await openSettings(company.admin, ['Clients', /Acme/, 'Delete']);
  await screen.findByText('Delete “Acme”?');

  await app.pressButton('Delete');

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
});

test('the checklist opens the company form, where the currency is picked by name', async () => {
  const app = await renderAppAs(company.admin);
  await app.pressButton(/Confirm the depot/);
  await app.pressButton('Currency');
  await app.fillField('Search', 'mexican peso');
  await app.pressControl('radio', /Mexican Peso/);

  await saveForm(app);

  expect(await company.admin.request(companyEndpoints.get)).toMatchObject({
    currency: 'MXN',
  });
});

test('a zone saved from the checklist marks its step as done', async () => {
  const app = await renderAppAs(company.admin);
  await app.pressButton(/Add a zone/);
  await app.fillField('Name', 'Santurce');
  await app.fillField('Postal codes', '00909');

  await saveForm(app);

  expect(await screen.findByText('3 of 6')).toBeOnTheScreen();
});

test('leaving a changed distance rule asks before discarding it', async () => {
  const app = await openSettings(company.admin, [/Distance rule/]);
  await app.fillField('Limit (meters)', '350');
  await screen.findByText(/More than 350 m from the destination/);

  await app.pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a password change keeps this phone signed in', async () => {
  const {driver} = company;
  const app = await openSettings(driver, ['Change password']);
  await app.fillField('Current password', driver.credentials.password);
  await app.fillField('New password', NEW_PASSWORD);
  await app.fillField('Repeat the new password', NEW_PASSWORD);

  await saveForm(app, 'Password changed');

  const {refreshToken} = driver.session;
  expect(
    (await driver.send(authEndpoints.refresh, {body: {refreshToken}})).status,
  ).toBe(200);
});

test('saving a user keeps a deactivation made while the form was open', async () => {
  const {admin, driver} = company;
  const app = await openSettings(admin, ['Drivers and users', /Diego Driver/]);
  await app.fillField('Phone', '787-555-0100');
  await admin.request(userEndpoints.update, {
    params: driver.user,
    body: {active: false},
  });

  await saveForm(app);

  expect(
    await admin.request(userEndpoints.get, {params: driver.user}),
  ).toMatchObject({phone: '787-555-0100', active: false});
});

test('a save that succeeds before the next render closes its form without a question', async () => {
  const device = interceptRequests(createTestDevice(), (config, sendRequest) =>
    config.method === 'post' && config.url === clientEndpoints.create.path
      ? Promise.resolve({
          status: 201,
          headers: {},
          config,
          data: JSON.stringify(company.client),
        })
      : sendRequest(),
  );
  const app = await openSettings(
    company.admin,
    ['Clients', 'Add client'],
    device,
  );
  await app.fillField('Name', 'Globex');

  await saveForm(app);

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
