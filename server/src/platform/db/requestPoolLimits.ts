/** Times are in milliseconds. A request that exceeds one gets 503. */
export const REQUEST_POOL_LIMITS = {
  max: 16,
  // A new connection must load its catalog and prepare every statement again.
  idleTimeoutMillis: 600_000,
  connectionTimeoutMillis: 10_000,
  statement_timeout: 30_000,
  // pg's own timer, for a database that has stopped answering.
  query_timeout: 35_000,
  lock_timeout: 10_000,
  idle_in_transaction_session_timeout: 30_000,
};
