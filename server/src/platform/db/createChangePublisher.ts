import type {ChangeMessage} from '@tramo/domain';
import type pg from 'pg';
import type {Logger} from 'pino';
import {executeStatement} from './query.ts';

export const CHANGE_CHANNEL = 'tramo_changes';

const BATCH_WINDOW_MS = 50;

export interface CompanyChange {
  companyId: string;
  message: ChangeMessage;
}

/** Announces committed changes to every server process. */
export interface ChangePublisher {
  publishChange(change: CompanyChange): void;
  /** Sends the waiting changes now. */
  flushChanges(): Promise<void>;
}

/** A burst of equal changes, such as scans, becomes one NOTIFY, and no response waits for it. */
export function createChangePublisher(
  pool: pg.Pool,
  logger: Logger,
): ChangePublisher {
  const waitingPayloads = new Set<string>();

  async function flushChanges(): Promise<void> {
    const payloads = [...waitingPayloads];
    waitingPayloads.clear();
    if (payloads.length === 0) {
      return;
    }
    try {
      await executeStatement(
        pool,
        'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
        [CHANGE_CHANNEL, payloads],
      );
    } catch (error) {
      logger.warn({err: error}, 'Change notification failed');
    }
  }

  return {
    flushChanges,
    publishChange(change) {
      if (waitingPayloads.size === 0) {
        setTimeout(() => void flushChanges(), BATCH_WINDOW_MS);
      }
      waitingPayloads.add(JSON.stringify(change));
    },
  };
}
