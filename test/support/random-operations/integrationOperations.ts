import {
  apiKeyEndpoints,
  shipmentEndpoints,
  webhookEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {
  createApiKey,
  createWebhook,
  enqueueTestDelivery,
  revokeApiKey,
} from '../builders.ts';

async function changeShipmentWithKey({company, pickShipment, pickElement}) {
  const shipment = await pickShipment();
  const apiKey = await createApiKey(company);
  const [endpoint, body] = pickElement([
    [shipmentEndpoints.update, {weightLb: 7}],
    [shipmentEndpoints.update, {boxCount: 3}],
    [shipmentEndpoints.cancel, {reason: 'withdrawn'}],
  ]);

  const {status} = await apiKey.send(endpoint, {params: shipment, body});

  expect(status).toBeOneOf(shipment.route ? [404, 409] : [200, 403, 404, 409]);
  await revokeApiKey(company, apiKey);
}

async function changeWebhook({company, getRandom, pickItem, sendCommand}) {
  const webhook =
    (await pickItem(webhookEndpoints.list)) ?? (await createWebhook(company));
  await (getRandom() < 0.2
    ? sendCommand(webhookEndpoints.delete, webhook)
    : sendCommand(
        webhookEndpoints.resendDelivery,
        await enqueueTestDelivery(company, webhook),
      ));
}

export const operations = [
  {
    runOperation: changeShipmentWithKey,
    weight: 1,
    endpoints: [apiKeyEndpoints.create, apiKeyEndpoints.revoke],
  },
  {
    runOperation: changeWebhook,
    weight: 2,
    endpoints: [
      webhookEndpoints.create,
      webhookEndpoints.sendTest,
      webhookEndpoints.resendDelivery,
      webhookEndpoints.delete,
    ],
  },
];
