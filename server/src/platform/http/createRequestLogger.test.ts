import {once} from 'node:events';
import http from 'node:http';
import express from 'express';
import {expect, onTestFinished, test} from 'vitest';
import {createLogger} from '../createLogger.ts';
import {createRequestLogger} from './createRequestLogger.ts';
import {startListening} from './startListening.ts';

async function startUnfinishedRequest(requestTimeout) {
  const statuses = [];
  const logger = createLogger('info', {
    write: line => statuses.push(JSON.parse(line).res.statusCode),
  });
  const server = http.createServer(
    {requestTimeout, connectionsCheckingInterval: 50},
    express().use(createRequestLogger(logger), express.raw({type: () => true})),
  );
  const port = await startListening(server, '127.0.0.1', 0);
  onTestFinished(() => void server.close());
  const request = http.request({host: '127.0.0.1', port, method: 'POST'});
  request.on('error', () => undefined).write('{');
  await once(server, 'request');
  return {request, statuses};
}

test('logs a request that times out as 408', async () => {
  const {statuses} = await startUnfinishedRequest(1000);

  await expect.poll(() => statuses).toEqual([408]);
});

test('logs a request whose client leaves as 499', async () => {
  const {request, statuses} = await startUnfinishedRequest(60_000);

  request.destroy();

  await expect.poll(() => statuses).toEqual([499]);
});
