import {act, screen, waitFor} from '@testing-library/react-native';
import {userEndpoints} from '@tramo/domain';
import {updateUser} from '../../support/builders';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function queueProof() {
  const driverApp = await startDriverApp(company);
  await screen.findByRole('button', {name: 'Deliver'});
  act(() => driverApp.app.phone.setState({isOnline: false}));
  await deliverToRecipient(driverApp.app);
  await screen.findByText(/1 proof/);
  return driverApp;
}

test('a manager who becomes a driver leaves Settlements for My route', async () => {
  const manager = await company.createActor('manager');
  const app = await renderMenuScreen(manager, 'Settlements');
  await screen.findByText('Diego Driver');

  await updateUser(company, manager, {role: 'driver'});
  act(() => app.device.push.emitMessage({type: 'settings_changed'}));

  await screen.findByRole('heading', {name: /^My route$/i});
  expect(
    screen.queryByText('Diego Driver', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a password reset signs an open phone out', async () => {
  const app = await renderMenuScreen(company.dispatcher, 'Settings');

  await company.admin.request(userEndpoints.resetPassword, {
    params: company.dispatcher.user,
    body: {password: 'a new passphrase'},
  });
  act(() => app.device.push.emitMessage({type: 'token_rejected'}));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a sign-out removes the label batch and the downloaded documents', async () => {
  const app = await renderAppAs(company.dispatcher);
  const {files, storage} = app.device;
  const documentUri = files.getUri('cache', 'statement.pdf');
  await files.writeFile(documentUri, Uint8Array.of(1));
  await storage.setItem(`label-batch:${company.dispatcher.user.id}`, '[]');

  await app.openMenuItem('Settings');
  await app.pressButton('Sign out');
  await screen.findByText('Sign out?');
  await app.pressButton('Sign out');

  await screen.findByLabelText('Email');
  await waitFor(async () =>
    expect(await storage.listKeys('label-batch:')).toEqual([]),
  );
  expect(await files.hasFile(documentUri)).toBe(false);
});

test("a former driver's waiting proof uploads after a change of role", async () => {
  const {app, route, waitForProofs} = await queueProof();

  await updateUser(company, {user: {id: route.driverId}}, {role: 'dispatcher'});
  act(() => app.phone.setState({isOnline: true}));

  expect(await waitForProofs()).toMatchObject([{status: 'applied'}]);
});

test("Uploads mentions another user's waiting proof", async () => {
  const {app} = await queueProof();
  app.stopApp();

  const nextApp = await renderAppAs(company.driver, app.device);
  await nextApp.openMenuItem('Uploads');

  expect(
    await screen.findByText('1 proof of another user is waiting on this phone'),
  ).toBeOnTheScreen();
});
