import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Leaves out every other property, because PostgreSQL's `detail` and `where` quote row values. */
export function serializeError({
  name,
  code,
  stack,
}: Error & {code?: string}): object {
  return {name, code, stack};
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
