import {once} from 'node:events';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import type pg from 'pg';
import type {ServerDependencies} from '../../platform/context.ts';
import {
  CHANGE_CHANNEL,
  type CompanyChange,
} from '../../platform/db/createChangePublisher.ts';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface ChangeListener {
  onChange: (change: CompanyChange) => void;
  onListen: () => void;
  /** Called when listening resumes after a failure; changes made in between were missed. */
  onResume: () => void;
}

/** Calls `onTimeout` when a probe is unanswered at the time of the next. Returns a function that stops it. */
function startProbing(
  client: pg.PoolClient,
  onTimeout: () => void,
): () => void {
  let isProbePending = false;
  const timer = setInterval(() => {
    if (isProbePending) {
      onTimeout();
      return;
    }
    isProbePending = true;
    client.query('SELECT 1', () => (isProbePending = false));
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Holds one connection in LISTEN, and replaces it after a failure, until `signal` aborts. */
export async function listenForChanges(
  {pool, logger}: ServerDependencies,
  {onChange, onListen, onResume}: ChangeListener,
  signal: AbortSignal,
): Promise<void> {
  async function listenUntilFailure(isResuming: boolean): Promise<void> {
    const client = await pool.connect();
    // A failover can leave every connection open and silent. Otherwise each would fail a request of its own.
    const stopProbing = startProbing(client, () => pool.destroyConnections());
    try {
      client.on(
        'notification',
        ({payload}) =>
          payload && onChange(JSON.parse(payload) as CompanyChange),
      );
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      if (isResuming) {
        onResume();
      }
      onListen();
      await once(client, 'end', {signal});
    } finally {
      stopProbing();
      client.release(true);
    }
  }

  for (let attempt = 0; !signal.aborted; attempt++) {
    try {
      await listenUntilFailure(attempt > 0);
    } catch (error) {
      if (!signal.aborted) {
        logger.warn({err: error}, 'LISTEN connection failed');
        await waitForDelay(RECONNECT_DELAY_MS);
      }
    }
  }
}
