import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {proofSchema} from '../proofs/proof.ts';
import {
  newShipmentSchema,
  SHIPMENT_STATES,
  SHIPMENT_TYPES,
  shipmentSchema,
  shipmentWithBoxesSchema,
} from './shipment.ts';
import {shipmentEventSchema} from './shipmentEvent.ts';

const shipmentDetailSchema = shipmentWithBoxesSchema
  .extend({events: z.array(shipmentEventSchema), proofs: z.array(proofSchema)})
  .meta({id: 'ShipmentDetail'});
export type ShipmentDetail = z.output<typeof shipmentDetailSchema>;

const shipmentFilterSchema = z.object({
  state: z.enum(SHIPMENT_STATES).optional(),
  type: z.enum(SHIPMENT_TYPES).optional(),
  clientId: idSchema.optional(),
  zoneId: idSchema.optional(),
  /** `today` selects what the dashboard counts: open shipments that are due, and those finished today. */
  scope: z.enum(['today']).optional(),
});
export type ShipmentFilter = z.output<typeof shipmentFilterSchema>;

const shipmentQuerySchema = pageQuerySchema.extend(shipmentFilterSchema.shape);
export type ShipmentQuery = z.output<typeof shipmentQuerySchema>;

export const shipmentEndpoints = {
  list: {
    method: 'get',
    path: '/shipments',
    summary: 'List shipments, newest first',
    permission: 'runOperations',
    query: shipmentQuerySchema,
    response: createPageSchema(shipmentSchema),
  },
  create: {
    method: 'post',
    path: '/shipments',
    summary: 'Create a shipment',
    permission: 'runOperations',
    body: newShipmentSchema,
    status: 201,
    response: shipmentDetailSchema,
  },
  get: {
    method: 'get',
    path: '/shipments/:id',
    summary: 'Read a shipment with its boxes, events and proofs',
    permission: 'runOperations',
    params: idParamsSchema,
    response: shipmentDetailSchema,
  },
} as const satisfies EndpointGroup;
