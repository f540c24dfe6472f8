import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Longer than a proxy's usual 60 s, so that the client's side closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function startListening(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
