import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {createRecordEndpoints} from '../settings/createRecordEndpoints.ts';
import {driverLimitsSchema} from './driverLimits.ts';
import {ROLES, type ActorRole} from './permissions.ts';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().max(254).check(z.email());
export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const userSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: nameSchema,
    email: emailSchema,
    role: z.enum(ROLES),
    /** Set exactly for the role `client`. */
    clientId: idSchema.nullable(),
    phone: phoneSchema,
    active: z.boolean(),
    returnPoint: latLngSchema.nullable(),
    ...driverLimitsSchema.shape,
  })
  .meta({id: 'User'});
export type User = z.output<typeof userSchema>;

export const newUserSchema = userSchema
  .pick({name: true, email: true, role: true})
  .extend({
    password: passwordSchema,
    clientId: idSchema.nullish(),
    phone: phoneSchema.default(''),
    active: z.boolean().default(true),
    returnPoint: latLngSchema.nullable().default(null),
    ...driverLimitsSchema.partial().shape,
  });
export type NewUser = z.output<typeof newUserSchema>;

const userChangesSchema = userSchema
  .omit({id: true, companyId: true})
  .extend({password: passwordSchema})
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

const workloadSchema = z.object({openRouteCount: z.int()});
export type Workload = z.output<typeof workloadSchema>;

const userQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).optional(),
});
export type UserQuery = z.output<typeof userQuerySchema>;

export const userEndpoints = {
  list: {
    method: 'get',
    path: '/users',
    summary: 'List users by name',
    permission: 'readSettings',
    query: userQuerySchema,
    response: createPageSchema(userSchema),
  },
  create: {
    method: 'post',
    path: '/users',
    summary: 'Create a user',
    permission: 'editSettings',
    body: newUserSchema,
    status: 201,
    response: userSchema,
  },
  ...createRecordEndpoints('/users/:id', 'user', userSchema, userChangesSchema),
  getWorkload: {
    method: 'get',
    path: '/users/:id/workload',
    summary: "Count a user's routes that are not closed",
    permission: 'readSettings',
    params: idParamsSchema,
    response: workloadSchema,
  },
  resetPassword: {
    method: 'post',
    path: '/users/:id/reset-password',
    summary:
      "Set a user's password and revoke their refresh tokens; a manager may do so only for a driver",
    permission: 'resetPassword',
    params: idParamsSchema,
    body: z.object({password: passwordSchema}),
    response: userSchema,
  },
} as const satisfies EndpointGroup;

export function assertClientMatchesRole({
  role,
  clientId,
}: Pick<NewUser, 'role' | 'clientId'>): void {
  if ((role === 'client') !== Boolean(clientId)) {
    throw new DomainError(
      'invalid_request',
      `Expected a clientId exactly for role=client: role=${role}, clientId=${clientId}`,
      {fields: ['clientId']},
    );
  }
}

export function canResetPassword(
  actor: {role: ActorRole},
  target: User,
): boolean {
  return (
    actor.role === 'admin' ||
    (actor.role === 'manager' && target.role === 'driver')
  );
}

export function assertCanResetPassword(
  actor: {role: ActorRole},
  target: User,
): void {
  if (!canResetPassword(actor, target)) {
    throw new DomainError(
      'forbidden',
      `role=${actor.role} cannot reset the password of a user with role=${target.role}`,
    );
  }
}
