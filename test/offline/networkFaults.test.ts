import {createSeededRandom} from '@tramo/domain';
import {AppState} from 'react-native';
import {BOTH_SERVERS} from '../support/screenServers';
import {
  dropConnection,
  hangUntilTimeout,
  respondWith,
  respondWithApiError,
} from './createFaultyPhone';
import {createUploadScenario} from './uploadScenario';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

function passRequest(config, sendRequest) {
  return sendRequest();
}

function isProofRequest(config, {stop}) {
  return config.url === '/proofs' && JSON.parse(config.data).stopId === stop.id;
}

/** Returns a scenario whose captures are queued, and whose server has just become reachable. */
async function queueDuringOutage(stopCount) {
  const scenario = await createUploadScenario(stopCount);
  scenario.phone.faults.interceptRequest = dropConnection;
  await scenario.saveCaptures();
  await scenario.phone.runTimers(20);
  scenario.phone.faults.interceptRequest = passRequest;
  scenario.phone.requests.length = 0;
  return scenario;
}

test('150 proofs arrive once when 30% of requests and 30% of responses are dropped', async () => {
  const {phone, ...scenario} = await createUploadScenario(150);
  const getRandom = createSeededRandom(7);
  phone.faults.interceptRequest = async (config, sendRequest) => {
    const response = await (getRandom() < 0.3
      ? dropConnection()
      : sendRequest());
    return getRandom() < 0.3 ? dropConnection() : response;
  };

  await scenario.saveCaptures();
  await phone.runTimers();

  expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
  expect(phone.getQueue().items).toEqual([]);
});

describe.each(['/media', '/proofs'])('a request to %s', url => {
  test.each([
    ['a 200 HTML page', config => respondWith(config, 200, '<h1>Wi-Fi</h1>')],
    ['truncated JSON', config => respondWith(config, 201, '{"id": "3f2')],
    ['JSON without its id', config => respondWith(config, 200, {ok: true})],
    ['429', config => respondWithApiError(config, 429, 'too_many_attempts')],
    ['502', config => respondWith(config, 502, 'Bad Gateway')],
    ["a proxy's 403", config => respondWith(config, 403, 'Forbidden')],
    ['no answer', hangUntilTimeout],
  ])('is repeated after %s', async (_name, injectFault) => {
    const {phone, ...scenario} = await createUploadScenario(1);
    let remainingFaultCount = 3;
    phone.faults.interceptRequest = (config, sendRequest) =>
      config.url === url && remainingFaultCount-- > 0
        ? injectFault(config)
        : sendRequest();

    await scenario.saveCaptures();
    await phone.runTimers();

    expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
  });
});

test.each([
  [
    'its timer, when the phone never lost its connection',
    phone => phone.runTimers(),
  ],
  ['launch', phone => phone.restartApp()],
  [
    'reconnect',
    phone => phone.getServices().connectivityStore.setState({isOnline: true}),
  ],
  ['foreground', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('after a server outage, uploading resumes on %s', async (_name, trigger) => {
  const {phone, ...scenario} = await queueDuringOutage(2);

  await trigger(phone);
  await phone.waitUntilIdle();

  expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
});

test('the retry delay doubles from 1 s to 5 min, less up to 25% of jitter', async () => {
  const {phone, saveCaptures} = await createUploadScenario(1);
  phone.faults.interceptRequest = dropConnection;
  const expectedDelaysS = [1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300];

  await saveCaptures();
  await phone.runTimers(expectedDelaysS.length);

  const attempts = phone.requests.filter(({url}) => url === '/media');
  expectedDelaysS.forEach((expectedDelayS, index) => {
    const delayS = (attempts[index + 1].time - attempts[index].time) / 1000;
    expect(delayS).toBeGreaterThanOrEqual(0.75 * expectedDelayS);
    expect(delayS).toBeLessThanOrEqual(expectedDelayS);
  });
});

test('a refused item and one that always gets 500 stay queued while the other eight arrive', async () => {
  const {phone, captures, ...scenario} = await createUploadScenario(10);
  captures[0].fields.receiverName = null;
  phone.faults.interceptRequest = (config, sendRequest) =>
    isProofRequest(config, captures[1])
      ? respondWithApiError(config, 500, 'internal_error')
      : sendRequest();

  await scenario.saveCaptures();
  await phone.runTimers(10);

  expect(await scenario.listServerProofs()).toEqual(
    scenario.expectedProofs.slice(2),
  );
  expect(phone.getQueue().items).toMatchObject([
    {stop: {seq: 1}, refusal: {code: 'proof_incomplete'}},
    {stop: {seq: 2}, refusal: null},
  ]);
});

test("a proxy's 413 needs attention, and the photo is kept", async () => {
  const {phone, saveCaptures} = await createUploadScenario(1);
  phone.faults.interceptRequest = config =>
    respondWith(config, 413, '<h1>Request Entity Too Large</h1>');

  await saveCaptures();
  await phone.runTimers(10);

  expect(phone.requests).toHaveLength(1);
  expect(phone.getQueue().items).toMatchObject([
    {refusal: {code: 'request_too_large', unusableMedia: null}},
  ]);
});

test('an item that never gets a response does not block the next', async () => {
  const {phone, captures, ...scenario} = await createUploadScenario(2);
  phone.faults.interceptRequest = (config, sendRequest) =>
    isProofRequest(config, captures[0])
      ? hangUntilTimeout(config)
      : sendRequest();

  await scenario.saveCaptures();
  await phone.runTimers(10);

  expect(await scenario.listServerProofs()).toEqual(
    scenario.expectedProofs.slice(1),
  );
});

test.each(BOTH_SERVERS)(
  'a lost refresh response does not stop the upload on the $name server',
  async server => {
    const {phone, company, ...scenario} = await createUploadScenario(1, server);
    await phone
      .getServices()
      .sessionStore.getState()
      .saveSession({...company.driver.session, accessToken: 'expired'});
    let refreshCount = 0;
    phone.faults.interceptRequest = (config, sendRequest) =>
      config.url === '/auth/refresh' && ++refreshCount === 1
        ? sendRequest().then(dropConnection)
        : sendRequest();

    await scenario.saveCaptures();
    await phone.runTimers();

    expect(refreshCount).toBe(2);
    expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
  },
);

test("the queue waits through sign-out and another user's session for its author", async () => {
  const {phone, company, ...scenario} = await queueDuringOutage(2);
  const otherDriver = await company.createActor('driver');
  const {clearSession, saveSession} = phone
    .getServices()
    .sessionStore.getState();

  await clearSession();
  await saveSession(otherDriver.session);
  await phone.runTimers();
  expect(phone.requests).toEqual([]);

  await clearSession();
  await saveSession(company.driver.session);
  await phone.waitUntilIdle();
  expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
});

test('a proof is not sent when the user changes after its media', async () => {
  const {phone, company, saveCaptures} = await createUploadScenario(1);
  const otherDriver = await company.createActor('driver');
  phone.faults.interceptRequest = async (config, sendRequest) => {
    if (phone.requests.length === 2) {
      await phone
        .getServices()
        .sessionStore.getState()
        .saveSession(otherDriver.session);
    }
    return sendRequest();
  };

  await saveCaptures();
  await phone.runTimers();

  expect(phone.requests.map(({url}) => url)).not.toContain('/proofs');
  expect(phone.getQueue().items).toMatchObject([{refusal: null}]);
});
