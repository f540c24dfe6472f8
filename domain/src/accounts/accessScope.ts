import {DomainError} from '../errors/DomainError.ts';
import type {User} from './user.ts';

/** Who performs a request. */
export type Actor = Pick<User, 'id' | 'role'>;

/** The part of a company's records that an actor may read. */
export type AccessScope =
  {type: 'company'} | {type: 'driver'; driverId: string};

/** `never` makes a switch that omits a case fail the type check. */
function rejectUnhandledCase(value: never): never {
  throw new DomainError(
    'forbidden',
    `No access rule for value=${JSON.stringify(value)}`,
  );
}

export function getAccessScope({id, role}: Actor): AccessScope {
  switch (role) {
    case 'admin':
    case 'manager':
    case 'dispatcher':
      return {type: 'company'};
    case 'driver':
      return {type: 'driver', driverId: id};
    default:
      return rejectUnhandledCase(role);
  }
}

/** Returns the driver to whom reads of routes, stops, proofs, media and settlements are limited, or null for no limit. */
export function getScopedDriverId(accessScope: AccessScope): string | null {
  switch (accessScope.type) {
    case 'company':
      return null;
    case 'driver':
      return accessScope.driverId;
    default:
      return rejectUnhandledCase(accessScope);
  }
}
