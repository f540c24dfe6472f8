import type PgBoss from 'pg-boss';
import type {ServerDependencies} from '../context.ts';

/** A payload outlives its job by a week, so it holds ids and never a recipient's data. */
export interface JobPayload {
  /** Added to the job's log lines. */
  companyId?: string;
}

/** Background work. A job runs at least once, so `run` must be idempotent. List each job in `app/jobs.ts`. */
export interface Job<Payload extends JobPayload = JobPayload> {
  name: string;
  /** A rejection is retried as `options` allow. */
  run(dependencies: ServerDependencies, payload: Payload): Promise<void>;
  /** Makes the job periodic: one process runs it in each interval, with an empty payload. At most 12 hours. */
  intervalSeconds?: number;
  /** Drops a new run while another of the same company waits to start. */
  isCoalesced?: boolean;
  /** The number of simultaneous runs in one process. The default is 1. */
  concurrency?: number;
  /** By default a job is retried twice, and a run whose process died counts as failed after 15 minutes. */
  options?: PgBoss.RetryOptions & {expireInSeconds?: number};
}
