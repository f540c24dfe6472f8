import {screen} from '@testing-library/react-native';
import {createTestDevice, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const SCREEN_ERROR = new Error('acquireLock failed');

async function renderFailedScreen() {
  const company = await createTestCompany(realServer);
  const device = createTestDevice();
  device.keepAwake.acquireLock = () => {
    throw SCREEN_ERROR;
  };
  const app = await renderMenuScreen(company.dispatcher, 'Receiving', device);
  await screen.findByText('This screen stopped working');
  return app;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockReturnValue());
afterEach(() => console.error.mockRestore());

test('an error in a screen is reported', async () => {
  const app = await renderFailedScreen();

  expect(app.phone.getState().reportedErrors).toEqual([SCREEN_ERROR]);
});

test('Reopen Tramo returns to the first screen, still signed in', async () => {
  const app = await renderFailedScreen();

  await app.pressButton('Reopen Tramo');

  expect(
    await screen.findByRole('heading', {name: 'Dashboard'}),
  ).toBeOnTheScreen();
});
