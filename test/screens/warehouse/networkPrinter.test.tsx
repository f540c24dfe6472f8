import {screen, waitFor} from '@testing-library/react-native';
import {tcpClient} from '@/native/tcpClient';
import {createShipment, getShipment} from '../../support/builders';
import {createTestDevice, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {startPrinterStandIn} from '../../support/startPrinterStandIn';
import {createTestCompany} from '../../support/testCompany';

// The library has the API of node:net, so the phone's adapter runs here on real sockets.
jest.mock('react-native-tcp-socket', () => jest.requireActual('node:net'));

let printer;
beforeEach(async () => {
  printer = await startPrinterStandIn();
});
afterEach(() => printer.stopListening());

/** Opens Receiving in a company that expects the boxes A1-1 to A1-3. */
async function openReceiving({hasPrinter = true} = {}) {
  const company = await createTestCompany(realServer);
  const shipment = await createShipment(company, {
    trackingCode: 'A1',
    boxCount: 3,
  });
  const device = {...createTestDevice(), tcpClient};
  if (hasPrinter) {
    const networkPrinter = {
      address: printer.address,
      dpi: 203,
      confirmsLabels: true,
    };
    await device.storage.setItem(
      'preferences',
      JSON.stringify({labelMode: 'network', networkPrinter}),
    );
  }
  const app = await renderMenuScreen(company.dispatcher, 'Receiving', device);

  function waitForPrintedBoxes(expectedCodes) {
    return waitFor(async () => {
      const {boxes} = await getShipment(company, shipment);
      expect(
        boxes.filter(box => box.labelPrinted).map(box => box.barcode),
      ).toEqual(expectedCodes);
    });
  }
  return {app, waitForPrintedBoxes};
}

test('after the setup and its test label, a scan prints without a dialog', async () => {
  const {app, waitForPrintedBoxes} = await openReceiving({hasPrinter: false});
  await app.selectOption('Label each box', /Network printer/);
  await app.fillField('Printer address', printer.address);
  await app.pressControl('radio', '300 dpi');
  await app.pressButton('Print a test label');
  await screen.findByText('Test label sent');
  await app.pressButton('Save');

  await app.scanCode('A1-1');

  await waitForPrintedBoxes(['A1-1']);
  expect(printer.receivedLabels).toEqual([
    expect.stringContaining('300 dpi'),
    expect.stringMatching(/\^PW1200.+A1-1/s),
  ]);
  expect(app.phone.getState().printedFiles).toEqual([]);
});

test.each([
  ['refuses', () => printer.stopListening(), /cannot be reached/],
  ['hangs', () => (printer.condition = 'silent'), /did not confirm/],
  [
    'disconnects',
    () => (printer.condition = 'disconnecting'),
    /did not confirm/,
  ],
])(
  'when the printer %s, scanning goes on and the labels join the batch',
  async (_name, injectFault, expectedReason) => {
    const {app, waitForPrintedBoxes} = await openReceiving();
    injectFault();

    await app.scanCode('A1-1');
    await app.scanCode('A1-2');

    await screen.findByText('2 labels are waiting');
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    await waitForPrintedBoxes([]);
  },
);

test('a label that failed for lack of paper is sent again only on request', async () => {
  const {app, waitForPrintedBoxes} = await openReceiving();
  printer.blankLabelCount = 0;
  await app.scanCode('A1-1');
  await screen.findByText('The printer is out of labels.');
  printer.condition = 'ready';
  await app.scanCode('A1-2');
  await waitForPrintedBoxes(['A1-2']);
  expect(printer.receivedLabels).toHaveLength(2);

  await app.pressButton('Print 1 label');

  await waitForPrintedBoxes(['A1-1', 'A1-2']);
  expect(printer.receivedLabels).toHaveLength(3);
});

test('a printer that is already out of paper is sent no label', async () => {
  const {app} = await openReceiving();
  printer.condition = 'paper_out';

  await app.scanCode('A1-1');

  await screen.findByText('The label of A1-1 is waiting');
  expect(printer.receivedLabels).toEqual([]);
});
