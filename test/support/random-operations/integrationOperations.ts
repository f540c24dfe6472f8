import {shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {createApiKey, createWebhook} from '../builders.ts';

async function changeShipmentWithKey({company, pickShipment, pickElement}) {
  const shipment = await pickShipment();
  if (!shipment) {
    return;
  }
  const apiKey = await createApiKey(company);
  const [endpoint, body] = pickElement([
    [shipmentEndpoints.update, {weightLb: 7}],
    [shipmentEndpoints.update, {boxCount: 3}],
    [shipmentEndpoints.cancel, {reason: 'withdrawn'}],
  ]);

  const {status} = await apiKey.send(endpoint, {params: shipment, body});

  expect(status).toBeOneOf(shipment.route ? [404, 409] : [200, 403, 404, 409]);
}

export const operations = [
  {runOperation: changeShipmentWithKey, weight: 1},
  {runOperation: ({company}) => createWebhook(company), weight: 1},
];
