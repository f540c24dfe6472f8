import {z} from 'zod';
import type {TcpAddress} from '@/shared/device/tcp';

const RAW_PRINTING_PORT = 9100;
const MAX_PORT = 65_535;

/** Returns null unless `text` is an IPv4 address or a host name, with an optional `:port`. */
export function parsePrinterAddress(text: string): TcpAddress | null {
  const [, host = '', portText] = /^([^:]+)(?::(\d+))?$/.exec(text) ?? [];
  const port = Number(portText ?? RAW_PRINTING_PORT);
  const hostSchema = /[a-z]/i.test(host) ? z.hostname() : z.ipv4();
  return hostSchema.safeParse(host).success && port >= 1 && port <= MAX_PORT
    ? {host, port}
    : null;
}
