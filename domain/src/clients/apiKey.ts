import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';

const newApiKeySchema = z.object({clientId: idSchema, name: nameSchema});
export type NewApiKey = z.output<typeof newApiKeySchema>;

const apiKeySchema = newApiKeySchema
  .extend({
    id: idSchema,
    clientName: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({id: 'ApiKey'});
export type ApiKey = z.output<typeof apiKeySchema>;

const createdApiKeySchema = apiKeySchema.extend({key: z.string()});
export type CreatedApiKey = z.output<typeof createdApiKeySchema>;

export const apiKeyEndpoints = {
  list: {
    method: 'get',
    path: '/api-keys',
    summary: 'List the API keys that are not revoked, newest first',
    permission: 'editSettings',
    query: pageQuerySchema,
    response: createPageSchema(apiKeySchema),
  },
  create: {
    method: 'post',
    path: '/api-keys',
    summary:
      "Create a client's API key; only this response has the key, which is a bearer token",
    permission: 'editSettings',
    body: newApiKeySchema,
    status: 201,
    response: createdApiKeySchema,
  },
  revoke: {
    method: 'delete',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    permission: 'editSettings',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointGroup;
