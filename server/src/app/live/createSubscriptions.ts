import {
  canReceiveChange,
  DomainError,
  LIVE_CLOSE_CODES,
  type LiveMessage,
  type User,
} from '@tramo/domain';
import {decodeJwt} from 'jose';
import type {WebSocket} from 'ws';
import {authenticateUser} from '../../accounts/sessions/authenticateUser.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import type {CompanyChange} from '../../platform/db/createChangePublisher.ts';

const MAX_SOCKETS_PER_USER = 50;

interface Subscription {
  accessToken: string;
  expiresAtMs: number;
  user: User;
}

/** The authenticated sockets of this process. */
interface Subscriptions {
  addSocket(socket: WebSocket, accessToken: string): Promise<void>;
  deliverChange(change: CompanyChange): void;
  sendHeartbeats(): void;
}

export function createSubscriptions(
  dependencies: ServerDependencies,
): Subscriptions {
  const subscriptions = new Map<WebSocket, Subscription>();

  function countUserSockets(userId: string): number {
    return [...subscriptions.values()].filter(({user}) => user.id === userId)
      .length;
  }

  async function authenticateSocket(
    socket: WebSocket,
    accessToken: string,
  ): Promise<void> {
    try {
      const {user} = await authenticateUser(dependencies, accessToken);
      if (
        !subscriptions.has(socket) &&
        countUserSockets(user.id) >= MAX_SOCKETS_PER_USER
      ) {
        socket.close(LIVE_CLOSE_CODES.tooManySockets);
      } else if (socket.readyState === socket.OPEN) {
        subscriptions.set(socket, {
          accessToken,
          user,
          expiresAtMs: (decodeJwt(accessToken).exp ?? 0) * 1000,
        });
      }
    } catch (error) {
      socket.close(
        error instanceof DomainError
          ? LIVE_CLOSE_CODES.tokenRejected
          : LIVE_CLOSE_CODES.reconnect,
      );
    }
  }

  function sendMessage(socket: WebSocket, message: LiveMessage): void {
    const expiresAtMs = subscriptions.get(socket)?.expiresAtMs ?? 0;
    if (dependencies.clock.now().getTime() < expiresAtMs) {
      socket.send(JSON.stringify(message));
    } else {
      socket.close(LIVE_CLOSE_CODES.tokenRejected);
    }
  }

  async function authenticateAndSend(
    socket: WebSocket,
    accessToken: string,
    message: LiveMessage,
  ): Promise<void> {
    await authenticateSocket(socket, accessToken);
    sendMessage(socket, message);
  }

  return {
    addSocket(socket, accessToken) {
      socket.once('close', () => subscriptions.delete(socket));
      return authenticateAndSend(socket, accessToken, {type: 'connected'});
    },
    deliverChange({companyId, message}) {
      for (const [socket, {user, accessToken}] of subscriptions) {
        if (user.companyId !== companyId || !canReceiveChange(user, message)) {
          continue;
        }
        if (
          message.type === 'settings_changed' ||
          message.type === 'sessions_ended'
        ) {
          // The change may have ended this session or given its user another role.
          void authenticateAndSend(socket, accessToken, message);
        } else {
          sendMessage(socket, message);
        }
      }
    },
    sendHeartbeats() {
      subscriptions.forEach((_, socket) =>
        sendMessage(socket, {type: 'heartbeat'}),
      );
    },
  };
}
