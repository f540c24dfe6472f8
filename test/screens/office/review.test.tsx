import {screen, waitFor} from '@testing-library/react-native';
import {
  allowOneAttempt,
  createConflictingProofs,
  createDispatchedStop,
  createReturnedStop,
  createShipment,
  getShipment,
  receiveBoxes,
  recordPickup,
  recordProof,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openReviewItem(actor, name) {
  const app = await renderMenuScreen(actor, 'Review');
  await app.pressButton(name);
  return app;
}

async function openExhaustedShipment() {
  await allowOneAttempt(company);
  const {shipment} = await createReturnedStop(company);
  return {
    shipment,
    app: await openReviewItem(company.admin, /No attempts left/),
  };
}

function waitForEmptyReview() {
  return screen.findByText('Nothing to review');
}

test('a dispatcher sees both conflicting proofs and cannot decide', async () => {
  await createConflictingProofs(company);

  await openReviewItem(company.dispatcher, /Proof to review/);

  expect(await screen.findByText(/^Diego Driver/)).toBeOnTheScreen();
  expect(screen.getByText(/^Tomás Relief/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
});

test('a manager accepts a proof', async () => {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop, {requestReview: true});
  const app = await openReviewItem(
    await company.createActor('manager'),
    /Proof to review/,
  );

  await app.pressButton('Accept');
  await screen.findByText('Accept this proof?');
  await app.pressButton('Accept');

  await waitForEmptyReview();
  expect((await getShipment(company, stop.shipment)).state).toBe('delivered');
});

test('a shipment without attempts is granted another', async () => {
  const {app, shipment} = await openExhaustedShipment();

  await app.pressButton('Grant another attempt');

  await waitForEmptyReview();
  expect((await getShipment(company, shipment)).extraAttempts).toBe(1);
});

test('an office proof resolves a shipment without attempts', async () => {
  const {app, shipment} = await openExhaustedShipment();

  await app.pressButton('Other options');
  await app.pressButton(/Record office proof/);
  await app.fillField(
    'Why there is no proof from the driver',
    'Collected at the depot',
  );
  await app.pressButton('Save');

  await screen.findByText('Resolved');
  expect((await getShipment(company, shipment)).proofs.at(-1)).toMatchObject({
    isOfficeProof: true,
    reason: 'Collected at the depot',
  });
});

test('a correction starts from the number of collected boxes', async () => {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    boxCount: 3,
  });
  await recordPickup(company.driver, stop, [{}, {}]);
  const app = await openReviewItem(company.admin, /Missing or extra boxes/);

  await app.pressButton('Correct the pickup');
  await app.fillField('Weight (lb)', '4,5');
  await app.pressButton('Save');

  await waitForEmptyReview();
  expect(await getShipment(company, stop.shipment)).toMatchObject({
    boxCount: 2,
    weightLb: 4.5,
  });
});

test('a delivery created from a received pickup prints its own label', async () => {
  const pickup = await createShipment(company, {
    type: 'pickup',
    trackingCode: 'P1',
  });
  await receiveBoxes(company, pickup.boxes, {confirmed: true});
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton(/Rita Recipient/);
  await app.pressButton('More actions');
  await app.pressButton(/Create delivery/);

  await app.fillField('Address', '12 Calle Sol, San Juan');
  await app.pressButton('Create delivery');
  await app.pressButton('Print label');

  await waitFor(() =>
    expect(app.phone.getState().printedFiles).toMatchObject([
      {name: 'P1-D.pdf'},
    ]),
  );
});
