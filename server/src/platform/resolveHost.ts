import {resolve4, resolve6} from 'node:dns/promises';

/**
 * Returns a host's addresses, or none when it cannot be resolved. It avoids `dns.lookup`, which runs on a few
 * shared threads, so that one slow name server would delay every other lookup.
 */
export async function resolveHost(hostname: string): Promise<string[]> {
  const results = await Promise.allSettled([
    resolve4(hostname),
    resolve6(hostname),
  ]);
  return results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
}
