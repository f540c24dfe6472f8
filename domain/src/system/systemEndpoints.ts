import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';

export const systemEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary:
      'Check that the server can write to its database and its media directory',
    permission: 'public',
    response: z.object({status: z.literal('ok')}),
  },
  getOpenApiDocument: {
    method: 'get',
    path: '/openapi.json',
    summary: 'Describe this API',
    permission: 'public',
    response: z.object({openapi: z.string()}),
  },
} as const satisfies EndpointGroup;
