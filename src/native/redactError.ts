const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/**
 * Returns an error with only the name and the stack frames of `value`.
 * A message or a property can quote a recipient's name, address or phone number.
 */
export function redactError(value: unknown): Error {
  if (!(value instanceof Error)) {
    return new Error(`A value of type ${typeof value} was thrown`);
  }
  const frames = (value.stack ?? '')
    .replace(value.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const redactedError = new Error(value.name);
  redactedError.stack = [value.name, ...frames].join('\n');
  return redactedError;
}
