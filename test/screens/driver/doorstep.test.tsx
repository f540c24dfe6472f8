import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScanInput} from '@/entities/scan/ui/ScanInput';
import {createInstruction, getRoute} from '../../support/builders';
import {
  deliverToRecipient,
  failStop,
  startDriverApp,
  takePhoto,
} from '../../support/driverApp';
import {interceptRequests} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const TWO_ADDRESSES = [
  {trackingCode: 'FIRST'},
  {trackingCode: 'SECOND', addressText: '9 Calle Sol'},
];

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

function buildApartments(count) {
  return Array.from({length: count}, (_, index) => ({
    addressText: `1857 Calle Loíza, Apt. ${index + 1}A`,
  }));
}

async function uncheckBox(app, barcode) {
  await app.pressControl('checkbox', barcode);
  await app.pressControl('radio', 'Damaged package');
}

async function deliverWithoutLastBox(app) {
  await app.pressButton('Deliver');
  await uncheckBox(app, 'A1-3');
  await app.pressControl('radio', 'Rita Recipient');
  await app.pressButton('Deliver 2 of 3 boxes');
}

async function deliverToFrontDesk(app) {
  await app.pressButton('Deliver');
  await app.pressButton(/^Add others in this building/);
  await app.pressButton('Select all');
  await app.pressControl('radio', 'Someone else');
  await app.fillField("Person's name", 'Front desk');
  await takePhoto(app);
  await app.pressButton('Save');
}

async function undoOpenProof(app) {
  await app.pressButton('Undo');
  await app.pressButton('Undo the proof');
}

describe('part of an order', () => {
  test('an unchecked box is sent with its reason', async () => {
    const {app, route, waitForProofs} = await startDriverApp(company, {
      shipments: [{trackingCode: 'A1', boxCount: 3}],
    });

    await deliverWithoutLastBox(app);

    const [proof] = await waitForProofs();
    expect(proof.undeliveredBoxes).toEqual([
      {boxId: route.stops[0].shipment.boxes[2].id, reason: 'Damaged package'},
    ]);
  });

  test('two shipments for one recipient can have different outcomes', async () => {
    const {app, waitForProofs} = await startDriverApp(company, {
      shipments: [{trackingCode: 'A1'}, {trackingCode: 'B2'}],
    });

    await app.pressButton('Deliver');
    await uncheckBox(app, 'B2');
    await app.pressControl('radio', 'Rita Recipient');
    await app.pressButton('Deliver 1 of 2 boxes');

    expect(await waitForProofs(2)).toMatchObject([
      {kind: 'delivered'},
      {kind: 'failed', reason: 'Damaged package'},
    ]);
  });
});

describe('scanning', () => {
  test('a wrong box is refused with its own stop number', async () => {
    const {app} = await startDriverApp(company, {shipments: TWO_ADDRESSES});
    await app.pressButton('Deliver');
    await app.pressButton('Scan');

    await app.scanCode('SECOND');

    expect(
      await screen.findByText('Wrong box: SECOND is for stop 2'),
    ).toBeOnTheScreen();
  });

  test('where a scan is required, an unreadable label is checked by hand', async () => {
    const {id} = await createInstruction(company, {requireScan: true});
    const {app, route, waitForProofs} = await startDriverApp(company, {
      shipments: [{trackingCode: 'A1', boxCount: 2, instructionId: id}],
    });
    await deliverToRecipient(app);
    await screen.findByText('Still missing: scans.');

    await app.scanCode('A1-1');
    await app.pressControl('checkbox', /^A1-2/);
    await app.pressButton('Unreadable label: deliver it');
    await app.pressButton('Save');

    const [first, second] = route.stops[0].shipment.boxes;
    expect(await waitForProofs()).toMatchObject([
      {scannedBoxIds: [first.id], unreadableBoxIds: [second.id]},
    ]);
  });

  test("a delivery's scan field stops taking the focus once the receiver signs", async () => {
    const {app} = await startDriverApp(company);
    await app.pressButton('Deliver');
    await app.pressButton('Scan');
    await app.pressButton(/^Signature/);

    fireEvent(
      screen.getByLabelText('Sign with a finger'),
      'drawingChange',
      true,
    );

    expect(screen.UNSAFE_getByType(ScanInput).props.isActive).toBe(false);
  });

  test('no scroll view spends a tap on blurring the scan field', async () => {
    const {app} = await startDriverApp(company);

    await app.pressButton('Scan a box');

    const tapModes = screen
      .UNSAFE_getAllByType('RCTScrollView')
      .map(({props}) => props.keyboardShouldPersistTaps);
    expect(
      tapModes.filter(mode => !['always', 'handled'].includes(mode)),
    ).toHaveLength(0);
  });

  test('on My route, a scanned box opens its stop', async () => {
    const {app, route, waitForProofs} = await startDriverApp(company, {
      shipments: TWO_ADDRESSES,
    });
    await app.pressButton('Scan a box');

    await app.scanCode('SECOND');
    await deliverToRecipient(app);

    expect(await waitForProofs()).toMatchObject([{stopId: route.stops[1].id}]);
  });
});

describe('a building', () => {
  test('eight parcels for one front desk take 6 taps and one photo upload', async () => {
    const urls = [];
    const {app, waitForProofs} = await startDriverApp(company, {
      shipments: buildApartments(8),
      adaptDevice: device =>
        interceptRequests(device, (config, sendRequest) => {
          urls.push(config.url);
          return sendRequest();
        }),
    });

    await deliverToFrontDesk(app);

    expect(await waitForProofs(8)).toMatchObject(
      Array(8).fill({receiverName: 'Front desk', photoUrl: expect.any(String)}),
    );
    expect(app.getTapCount()).toBe(6);
    expect(urls.filter(url => url === '/media')).toHaveLength(1);
  });

  test("the capture must meet an added stop's stricter instruction", async () => {
    const {id} = await createInstruction(company, {requireSignature: true});
    const [first, second] = buildApartments(2);
    const {app} = await startDriverApp(company, {
      shipments: [first, {...second, instructionId: id}],
    });

    await deliverToFrontDesk(app);

    expect(
      await screen.findByText('Still missing: signature.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Left at the door')).toBeNull();
  });

  test('Left at the door needs a photo in place of a name', async () => {
    const {app, waitForProofs} = await startDriverApp(company);
    await app.pressButton('Deliver');
    await app.pressControl('radio', 'Left at the door');
    await app.pressButton('Save');
    await screen.findByText('Still missing: photo.');

    await takePhoto(app);
    await app.pressButton('Save');

    expect(await waitForProofs()).toMatchObject([
      {isLeftAtDoor: true, receiverName: null},
    ]);
  });

  test('Left at the door is absent where a payment is due', async () => {
    const {app} = await startDriverApp(company, {
      shipments: [{collectAmount: '45.50'}],
    });

    await app.pressButton('Deliver');

    await screen.findByText('Someone else');
    expect(screen.queryByText('Left at the door')).toBeNull();
  });
});

describe('a mistake', () => {
  test('a proof that is undone before its upload stays in the history', async () => {
    const {app, waitForProofs} = await startDriverApp(company);
    await screen.findByText('Next stop');
    app.phone.setState({isOnline: false});
    await failStop(app);

    await app.pressButton(/254 Calle Luna/);
    await app.pressButton('View proof or undo');
    await undoOpenProof(app);
    await deliverToRecipient(app);
    app.phone.setState({isOnline: true});

    expect(await waitForProofs(2)).toMatchObject([
      {kind: 'failed', status: 'voided'},
      {kind: 'delivered', status: 'applied'},
    ]);
  });

  test('an uploaded partial delivery is undone and delivered whole, offline', async () => {
    const {
      app: firstApp,
      route,
      restartApp,
      waitForProofs,
    } = await startDriverApp(company, {
      shipments: [{trackingCode: 'A1', boxCount: 3}],
    });
    await deliverWithoutLastBox(firstApp);
    await screen.findByText(/Box 1 of 1/);
    const app = await restartApp({isOnline: false});

    await app.pressButton(/254 Calle Luna/);
    await undoOpenProof(app);
    await screen.findByText(/^3 boxes/);
    await deliverToRecipient(app);
    app.phone.setState({isOnline: true});

    await waitForProofs(2);
    expect(await getRoute(company, route)).toMatchObject({
      stops: [{state: 'done', shipment: {boxCount: 3}}],
      boxesToReturn: [],
    });
  });

  test('the proofs of a building are undone together', async () => {
    const {app, listProofs, waitForProofs} = await startDriverApp(company, {
      shipments: buildApartments(2),
    });
    await deliverToFrontDesk(app);
    await waitForProofs(2);

    await app.pressButton(/Apt. 1A/);
    await app.pressButton('Undo');
    await app.pressButton('Undo all 2 saved together');

    await waitFor(async () =>
      expect(await listProofs()).toMatchObject(
        Array(2).fill({status: 'voided'}),
      ),
    );
  });
});
