import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema, timestampSchema} from '../common/schemas.ts';

const stopEstimateSchema = z.object({
  stopId: idSchema,
  shipmentId: idSchema,
  estimatedArrivalAt: timestampSchema,
  /** The minutes after the end of the shipment's window, or 0. */
  lateMinutes: z.int(),
});
export type StopEstimate = z.output<typeof stopEstimateSchema>;

const routeEstimateSchema = z
  .object({
    routeId: idSchema,
    /** When the driver leaves the depot or, on a route under way, left the last stop. */
    departureAt: timestampSchema,
    /** The stops still to visit, in that order, so an index is the number of stops ahead. */
    stops: z.array(stopEstimateSchema),
    /** The arrival at the route's end point. Null when no stop remains. */
    estimatedFinishAt: timestampSchema.nullable(),
  })
  .meta({id: 'RouteEstimate'});
export type RouteEstimate = z.output<typeof routeEstimateSchema>;

export function countLateStops({stops}: RouteEstimate): number {
  return stops.filter(stop => stop.lateMinutes > 0).length;
}

export const routeEstimateEndpoints = {
  get: {
    method: 'get',
    path: '/routes/:id/estimate',
    summary: "Estimate the arrival at each of a route's pending stops",
    permission: 'readRoutes',
    params: idParamsSchema,
    response: routeEstimateSchema,
  },
} as const satisfies EndpointGroup;
