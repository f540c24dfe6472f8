import {DomainError} from '../errors/DomainError.ts';

export const ROLES = ['admin', 'manager', 'dispatcher', 'driver'] as const;
export type Role = (typeof ROLES)[number];

/** Where a permission includes drivers, the queries also limit a driver to their own records. */
const ROLES_BY_PERMISSION = {
  useAccount: ROLES,
  readSettings: ['admin', 'manager', 'dispatcher'],
  editSettings: ['admin'],
  resetPassword: ['admin', 'manager'],
  runOperations: ['admin', 'manager', 'dispatcher'],
  readRoutes: ROLES,
  auditLoad: ROLES,
  recordProof: ['driver'],
  uploadMedia: ['admin', 'manager', 'driver'],
  readMedia: ROLES,
  resolveReview: ['admin', 'manager'],
  editBilling: ['admin', 'manager'],
  closeSettlement: ['admin'],
  readSettlements: ['admin', 'manager', 'driver'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new DomainError(
      'forbidden',
      `role=${role} lacks permission=${permission}`,
    );
  }
}
