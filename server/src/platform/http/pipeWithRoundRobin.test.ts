import {PassThrough, Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {pipeWithRoundRobin} from './pipeWithRoundRobin.ts';

const CHUNKS = ['a', 'b', 'c'].map(letter => Buffer.alloc(65_536, letter));

function startPipe() {
  const destination = new PassThrough();
  pipeWithRoundRobin(Readable.from(CHUNKS), destination);
  return destination;
}

test('delivers every chunk in order', async () => {
  const bytes = await buffer(startPipe());

  expect(bytes.equals(Buffer.concat(CHUNKS))).toBe(true);
});

test('advances ten pipes by at most one chunk per iteration of the event loop', async () => {
  let chunkCount = 0;
  for (let index = 0; index < 10; index++) {
    startPipe().on('data', () => chunkCount++);
  }

  await setImmediate();
  await setImmediate();

  expect(chunkCount).toBeLessThanOrEqual(2);
});
