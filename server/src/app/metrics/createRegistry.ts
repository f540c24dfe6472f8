import type pg from 'pg';
import {collectDefaultMetrics, Gauge, Registry} from 'prom-client';
import type {ServerDependencies} from '../../platform/context.ts';
import {countJobs} from '../../platform/jobs/jobQueries.ts';

/** `metricsPool` counts the jobs, so that a scrape does not wait for the request pool that it measures. */
export function createRegistry(
  {pool, workerPool, requestHistogram, logger}: ServerDependencies,
  metricsPool: pg.Pool,
): Registry {
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  registry.registerMetric(requestHistogram);

  new Gauge({
    name: 'tramo_db_connections',
    help: 'Open connections of the database pool',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({state: 'busy'}, pool.totalCount - pool.idleCount);
      this.set({state: 'idle'}, pool.idleCount);
    },
  });

  new Gauge({
    name: 'tramo_db_waiting_requests',
    help: 'Requests that wait for a database connection',
    registers: [registry],
    collect() {
      this.set(pool.waitingCount);
    },
  });

  new Gauge({
    name: 'tramo_worker_waiting_tasks',
    help: 'Tasks that wait for a worker thread',
    labelNames: ['queue'],
    registers: [registry],
    collect() {
      for (const [queue, size] of Object.entries(workerPool.getQueueSizes())) {
        this.set({queue}, size);
      }
    },
  });

  new Gauge({
    name: 'tramo_jobs',
    help: 'Background jobs of all processes; absent while the database is unreachable',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      this.reset();
      try {
        for (const {name, state, jobCount} of await countJobs(metricsPool)) {
          this.set({queue: name, state}, jobCount);
        }
      } catch (error) {
        logger.warn({err: error}, 'Counting jobs failed');
      }
    },
  });

  return registry;
}
