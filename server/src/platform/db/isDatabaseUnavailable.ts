/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout); a lock or idle timeout; a read-only database; socket and DNS errors. */
const UNAVAILABLE_CODE =
  /^(08|53|57|55P03|25P03|25006|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_)/;

/** pg reports a lost connection, an exhausted pool and its own query timeout without a code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|Query read timeout)/;

/** Returns true for a failure that is independent of the request, so that a retry can succeed. */
export function isDatabaseUnavailable({
  code = '',
  message,
}: Error & {code?: string}): boolean {
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}
