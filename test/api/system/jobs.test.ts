import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {runTransaction} from '@tramo/server/platform/db/runTransaction.ts';
import {
  createJobClient,
  createJobQueues,
  enqueueJobs,
} from '@tramo/server/platform/jobs/jobQueries.ts';
import {startJobRunner} from '@tramo/server/platform/jobs/startJobRunner.ts';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';

// Creating a queue locks the job table, so these tests have a database of their own.
let server;
let pool;

beforeAll(async () => {
  server = await startIsolatedServer({logger: createLogger('silent')});
  pool = server.dependencies.pool;
});

afterAll(() => server.stopServer());

async function createJob(fields = {}) {
  const job = {name: randomUUID(), run: vi.fn(), ...fields};
  await createJobQueues(pool, [job]);
  return job;
}

async function startRunner(job, overrides = {}) {
  onTestFinished(
    await startJobRunner({...server.dependencies, ...overrides}, [job]),
  );
}

async function listStates(job) {
  const {rows} = await pool.query(
    'SELECT state FROM pgboss.job WHERE name = $1 ORDER BY state',
    [job.name],
  );
  return rows.map(row => row.state);
}

test('a job that a transaction enqueues runs with its payload', async () => {
  const job = await createJob();
  await runTransaction(pool, db => enqueueJobs(db, job, [{companyId: 'a'}]));

  await startRunner(job);

  await expect.poll(() => listStates(job)).toEqual(['completed']);
  expect(job.run.mock.calls.map(call => call[1])).toEqual([{companyId: 'a'}]);
});

test('a rollback discards the jobs of its transaction', async () => {
  const job = await createJob();

  const transaction = runTransaction(pool, async db => {
    await enqueueJobs(db, job, [{}]);
    throw new Error('refused');
  });

  await expect(transaction).rejects.toThrow('refused');
  expect(await listStates(job)).toEqual([]);
});

test('a delayed job is not due before its delay', async () => {
  const job = await createJob();

  await enqueueJobs(pool, job, [{}], 60);

  expect(await listStates(job)).toEqual(['created']);
  expect(await createJobClient(pool).fetch(job.name)).toEqual([]);
});

test('a coalesced job has one waiting run for each company', async () => {
  const job = await createJob({isCoalesced: true});

  await enqueueJobs(pool, job, [
    {companyId: 'a'},
    {companyId: 'a'},
    {companyId: 'b'},
  ]);

  expect(await listStates(job)).toEqual(['created', 'created']);
});

test('a failed run is retried', async () => {
  const job = await createJob();
  job.run.mockRejectedValueOnce(new Error('failed'));
  await enqueueJobs(pool, job, [{}]);

  await startRunner(job);

  await expect.poll(() => listStates(job)).toEqual(['completed']);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a slow run does not delay the others', async () => {
  const receiver = new EventEmitter();
  const job = await createJob({concurrency: 2});
  job.run.mockReturnValueOnce(once(receiver, 'response'));
  await enqueueJobs(pool, job, [{}, {}, {}]);

  await startRunner(job);

  await expect
    .poll(() => listStates(job))
    .toEqual(['active', 'completed', 'completed']);
  receiver.emit('response');
});

test('two runners run a periodic job once per interval', async () => {
  const job = await createJob({intervalSeconds: 12 * 3600});

  await Promise.all([startRunner(job), startRunner(job)]);

  await expect.poll(() => listStates(job)).toEqual(['completed']);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test('a run whose completion is lost in an outage is repeated after it expires', async () => {
  const query = vi.fn((text, values) => pool.query(text, values));
  const job = await createJob({options: {expireInSeconds: 1}});
  job.run.mockImplementationOnce(() => {
    query.mockRejectedValueOnce(new Error('Connection terminated'));
  });
  await enqueueJobs(pool, job, [{}]);

  await startRunner(job, {pool: {query}});

  await expect
    .poll(async () => {
      await createJobClient(pool).expire();
      return listStates(job);
    })
    .toEqual(['completed']);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('processes that start together create a queue once', async () => {
  const job = {name: randomUUID()};

  await Promise.all([1, 2, 3].map(() => createJobQueues(pool, [job])));

  expect(await createJobClient(pool).getQueue(job.name)).toMatchObject(job);
});
