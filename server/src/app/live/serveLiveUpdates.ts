import {EventEmitter, once} from 'node:events';
import type {Server} from 'node:http';
import {
  LIVE_CLOSE_CODES,
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
} from '@tramo/domain';
import {WebSocketServer} from 'ws';
import type {ServerDependencies} from '../../platform/context.ts';
import {createSubscriptions} from './createSubscriptions.ts';
import {listenForChanges} from './listenForChanges.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;
/** Includes the sockets that have not sent a token yet. */
const MAX_SOCKET_COUNT = 5000;

/** Serves the WebSocket whose first client message is an access token. Returns a function that stops it. */
export function serveLiveUpdates(
  server: Server,
  dependencies: ServerDependencies,
): () => void {
  const subscriptions = createSubscriptions(dependencies);
  const listenerEvents = new EventEmitter();
  const firstListen = once(listenerEvents, 'listen');
  const socketServer: WebSocketServer = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: (_client, respond) =>
      respond(socketServer.clients.size < MAX_SOCKET_COUNT, 429),
  });

  server.on('upgrade', (request, connection, head) => {
    socketServer.handleUpgrade(request, connection, head, socket => {
      const authenticationTimer = setTimeout(
        () => socket.terminate(),
        AUTHENTICATION_TIMEOUT_MS,
      ).unref();
      socket.on('error', error =>
        dependencies.logger.debug({err: error}, 'WebSocket failed'),
      );
      socket.once('message', (accessToken: Buffer) => {
        clearTimeout(authenticationTimer);
        // A socket that was subscribed before LISTEN would miss changes without notice.
        void firstListen.then(() =>
          subscriptions.addSocket(socket, accessToken.toString()),
        );
      });
    });
  });

  const heartbeatTimer = setInterval(
    () => subscriptions.sendHeartbeats(),
    LIVE_HEARTBEAT_INTERVAL_MS,
  );
  const listening = new AbortController();
  void listenForChanges(
    dependencies,
    {
      onChange: change => subscriptions.deliverChange(change),
      onListen: () => listenerEvents.emit('listen'),
      // A phone refetches when it reconnects, which covers the missed changes.
      onResume: () =>
        socketServer.clients.forEach(socket =>
          socket.close(LIVE_CLOSE_CODES.reconnect),
        ),
    },
    listening.signal,
  );

  return () => {
    clearInterval(heartbeatTimer);
    listening.abort();
    socketServer.close();
    socketServer.clients.forEach(socket => socket.terminate());
  };
}
