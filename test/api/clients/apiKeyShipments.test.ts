import {
  getMediaId,
  mediaEndpoints,
  proofEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createApiKey,
  createClient,
  createDispatchedStop,
  createDraftRoute,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  createZone,
  deliverWithPhoto,
  editShipment,
  eraseRecipients,
  getShipment,
  listItems,
} from '../../support/builders.ts';
import {getTomorrow} from '../../support/builders/estimates.ts';

const ORDER = {recipientName: 'Rita', addressText: '254 Calle Luna'};
const RETRY_HEADERS = {'Idempotency-Key': 'request-1'};

const test = apiTest.extend('apiKey', ({company}) => createApiKey(company));

describe('creating a shipment', () => {
  test("it belongs to the key's client, and its history names the key", async ({
    company,
    apiKey,
  }) => {
    const shipment = await apiKey.request(shipmentEndpoints.create, {
      body: ORDER,
    });

    expect(await getShipment(company, shipment)).toMatchObject({
      clientId: company.client.id,
      events: [{type: 'manifested', userId: apiKey.id, userName: 'Web shop'}],
    });
  });

  test('the office must still name the client', async ({company}) => {
    const {body} = await company.dispatcher.send(shipmentEndpoints.create, {
      body: ORDER,
    });

    expect(body.error).toMatchObject({
      code: 'invalid_request',
      details: {fields: ['clientId']},
    });
  });

  test('a retry creates it once', async ({company, apiKey}) => {
    const request = {body: ORDER, headers: RETRY_HEADERS};

    await apiKey.request(shipmentEndpoints.create, request);
    await apiKey.request(shipmentEndpoints.create, request);

    expect(await listItems(company, shipmentEndpoints.list)).toHaveLength(1);
  });

  test('a retry does not return an erased recipient', async ({
    company,
    apiKey,
  }) => {
    const request = {body: ORDER, headers: RETRY_HEADERS};
    const shipment = await apiKey.request(shipmentEndpoints.create, request);
    await eraseRecipients(company, await cancelShipment(company, shipment));

    const {body} = await apiKey.send(shipmentEndpoints.create, request);

    expect(body.error.code).toBe('recipient_erased');
  });

  test("a conflict with another client's code does not name that client", async ({
    company,
    apiKey,
  }) => {
    const otherClient = await createClient(company);
    await createShipment(company, {
      clientId: otherClient.id,
      trackingCode: 'A-1',
    });

    const {body} = await apiKey.send(shipmentEndpoints.create, {
      body: {...ORDER, trackingCode: 'A-1'},
    });

    expect(body.error.code).toBe('code_in_use');
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${otherClient.name}|${otherClient.id}`),
    );
  });
});

describe.for([
  ['zoneId', createZone, 'forbidden'],
  ['clientId', createClient, 'not_found'],
])('a key cannot choose %s', ([field, createRecord, creationErrorCode]) => {
  test('of a new shipment', async ({company, apiKey}) => {
    const {id} = await createRecord(company);

    const {body} = await apiKey.send(shipmentEndpoints.create, {
      body: {...ORDER, [field]: id},
    });

    expect(body.error).toMatchObject({
      code: creationErrorCode,
      details: {fields: [field]},
    });
  });

  test('in an edit', async ({company, apiKey}) => {
    const {id} = await createRecord(company);

    const {body} = await apiKey.send(shipmentEndpoints.update, {
      params: await createShipment(company),
      body: {[field]: id},
    });

    expect(body.error).toMatchObject({
      code: 'forbidden',
      details: {fields: [field]},
    });
  });
});

describe.for([
  ['edit', shipmentEndpoints.update, {notes: 'Ring'}, {notes: 'Ring'}],
  [
    'cancel',
    shipmentEndpoints.cancel,
    {reason: 'withdrawn'},
    {state: 'canceled'},
  ],
])('%s', ([, endpoint, body, expected]) => {
  test('applies to a shipment in the warehouse', async ({company, apiKey}) => {
    const params = await createReceivedShipment(company);

    expect(await apiKey.request(endpoint, {params, body})).toMatchObject(
      expected,
    );
  });

  test.for([
    [
      'on a draft route',
      async company => (await createDraftRoute(company)).stops[0],
    ],
    ['out', createDispatchedStop],
    ['back after a failed visit', createReturnedStop],
    [
      'rescheduled after its dispatch',
      async company => {
        const stop = await createDispatchedStop(company, {type: 'pickup'});
        const serviceDate = getTomorrow(company);
        await editShipment(company, stop.shipment, {serviceDate});
        return stop;
      },
    ],
  ])(
    'is refused for a shipment that is %s',
    async ([, createStop], {company, apiKey}) => {
      const {shipment} = await createStop(company);

      const response = await apiKey.send(endpoint, {params: shipment, body});

      expect(response.body.error.code).toBe('invalid_shipment_state');
    },
  );
});

test('a key cannot declare a shipment lost', async ({company, apiKey}) => {
  const {status} = await apiKey.send(shipmentEndpoints.cancel, {
    params: await createReceivedShipment(company),
    body: {reason: 'lost'},
  });

  expect(status).toBe(403);
});

test('a key cannot remove a box that the warehouse received', async ({
  company,
  apiKey,
}) => {
  const {status} = await apiKey.send(shipmentEndpoints.update, {
    params: await createReceivedShipment(company, {boxCount: 2}),
    body: {boxCount: 1, removeReceivedBoxes: true},
  });

  expect(status).toBe(403);
});

describe('reading', () => {
  test.for([shipmentEndpoints.list, proofEndpoints.list])(
    "$path has only the records of the key's client",
    async (endpoint, {company, apiKey}) => {
      await deliverWithPhoto(company);
      const otherKey = await createApiKey(company, await createClient(company));
      const query = {clientId: company.client.id};

      expect((await apiKey.request(endpoint)).items).toHaveLength(1);
      expect((await otherKey.request(endpoint, {query})).items).toEqual([]);
    },
  );

  test("a search for another client's code finds nothing", async ({
    company,
    apiKey,
  }) => {
    const {id: clientId} = await createClient(company);
    const {trackingCode} = await createShipment(company, {clientId});

    const {items} = await apiKey.request(shipmentEndpoints.list, {
      query: {search: trackingCode},
    });

    expect(items).toEqual([]);
  });

  test("only the client's own key reads a proof's photo", async ({
    company,
    apiKey,
  }) => {
    const {proof} = await deliverWithPhoto(company);
    const otherKey = await createApiKey(company, await createClient(company));
    const params = {id: getMediaId(proof.photoUrl)};

    expect((await apiKey.send(mediaEndpoints.get, {params})).status).toBe(200);
    expect((await otherKey.send(mediaEndpoints.get, {params})).status).toBe(
      404,
    );
  });
});
