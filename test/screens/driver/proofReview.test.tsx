import {screen} from '@testing-library/react-native';
import {
  buildPickedBoxes,
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  DESTINATION,
  moveShipment,
  offsetNorth,
  PONCE,
  receiveBoxes,
  recordFailure,
  recordPickup,
  recordProof,
  transferStop,
} from '../../support/builders';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openReviewItem(name) {
  const app = await renderMenuScreen(company.admin, 'Review');
  await app.pressButton(name);
  return app;
}

describe('Review', () => {
  test('shows a far delivery on a map, and clears it with one tap', async () => {
    await recordProof(company.driver, await createDispatchedStop(company), {
      ...offsetNorth(DESTINATION, 500),
      overridden: true,
    });
    const app = await openReviewItem(/Location to check/);
    await screen.findByLabelText('Driver’s position');
    await screen.findByLabelText('Pin');

    await app.pressButton('Mark as checked');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('offers an office proof for a pickup that has none', async () => {
    const stop = await createDispatchedStop(company, {type: 'pickup'});
    await receiveBoxes(company, stop.shipment.boxes);
    await closeRouteOfStop(company, stop);
    const app = await openReviewItem(/Pickup without a proof/);

    await app.pressButton('Record office proof');
    await app.fillField(
      'Why there is no proof from the driver',
      'Broken phone',
    );
    await app.pressButton('Save');

    expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  });

  test("shows the codes of a pickup's missing and extra boxes", async () => {
    const stop = await createDispatchedStop(company, {
      type: 'pickup',
      barcodes: ['B1', 'B2'],
    });
    await recordPickup(company.driver, stop, [
      ...buildPickedBoxes(stop.shipment.boxes.slice(0, 1)),
      {code: 'SENDER-9'},
    ]);

    await openReviewItem(/Missing or extra boxes/);

    expect(await screen.findByText('Not collected: B2')).toBeOnTheScreen();
    expect(screen.getByText('Extra box: SENDER-9')).toBeOnTheScreen();
  });
});

describe('a route', () => {
  test('says that closing leaves a stop in review', async () => {
    const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});
    await recordProof(company.driver, stops[0], {requestReview: true});
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Diego Driver/);

    await app.pressButton('Close route');

    expect(
      await screen.findByText('Stop 1 was visited and is in review'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 stop is still pending')).toBeOnTheScreen();
  });

  test("shows the first driver's failure beside a transferred stop", async () => {
    const stop = await createDispatchedStop(company);
    await transferStop(company, stop);
    await recordFailure(company.driver, stop);
    const app = await renderAppAs(company.dispatcher);

    await app.pressButton(/Tomás Relief/);

    expect(
      await screen.findByText('Diego Driver already tried: Nobody home'),
    ).toBeOnTheScreen();
  });
});

test('a shipment shows the address of a failed attempt, and how it was edited', async () => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);
  await moveShipment(company, stop.shipment, PONCE);
  const app = await renderAppAs(company.dispatcher);

  await app.pressButton(/Nobody home/);

  expect(
    await screen.findByText(/^Rita Recipient.+254 Calle Luna/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/^Address: from “254 Calle Luna.+ to “80 Calle Reina/),
  ).toBeOnTheScreen();
});

describe("the driver's phone", () => {
  test('uploads a delivery made offline under the address that it showed', async () => {
    const {app, route, waitForProofs} = await startDriverApp(company);
    await screen.findByRole('button', {name: 'Deliver'});
    app.phone.setState({isOnline: false});
    await deliverToRecipient(app);
    await screen.findByText('Saved');
    await moveShipment(company, route.stops[0].shipment, {
      addressText: '254 Calle Luna, Apt 9',
      pin: DESTINATION,
    });

    app.phone.setState({isOnline: true});

    expect(await waitForProofs()).toMatchObject([
      {snapshot: {addressText: '254 Calle Luna, San Juan'}},
    ]);
  });

  test("refuses another stop's label with that stop's number", async () => {
    const {app} = await startDriverApp(company, {
      type: 'pickup',
      shipments: [{}, {trackingCode: 'OTHER', addressText: '9 Calle Sol'}],
    });
    await app.pressButton('Pick up');

    await app.scanCode('OTHER');

    expect(
      await screen.findByText('Label OTHER belongs to stop 2 of route 1.'),
    ).toBeOnTheScreen();
  });

  test('asks for a note when an extra box is collected in place of the expected one', async () => {
    const {app} = await startDriverApp(company, {type: 'pickup'});
    await app.pressButton('Pick up');
    await app.pressButton('Add an extra box');

    await app.pressButton('Save');

    expect(
      await screen.findByText('Explain the missing or extra boxes.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('All collected')).toBeNull();
  });
});
