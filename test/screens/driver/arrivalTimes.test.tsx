import {act, screen} from '@testing-library/react-native';
import {
  createDispatchedRoute,
  createDraftRoute,
  recordProof,
} from '../../support/builders';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {renderAppAs} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

test('a draft marks the stop that will be late', async () => {
  await createDraftRoute(company, {shipments: [{}, {windowEnd: '09:00'}]});
  const app = await renderAppAs(company.dispatcher);

  await app.pressButton(/Diego Driver/);

  expect(
    await screen.findByText(/^Until 9:00.AM · about .+ late$/),
  ).toBeOnTheScreen();
});

test('a dispatched route opens at its next stop', async () => {
  const {stops} = await createDispatchedRoute(company, {
    shipments: [{}, {}, {}, {recipientName: 'Nora Next'}],
  });
  for (const stop of stops.slice(0, 3)) {
    await recordProof(company.driver, stop);
  }
  const app = await renderAppAs(company.dispatcher);

  await app.pressButton(/Diego Driver/);

  expect(await screen.findByText('Nora Next')).toBeOnTheScreen();
  expect(screen.queryByText('Rita Recipient')).toBeNull();
});

test("a driver's late stops follow a proof that is saved offline", async () => {
  const {app} = await startDriverApp(company, {
    shipments: ['1 Calle Sol', '2 Calle Luna'].map(addressText => ({
      addressText,
      windowEnd: '00:00',
    })),
  });
  await screen.findByText('2 stops late');
  act(() => app.phone.setState({isOnline: false}));

  await deliverToRecipient(app);

  expect(await screen.findByText('1 stop late')).toBeOnTheScreen();
});
