import type {Server} from 'node:http';
import {promisify} from 'node:util';

const IDLE_CHECK_INTERVAL_MS = 50;
const GRACE_PERIOD_MS = 8000;

/** Stops accepting connections, and gives the requests in flight a grace period to finish. */
export async function closeGracefully(server: Server): Promise<void> {
  // A keep-alive connection stays open after its last response, which would delay the close.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const graceTimer = setTimeout(
    () => server.closeAllConnections(),
    GRACE_PERIOD_MS,
  );
  try {
    await promisify(server.close.bind(server))();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  }
}
