import {setTimeout as waitForDelay} from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type {ServerDependencies} from '../context.ts';
import type {Job, JobPayload} from './job.ts';
import {createJobClient} from './jobQueries.ts';

const POLL_INTERVAL_MS = 1000;
const PERIODIC_POLL_INTERVAL_MS = 60_000;
const EXPIRY_CHECK_INTERVAL_SECONDS = 15;
const GRACE_PERIOD_MS = 8000;

/**
 * Runs `jobs` until the returned function is called. It polls with `fetch`, because pg-boss's `work` waits for
 * the slowest job of a batch, and ends the process with an unhandled rejection when the database is down.
 */
export async function startJobRunner(
  dependencies: ServerDependencies,
  jobs: Job[],
): Promise<() => Promise<void>> {
  const {pool, logger} = dependencies;
  const client = createJobClient(pool, {
    maintenanceIntervalSeconds: EXPIRY_CHECK_INTERVAL_SECONDS,
  });
  const queues = jobs.map(job => ({job, runs: new Set<Promise<void>>()}));
  let isStopped = false;

  function logQueueError(error: unknown): void {
    logger.warn({err: error}, 'Job queue is unavailable');
  }

  async function runJob(
    job: Job,
    {id, data}: PgBoss.Job<JobPayload>,
  ): Promise<void> {
    try {
      await job.run(dependencies, data);
    } catch (error) {
      logger.warn(
        {err: error, job: job.name, jobId: id, companyId: data.companyId},
        'Job failed',
      );
      return client.fail(job.name, id);
    }
    return client.complete(job.name, id);
  }

  async function startDueRuns(
    job: Job,
    runs: Set<Promise<void>>,
  ): Promise<void> {
    const {name, options, intervalSeconds, concurrency = 1} = job;
    if (intervalSeconds) {
      // The queue accepts one such job per interval, whichever process sends it.
      await client.send(
        name,
        {},
        {...options, singletonSeconds: intervalSeconds},
      );
    }
    if (runs.size < concurrency) {
      const batchSize = concurrency - runs.size;
      for (const dueJob of await client.fetch<JobPayload>(name, {batchSize})) {
        const run: Promise<void> = runJob(job, dueJob)
          .catch(logQueueError)
          .finally(() => runs.delete(run));
        runs.add(run);
      }
    }
  }

  async function pollQueue(job: Job, runs: Set<Promise<void>>): Promise<void> {
    const intervalMs = job.intervalSeconds
      ? PERIODIC_POLL_INTERVAL_MS
      : POLL_INTERVAL_MS;
    while (!isStopped) {
      await startDueRuns(job, runs).catch(logQueueError);
      await Promise.race([
        ...runs,
        waitForDelay(intervalMs, undefined, {ref: false}),
      ]);
    }
  }

  client.on('error', logQueueError);
  await client.start();
  queues.forEach(({job, runs}) => void pollQueue(job, runs));

  return async () => {
    isStopped = true;
    await client.stop();
    await Promise.race([
      Promise.all(queues.flatMap(({runs}) => [...runs])),
      waitForDelay(GRACE_PERIOD_MS, undefined, {ref: false}),
    ]);
  };
}
