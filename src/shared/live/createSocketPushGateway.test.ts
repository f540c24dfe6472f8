import {LIVE_CLOSE_CODES, LIVE_HEARTBEAT_INTERVAL_MS} from '@tramo/domain';
import {createSocketPushGateway} from './createSocketPushGateway';

function registerGateway() {
  const sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      sockets.push(Object.assign(this, {url}));
    }
  };
  const messages = [];
  const gateway = createSocketPushGateway('https://tramo.example');
  gateway.onMessage(message => messages.push(message));
  return {sockets, messages, unregister: gateway.register('access-token')};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token as the first message, not in the URL', () => {
  const {sockets} = registerGateway();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://tramo.example/live');
  expect(sockets[0].send).toHaveBeenCalledWith('access-token');
});

test('reconnects after the socket closes', () => {
  const {sockets} = registerGateway();

  sockets[0].onclose({code: 1006});
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('reconnects when heartbeats stop', () => {
  const {sockets} = registerGateway();

  jest.advanceTimersByTime(3 * LIVE_HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(2);
});

test('reports a rejected token', () => {
  const {sockets, messages} = registerGateway();

  sockets[0].onclose({code: LIVE_CLOSE_CODES.tokenRejected});

  expect(messages).toEqual([{type: 'token_rejected'}]);
});

test('reports a connection whose heartbeats stop', () => {
  const {messages} = registerGateway();

  jest.advanceTimersByTime(3 * LIVE_HEARTBEAT_INTERVAL_MS);

  expect(messages).toEqual([{type: 'disconnected'}]);
});

test('stays closed after unregistering', () => {
  const {sockets, unregister} = registerGateway();

  unregister();
  jest.advanceTimersByTime(10 * LIVE_HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(1);
});
