import {hasPermission} from '../accounts/permissions.ts';
import type {User} from '../accounts/user.ts';

export const LIVE_PATH = '/live';
export const LIVE_HEARTBEAT_INTERVAL_MS = 25_000;
export const LIVE_CLOSE_CODES = {
  reconnect: 1012,
  tokenRejected: 4401,
  tooManySockets: 4429,
};

export type RouteChangeType =
  | 'route_changed'
  | 'route_dispatched'
  | 'stops_transferred_in'
  | 'stops_transferred_out'
  | 'stop_canceled';

/** Announces a committed change. It carries ids only; a receiver reads the data through the API. */
export type ChangeMessage =
  | {type: RouteChangeType; routeId: string; driverId: string}
  | {type: 'cash_changed'; driverId: string | null}
  | {type: 'sessions_ended'; userId: string}
  /** `partyId` is set for a closed settlement, which its driver can read. */
  | {type: 'settlements_changed'; partyId?: string}
  | {type: 'shipments_changed' | 'settings_changed'};

/** What the server sends over the WebSocket. */
export type LiveMessage =
  ChangeMessage | {type: 'connected'} | {type: 'heartbeat'};

export function canReceiveChange(
  {id, role}: Pick<User, 'id' | 'role'>,
  message: ChangeMessage,
): boolean {
  switch (message.type) {
    case 'settings_changed':
      return hasPermission(role, 'useAccount');
    case 'sessions_ended':
      return message.userId === id;
    case 'settlements_changed':
      return hasPermission(role, 'editBilling') || message.partyId === id;
    case 'shipments_changed':
      return hasPermission(role, 'runOperations');
    default:
      return hasPermission(role, 'runOperations') || message.driverId === id;
  }
}
