import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema} from '../common/schemas.ts';
import {notificationSchema} from './notification.ts';

export const notificationEndpoints = {
  listOfRoute: {
    method: 'get',
    path: '/routes/:id/notifications',
    summary:
      "List the notifications that a route's driver has not acknowledged, oldest first",
    permission: 'runOperations',
    params: idParamsSchema,
    response: z.object({items: z.array(notificationSchema)}),
  },
  acknowledge: {
    method: 'post',
    path: '/notifications/:id/acknowledge',
    summary: "Acknowledge one of the calling driver's notifications",
    permission: 'recordProof',
    params: idParamsSchema,
    response: notificationSchema,
  },
} as const satisfies EndpointGroup;
