export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_TIMEOUT_MS = 10 * 60 * 1000;
/** 40 kbit/s, a weak 2G connection. */
const SLOW_BYTES_PER_MS = 5;

interface Transfer {
  /** Equal for all attempts of one transfer. */
  key: string;
  byteCount: number;
}

type TransferRunner = <Result>(
  transfer: Transfer,
  sendRequest: (timeoutMs: number) => Promise<Result>,
) => Promise<Result>;

/**
 * Gives a file transfer a timeout that grows with its size, and doubles after each attempt that timed out.
 * Progress events cannot show a stall: Android reports the bytes that it buffered, not those that arrived.
 */
export function createTransferRunner(): TransferRunner {
  const nextTimeoutsByKey = new Map<string, number>();

  return async ({key, byteCount}, sendRequest) => {
    const firstTimeoutMs = Math.max(
      REQUEST_TIMEOUT_MS,
      Math.ceil(byteCount / SLOW_BYTES_PER_MS),
    );
    const timeoutMs = Math.min(
      nextTimeoutsByKey.get(key) ?? firstTimeoutMs,
      MAX_TIMEOUT_MS,
    );
    const startedAt = Date.now();
    try {
      const result = await sendRequest(timeoutMs);
      nextTimeoutsByKey.delete(key);
      return result;
    } catch (error) {
      // Android reports this timeout like any other network error.
      if (Date.now() - startedAt >= timeoutMs) {
        nextTimeoutsByKey.set(key, timeoutMs * 2);
      }
      throw error;
    }
  };
}
