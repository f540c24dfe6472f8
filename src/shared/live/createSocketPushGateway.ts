import {
  LIVE_CLOSE_CODES,
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  type LiveMessage,
} from '@tramo/domain';
import type {PushGateway, PushMessage} from '@/shared/device/push';
import {createEmitter} from '@/shared/lib/createEmitter';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** A phone can lose a socket without an event, so two missed heartbeats count as a closed one. */
const HEARTBEAT_TIMEOUT_MS = 2.5 * LIVE_HEARTBEAT_INTERVAL_MS;

/** Keeps a socket open until the returned function is called. */
function maintainConnection(
  url: string,
  token: string,
  onMessage: (message: PushMessage) => void,
): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(openSocket, delayMs);
  }

  function restartHeartbeatTimer(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(handleClose, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage(message: LiveMessage): void {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    restartHeartbeatTimer();
    if (message.type !== 'heartbeat') {
      onMessage(message);
    }
  }

  function handleClose(code?: number): void {
    // The jitter keeps a fleet from reconnecting all at once after a server restart.
    scheduleReconnect(reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    onMessage({
      type:
        code === LIVE_CLOSE_CODES.tokenRejected
          ? 'token_rejected'
          : 'disconnected',
    });
  }

  function openSocket(): void {
    closeSocket();
    restartHeartbeatTimer();
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(token);
    socket.onmessage = event =>
      handleMessage(JSON.parse(event.data as string) as LiveMessage);
    socket.onclose = event => handleClose(event.code);
  }

  openSocket();
  return closeSocket;
}

/** The production gateway: a WebSocket to Tramo's own server. */
export function createSocketPushGateway(apiUrl: string): PushGateway {
  const {emitEvent, addListener} = createEmitter<PushMessage>();
  const url = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + LIVE_PATH;
  return {
    register: token => maintainConnection(url, token, emitEvent),
    onMessage: addListener,
  };
}
