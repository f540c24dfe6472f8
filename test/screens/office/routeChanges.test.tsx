import {screen, waitFor} from '@testing-library/react-native';
import {routeEndpoints} from '@tramo/domain';
import dayjs from 'dayjs';
import {
  cancelShipment,
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  createZone,
  getRoute,
  getShipment,
  listItems,
  loadBoxes,
  routeShipments,
  updateUser,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const THREE_CUSTOMERS = [...'ABC'].map(letter => ({
  recipientName: `Customer ${letter}`,
}));

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openRoute(device) {
  const app = await renderAppAs(company.dispatcher, device);
  await app.pressButton(/Diego Driver/);
  return app;
}

async function openShipment({trackingCode}) {
  const app = await renderAppAs(company.dispatcher);
  await app.fillField('Tracking code, name or address', trackingCode);
  await app.pressButton(new RegExp(trackingCode));
  return app;
}

async function selectZone() {
  const app = await renderMenuScreen(company.dispatcher, 'Routes');
  await app.pressControl('checkbox', /No zone/);
  await screen.findByText('Create route');
  return app;
}

function createSecondDriver() {
  return company.createActor('driver', {name: 'Berta Backup'});
}

test('the office can call a driver who has not seen a change', async () => {
  await updateUser(company, company.driver, {phone: '787-555-0101'});
  const route = await createDispatchedRoute(company);
  await cancelShipment(company, route.stops[0].shipment);
  const app = await openRoute();

  await screen.findByText('Diego Driver has not confirmed stop 1.');
  await app.pressButton('Call');

  expect(app.phone.getState().openedUrls).toEqual(['tel:+17875550101']);
});

test('a pickup is added from a dispatched route as its next stop', async () => {
  const route = await createDispatchedRoute(company);
  await createShipment(company, {type: 'pickup', recipientName: 'Paula Prisa'});
  const app = await openRoute();

  await app.pressButton('Add stops');
  await app.pressControl('checkbox', /Paula Prisa/);
  await app.pressControl('radio', 'Next');
  await app.pressButton('Add 1 stop');
  await screen.findByText('1 stop added');

  expect((await getRoute(company, route)).stops).toMatchObject([
    {seq: 2},
    {seq: 1},
  ]);
});

test('a rush delivery is given to a driver from its shipment, and awaits its load scan', async () => {
  const route = await createDispatchedRoute(company);
  const app = await openShipment(await createShipment(company));

  await app.selectOption('Give to…', /Diego Driver/);
  await app.pressButton('Add to route');
  await screen.findByText('Added to route 1, with Diego Driver');

  expect(await getRoute(company, route)).toMatchObject({
    stopCount: 2,
    depotStopCount: 1,
  });
});

test('the stops from one to the end move to another draft', async () => {
  const target = await createDraftRoute(company, {
    driver: await createSecondDriver(),
  });
  await createDraftRoute(company, {shipments: THREE_CUSTOMERS});
  const app = await openRoute();

  await app.pressButton(/Customer B/);
  await app.pressButton('Move from here to the end');
  await app.selectOption('Continue with 2 stops', /Route 1/);
  await app.pressButton('Move 2 stops');
  await screen.findByText('Moved to route 1, with Berta Backup');

  expect((await getRoute(company, target)).stopCount).toBe(3);
});

test('"Van is full" moves the unloaded stops, so that the route can depart', async () => {
  await createSecondDriver();
  const route = await createDraftRoute(company, {shipments: THREE_CUSTOMERS});
  await loadBoxes(company, route, route.stops[2].shipment.boxes);
  const app = await openRoute();

  await app.pressButton('Load audit');
  await app.selectOption('Van is full', /Berta Backup/);
  await app.pressButton('Move 2 stops');
  await screen.findByText('Dispatch route');

  expect(await listItems(company, routeEndpoints.list)).toMatchObject([
    {driverName: 'Berta Backup', stopCount: 2},
    {driverName: 'Diego Driver', stopCount: 1},
  ]);
});

test('an address in another zone offers to reschedule its stop', async () => {
  await createZone(company, {name: 'Ponce', postalCodes: ['00730']});
  const [{shipment}] = (await createDispatchedRoute(company)).stops;
  const app = await openShipment(shipment);
  await app.pressButton('More actions');
  await app.pressButton('Edit shipment');

  await app.fillField('Address', 'Sector La Loma, Ponce');
  await app.fillField('Postal code', '00730');
  await app.pressButton('Save');
  await app.pressButton('Reschedule');
  await app.pressButton(/^Reschedule for/);
  await screen.findByText(/^Rescheduled for/);

  expect((await getShipment(company, shipment)).state).toBe('returned');
});

describe('Transfer', () => {
  test('lists a driver once, with the stops and weight of all their routes', async () => {
    const driver = await createSecondDriver();
    await createDispatchedRoute(company, {driver, shipments: [{weightLb: 5}]});
    await createDraftRoute(company, {driver, shipments: [{weightLb: 7}, {}]});
    await createDispatchedRoute(company);
    const app = await openRoute();

    await app.pressButton('Transfer pending');

    expect(
      await screen.findByRole('radio', {name: /Berta Backup/}),
    ).toHaveTextContent(/3\sstops · 12\slb/);
  });

  test('closes its sheet after a lost response', async () => {
    await createSecondDriver();
    await createDispatchedRoute(company);
    const app = await openRoute(
      interceptRequests(createTestDevice(), async ({url}, sendRequest) => {
        const response = await sendRequest();
        if (url.endsWith('/transfer')) {
          throw new Error('Injected connection loss');
        }
        return response;
      }),
    );

    await app.selectOption('Transfer pending', /Berta Backup/);
    await app.pressButton('Transfer 1 stop');
    await screen.findByText('Those stops have already left this route.');

    await waitFor(() =>
      expect(screen.queryByText('Transfer 0 stops')).not.toBeOnTheScreen(),
    );
  });
});

describe("the board's selection", () => {
  test('drops a shipment that another dispatcher has routed', async () => {
    const takenShipment = await createReceivedShipment(company);
    await createReceivedShipment(company);
    const app = await selectZone();

    await routeShipments(company, [takenShipment]);
    app.device.push.emitMessage({type: 'shipments_changed'});

    expect(await screen.findByText('1 shipment')).toBeOnTheScreen();
  });

  test("gains tomorrow's shipments when the date becomes tomorrow", async () => {
    const tomorrow = dayjs(company.today).add(1, 'day');
    await createReceivedShipment(company);
    await createReceivedShipment(company, {
      serviceDate: tomorrow.format('YYYY-MM-DD'),
    });
    const app = await selectZone();

    await app.pressButton('Date');
    await app.pressButton(tomorrow.format('dddd, MMMM D'));
    await app.selectOption('Driver', /Diego Driver/);
    await app.pressButton('Create route');
    await screen.findByText('Optimize');

    expect(await listItems(company, routeEndpoints.list)).toMatchObject([
      {stopCount: 2},
    ]);
  });
});
