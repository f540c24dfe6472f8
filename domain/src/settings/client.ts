import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {createRecordEndpoints} from './createRecordEndpoints.ts';

const MAX_CODE_PREFIX_LENGTH = 12;

export const codePrefixSchema = z
  .string()
  .trim()
  .max(MAX_CODE_PREFIX_LENGTH)
  .regex(/^[!-~]*$/);

const clientSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: nameSchema,
    defaultInstructionId: idSchema.nullable(),
    /** Goes before the client's short tracking codes, which another client can repeat. A blank one is stored as null. */
    codePrefix: codePrefixSchema.nullable(),
    active: z.boolean(),
  })
  .meta({id: 'Client'});
export type Client = z.output<typeof clientSchema>;

const newClientSchema = z.object({
  name: nameSchema,
  defaultInstructionId: idSchema.nullable().default(null),
  codePrefix: codePrefixSchema.nullable().default(null),
  active: z.boolean().default(true),
});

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
  ...createRecordEndpoints(
    '/clients/:id',
    'client',
    clientSchema,
    clientSchema.omit({id: true, companyId: true}).partial(),
  ),
} as const satisfies EndpointGroup;

/** An inactive client's shipments can be finished, but it gets no new ones. */
export function assertClientIsActive({id, name, active}: Client): void {
  if (!active) {
    throw new DomainError('client_inactive', `Client ${id} has active=false`, {
      fields: ['clientId'],
      name,
    });
  }
}
