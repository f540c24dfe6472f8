import {fireEvent, screen} from '@testing-library/react-native';
import {companyEndpoints} from '@tramo/domain';
import {DESTINATION, offsetNorth} from '../../support/builders';
import {
  deliverToRecipient,
  failStop,
  startDriverApp,
  takePhoto,
} from '../../support/driverApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const BOTH_MEDIA = {
  photoUrl: expect.any(String),
  signatureUrl: expect.any(String),
};

let company;
beforeAll(async () => {
  company = await createTestCompany(realServer);
});

async function enterNamePhotoAndSignature(app) {
  await app.pressControl('radio', 'Rita Recipient');
  await takePhoto(app);
  if (!screen.queryByLabelText('Sign with a finger')) {
    await app.pressButton(/^Signature/);
  }
  fireEvent.press(screen.getByLabelText('Sign with a finger'));
  await screen.findByText('Signed by Rita Recipient');
}

describe('saving', () => {
  test('a delivery has its receiver and its distance', async () => {
    const {app, waitForProofs} = await startDriverApp(company, {
      phoneState: {position: offsetNorth(DESTINATION, 18)},
    });

    await deliverToRecipient(app);

    expect(await waitForProofs()).toMatchObject([
      {kind: 'delivered', receiverName: 'Rita Recipient', distanceM: 18},
    ]);
  });

  test('a failure is accepted at any distance', async () => {
    const {app, waitForProofs} = await startDriverApp(company, {
      phoneState: {position: offsetNorth(DESTINATION, 5000)},
    });

    await failStop(app);

    expect(await waitForProofs()).toMatchObject([
      {kind: 'failed', reason: 'Nobody home'},
    ]);
  });
});

describe('position', () => {
  const phoneState = {position: offsetNorth(DESTINATION, 340)};

  test('in warn mode, a confirmed far delivery is marked as overridden', async () => {
    const {app, waitForProofs} = await startDriverApp(company, {phoneState});

    await deliverToRecipient(app);
    await app.pressButton('Save anyway');

    expect(await waitForProofs()).toMatchObject([
      {status: 'applied', distanceM: 340, overridden: true},
    ]);
  });

  test('in block mode, a far delivery can be sent for review and the route moves on', async () => {
    const strictCompany = await createTestCompany(realServer);
    await strictCompany.admin.request(companyEndpoints.update, {
      body: {distanceMode: 'block'},
    });
    const {app, waitForProofs} = await startDriverApp(strictCompany, {
      phoneState,
    });

    await deliverToRecipient(app);
    await app.pressButton('Send for review');

    expect(await waitForProofs()).toMatchObject([{status: 'pending_review'}]);
    expect(await screen.findByText('Route finished')).toBeOnTheScreen();
  });

  test('denied location blocks even a failure, and links to the system settings', async () => {
    const {app, listProofs} = await startDriverApp(company, {
      phoneState: {locationPermission: 'denied'},
    });

    await failStop(app);
    await app.pressButton('Open Settings');

    expect(await listProofs()).toEqual([]);
    expect(screen.queryByText('Saved')).toBeNull();
    expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
  });
});

test('one capture saves a proof for each shipment of the same recipient and address', async () => {
  const {app, route, waitForProofs} = await startDriverApp(company, {
    shipments: [
      {addressText: '9 Calle Sol, Apt 1'},
      {addressText: '9 Calle Sol, Apt 2'},
      {addressText: '9 calle sol apt 1'},
    ],
  });

  await deliverToRecipient(app);

  const proofs = await waitForProofs(2);
  expect(new Set(proofs.map(proof => proof.stopId))).toEqual(
    new Set([route.stops[0].id, route.stops[2].id]),
  );
});

test('a restart reopens the form with its name, photo and signature', async () => {
  const {app, restartApp, waitForProofs} = await startDriverApp(company);
  await app.pressButton('Deliver');
  await enterNamePhotoAndSignature(app);

  const restartedApp = await restartApp();
  await restartedApp.pressButton('Save');

  expect(await waitForProofs()).toMatchObject([
    {receiverName: 'Rita Recipient', ...BOTH_MEDIA},
  ]);
});

test('with full storage, Save shows an error and keeps the form for another attempt', async () => {
  const {app, waitForProofs} = await startDriverApp(company);
  const {storage} = app.device;
  const {setItem} = storage;
  storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
  await app.pressButton('Deliver');
  await enterNamePhotoAndSignature(app);

  await app.pressButton('Save');
  await screen.findByText(/^Not saved/);
  storage.setItem = setItem;
  await app.pressButton('Save');

  expect(await waitForProofs()).toMatchObject([BOTH_MEDIA]);
});

describe('a pickup', () => {
  async function openPickup() {
    const driverApp = await startDriverApp(company, {
      type: 'pickup',
      shipments: [{boxCount: 3}],
    });
    await driverApp.app.pressButton('Pick up');
    return {...driverApp, boxes: driverApp.route.stops[0].shipment.boxes};
  }

  test('records a scanned, a relabeled and an unlabeled box offline', async () => {
    const {app, boxes, waitForProofs} = await openPickup();
    app.phone.setState({isOnline: false});

    await app.scanCode(boxes[0].barcode);
    await app.scanCode('FOREIGN-77');
    await app.pressButton(/Box 2 of 3/);
    await app.pressControl('checkbox', new RegExp(boxes[2].barcode));
    await enterNamePhotoAndSignature(app);
    await app.pressButton('Save');
    await screen.findByText('Saved');
    app.phone.setState({isOnline: true});

    const [proof] = await waitForProofs();
    expect(proof.pickedBoxes).toEqual([
      {boxId: boxes[0].id, code: boxes[0].barcode},
      {boxId: boxes[1].id, code: 'FOREIGN-77'},
      {boxId: boxes[2].id, code: null},
    ]);
  });

  test('counts a box that is scanned twice once', async () => {
    const {app, boxes} = await openPickup();

    await app.scanCode(boxes[0].barcode);
    await app.scanCode(boxes[0].barcode);

    await screen.findByText('That box is already collected');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('needs a note when a box is missing', async () => {
    const {app, boxes} = await openPickup();
    await app.scanCode(boxes[0].barcode);
    await enterNamePhotoAndSignature(app);

    await app.pressButton('Save');

    expect(await screen.findByText('Still missing: note.')).toBeOnTheScreen();
  });
});
