import {
  activityEndpoints,
  proofEndpoints,
  publicPageEndpoints,
  shipmentEndpoints,
  webhookEndpoints,
} from '@tramo/domain';
import {cancelShipment as runCancellation} from '@tramo/server/operations/shipments/cancelShipment.ts';
import {runCommand} from '@tramo/server/platform/db/runCommand.ts';
import {Webhook} from 'standardwebhooks';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createClient,
  createDispatchedRoute,
  createDispatchedStop,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  handOverShipments,
  listDeliveries,
  listItems,
  recordPickup,
  recordProof,
  transferStop,
  voidProof,
} from '../../support/builders.ts';
import {createRequestContext} from '../../support/createRequestContext.ts';
import {connectShop} from '../../support/webhooks.ts';

const test = apiTest.extend('shop', ({server, company}) =>
  connectShop(server, company),
);

function summarizeEvents(events) {
  return events.map(({type, data}) => `${type} ${data.clientStatus}`);
}

test('an event is signed, and has the codes and the link but nothing of the recipient', async ({
  company,
  shop,
}) => {
  const shipment = await createReceivedShipment(company);

  await shop.receiveEvents();

  const [{body, headers}] = shop.receiver.requests;
  const {at} = shipment.events.at(-1);
  expect(new Webhook(shop.webhook.secret).verify(body, headers)).toEqual({
    type: 'shipment.received',
    timestamp: at,
    data: {
      shipmentId: shipment.id,
      shipmentType: 'delivery',
      trackingCode: shipment.trackingCode,
      originalCode: null,
      remainderOfId: null,
      state: 'received',
      clientStatus: 'in_warehouse',
      occurredAt: at,
      trackingUrl: shipment.trackingUrl,
    },
  });
});

test('a delivery and its void arrive in order, each with the status of its time', async ({
  company,
  shop,
}) => {
  const stop = await createDispatchedStop(company);

  await voidProof(company, await recordProof(company.driver, stop));

  expect(summarizeEvents(await shop.receiveEvents())).toEqual([
    'shipment.received in_warehouse',
    'shipment.out on_the_way',
    'shipment.delivered delivered',
    'shipment.proof_voided delayed',
  ]);
});

test('a failed order that is back in the warehouse keeps its failure', async ({
  company,
  shop,
}) => {
  await createReturnedStop(company);

  expect(summarizeEvents(await shop.receiveEvents()).slice(2)).toEqual([
    'shipment.failed attempt_failed',
    'shipment.received attempt_failed',
  ]);
});

test('a proof that replaces another sends shipment.delivered after the void', async ({
  company,
  shop,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);
  await recordProof(target.driver, target.stop);
  const proof = await recordProof(company.driver, stop);

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(summarizeEvents(await shop.receiveEvents()).slice(-2)).toEqual([
    'shipment.proof_voided delivered',
    'shipment.delivered delivered',
  ]);
});

test('a collected pickup sends shipment.picked', async ({company, shop}) => {
  const route = await createDispatchedRoute(company, {type: 'pickup'});

  await recordPickup(company.driver, route.stops[0]);

  expect(summarizeEvents(await shop.receiveEvents()).at(-1)).toBe(
    'shipment.picked picked_up',
  );
});

test('a cancellation sends shipment.canceled', async ({company, shop}) => {
  await cancelShipment(company, await createShipment(company));

  expect(summarizeEvents(await shop.receiveEvents())).toEqual([
    'shipment.canceled canceled',
  ]);
});

test.for([
  ['customer', 'shipment.delivered delivered'],
  ['client', 'shipment.canceled returned_to_sender'],
])(
  'a counter handover to the %s sends %s',
  async ([recipientType, expected], {company, shop}) => {
    await handOverShipments(
      company,
      recipientType,
      await createReceivedShipment(company),
    );

    expect(summarizeEvents(await shop.receiveEvents()).at(-1)).toBe(expected);
  },
);

test("another client's events are not sent", async ({company, shop}) => {
  const otherClient = await createClient(company);

  await createReceivedShipment(company, {clientId: otherClient.id});

  expect(await shop.receiveEvents()).toEqual([]);
});

test('a command that fails to commit enqueues nothing', async ({
  server,
  company,
  shop,
}) => {
  const shipment = await createShipment(company);
  const dependencies = {
    ...server.dependencies,
    async enqueueWebhooks(...parameters) {
      await server.dependencies.enqueueWebhooks(...parameters);
      throw new Error('Rolled back');
    },
  };

  const command = runCommand(
    createRequestContext({dependencies}, company),
    context => runCancellation(context, shipment.id, {reason: 'withdrawn'}),
  );

  await expect(command).rejects.toThrow('Rolled back');
  expect(await listDeliveries(company, shop.webhook)).toEqual([]);
});

test('an attempt has the link that replaced the one of its event', async ({
  company,
  shop,
}) => {
  const {trackingUrl} = await company.admin.request(
    publicPageEndpoints.replaceTrackingLink,
    {
      params: await createReceivedShipment(company),
    },
  );

  expect(await shop.receiveEvents()).toMatchObject([{data: {trackingUrl}}]);
});

test('an attempt has no link once the shipment belongs to another client', async ({
  company,
  shop,
}) => {
  await company.admin.request(shipmentEndpoints.update, {
    params: await createReceivedShipment(company),
    body: {clientId: (await createClient(company)).id},
  });

  expect(await shop.receiveEvents()).toMatchObject([
    {type: 'shipment.received', data: {trackingUrl: null}},
    {type: 'shipment.removed', data: {trackingUrl: null}},
  ]);
});

test('a deleted webhook gets none of its pending deliveries', async ({
  company,
  shop,
}) => {
  await createReceivedShipment(company);

  await company.admin.request(webhookEndpoints.delete, {params: shop.webhook});

  expect(await shop.receiveEvents()).toEqual([]);
});

test.for([webhookEndpoints.list, activityEndpoints.list])(
  '$path shows the URL and not the secret',
  async (endpoint, {company, shop}) => {
    const text = JSON.stringify(await listItems(company, endpoint));

    expect(text).toContain(shop.webhook.url);
    expect(text).not.toContain(shop.webhook.secret);
  },
);
