import {screen} from '@testing-library/react-native';
import {userEndpoints} from '@tramo/domain';
import {createProofQueue} from '@/shared/offline/createProofQueue';
import {buildProof, createDispatchedStop} from '../../support/builders';
import {
  createTestDevice,
  renderApp,
  renderAppAs,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function signIn({email, password}, app = renderApp(realServer)) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
}

async function openSignOutSheet(app) {
  await app.openMenuItem('Settings');
  await app.pressButton('Sign out');
  await screen.findByText('Sign out?');
}

/** Returns an offline phone that holds one proof of the company's driver. */
async function createDeviceWithQueuedProof(company) {
  const stop = await createDispatchedStop(company);
  const device = createTestDevice();
  device.phone.setState({isOnline: false});
  await createProofQueue(device).addCapture({
    authorId: company.driver.user.id,
    proofs: [{stop, fields: buildProof(stop)}],
    photo: null,
    signature: null,
  });
  return device;
}

test.each([
  ['dispatcher', 'Dashboard'],
  ['driver', 'My route'],
])('a %s starts on %s', async (role, expectedTitle) => {
  const company = await createTestCompany(realServer);

  await signIn(company[role].credentials);

  expect(
    await screen.findByRole('heading', {name: expectedTitle}),
  ).toBeOnTheScreen();
});

test('a wrong password shows an inline error', async () => {
  const {dispatcher} = await createTestCompany(realServer);

  await signIn({...dispatcher.credentials, password: 'incorrect'});

  expect(
    await screen.findByText('The email or the password is incorrect.'),
  ).toBeOnTheScreen();
});

test('an invalid email shows its error at the field', async () => {
  await signIn({email: 'ivette', password: 'secret'});

  expect(
    await screen.findByText('Enter an email like name@company.com.'),
  ).toBeOnTheScreen();
});

test('the language can be switched before signing in', async () => {
  const app = renderApp(realServer);

  await app.pressButton('Cambiar a español');

  expect(
    await screen.findByRole('button', {name: 'Iniciar sesión'}),
  ).toBeOnTheScreen();
});

test('a rejected access token is refreshed without a new sign-in', async () => {
  const {driver} = await createTestCompany(realServer);

  await renderAppAs({
    ...driver,
    session: {...driver.session, accessToken: 'expired'},
  });

  expect(await screen.findByText('No route yet')).toBeOnTheScreen();
});

test('a rejected refresh token returns to Sign in', async () => {
  const {driver} = await createTestCompany(realServer);

  await renderAppAs({
    ...driver,
    session: {
      ...driver.session,
      accessToken: 'expired',
      refreshToken: 'revoked',
    },
  });

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

test('a user who is deactivated while signed in sees Account disabled', async () => {
  const {admin, driver} = await createTestCompany(realServer);
  await admin.request(userEndpoints.update, {
    params: driver.user,
    body: {active: false},
  });

  await renderAppAs(driver);

  await screen.findByRole('button', {name: 'Sign in'});
  expect(screen.getByText('Account disabled')).toBeOnTheScreen();
});

test('Sign in counts the proofs that wait on the phone', async () => {
  const company = await createTestCompany(realServer);

  renderApp(realServer, await createDeviceWithQueuedProof(company));

  expect(
    await screen.findByText('1 proof is waiting on this phone'),
  ).toBeOnTheScreen();
});

test('signing out says that queued proofs stay', async () => {
  const company = await createTestCompany(realServer);
  const app = await renderAppAs(
    company.driver,
    await createDeviceWithQueuedProof(company),
  );

  await openSignOutSheet(app);

  expect(
    screen.getByText('It stays here and uploads when you sign in again.'),
  ).toBeOnTheScreen();
});

test("the next user sees none of the previous user's cached data", async () => {
  const firstCompany = await createTestCompany(realServer, {name: 'First'});
  const secondCompany = await createTestCompany(realServer, {name: 'Second'});
  const app = await renderAppAs(firstCompany.dispatcher);
  await openSignOutSheet(app);
  await app.pressButton('Sign out');

  await signIn(secondCompany.dispatcher.credentials, app);

  await app.openMenuItem('Settings');
  expect(await screen.findByText(/^(First|Second)$/)).toHaveTextContent(
    'Second',
  );
});
