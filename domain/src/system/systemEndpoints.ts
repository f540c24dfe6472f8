import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';

export const systemEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    permission: 'public',
    response: z.object({status: z.literal('ok')}),
  },
} as const satisfies EndpointGroup;
