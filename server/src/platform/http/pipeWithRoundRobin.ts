import type {Readable, Writable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';

const runSerially = pLimit(1);

/**
 * Pipes `source` so that all such pipes together advance by one chunk per iteration of the event loop.
 * Otherwise every step of another request would wait for a chunk of each upload in progress.
 */
export function pipeWithRoundRobin(
  source: Readable,
  destination: Writable,
): void {
  source.on('data', () => {
    if (!destination.writableCorked) {
      destination.cork();
      void runSerially(async () => {
        await setImmediate();
        destination.uncork();
      });
    }
  });
  source.pipe(destination);
}
