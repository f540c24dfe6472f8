import {screen} from '@testing-library/react-native';
import {renderApp, renderAppAs} from '../support/renderApp';
import {realServer} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

async function signIn({email, password}) {
  const app = renderApp(realServer);
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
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
