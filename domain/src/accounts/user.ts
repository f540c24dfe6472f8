import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
} from '../common/schemas.ts';
import {ROLES} from './permissions.ts';

export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().max(254).check(z.email());
export const passwordSchema = z.string().min(10).max(MAX_PASSWORD_LENGTH);

export const userSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: nameSchema,
    email: emailSchema,
    role: z.enum(ROLES),
    phone: phoneSchema,
    active: z.boolean(),
    returnPoint: latLngSchema.nullable(),
  })
  .meta({id: 'User'});
export type User = z.output<typeof userSchema>;

export const newUserSchema = userSchema
  .pick({name: true, email: true, role: true})
  .extend({
    password: passwordSchema,
    phone: phoneSchema.default(''),
    active: z.boolean().default(true),
    returnPoint: latLngSchema.nullable().default(null),
  });
export type NewUser = z.output<typeof newUserSchema>;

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
} as const satisfies EndpointGroup;
