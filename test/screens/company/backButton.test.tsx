import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let platformReplacement;
let addEventListener;
beforeEach(() => {
  platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  addEventListener = jest.spyOn(BackHandler, 'addEventListener');
});
afterEach(() => {
  platformReplacement.restore();
  addEventListener.mockRestore();
});

test("Android's back button closes an open sheet and keeps its screen", async () => {
  const company = await createTestCompany(realServer);
  const app = await renderMenuScreen(company.dispatcher, 'Settings');
  await app.pressButton('Sign out');
  // On Android a sheet is transparent until its animation starts, which Jest does not run.
  const sheet = await screen.findByLabelText('Sign out?', {
    includeHiddenElements: true,
  });
  const [, newestBackListener] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => newestBackListener());

  expect(isHandled).toBe(true);
  expect(sheet).toHaveProp('aria-hidden', true);
});
