import {
  createNotFoundError,
  DomainError,
  requireRecord,
} from '../errors/DomainError.ts';
import type {ActorRole} from './permissions.ts';
import type {User} from './user.ts';

/** The user or the API key that performs a request. */
export interface Actor {
  id: string;
  role: ActorRole;
}

/** The part of a company's records that an actor may read. */
export type AccessScope =
  | {type: 'company'}
  | {type: 'driver'; driverId: string}
  | {type: 'client'; clientId: string};

/** `never` makes a switch that omits a case fail the type check. */
function rejectUnhandledCase(value: never): never {
  throw new DomainError(
    'forbidden',
    `No access rule for value=${JSON.stringify(value)}`,
  );
}

export function getAccessScope({
  id,
  role,
  clientId,
}: Pick<User, 'id' | 'role' | 'clientId'>): AccessScope {
  switch (role) {
    case 'admin':
    case 'manager':
    case 'dispatcher':
      return {type: 'company'};
    case 'driver':
      return {type: 'driver', driverId: id};
    case 'client':
      return {
        type: 'client',
        clientId: requireRecord(clientId, 'client of user', id),
      };
    default:
      return rejectUnhandledCase(role);
  }
}

/**
 * Returns the driver to whom reads of routes, stops, proofs, media and settlements are limited, or null for no limit.
 * It refuses a client, so a read that serves clients calls `getScopedClientId` first.
 */
export function getScopedDriverId(accessScope: AccessScope): string | null {
  switch (accessScope.type) {
    case 'company':
      return null;
    case 'driver':
      return accessScope.driverId;
    case 'client':
      throw new DomainError(
        'forbidden',
        `clientId=${accessScope.clientId} cannot read the records of drivers`,
      );
    default:
      return rejectUnhandledCase(accessScope);
  }
}

/** Returns the client to whom reads of shipments, proofs, handovers, media and settlements are limited, or null for no limit. */
export function getScopedClientId(accessScope: AccessScope): string | null {
  switch (accessScope.type) {
    case 'company':
    case 'driver':
      return null;
    case 'client':
      return accessScope.clientId;
    default:
      return rejectUnhandledCase(accessScope);
  }
}

/** Reports another client's shipment as absent, like a shipment of another company. */
export function assertShipmentIsVisible(
  accessScope: AccessScope,
  shipment: {id: string; clientId: string},
): void {
  const clientId = getScopedClientId(accessScope);
  if (clientId !== null && clientId !== shipment.clientId) {
    throw createNotFoundError('shipment', shipment.id);
  }
}
