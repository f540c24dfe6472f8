import {clientEndpoints, shipmentEndpoints} from '@tramo/domain';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {describe, expect, inject, vi} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createShipment} from '../../support/builders.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {createTestCompany} from '../../support/testCompany.ts';

describe('a malformed request', () => {
  test.for([
    ['weightLb', -1],
    ['boxCount', 'two'],
    ['addressText', 'Calle\0Luna'],
    ['serviceDate', '2027-02-30'],
    ['clientId', 'acme'],
  ])('names the field %s', async ([field, value], {company}) => {
    const body = {
      clientId: company.client.id,
      trackingCode: 'A1',
      addressText: '1 Calle Sol',
      [field]: value,
    };

    const response = await company.dispatcher.send(shipmentEndpoints.create, {
      body,
    });

    expect(response).toMatchObject({
      status: 400,
      body: {error: {code: 'invalid_request', details: {fields: [field]}}},
    });
  });

  test('gets 400 for truncated JSON', async ({server}) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      body: '{"email":',
    });

    expect(response.status).toBe(400);
  });

  test('gets 400 for invalid percent-encoding in the path', async ({
    server,
  }) => {
    expect((await fetch(`${server.url}/shipments/%E0%A4%A`)).status).toBe(400);
  });
});

describe('Idempotency-Key', () => {
  function sendNewClient({admin}, name) {
    return admin.send(clientEndpoints.create, {
      body: {name},
      headers: {'Idempotency-Key': 'key-1'},
    });
  }

  test('runs concurrent repeats of a command once', async ({company}) => {
    const responses = await Promise.all([
      sendNewClient(company, 'Globex'),
      sendNewClient(company, 'Globex'),
    ]);

    expect(responses[1]).toMatchObject({status: 201, body: responses[0].body});
  });

  test('is refused with another body', async ({company}) => {
    await sendNewClient(company, 'Globex');

    expect(await sendNewClient(company, 'Initech')).toMatchObject({
      status: 409,
      body: {error: {code: 'idempotency_conflict'}},
    });
  });
});

test('the log holds neither tokens nor recipient data', async () => {
  let log = '';
  const server = await startRealServer({
    databaseUrl: inject('databaseUrl'),
    logger: createLogger('info', {write: line => (log += line)}),
  });
  const company = await createTestCompany(server);

  await createShipment(company, {recipientName: 'Confidencia'});
  await company.dispatcher.request(shipmentEndpoints.list, {
    query: {search: 'Confidencia'},
  });
  await server.stopServer();

  expect(log).toContain('"path":"/shipments"');
  expect(log).not.toContain('Confidencia');
  expect(log).not.toContain(company.dispatcher.session.accessToken);
});

test('an unexpected error reveals neither its message nor its stack', async ({
  onTestFinished,
}) => {
  const server = await startRealServer({
    databaseUrl: inject('databaseUrl'),
    logger: createLogger('silent'),
  });
  onTestFinished(server.stopServer);
  const company = await createTestCompany(server);
  vi.spyOn(
    server.dependencies.geocoder,
    'locateAddresses',
  ).mockRejectedValueOnce(new Error('syntax error in SELECT'));

  const {body} = await company.dispatcher.send(shipmentEndpoints.create, {
    body: {
      clientId: company.client.id,
      trackingCode: 'A1',
      addressText: '1 Calle Sol',
    },
  });

  expect(body).toEqual({
    error: {
      code: 'internal_error',
      message: 'The server could not complete the request',
      details: {},
    },
  });
});
