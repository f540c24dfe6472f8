import {dropConnection} from './createFaultyPhone';
import {createUploadScenario} from './uploadScenario';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

const SAVE_STEPS = [
  'writes the photo',
  'writes the signature',
  'writes the item',
];
const UPLOAD_STEPS = [
  'sends the photo',
  "receives the photo's response",
  'sends the signature',
  "receives the signature's response",
  'sends the proof',
  "receives the proof's response",
  "writes the stop's outcome",
  'removes the item',
  'deletes the photo',
  'deletes the signature',
];

/** Saves one capture, freezes the app just before `step`, and restarts it. Returns whether the save had resolved. */
async function restartBeforeStep({phone, saveCaptures}, step) {
  const originalFaults = {...phone.faults};
  const steps = [...SAVE_STEPS, ...UPLOAD_STEPS];
  let currentStep;
  let isSaved = false;

  function runStep(operation) {
    currentStep = steps.shift();
    return currentStep === step ? new Promise(() => undefined) : operation();
  }
  phone.faults.interceptWrite = runStep;
  phone.faults.interceptRequest = async (config, sendRequest) => {
    const response = await runStep(sendRequest);
    return runStep(() => response);
  };

  saveCaptures().then(() => (isSaved = true));
  await phone.waitUntilIdle();
  expect(currentStep).toBe(step);

  Object.assign(phone.faults, originalFaults);
  await phone.restartApp();
  await phone.runTimers();
  return isSaved;
}

function listKeys({disk}, prefix) {
  return [...disk.keys()].filter(key => key.startsWith(prefix));
}

/** Queues the captures offline, lets `alterDisk` change what is stored, and restarts online. */
async function restartWithAlteredDisk({phone, saveCaptures}, alterDisk) {
  const {interceptRequest} = phone.faults;
  phone.faults.interceptRequest = dropConnection;
  await saveCaptures();
  await phone.waitUntilIdle();

  alterDisk();
  phone.faults.interceptRequest = interceptRequest;
  await phone.restartApp();
  await phone.runTimers();
}

test.each(SAVE_STEPS)(
  'a restart before the app %s leaves no proof, and none was reported as saved',
  async step => {
    const scenario = await createUploadScenario(1);

    const isSaved = await restartBeforeStep(scenario, step);

    expect(isSaved).toBe(false);
    expect(await scenario.listServerProofs()).toEqual([]);
    expect(scenario.phone.getQueue()).toEqual({items: [], unreadableCount: 0});
  },
);

test.each(UPLOAD_STEPS)(
  'a restart before the app %s leaves the proof on the server once',
  async step => {
    const scenario = await createUploadScenario(1);

    await restartBeforeStep(scenario, step);

    expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
    expect(scenario.phone.getQueue().items).toEqual([]);
  },
);

test('an uploaded proof leaves no item and no file on the phone', async () => {
  const {phone, saveCaptures} = await createUploadScenario(1);

  await saveCaptures();
  await phone.runTimers();

  expect(listKeys(phone, 'proof-queue/')).toEqual([]);
  expect(listKeys(phone, 'file:')).toEqual([]);
});

test('queued media is found after the documents directory has moved', async () => {
  const scenario = await createUploadScenario(2);
  const {phone} = scenario;

  await restartWithAlteredDisk(scenario, () => {
    phone.faults.containerName = 'updated';
    for (const uri of listKeys(phone, 'file:')) {
      phone.disk.set(uri.replace('original', 'updated'), phone.disk.get(uri));
      phone.disk.delete(uri);
    }
  });

  expect(await scenario.listServerProofs()).toEqual(scenario.expectedProofs);
});

test('an item whose photo is missing needs attention, and is not retried', async () => {
  const scenario = await createUploadScenario(1);
  const {phone} = scenario;

  await restartWithAlteredDisk(scenario, () =>
    phone.disk.delete(
      listKeys(phone, 'file:').find(uri => uri.endsWith('.jpg')),
    ),
  );

  expect(phone.getQueue().items).toMatchObject([
    {refusal: {code: 'media_missing', unusableMedia: 'photo'}},
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['truncated', value => value.slice(0, 40)],
  [
    'of an unknown version',
    value => JSON.stringify({...JSON.parse(value), schemaVersion: 99}),
  ],
])(
  'an item that is %s stays in storage while the others upload',
  async (_name, alterValue) => {
    const scenario = await createUploadScenario(3);
    const {phone} = scenario;

    await restartWithAlteredDisk(scenario, () => {
      const [key] = listKeys(phone, 'proof-queue/');
      phone.disk.set(key, alterValue(phone.disk.get(key)));
    });

    expect(await scenario.listServerProofs()).toEqual(
      scenario.expectedProofs.slice(1),
    );
    expect(listKeys(phone, 'proof-queue/')).toHaveLength(1);
    expect(phone.getQueue().unreadableCount).toBe(1);
  },
);

test('a capture of two stops queues neither when its last write fails', async () => {
  const {phone, company, captures} = await createUploadScenario(2);
  let writeCount = 0;
  phone.faults.interceptWrite = performWrite =>
    ++writeCount === SAVE_STEPS.length + 1
      ? Promise.reject(new Error('ENOSPC'))
      : performWrite();

  const saveResult = phone.getServices().offline.proofQueue.addCapture({
    ...captures[0],
    authorId: company.driver.user.id,
    proofs: captures,
  });

  await expect(saveResult).rejects.toThrow('ENOSPC');
  expect(listKeys(phone, 'proof-queue/')).toEqual([]);
  expect(listKeys(phone, 'file:')).toEqual([]);
});

test('a shared photo stays on the phone until the last of its proofs is uploaded', async () => {
  const {phone, company, captures, listServerProofs} =
    await createUploadScenario(2);
  const {interceptRequest} = phone.faults;
  phone.faults.interceptRequest = (config, sendRequest) =>
    phone.getQueue().items.length === 2 ? sendRequest() : dropConnection();
  await phone.getServices().offline.proofQueue.addCapture({
    ...captures[0],
    authorId: company.driver.user.id,
    proofs: captures,
  });
  await phone.waitUntilIdle();

  phone.faults.interceptRequest = interceptRequest;
  await phone.restartApp();
  await phone.waitUntilIdle();

  expect(await listServerProofs()).toHaveLength(2);
  expect(listKeys(phone, 'file:')).toEqual([]);
});

test("a route response from before an upload keeps the stop's outcome", async () => {
  const {phone, company, captures, saveCaptures} =
    await createUploadScenario(1);
  const {routeCache} = phone.getServices().offline;
  phone.faults.interceptRequest = async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.url === '/assigned-routes') {
      await saveCaptures();
      await phone.waitUntilIdle();
    }
    return response;
  };

  await routeCache.refreshSnapshot(company.driver.user.id);

  expect(routeCache.store.getState().confirmedOutcomes).toEqual([
    {
      stopId: captures[0].stop.id,
      kind: 'delivered',
      at: captures[0].fields.at,
      pickedBoxes: null,
      undeliveredBoxes: [],
      proof: expect.objectContaining({status: 'applied'}),
      isInReview: false,
    },
  ]);
});

test('signing out removes the cached routes from storage', async () => {
  const {phone, company} = await createUploadScenario(1);
  const {offline, sessionStore} = phone.getServices();
  await offline.routeCache.refreshSnapshot(company.driver.user.id);
  expect(listKeys(phone, 'route-cache/')).not.toEqual([]);

  await sessionStore.getState().clearSession();

  expect(listKeys(phone, 'route-cache/')).toEqual([]);
});
