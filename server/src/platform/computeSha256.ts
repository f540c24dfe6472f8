import {hash} from 'node:crypto';

export function computeSha256(data: string | Uint8Array): string {
  return hash('sha256', data);
}
