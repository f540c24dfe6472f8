import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createDraftRoute,
  createShipment,
  getShipment,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

/** Opens Receiving in a company that expects the boxes A1-1 to A1-3. */
async function openReceiving(device = createTestDevice()) {
  const company = await createTestCompany(realServer);
  const shipment = await createShipment(company, {
    trackingCode: 'A1',
    boxCount: 3,
  });
  const app = await renderMenuScreen(company.dispatcher, 'Receiving', device);
  return {app, company, shipment};
}

/** Returns a device whose receiving scans go through `interceptScan(sendRequest, code)`. */
function createInterceptingDevice(interceptScan) {
  return interceptRequests(createTestDevice(), ({url, data}, sendRequest) =>
    url === '/receiving/scans'
      ? interceptScan(sendRequest, JSON.parse(data).code)
      : sendRequest(),
  );
}

function waitForPrintedFiles(app, fileNames) {
  return waitFor(() =>
    expect(app.phone.getState().printedFiles.map(file => file.name)).toEqual(
      fileNames,
    ),
  );
}

function waitForSounds(app, soundNames) {
  return waitFor(() =>
    expect(app.phone.getState().playedSounds).toEqual(soundNames),
  );
}

describe('the scan field', () => {
  test('offers Settings and still takes codes when the camera is denied', async () => {
    const {app} = await openReceiving();
    app.phone.setState({cameraPermission: 'denied'});

    await app.pressButton('Scan with the camera');
    await app.scanCode('A1-1');

    expect(await screen.findByText('Box received')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeEnabled();
  });

  test('separates two scans when the input was not cleared between them', async () => {
    const {app} = await openReceiving();

    await app.scanCode('A1-1');
    fireEvent.changeText(screen.getByLabelText('Scan or type a code'), 'A1-1A');
    await app.scanCode('A1-1A1-2');

    await waitForSounds(app, ['accepted', 'accepted']);
  });

  test('keeps the screen awake only while it is shown', async () => {
    const {app} = await openReceiving();
    expect(app.phone.getState().keepAwakeTags).toHaveLength(1);

    await app.pressButton('Summary');

    expect(app.phone.getState().keepAwakeTags).toEqual([]);
  });
});

describe('Receiving', () => {
  test('processes scans in order while the first response is outstanding', async () => {
    let releaseFirstScan;
    const firstScanRelease = new Promise(
      resolve => (releaseFirstScan = resolve),
    );
    const {app} = await openReceiving(
      createInterceptingDevice((sendRequest, code) =>
        code === 'A1-2' ? firstScanRelease.then(sendRequest) : sendRequest(),
      ),
    );

    for (const code of ['A1-2', 'UNLISTED', 'A1-1', 'A1-1']) {
      await app.scanCode(code);
    }
    await screen.findByText('Sending 4 scans');
    releaseFirstScan();

    await waitForSounds(app, ['accepted', 'rejected', 'accepted', 'repeated']);
  });

  test('shows a scan whose response was lost as received after Retry', async () => {
    let isResponseLost = true;
    const {app} = await openReceiving(
      createInterceptingDevice(async sendRequest => {
        const response = await sendRequest();
        return isResponseLost
          ? Promise.reject(new Error('Connection reset'))
          : response;
      }),
    );
    await app.scanCode('A1-1');
    await screen.findByText('1 scan did not reach the server');
    isResponseLost = false;

    await app.pressButton('Retry');

    expect(await screen.findByText('Box received')).toBeOnTheScreen();
  });

  test('asks which box a bare tracking code is, and receives it on confirmation', async () => {
    const {app} = await openReceiving();
    await app.pressButton('Scan with the camera');
    act(() => app.phone.setState({visibleCode: 'A1'}));
    await screen.findByText('Box 1 of 3?');

    await app.pressButton('Yes, receive it');

    expect(await screen.findByText('2 left')).toBeOnTheScreen();
    // The label stayed in front of the camera, and counted once.
    expect(app.phone.getState().playedSounds).toEqual(['rejected', 'accepted']);
  });

  test('prints the collected labels as one batch, also after a restart', async () => {
    const {app, company} = await openReceiving();
    await app.selectOption('Label each box', /Labels in a batch/);
    await app.scanCode('A1-1');
    await app.scanCode('A1-2');
    await screen.findByText('Print 2 labels');
    app.stopApp();
    const restartedApp = await renderAppAs(company.dispatcher, app.device);
    await restartedApp.openMenuItem('Receiving');

    await restartedApp.pressButton('Print 2 labels');

    await waitForPrintedFiles(restartedApp, ['labels.pdf']);
  });

  test('prints only on Reprint when labels are off', async () => {
    const {app} = await openReceiving();
    await app.selectOption('Label each box', /No labels/);
    await app.scanCode('A1-1');
    await app.scanCode('A1-2');
    await screen.findAllByText('A1-2');

    await app.pressButton('Reprint');

    await waitForPrintedFiles(app, ['A1-2.pdf']);
  });

  test('does not record the label of a canceled print dialog as printed', async () => {
    const {app, company, shipment} = await openReceiving();
    app.phone.setState({printOutcome: 'canceled'});
    await app.scanCode('A1-1');
    await waitForPrintedFiles(app, ['A1-1.pdf']);

    app.phone.setState({printOutcome: 'printed'});
    await app.scanCode('A1-2');

    await waitFor(async () => {
      const {boxes} = await getShipment(company, shipment);
      expect(boxes.map(box => box.labelPrinted)).toEqual([false, true, false]);
    });
  });

  test('undoes a mistaken receipt', async () => {
    const {app, company, shipment} = await openReceiving();
    await app.scanCode('A1-1');

    await app.pressButton('Undo');

    await screen.findByText('A1-1 is no longer received.');
    expect((await getShipment(company, shipment)).boxes[0].state).toBe(
      'expected',
    );
  });

  test('creates an unmanifested package from an unknown code, and prints its label', async () => {
    const {app} = await openReceiving();
    await app.scanCode('px-77');
    await app.pressButton('Create unmanifested package');
    await app.selectOption('Client', 'Acme');
    await app.fillField('Address', '254 Calle Luna');

    await app.pressButton('Save and receive');

    expect(await screen.findByText('Box received')).toBeOnTheScreen();
    await waitForPrintedFiles(app, ['PX-77.pdf']);
  });

  test('shares a summary that names the missing boxes', async () => {
    const {app} = await openReceiving();
    await app.pressButton('Summary');

    await app.pressButton('Share summary');

    await waitFor(() =>
      expect(app.phone.getState().sharedTexts).toEqual([
        expect.stringContaining(
          'Acme: 0 of 3 received · 3 missing\n- A1-1 · Rita Recipient',
        ),
      ]),
    );
  });
});

describe('Load audit', () => {
  test('unlocks Dispatch when the only missing box is left behind', async () => {
    const company = await createTestCompany(realServer);
    await createDraftRoute(company, {
      shipments: [{trackingCode: 'A1'}, {trackingCode: 'B2'}],
    });
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Diego Driver/);
    await app.pressButton('Load audit');
    await app.scanCode('A1');

    await app.pressButton(/B2/);
    await app.pressButton('Leave behind');

    expect(
      await screen.findByRole('button', {name: 'Dispatch route'}),
    ).toBeEnabled();
  });

  test('lets a driver load their own route, but not dispatch it', async () => {
    const company = await createTestCompany(realServer);
    await createDraftRoute(company, {shipments: [{trackingCode: 'A1'}]});
    const app = await renderAppAs(company.driver);
    await app.pressButton('Load audit');

    await app.scanCode('A1');

    await screen.findByText(
      'All loaded. Ask the office to dispatch your route.',
    );
    expect(screen.queryByRole('button', {name: /Dispatch/})).toBeNull();
  });
});
