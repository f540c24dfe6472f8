import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema} from '../common/schemas.ts';
import {shipmentWithBoxesSchema} from '../shipments/shipment.ts';

export const holdEndpoints = {
  release: {
    method: 'post',
    path: '/shipments/:id/release-hold',
    summary: 'Let a held shipment be routed again',
    permission: 'runOperations',
    params: idParamsSchema,
    response: shipmentWithBoxesSchema,
  },
  holdForClient: {
    method: 'post',
    path: '/shipments/:id/hold-for-client',
    summary: 'Keep a delivery off the routes until its client takes it back',
    permission: 'runOperations',
    params: idParamsSchema,
    response: shipmentWithBoxesSchema,
  },
} as const satisfies EndpointGroup;
