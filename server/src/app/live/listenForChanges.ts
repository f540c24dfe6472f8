import {once} from 'node:events';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import type {ServerDependencies} from '../../platform/context.ts';
import {
  CHANGE_CHANNEL,
  type CompanyChange,
} from '../../platform/db/createChangePublisher.ts';

const RECONNECT_DELAY_MS = 500;

interface ChangeListener {
  onChange: (change: CompanyChange) => void;
  /** Called when listening resumes after a failure; changes made in between were missed. */
  onResume: () => void;
}

/** Holds one connection in LISTEN, and replaces it after a failure, until `signal` aborts. */
export async function listenForChanges(
  {pool, logger}: ServerDependencies,
  {onChange, onResume}: ChangeListener,
  signal: AbortSignal,
): Promise<void> {
  async function listenUntilFailure(isResuming: boolean): Promise<void> {
    const client = await pool.connect();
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
      await once(client, 'end', {signal});
    } finally {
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
