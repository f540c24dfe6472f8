import {randomUUID} from 'node:crypto';
import {AxiosError} from 'axios';
import {restoreAppState} from '@/app/appLifecycle';
import {createAppServices} from '@/app/createAppServices';
import {createFakeDevice} from '../../dev/device/createFakeDevice';
import {buildProof, readSampleImage} from '../support/builders';

// Runs the app's services without screens, under Jest's fake timers.

const MAX_TIMER_COUNT = 5000;

export function dropConnection() {
  return Promise.reject(
    new AxiosError('Injected connection loss', AxiosError.ERR_NETWORK),
  );
}

function waitForDelay(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** As on Android behind another app, where JavaScript timers stop: only the request's native `timeout` ends it. */
export function hangUntilTimeout({timeout}) {
  return timeout
    ? waitForDelay(timeout).then(dropConnection)
    : new Promise(() => {});
}

/** Returns an interceptor that uploads at `bytesPerSecond`. Like Android, it reports all bytes as sent at once. */
export function createSlowUplink(bytesPerSecond) {
  return (config, sendRequest) => {
    if (config.url !== '/media') {
      return sendRequest();
    }
    config.onUploadProgress?.({progress: 1});
    const durationMs = (config.data.get('file').size / bytesPerSecond) * 1000;
    return durationMs > config.timeout
      ? hangUntilTimeout(config)
      : waitForDelay(durationMs).then(sendRequest);
  };
}

export function respondWith(config, status, data) {
  const response = {config, status, data, headers: {}};
  return status < 400
    ? Promise.resolve(response)
    : Promise.reject(
        new AxiosError('Injected response', undefined, config, null, response),
      );
}

export function respondWithApiError(config, status, code) {
  return respondWith(config, status, {error: {code, message: '', details: {}}});
}

/** Bytes after the end of an image leave it valid, and identify the proof that it belongs to. */
function createUniqueImage(name) {
  return Buffer.concat([readSampleImage(name), Buffer.from(randomUUID())]);
}

/** Returns a phone on which `driver` is signed in. Assign to its `faults` at any time. */
export async function createFaultyPhone(driver) {
  const disk = new Map();
  const device = createFakeDevice({disk});
  await device.tokenStorage.writeValue(JSON.stringify(driver.session));

  const faults = {
    interceptRequest: (config, sendRequest) => sendRequest(),
    interceptWrite: performWrite => performWrite(),
    containerName: 'original',
  };
  const requests = [];
  const pendingResponses = [];

  function sendToServer(config) {
    const response = device.httpAdapter(config);
    pendingResponses.push(response);
    return response;
  }

  function wrapWrite(write) {
    return (...values) => faults.interceptWrite(() => write(...values));
  }

  const faultyDevice = {
    ...device,
    httpAdapter(config) {
      requests.push({url: config.url, time: Date.now()});
      return faults.interceptRequest(config, () => sendToServer(config));
    },
    storage: {
      ...device.storage,
      setItem: wrapWrite(device.storage.setItem),
      removeItem: wrapWrite(device.storage.removeItem),
    },
    files: {
      ...device.files,
      getUri: (directory, fileName) =>
        `file:///${faults.containerName}/${directory}/${fileName}`,
      writeFile: wrapWrite(device.files.writeFile),
      deleteFile: wrapWrite(device.files.deleteFile),
    },
  };

  let services;
  let stopSync;

  async function restartApp() {
    stopSync?.();
    jest.clearAllTimers();
    services = createAppServices({
      apiUrl: driver.server.url,
      device: faultyDevice,
    });
    stopSync = services.offline.startSync();
    await restoreAppState(services);
  }

  /** Resolves when only a timer or a user can cause more work. */
  async function waitUntilIdle() {
    do {
      await Promise.allSettled(pendingResponses.splice(0));
      await new Promise(setImmediate);
    } while (pendingResponses.length > 0);
  }

  /** Fires timers in order, until none is left or `timerCount` have fired. */
  async function runTimers(timerCount = MAX_TIMER_COUNT) {
    await waitUntilIdle();
    for (let index = 0; index < timerCount && jest.getTimerCount(); index++) {
      jest.advanceTimersToNextTimer();
      await waitUntilIdle();
    }
  }

  await restartApp();
  return {
    disk,
    faults,
    requests,
    restartApp,
    waitUntilIdle,
    runTimers,
    getServices: () => services,
    getQueue: () => services.offline.proofQueue.store.getState(),
    saveCapture: ({stop, fields, photo, signature}) =>
      services.offline.proofQueue.addCapture({
        authorId: driver.user.id,
        proofs: [{stop, fields}],
        photo,
        signature,
      }),
  };
}

/** Returns a delivery with its own time, photo and signature. */
export function buildCapture(stop) {
  const at = new Date(Date.now() - stop.seq * 60_000).toISOString();
  return {
    stop,
    fields: buildProof(stop, {at}),
    photo: createUniqueImage('doorstep.jpg'),
    signature: createUniqueImage('signature.png'),
  };
}
