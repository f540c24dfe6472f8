import {once} from 'node:events';
import {LIVE_CLOSE_CODES, LIVE_PATH} from '@tramo/domain';
import {expect, inject, onTestFinished} from 'vitest';
import {WebSocket} from 'ws';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  recordFailure,
  transferStop,
  updateUser,
} from '../../support/builders.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {MINUTE_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

/** Resolves once the server has accepted or rejected the token. */
async function connectSocket(server, accessToken) {
  const socket = new WebSocket(server.url + LIVE_PATH);
  const connection = {messages: [], closeCode: null};
  socket.on('open', () => socket.send(accessToken));
  socket.on('message', data => connection.messages.push(JSON.parse(data)));
  socket.on('close', code => (connection.closeCode = code));
  onTestFinished(() => socket.close());
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return connection;
}

test('a change reaches a phone that is connected to another server', async ({
  company,
}) => {
  const otherServer = await startRealServer({
    databaseUrl: inject('databaseUrl'),
  });
  onTestFinished(otherServer.stopServer);
  const {messages} = await connectSocket(
    otherServer,
    company.dispatcher.session.accessToken,
  );

  await createDispatchedRoute(company);

  await expect.poll(() => messages).toContainEqual({type: 'shipments_changed'});
});

test('a driver receives the changes of their own route only', async ({
  server,
  company,
}) => {
  const otherDriver = await company.createActor('driver');
  const {messages} = await connectSocket(
    server,
    company.driver.session.accessToken,
  );

  await createDispatchedRoute(company, {driver: otherDriver});
  const route = await createDispatchedRoute(company);

  await expect
    .poll(() => messages)
    .toContainEqual({
      type: 'route_dispatched',
      routeId: route.id,
      driverId: company.driver.user.id,
    });
  expect(
    messages.filter(
      ({type, routeId}) =>
        type === 'shipments_changed' || (routeId && routeId !== route.id),
    ),
  ).toEqual([]);
});

test("a driver hears of the former driver's visit to a transferred stop", async ({
  server,
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);
  const {messages} = await connectSocket(
    server,
    target.driver.session.accessToken,
  );

  await recordFailure(company.driver, stop);

  await expect
    .poll(() => messages)
    .toContainEqual({
      type: 'route_changed',
      routeId: target.stop.routeId,
      driverId: target.driver.user.id,
    });
});

test("an admin receives no change of another company's routes", async ({
  server,
  company,
}) => {
  const {messages} = await connectSocket(
    server,
    company.admin.session.accessToken,
  );

  const foreignRoute = await createDispatchedRoute(
    await createTestCompany(server),
  );
  const ownRoute = await createDispatchedRoute(company);

  await expect
    .poll(() => messages.map(message => message.routeId))
    .toContain(ownRoute.id);
  expect(messages.map(message => message.routeId)).not.toContain(
    foreignRoute.id,
  );
});

test('an invalid token is disconnected', async ({server}) => {
  expect(await connectSocket(server, 'invalid')).toEqual({
    messages: [],
    closeCode: LIVE_CLOSE_CODES.tokenRejected,
  });
});

test('a token that has expired is disconnected instead of notified', async ({
  server,
  company,
}) => {
  const connection = await connectSocket(
    server,
    company.admin.session.accessToken,
  );
  server.advanceTime(20 * MINUTE_MS);
  const dispatcher = await company.createActor('dispatcher');

  await createShipment({...company, dispatcher});

  await expect
    .poll(() => connection.closeCode)
    .toBe(LIVE_CLOSE_CODES.tokenRejected);
  expect(connection.messages).not.toContainEqual({type: 'shipments_changed'});
});

test('a disabled user is disconnected', async ({server, company}) => {
  const connection = await connectSocket(
    server,
    company.driver.session.accessToken,
  );

  await updateUser(company, company.driver, {active: false});

  await expect
    .poll(() => connection.closeCode)
    .toBe(LIVE_CLOSE_CODES.tokenRejected);
});
