import {act, screen, waitFor} from '@testing-library/react-native';
import {addDays} from '@tramo/domain';
import {getFormatters} from '@/shared/i18n/formatters';
import {createShipment, createZone} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
  await createZone(company);
  await createShipment(company, {postalCode: '00901'});
  await createShipment(company, {
    recipientName: 'Paula Prisa',
    type: 'pickup',
    serviceDate: addDays(company.today, 1),
  });
});

async function openShipments(device) {
  const app = await renderMenuScreen(company.dispatcher, 'Shipments', device);
  await screen.findByText('2 shipments');
  return app;
}

test('No zone leaves the rows without one, each with its type, date and client', async () => {
  const app = await openShipments();

  await app.selectOption('Zone', 'No zone');

  expect(await screen.findByText('1 shipment')).toBeOnTheScreen();
  expect(screen.getByText(/Pickup.+Tomorrow.+Acme/)).toBeOnTheScreen();
});

test('two days of the calendar filter by a range', async () => {
  const app = await openShipments();
  const {formatLongDate} = getFormatters('en');

  await app.pressButton(/date$/i);
  await app.pressButton(formatLongDate(addDays(company.today, 2)));
  await app.pressButton(formatLongDate(addDays(company.today, 1)));
  await app.pressButton(/^Use /);

  expect(await screen.findByText('1 shipment')).toBeOnTheScreen();
});

test('a screen says that its data is stale for as long as the server is down', async () => {
  let isServerDown = false;
  const device = interceptRequests(createTestDevice(), (_, sendRequest) =>
    isServerDown ? Promise.reject(new Error('ECONNREFUSED')) : sendRequest(),
  );
  await openShipments(device);

  isServerDown = true;
  act(() => device.push.emitMessage({type: 'shipments_changed'}));
  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();

  isServerDown = false;
  act(() => device.push.emitMessage({type: 'connected'}));
  await waitFor(() =>
    expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen(),
  );
});
