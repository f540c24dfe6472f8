import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {idParamsSchema, timestampSchema} from '../common/schemas.ts';
import {shipmentWithBoxesSchema} from '../shipments/shipment.ts';
import {isAwaitingVisit} from '../shipments/shipmentEditing.ts';
import {
  createShipmentStateError,
  type ShipmentStatus,
} from '../shipments/shipmentTransitions.ts';

/** Beyond a day's drive from the depot, swapped values or a missing minus sign are the likely cause. */
export const MAX_PLAUSIBLE_DEPOT_DISTANCE_M = 200_000;

const proofPositionSchema = z.object({
  point: latLngSchema,
  at: timestampSchema,
});
export type ProofPosition = z.output<typeof proofPositionSchema>;

export function assertLocationIsCorrectable(shipment: ShipmentStatus): void {
  if (!isAwaitingVisit(shipment)) {
    throw createShipmentStateError(shipment, 'Cannot correct the location');
  }
}

export const locationEndpoints = {
  correct: {
    method: 'put',
    path: '/shipments/:id/location',
    summary:
      'Set a location by hand; later shipments to the address get it too',
    permission: 'runOperations',
    params: idParamsSchema,
    body: latLngSchema,
    response: shipmentWithBoxesSchema,
  },
  getProofPosition: {
    method: 'get',
    path: '/shipments/:id/proof-position',
    summary:
      "Read the position of the latest successful proof at the shipment's address",
    permission: 'runOperations',
    params: idParamsSchema,
    response: z.object({position: proofPositionSchema.nullable()}),
  },
} as const satisfies EndpointGroup;
