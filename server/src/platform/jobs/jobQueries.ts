import type pg from 'pg';
import PgBoss from 'pg-boss';
import {queryRows, type Database} from '../db/query.ts';
import {runTransaction} from '../db/runTransaction.ts';
import type {Job, JobPayload} from './job.ts';

/** Returns a pg-boss client whose statements run on `db`. It opens no connection of its own. */
export function createJobClient(
  db: Database,
  options: PgBoss.MaintenanceOptions = {supervise: false},
): PgBoss {
  return new PgBoss({
    db: {executeSql: (text, values) => db.query(text, values)},
    schedule: false,
    ...options,
  });
}

/** Creates or upgrades the `pgboss` schema, and adds a queue for each new job. */
export async function createJobQueues(
  pool: pg.Pool,
  jobs: Job[],
): Promise<void> {
  await createJobClient(pool).start();
  // Without the lock, two processes that create the same queue deadlock.
  await runTransaction(
    pool,
    async db => {
      for (const {name, isCoalesced} of jobs) {
        await createJobClient(db).createQueue(name, {
          name,
          policy: isCoalesced ? 'short' : 'standard',
        });
      }
    },
    'job-queues',
  );
}

/** Enqueues one run per payload. With a command's `db`, the runs exist only if the command commits. */
export async function enqueueJobs<Payload extends JobPayload>(
  db: Database,
  {name, options}: Job<Payload>,
  payloads: Payload[],
  delaySeconds = 0,
): Promise<void> {
  await createJobClient(db).insert(
    payloads.map(data => ({
      ...options,
      name,
      data,
      // Only the queue of a coalesced job compares it.
      singletonKey: data.companyId,
      startAfter: `${delaySeconds} seconds`,
    })),
  );
}

/** Counts the unfinished jobs, and those that failed for the last time in the past 12 hours. */
export function countJobs(
  db: Database,
): Promise<{name: string; state: string; jobCount: number}[]> {
  return queryRows(
    db,
    `SELECT queue.name, states.state, count(job.id) AS job_count
     FROM pgboss.queue
     CROSS JOIN unnest('{created,retry,active,failed}'::pgboss.job_state[]) AS states (state)
     LEFT JOIN pgboss.job ON job.name = queue.name AND job.state = states.state
     GROUP BY queue.name, states.state`,
    [],
  );
}
