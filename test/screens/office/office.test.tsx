import {act, screen, waitFor} from '@testing-library/react-native';
import {shipmentEndpoints} from '@tramo/domain';
import {
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  getShipment,
  recordProof,
  uploadImage,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openShipment({trackingCode}, device) {
  const app = await renderAppAs(company.dispatcher, device);
  await app.fillField('Tracking code, name or address', trackingCode.slice(-5));
  await app.pressButton(new RegExp(trackingCode));
  return app;
}

async function createDeliveredShipment() {
  const [stop] = (
    await createDispatchedRoute(company, {
      shipments: [{trackingCode: 'CA-204817'}],
    })
  ).stops;
  await recordProof(company.driver, stop, {
    receiverName: 'Carmen Delgado',
    photoUrl: await uploadImage(company.driver),
  });
  return stop.shipment;
}

async function createShipmentByHand(trackingCode) {
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton('New shipment');
  await app.selectOption('Client', 'Acme');
  await app.fillField('Tracking code', trackingCode);
  await app.fillField('Address', '254 Calle Luna, San Juan');
  await app.pressButton('Save');
}

describe('live updates', () => {
  test('an open Dashboard shows a delivery when it is announced', async () => {
    const stop = await createDispatchedStop(company);
    const app = await renderAppAs(company.dispatcher);
    await screen.findByText('0 Delivered');

    await recordProof(company.driver, stop);
    app.device.push.emitMessage({type: 'shipments_changed'});

    expect(await screen.findByText('1 Delivered')).toBeOnTheScreen();
  });

  test('a driver gets an alert for a new route', async () => {
    const app = await renderAppAs(company.driver);
    await screen.findByText('No route yet');

    const route = await createDispatchedRoute(company);
    app.device.push.emitMessage({
      type: 'route_dispatched',
      routeId: route.id,
      driverId: route.driverId,
    });

    await waitFor(() =>
      expect(app.phone.getState().shownAlerts).toMatchObject([
        {title: 'You have a new route'},
      ]),
    );
  });

  test('tapping an alert opens My route', async () => {
    const app = await renderMenuScreen(company.driver, 'Settings');
    await screen.findByRole('heading', {name: 'Settings'});

    act(() => app.device.alerts.pressAlert());

    expect(
      await screen.findByRole('heading', {name: 'My route'}),
    ).toBeOnTheScreen();
  });
});

describe('finding a shipment', () => {
  test('a search on the Dashboard leads to its proof', async () => {
    await openShipment(await createDeliveredShipment());

    expect(
      await screen.findByRole('button', {name: 'Photo'}),
    ).toBeOnTheScreen();
  });

  test('a count on the Dashboard opens only its shipments', async () => {
    await createShipment(company, {recipientName: 'Manuel Manifested'});
    await createDeliveredShipment();
    const app = await renderAppAs(company.dispatcher);

    await app.pressButton('1 Manifested');

    expect(await screen.findByText('Manuel Manifested')).toBeOnTheScreen();
    expect(screen.queryByText(/CA-204817/)).toBeNull();
  });

  test('the camera fills the search with a label', async () => {
    await createShipment(company, {
      trackingCode: 'SCAN-1',
      recipientName: 'Sara Scanned',
    });
    const app = await renderAppAs(company.dispatcher);

    await app.pressButton('Search by scanning');
    app.phone.setState({visibleCode: 'SCAN-1'});

    expect(await screen.findByText('Sara Scanned')).toBeOnTheScreen();
  });

  test('the list is shared as a workbook', async () => {
    const app = await renderMenuScreen(company.dispatcher, 'Shipments');

    await app.pressButton('Export to Excel');

    await waitFor(() =>
      expect(app.phone.getState().sharedFiles).toMatchObject([
        {name: `shipments-${company.today}.xlsx`},
      ]),
    );
  });
});

describe("a shipment's actions", () => {
  test('Share status gives the code, status, time, receiver and link', async () => {
    const app = await openShipment(await createDeliveredShipment());

    await app.pressButton('More actions');
    await app.pressButton('Share status');

    await waitFor(() =>
      expect(app.phone.getState().sharedTexts[0]).toMatch(
        /^CA-204817: Delivered\n.+\d:\d\d.+\nReceived by Carmen Delgado\nhttp:\S+\/t\/\S+$/,
      ),
    );
  });

  test('its proof is viewed and shared as a PDF', async () => {
    const app = await openShipment(await createDeliveredShipment());

    await app.pressButton('View PDF');
    await app.pressButton('Share');

    await waitFor(() =>
      expect(app.phone.getState().sharedFiles).toMatchObject([
        {name: 'Proof-CA-204817.pdf', mediaType: 'application/pdf'},
      ]),
    );
  });

  test('an edit keeps what another user changed meanwhile', async () => {
    const shipment = await createShipment(company);
    const app = await openShipment(shipment);
    await app.pressButton('More actions');
    await app.pressButton('Edit shipment');
    await app.fillField('Weight (lb)', '2,5');
    await company.admin.request(shipmentEndpoints.update, {
      params: shipment,
      body: {notes: 'Blue gate'},
    });

    await app.pressButton('Save');

    await screen.findByText('Shipment saved');
    expect(await getShipment(company, shipment)).toMatchObject({
      weightLb: 2.5,
      notes: 'Blue gate',
    });
  });

  test('a field that locks during an edit shows the refusal', async () => {
    const shipment = await createShipment(company, {type: 'pickup'});
    const app = await openShipment(shipment);
    await app.pressButton('More actions');
    await app.pressButton('Edit shipment');
    await app.fillField('Boxes', '3');
    await company.admin.request(shipmentEndpoints.cancel, {
      params: shipment,
      body: {reason: 'withdrawn'},
    });
    app.device.push.emitMessage({type: 'shipments_changed'});

    await app.pressButton('Save');

    await screen.findByText(/that detail can no longer change/);
    expect(screen.getByLabelText('Boxes')).toHaveDisplayValue('3');
  });

  test('a save that ends after the user has gone back closes no other screen', async () => {
    let releaseSave;
    const saveRelease = new Promise(resolve => (releaseSave = resolve));
    const shipment = await createShipment(company);
    const app = await openShipment(
      shipment,
      interceptRequests(createTestDevice(), ({method}, sendRequest) =>
        method === 'patch' ? saveRelease.then(sendRequest) : sendRequest(),
      ),
    );
    await app.pressButton('More actions');
    await app.pressButton('Edit shipment');
    await app.pressButton('Save');
    await screen.findByRole('button', {name: 'Save', busy: true});

    await app.pressButton('Back');
    releaseSave();

    await screen.findByText('Shipment saved');
    expect(
      screen.getByRole('heading', {name: shipment.trackingCode}),
    ).toBeOnTheScreen();
  });

  test('a tracking code that is in use is refused at its field', async () => {
    await createShipment(company, {trackingCode: 'HAND-1'});

    await createShipmentByHand('HAND-1');

    await screen.findByText('Another shipment already uses the code HAND-1.');
    expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
  });

  test('canceling shows the reason in the timeline', async () => {
    const app = await openShipment(await createShipment(company));

    await app.pressButton('More actions');
    await app.selectOption('Cancel shipment', 'Lost');
    await app.pressButton('Cancel shipment');

    expect(await screen.findByText('Lost · Dora Dispatcher')).toBeOnTheScreen();
  });

  test('a shipment created by hand opens its detail', async () => {
    await createShipmentByHand('HAND-1');

    expect(
      await screen.findByRole('heading', {name: 'HAND-1'}),
    ).toBeOnTheScreen();
  });
});
