import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function startListening(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
