import {act, screen, waitFor} from '@testing-library/react-native';
import {routeEndpoints} from '@tramo/domain';
import {
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  createZone,
  DESTINATION,
  getRoute,
  getShipment,
  listItems,
  offsetNorth,
  recordProof,
} from '../../support/builders';
import {
  createTestDevice,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const UNLOCATED_FIELDS = {addressText: 'Sector La Loma', lat: null, lng: null};

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

function createNamedShipments(letters) {
  return [...letters].map(letter => ({recipientName: `Customer ${letter}`}));
}

function openBoard() {
  return renderMenuScreen(company.dispatcher, 'Routes');
}

async function openRoute(device = createTestDevice()) {
  const app = await renderAppAs(company.dispatcher, device);
  await app.pressButton(/Diego Driver/);
  return app;
}

describe('Routes board', () => {
  test("creates a selected zone's route for its default driver", async () => {
    const zone = await createZone(company, {
      name: 'North',
      postalCodes: [],
      defaultDriverId: company.driver.user.id,
    });
    await createReceivedShipment(company, {zoneId: zone.id});
    await createReceivedShipment(company);
    const app = await openBoard();

    await app.pressControl('checkbox', /North/);
    await app.pressButton('Create route');
    await screen.findByText('Optimize');

    expect(await listItems(company, routeEndpoints.list)).toMatchObject([
      {zoneName: 'North', driverName: 'Diego Driver', stopCount: 1},
    ]);
  });

  test('adds a selected shipment to an undispatched route', async () => {
    const route = await createDraftRoute(company);
    await createReceivedShipment(company, {recipientName: 'Lola Late'});
    const app = await openBoard();

    await app.pressButton('Show the shipments of No zone');
    await app.pressControl('checkbox', /Lola Late/);
    await app.selectOption('Add to route', /Diego Driver/);
    await screen.findByText('Optimize');

    expect((await getRoute(company, route)).stopCount).toBe(2);
  });
});

describe('Route detail', () => {
  test('moves a stop to another position', async () => {
    const route = await createDraftRoute(company, {
      shipments: createNamedShipments('ABC'),
    });
    const [first, second, third] = route.stops.map(stop => stop.id);
    const app = await openRoute();

    await app.pressButton(/Customer A/);
    await app.selectOption('Move stop', /Customer C/);
    await screen.findByText('Customer B · Start');

    expect((await getRoute(company, route)).stops.map(stop => stop.id)).toEqual(
      [second, third, first],
    );
  });

  test('deleting the route returns to the previous screen', async () => {
    await createDraftRoute(company);
    const app = await openRoute();

    await app.pressButton('More actions');
    await app.pressButton('Delete route');
    await screen.findByText('Delete this route?');
    await app.pressButton('Delete route');

    expect(await screen.findByText('1 Received')).toBeOnTheScreen();
    expect(await listItems(company, routeEndpoints.list)).toEqual([]);
  });

  test('offers no action once another user deletes the route', async () => {
    const route = await createDraftRoute(company);
    const app = await openRoute();
    await screen.findByText('Optimize');

    await company.admin.request(routeEndpoints.delete, {params: route});
    app.device.push.emitMessage({type: 'shipments_changed'});

    await screen.findByText('This item no longer exists.');
    expect(screen.queryByText('Optimize')).toBeNull();
  });

  test('selecting a stop renders no other marker', async () => {
    await createDraftRoute(company, {shipments: createNamedShipments('ABC')});
    const device = createTestDevice();
    const Marker = jest.fn(() => null);
    const app = await openRoute({...device, map: {...device.map, Marker}});
    await screen.findByText('Customer B');
    Marker.mockClear();

    await app.pressButton(/Customer B/);

    const labels = Marker.mock.calls.map(([props]) => props.accessibilityLabel);
    expect(labels.filter(label => label.startsWith('Stop'))).toEqual([
      'Stop 2',
    ]);
  });

  test('warns before it dispatches an unlocated stop', async () => {
    await createDraftRoute(company, {
      type: 'pickup',
      shipments: [UNLOCATED_FIELDS],
    });
    const app = await openRoute();

    await app.pressButton('Dispatch route');
    await screen.findByText('1 stop has no location');
    await app.pressButton('Dispatch anyway');

    expect(
      await screen.findByText(
        'Route dispatched to Diego Driver · 1 doubtful location',
      ),
    ).toBeOnTheScreen();
  });

  test("transfers a chosen stop to a driver's existing route", async () => {
    const driver = await company.createActor('driver', {name: 'Berta Backup'});
    const target = await createDispatchedRoute(company, {driver});
    await createDispatchedRoute(company, {
      shipments: createNamedShipments('AB'),
    });
    const app = await openRoute();

    await app.pressButton('Transfer pending');
    await app.pressButton('Choose stops');
    await app.pressControl('checkbox', /Customer B/);
    await app.pressButton('Continue with 1 stop');
    await app.pressControl('radio', /Add to route/);
    await app.pressButton('Transfer 1 stop');
    await screen.findByText('Transferred');

    expect(
      (await getRoute(company, target)).stops.map(stop => stop.formerSeq),
    ).toEqual([null, 2]);
  });

  test('closes with a pending stop after naming the count', async () => {
    const route = await createDispatchedRoute(company);
    const app = await openRoute();

    await app.pressButton('Close route');
    await screen.findByText('1 stop is still pending');
    await app.pressButton('Close anyway');
    await screen.findByText('Route closed');

    expect((await getShipment(company, route.stops[0].shipment)).state).toBe(
      'returned',
    );
  });
});

describe('Correct location', () => {
  test('leads through each unlocated stop, also in a build without a map', async () => {
    const route = await createDraftRoute(company, {
      shipments: [
        UNLOCATED_FIELDS,
        {...UNLOCATED_FIELDS, recipientName: 'Sara Second'},
      ],
    });
    const app = await openRoute({...createTestDevice(), map: null});
    await app.pressButton('Optimize');
    await screen.findByText('2 stops have no location');
    await app.pressButton('Correct locations');

    await app.fillField('Coordinates', '18.41, -66.01');
    await app.pressButton('Save and next');
    await screen.findByText('Sara Second');
    await app.fillField(
      'Coordinates',
      'https://maps.google.com/?q=18.42,-66.02',
    );
    await app.pressButton('Save location');
    await screen.findByText('Optimize');

    expect(
      (await getRoute(company, route)).stops.map(stop => stop.shipment.lat),
    ).toEqual([18.41, 18.42]);
  });

  test('warns when the pin is dragged far from the depot', async () => {
    await createDraftRoute(company);
    const app = await openRoute();
    await app.selectOption('Correct location', /Rita Recipient/);

    const pin = await waitFor(() =>
      screen.UNSAFE_getByProps({accessibilityLabel: 'Pin'}),
    );
    act(() => pin.props.onDragEnd(offsetNorth(company.homeDepot, 300_000)));

    expect(
      await screen.findByText('This is 300 km from the depot'),
    ).toBeOnTheScreen();
  });

  test('offers the position of an earlier proof at the address', async () => {
    const driver = await company.createActor('driver');
    const point = offsetNorth(DESTINATION, 90);
    await recordProof(
      driver,
      (await createDispatchedRoute(company, {driver})).stops[0],
      point,
    );
    const route = await createDraftRoute(company);
    const app = await openRoute();
    await app.selectOption('Correct location', /Rita Recipient/);

    await app.pressButton(/^Use the position of/);
    await app.pressButton('Save location');
    await screen.findByText('Location saved');

    expect(await getShipment(company, route.stops[0].shipment)).toMatchObject(
      point,
    );
  });
});
