import {randomUUID} from 'node:crypto';
import {companyEndpoints, mediaEndpoints} from '@tramo/domain';
import {
  createSlowUplink,
  dropConnection,
  hangUntilTimeout,
} from './createFaultyPhone';
import {createUploadScenario} from './uploadScenario';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

const DOWNLOAD = [mediaEndpoints.get, {params: {id: randomUUID()}}];

/** Makes six attempts of a request that `injectFault` fails, and returns their timeouts in seconds. */
async function listTimeouts([endpoint, input], injectFault) {
  const {phone} = await createUploadScenario(1);
  const timeoutsS = [];
  phone.faults.interceptRequest = config => {
    timeoutsS.push(config.timeout / 1000);
    return injectFault(config);
  };
  for (let attempt = 0; attempt < 6; attempt++) {
    await Promise.allSettled([
      phone.getServices().api.request(endpoint, input),
      phone.runTimers(),
    ]);
  }
  return timeoutsS;
}

test('a call without a file always times out at 15 s', async () => {
  expect(
    await listTimeouts([companyEndpoints.get, {}], hangUntilTimeout),
  ).toEqual(Array(6).fill(15));
});

test("a download's timeout doubles from 1 to 10 min", async () => {
  expect(await listTimeouts(DOWNLOAD, hangUntilTimeout)).toEqual([
    60, 120, 240, 480, 600, 600,
  ]);
});

test('attempts without a connection do not extend the timeout', async () => {
  expect(await listTimeouts(DOWNLOAD, dropConnection)).toEqual(
    Array(6).fill(60),
  );
});

test.each([
  [8000, 1],
  [2000, 3],
])(
  'at %i bytes/s, a 400 kB photo arrives on attempt %i',
  async (bytesPerSecond, expectedAttemptCount) => {
    const {
      phone,
      captures: [capture],
    } = await createUploadScenario(1);
    const photo = Buffer.concat([capture.photo], 400_000);
    phone.faults.interceptRequest = createSlowUplink(bytesPerSecond);

    await phone.saveCapture({...capture, photo, signature: null});
    await phone.runTimers(20);

    expect(phone.getQueue().items).toEqual([]);
    expect(phone.requests.filter(({url}) => url === '/media')).toHaveLength(
      expectedAttemptCount,
    );
  },
);
