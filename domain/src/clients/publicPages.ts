import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema} from '../common/schemas.ts';
import {shipmentEndpoints} from '../shipments/shipmentEndpoints.ts';

export const PORTAL_PATH = '/portal';
export const TRACKING_PATH = '/t';

export const publicPageEndpoints = {
  getAddresses: {
    method: 'get',
    path: '/company/public-pages',
    summary:
      "Read the address of the clients' portal, which is null without PUBLIC_URL",
    permission: 'readSettings',
    response: z.object({portalUrl: z.string().nullable()}),
  },
  replaceTrackingLink: {
    method: 'post',
    path: '/shipments/:id/replace-tracking-link',
    summary:
      'Give a shipment and its remainders new tracking links, and end the old ones',
    permission: 'runOperations',
    params: idParamsSchema,
    response: shipmentEndpoints.get.response,
  },
} as const satisfies EndpointGroup;
