import type {ChangeMessage} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {executeStatement} from '../db/query.ts';

const CHANGE_CHANNEL = 'tramo_changes';

/** Announces committed changes to every server process. A failure is logged, because the command has succeeded. */
export async function notifyChanges(
  {companyId, dependencies: {pool, logger}}: RequestContext,
  messages: ChangeMessage[],
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const payloads = messages.map(message =>
    JSON.stringify({companyId, message}),
  );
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
