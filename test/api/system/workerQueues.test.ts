import previewImportTask from '@tramo/server/imports/previewImportTask.ts';
import {createKeyedQueue} from '@tramo/server/platform/createKeyedQueue.ts';
import {createWorkerPool} from '@tramo/server/platform/workers/createWorkerPool.ts';
import {createWorkerQueue} from '@tramo/server/platform/workers/createWorkerQueue.ts';
import {
  afterAll,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {startDatabaseProxy} from '../../../bench/faults/startDatabaseProxy.ts';
import blockingTask from '../../support/blockingTask.ts';

function buildInput(durationMs) {
  return {durationMs, startFlag: new Int32Array(new SharedArrayBuffer(4))};
}

describe('the worker pool', () => {
  const workerPool = createWorkerPool();
  afterAll(() => workerPool.stopWorkers());

  function runShortTask(companyId, queueName = 'bulk') {
    return workerPool.runTask(
      {companyId},
      {...blockingTask, queueName},
      buildInput(0),
    );
  }

  /** Resolves once the task runs, with a function that cancels it. */
  async function startEndlessTask(companyId) {
    const client = new AbortController();
    const input = buildInput(Infinity);
    const outcome = workerPool
      .runTask({companyId, signal: client.signal}, blockingTask, input)
      .catch(error => error);
    onTestFinished(() => client.abort());
    await expect.poll(() => input.startFlag[0]).toBe(1);
    return () => {
      client.abort(new Error('The client left'));
      return outcome;
    };
  }

  test('stops a running task whose client disconnects', async () => {
    const cancelTask = await startEndlessTask('a');

    expect(await cancelTask()).toEqual(new Error('The client left'));
  });

  test('runs an interactive task while the bulk thread is busy', async () => {
    await startEndlessTask('a');

    await expect(runShortTask('a', 'interactive')).resolves.toBeDefined();
  });

  test("runs another company's task before a busy company's next one", async () => {
    const cancelTask = await startEndlessTask('a');
    const finishedIds = [];
    const tasks = ['a', 'a', 'b'].map(id =>
      runShortTask(id).then(() => finishedIds.push(id)),
    );
    await expect.poll(() => workerPool.getQueueSizes().bulk).toBe(3);

    await Promise.all([cancelTask(), ...tasks]);

    expect(finishedIds).toEqual(['b', 'a', 'a']);
  });
});

test('a task is stopped at its deadline', async () => {
  const queue = createWorkerQueue('bulk', {
    threadCount: 1,
    readyThreadCount: 0,
    timeoutMs: 100,
  });
  onTestFinished(queue.stopThreads);

  await expect(
    queue.runRequest({
      moduleUrl: blockingTask.moduleUrl,
      input: buildInput(Infinity),
    }),
  ).rejects.toMatchObject({code: 'service_unavailable'});
});

test('a task that loses its database connection gets 503', async () => {
  const proxy = await startDatabaseProxy(inject('databaseUrl'));
  onTestFinished(proxy.stopProxy);
  proxy.watchRequests((_bytes, socket) => socket.destroy());
  const workerPool = createWorkerPool({databaseUrl: proxy.databaseUrl});
  onTestFinished(workerPool.stopWorkers);

  await expect(
    workerPool.runTask({companyId: 'a'}, previewImportTask, {
      company: {id: 'a'},
      options: {},
    }),
  ).rejects.toMatchObject({code: 'service_unavailable'});
});

describe('a queue whose running operation hangs', () => {
  async function createBlockedQueue() {
    const queue = createKeyedQueue('test', {
      concurrency: 1,
      maxWaitingCount: 1,
      timeoutMs: 50,
    });
    const unblockQueue = await new Promise(resolveStart => {
      void queue.enqueueOperation('a', () => new Promise(resolveStart));
    });
    return {queue, unblockQueue};
  }

  test('rejects a waiting operation at its deadline, and never runs it', async () => {
    const {queue, unblockQueue} = await createBlockedQueue();
    const operation = vi.fn();

    await expect(queue.enqueueOperation('a', operation)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
    unblockQueue();
    await expect.poll(queue.countWaitingOperations).toBe(0);
    await queue.enqueueOperation('a', vi.fn());
    expect(operation).not.toHaveBeenCalled();
  });

  test('refuses an operation above its waiting limit', async () => {
    const {queue} = await createBlockedQueue();

    const [, excess] = await Promise.allSettled([
      queue.enqueueOperation('a', vi.fn()),
      queue.enqueueOperation('a', vi.fn()),
    ]);

    expect(excess.reason.code).toBe('too_many_requests');
  });
});
