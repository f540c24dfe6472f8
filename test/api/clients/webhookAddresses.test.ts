import {webhookEndpoints} from '@tramo/domain';
import {postWebhook} from '@tramo/server/clients/webhooks/postWebhook.ts';
import {expect, vi} from 'vitest';
import {RECEIVER_HOST} from '../../../dev/server/startWebhookReceiver.ts';
import {test} from '../../support/apiTest.ts';
import {startReceiver} from '../../support/webhooks.ts';

// Every name resolves through an injected resolver, and every address is that of the test's own receiver.

const LISTED = {webhookAllowedHosts: [RECEIVER_HOST]};

function postEmptyEvent(url, dependencies, signal) {
  return postWebhook(dependencies, {url, headers: {}, body: '{}'}, signal);
}

async function startMonitoredReceiver() {
  const receiver = await startReceiver();
  const onConnection = vi.fn();
  receiver.httpServer.on('connection', onConnection);
  return {...receiver, port: new URL(receiver.url).port, onConnection};
}

test.for([
  'shop.test/hooks',
  'http://shop.test/hooks',
  'https://user:password@shop.test/hooks',
  `ftp://${RECEIVER_HOST}/hooks`,
])('a webhook to %s is refused', async (url, {company}) => {
  const {body} = await company.admin.send(webhookEndpoints.create, {
    body: {clientId: company.client.id, url},
  });

  expect(body.error).toMatchObject({
    code: 'webhook_url_not_allowed',
    details: {fields: ['url']},
  });
});

test('a name that resolves to a private address gets no connection', async () => {
  const {port, onConnection} = await startMonitoredReceiver();
  const resolveHost = vi.fn().mockResolvedValue([RECEIVER_HOST]);

  const {failure} = await postEmptyEvent(`https://shop.test:${port}`, {
    ...LISTED,
    resolveHost,
  });

  expect(resolveHost).toHaveBeenCalledExactlyOnceWith('shop.test');
  expect(failure).toBe('address_not_allowed');
  expect(onConnection).not.toHaveBeenCalled();
});

test('a name without an address fails to connect', async () => {
  const resolveHost = vi.fn().mockResolvedValue([]);

  const {failure} = await postEmptyEvent('https://shop.test', {
    ...LISTED,
    resolveHost,
  });

  expect(failure).toBe('connection_failed');
});

test.for(['http', 'https'])(
  'an address that is not listed gets no %s connection',
  async scheme => {
    const {port, onConnection} = await startMonitoredReceiver();

    const {failure} = await postEmptyEvent(
      `${scheme}://${RECEIVER_HOST}:${port}`,
      {
        webhookAllowedHosts: [],
      },
    );

    expect(failure).toBe('address_not_allowed');
    expect(onConnection).not.toHaveBeenCalled();
  },
);

test('a host can be listed with its port', async () => {
  const {url} = await startReceiver();

  const result = await postEmptyEvent(url, {
    webhookAllowedHosts: [new URL(url).host],
  });

  expect(result).toEqual({responseStatus: 200, failure: null});
});

test('a redirect is not followed', async () => {
  const {url, requests} = await startReceiver(response =>
    response.writeHead(307, {Location: '/moved'}).end(),
  );

  const result = await postEmptyEvent(url, LISTED);

  expect(result).toEqual({responseStatus: 307, failure: 'redirect'});
  expect(requests).toHaveLength(1);
});

test('a receiver that does not respond times out', async () => {
  const {url} = await startReceiver(() => undefined);

  const {failure} = await postEmptyEvent(url, LISTED, AbortSignal.timeout(50));

  expect(failure).toBe('timeout');
});

test('a receiver that switches protocols ends the attempt', async () => {
  const {url} = await startReceiver(response =>
    response
      .writeHead(101, {Connection: 'upgrade', Upgrade: 'websocket'})
      .end(),
  );

  expect((await postEmptyEvent(url, LISTED)).failure).toBe('connection_failed');
});
