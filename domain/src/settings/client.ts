import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../common/schemas.ts';

const clientSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: nameSchema,
    defaultInstructionId: idSchema.nullable(),
    active: z.boolean(),
  })
  .meta({id: 'Client'});
export type Client = z.output<typeof clientSchema>;

export const newClientSchema = z.object({
  name: nameSchema,
  defaultInstructionId: idSchema.nullable().default(null),
});
export type NewClient = z.output<typeof newClientSchema>;

export const clientEndpoints = {
  list: {
    method: 'get',
    path: '/clients',
    summary: 'List clients by name',
    permission: 'readSettings',
    query: pageQuerySchema,
    response: createPageSchema(clientSchema),
  },
  create: {
    method: 'post',
    path: '/clients',
    summary: 'Create a client',
    permission: 'editSettings',
    body: newClientSchema,
    status: 201,
    response: clientSchema,
  },
} as const satisfies EndpointGroup;
