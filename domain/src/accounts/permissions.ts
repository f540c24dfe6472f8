import {DomainError} from '../errors/DomainError.ts';

export const ROLES = [
  'admin',
  'manager',
  'dispatcher',
  'driver',
  'client',
] as const;
export type Role = (typeof ROLES)[number];

/** A request comes from a user or from a client's API key. */
export const ACTOR_ROLES = [...ROLES, 'apiKey'] as const;
export type ActorRole = (typeof ACTOR_ROLES)[number];

/** A role has only the permissions that name it. Its `AccessScope` then limits the records. `client` has none: it uses the portal. */
const ROLES_BY_PERMISSION = {
  useAccount: ['admin', 'manager', 'dispatcher', 'driver'],
  readSettings: ['admin', 'manager', 'dispatcher'],
  editSettings: ['admin'],
  resetPassword: ['admin', 'manager'],
  runOperations: ['admin', 'manager', 'dispatcher'],
  manageShipments: ['admin', 'manager', 'dispatcher', 'apiKey'],
  readProofs: ['admin', 'manager', 'dispatcher', 'driver', 'apiKey'],
  readRoutes: ['admin', 'manager', 'dispatcher', 'driver'],
  auditLoad: ['admin', 'manager', 'dispatcher', 'driver'],
  recordProof: ['driver'],
  /** Without `recordProof`, only for the routes that the user drove before a change of role. */
  uploadProof: ['admin', 'manager', 'dispatcher', 'driver'],
  uploadMedia: ['admin', 'manager', 'dispatcher', 'driver'],
  readMedia: ['admin', 'manager', 'dispatcher', 'driver', 'apiKey'],
  resolveReview: ['admin', 'manager'],
  editBilling: ['admin', 'manager'],
  closeSettlement: ['admin'],
  readSettlements: ['admin', 'manager', 'driver'],
  readReports: ['admin', 'manager'],
} satisfies Record<string, readonly ActorRole[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(
  role: ActorRole,
  permission: Permission,
): boolean {
  const allowedRoles: readonly ActorRole[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

export function assertPermission(
  role: ActorRole,
  permission: Permission,
): void {
  if (!hasPermission(role, permission)) {
    throw new DomainError(
      'forbidden',
      `role=${role} lacks permission=${permission}`,
    );
  }
}
