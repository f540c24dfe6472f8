import {createFakePhone} from '../../../../dev/device/fakePhone';
import {createFakeTcpClient} from '../../../../dev/device/fakeThermalPrinter';
import {connectToPrinter} from './connectToPrinter';
import {parsePrinterAddress} from './parsePrinterAddress';

jest.useFakeTimers();

async function getPrintOutcome(tcpClient, confirmsLabels) {
  const outcome = connectToPrinter(tcpClient, {
    address: '127.0.0.1',
    confirmsLabels,
  })
    .then(connection => connection.printLabel('^XA^XZ'))
    .then(
      () => 'printed',
      error => error.failure,
    );
  await jest.runAllTimersAsync();
  return outcome;
}

test.each([
  ['ready', true, 'printed'],
  ['paper_out', true, 'paper_out'],
  ['head_open', true, 'head_open'],
  ['paused', true, 'paused'],
  ['stalled', true, 'unconfirmed'],
  ['silent', true, 'unconfirmed'],
  ['silent', false, 'printed'],
  ['refusing', false, 'unreachable'],
])(
  'a %s printer with confirmsLabels=%s gives %s',
  async (printerCondition, confirmsLabels, expectedOutcome) => {
    const phone = createFakePhone();
    phone.setState({printerCondition});

    expect(
      await getPrintOutcome(createFakeTcpClient(phone), confirmsLabels),
    ).toBe(expectedOutcome);
  },
);

test('a write that never finishes times out', async () => {
  const tcpClient = {
    connect: async () => ({writeText: () => new Promise(() => {})}),
  };

  expect(await getPrintOutcome(tcpClient, false)).toBe('unconfirmed');
});

test.each([
  ['127.0.0.1', {host: '127.0.0.1', port: 9100}],
  ['127.0.0.1:6101', {host: '127.0.0.1', port: 6101}],
  ['127.0.0.1:0', null],
  ['127.0.0.1:65536', null],
  ['127.0.0', null],
  ['127.0.0.256', null],
  ['http://127.0.0.1', null],
  ['by the door', null],
  ['', null],
])('the address "%s" is parsed as %j', (text, expectedAddress) => {
  expect(parsePrinterAddress(text)).toEqual(expectedAddress);
});
