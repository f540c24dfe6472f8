import {z} from 'zod';
import {driverLimitsSchema} from '../accounts/driverLimits.ts';
import {
  dateSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {shipmentSchema} from '../shipments/shipment.ts';
import {PLANNING_LIMITS} from '../solver/explainUnassignedStops.ts';
import {PLANNING_OBJECTIVES} from '../solver/planningProblem.ts';
import {travelModelSchema} from '../timing/travelModel.ts';

/** A driver's limits with the company's hours filled in. */
const appliedLimitsSchema = driverLimitsSchema.extend({
  shiftStart: timeOfDaySchema,
  shiftEnd: timeOfDaySchema,
});
export type AppliedLimits = z.output<typeof appliedLimitsSchema>;

const proposedRouteSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  /** The zone that most of the stops are in. */
  zoneName: z.string().nullable(),
  stops: z.array(
    shipmentSchema
      .pick({lat: true, lng: true})
      .extend({shipmentId: idSchema, estimatedArrivalAt: timestampSchema}),
  ),
  /** Deliveries and pickups together, as is the volume. */
  weightLb: z.number(),
  volumeFt3: z.number(),
  /** In straight lines, from the depot to the driver's end point. */
  distanceM: z.int(),
  estimatedFinishAt: timestampSchema,
  /** The stops of the driver's open routes, after which this one leaves. */
  priorStopCount: z.int(),
  limits: appliedLimitsSchema,
  /** Only a stop that was added by hand can exceed a limit. */
  exceededLimits: z.array(z.enum(PLANNING_LIMITS)),
});
export type ProposedRoute = z.output<typeof proposedRouteSchema>;

const unassignedStopSchema = shipmentSchema
  .pick({
    trackingCode: true,
    recipientName: true,
    addressText: true,
    weightLb: true,
    windowStart: true,
    windowEnd: true,
  })
  .extend({
    shipmentId: idSchema,
    reason: z.enum([...PLANNING_LIMITS, 'no_location']),
  });
export type UnassignedStop = z.output<typeof unassignedStopSchema>;

export const routePlanSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    objective: z.enum(PLANNING_OBJECTIVES),
    travelModel: travelModelSchema,
    routes: z.array(proposedRouteSchema),
    unassigned: z.array(unassignedStopSchema),
    /** The requested drivers who got no stop. */
    idleDrivers: z.array(
      proposedRouteSchema.pick({driverId: true, driverName: true}),
    ),
  })
  .meta({id: 'RoutePlan'});
export type RoutePlan = z.output<typeof routePlanSchema>;
