import {screen} from '@testing-library/react-native';
import {
  cancelShipment,
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  getShipment,
  loadBoxes,
  recordFailure,
  recordProof,
} from '../../support/builders';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function openRoute(company, buttonName) {
  const app = await renderAppAs(company.dispatcher);
  await app.pressButton(/^Diego Driver/);
  await app.pressButton(buttonName);
  return app;
}

describe('Load audit', () => {
  test("is complete only once a canceled shipment's box is taken off", async () => {
    const company = await createTestCompany(realServer);
    const route = await createDraftRoute(company, {
      shipments: [{}, {trackingCode: 'B2'}],
    });
    await loadBoxes(company, route);
    await cancelShipment(company, route.stops[1].shipment);
    const app = await openRoute(company, 'Load audit');
    await screen.findByText('1 to take off');

    await app.scanCode('B2');
    await app.pressButton('It is off the vehicle');

    expect(await screen.findByText('Complete')).toBeOnTheScreen();
  });

  /** Loads the first of three boxes, and leaves the stop behind for the second. */
  async function leaveSecondBoxBehind() {
    const company = await createTestCompany(realServer);
    const route = await createDraftRoute(company, {
      shipments: [{trackingCode: 'A1', boxCount: 3}],
    });
    const app = await openRoute(company, 'Load audit');
    await app.scanCode('A1-1');
    await screen.findByText('Loaded for stop');
    await app.pressButton(/A1-2/);
    await app.pressButton('Leave behind');
    await screen.findByText('Take off the vehicle');
    return {app, company, shipment: route.stops[0].shipment};
  }

  test("marks only the tapped box as missing, and clears its stop's number", async () => {
    const {company, shipment} = await leaveSecondBoxBehind();

    const {boxes} = await getShipment(company, shipment);

    expect(boxes.map(box => box.state)).toEqual([
      'on_vehicle',
      'missing',
      'in_warehouse',
    ]);
    expect(screen.queryByText('Loaded for stop')).toBeNull();
  });

  test('offers to put back a box that is found', async () => {
    const {app} = await leaveSecondBoxBehind();

    await app.scanCode('A1-2');
    await app.pressButton('Put it back');

    expect(await screen.findByLabelText('Loaded for stop 1')).toBeOnTheScreen();
  });
});

describe('the boxes that a driver still holds', () => {
  async function createFinishedRoute() {
    const company = await createTestCompany(realServer);
    const {stops} = await createDispatchedRoute(company, {
      shipments: ['DONE', 'FAILED', 'CANCELED'].map(name => ({
        barcodes: [`BOX-${name}`],
      })),
    });
    await recordProof(company.driver, stops[0]);
    await recordFailure(company.driver, stops[1]);
    await cancelShipment(company, stops[2].shipment);
    return company;
  }

  test.each([
    ['Close route', company => openRoute(company, 'Close route')],
    ['their finished route', company => renderAppAs(company.driver)],
  ])('are listed by %s', async (_name, openScreen) => {
    await openScreen(await createFinishedRoute());

    const barcodes = await screen.findAllByText(/^BOX-/);

    expect(barcodes.map(element => element.props.children)).toEqual([
      'BOX-FAILED',
      'BOX-CANCELED',
    ]);
  });
});

test('"Already received" offers no Undo', async () => {
  const company = await createTestCompany(realServer);
  await createReceivedShipment(company, {trackingCode: 'A1'});
  const app = await renderMenuScreen(company.dispatcher, 'Receiving');

  await app.scanCode('A1');

  await screen.findByRole('heading', {name: 'Already received'});
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('lowering the box count asks before it removes received boxes', async () => {
  const company = await createTestCompany(realServer);
  const shipment = await createReceivedShipment(company, {boxCount: 3});
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton(/Rita Recipient/);
  await app.pressButton('More actions');
  await app.pressButton('Edit shipment');
  await app.fillField('Boxes', '1');

  await app.pressButton('Save');
  await screen.findByText('Remove 2 received boxes?');
  await app.pressButton('Remove and save');

  await screen.findByText('Shipment saved');
  expect((await getShipment(company, shipment)).boxCount).toBe(1);
});
