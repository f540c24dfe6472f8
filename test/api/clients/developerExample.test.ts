import {spawn} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {expect, onTestFinished} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createApiKey,
  createDispatchedStop,
  createWebhook,
  getShipment,
} from '../../support/builders.ts';
import {sendDueDeliveries} from '../../support/webhooks.ts';

const [ORDER_EXAMPLE, RECEIVER_EXAMPLE] = Array.from(
  readFileSync('docs/client-api.md', 'utf8').matchAll(/```js\n(.+?)```/gs),
  ([, source]) => source,
);

/** Runs `source` in its own process, and returns a function that reads its next line of output. */
function startExample(source, env) {
  const child = spawn(
    process.execPath,
    ['--input-type=module', '--eval', source],
    {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => child.kill());
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  return async () => (await lines.next()).value;
}

test('the first example creates a shipment and prints its link', async ({
  server,
  company,
}) => {
  const {key} = await createApiKey(company);

  const readLine = startExample(ORDER_EXAMPLE, {
    TRAMO_URL: server.url,
    TRAMO_API_KEY: key,
  });

  const [id, trackingUrl] = (await readLine()).split(' ');
  expect(await getShipment(company, {id})).toMatchObject({
    trackingCode: 'WEB-1042',
    trackingUrl,
  });
});

test("the second example verifies an event and prints the customer's message", async ({
  server,
  company,
}) => {
  const {id, secret} = await createWebhook(company);
  const readLine = startExample(RECEIVER_EXAMPLE, {
    TRAMO_WEBHOOK_SECRET: secret,
    PORT: '0',
  });
  // The example needs the secret before it has a port.
  await server.dependencies.pool.query(
    'UPDATE webhooks SET url = $2 WHERE id = $1',
    [id, await readLine()],
  );
  const stop = await createDispatchedStop(company, {trackingCode: 'WEB-1042'});

  await sendDueDeliveries(server, company);

  const {trackingUrl} = await getShipment(company, stop.shipment);
  expect(await readLine()).toBe(`Order WEB-1042 is on its way: ${trackingUrl}`);
});
