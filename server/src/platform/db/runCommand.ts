import {
  DomainError,
  type ChangeMessage,
  type NewShipmentEvent,
} from '@tramo/domain';
import type {CommandContext, RequestContext} from '../context.ts';
import {enqueueCommand} from './enqueueCommand.ts';
import {
  findStoredResult,
  insertIdempotencyKey,
} from './idempotencyKeyQueries.ts';
import {runTransaction} from './runTransaction.ts';

type Command<Result> = (context: CommandContext) => Promise<Result>;

/**
 * Runs `command` in one transaction under the company's advisory lock, so that it sees no concurrent
 * change. Keep slow work, such as parsing, geocoding and hashing, outside.
 */
export async function runCommand<Result>(
  context: RequestContext,
  command: Command<Result>,
): Promise<Result> {
  const changes: ChangeMessage[] = [];
  const {companyId, dependencies} = context;
  const result = await enqueueCommand(companyId, () =>
    runTransaction(
      dependencies.pool,
      async db => {
        const events: {shipmentIds: string[]; event: NewShipmentEvent}[] = [];
        const commandResult = await runIdempotently(
          {
            ...context,
            db,
            publishChange: change => changes.push(change),
            publishEvent: (shipmentIds, event) =>
              events.push({shipmentIds, event}),
          },
          command,
        );
        for (const {shipmentIds, event} of events) {
          await dependencies.enqueueWebhooks(
            {...context, db},
            shipmentIds,
            event,
          );
        }
        return commandResult;
      },
      companyId,
    ),
  );
  changes.forEach(message =>
    dependencies.changePublisher.publishChange({companyId, message}),
  );
  return result;
}

/** Stores the result in the command's own transaction, so that a key exists only for a committed command. */
async function runIdempotently<Result>(
  context: CommandContext,
  command: Command<Result>,
): Promise<Result> {
  const {idempotencyKey} = context;
  if (!idempotencyKey) {
    return command(context);
  }

  const {key, requestHash} = idempotencyKey;
  const stored = await findStoredResult<Result>(context, key);
  if (stored && stored.requestHash !== requestHash) {
    throw new DomainError(
      'idempotency_conflict',
      `Idempotency-Key=${key} was already used for a different request`,
    );
  }
  if (stored?.isErased) {
    throw new DomainError(
      'recipient_erased',
      `The command of Idempotency-Key=${key} ran, and its response has been erased`,
    );
  }
  if (stored) {
    return stored.result;
  }

  const result = await command(context);
  await insertIdempotencyKey(context, idempotencyKey, result);
  return result;
}
