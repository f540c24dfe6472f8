/** Rejects with `timeoutError` when `promise` is still pending after `timeoutMs`. It cancels nothing. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
