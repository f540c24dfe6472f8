import {z} from 'zod';
import {latLngSchema} from '../common/geography.ts';
import {dateSchema, idSchema, timestampSchema} from '../common/schemas.ts';
import {proofRulesSchema} from '../proofs/proofRules.ts';
import {
  SHIPMENT_TYPES,
  shipmentWithBoxesSchema,
} from '../shipments/shipment.ts';
import {missingBoxSchema} from '../warehouse/missingBox.ts';

export const ROUTE_STATES = [
  'draft',
  'loading',
  'dispatched',
  'closed',
] as const;
export type RouteState = (typeof ROUTE_STATES)[number];

export const stopSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    shipmentId: idSchema,
    seq: z.int(),
    /** The stop's number on the route that it was transferred from. */
    formerSeq: z.int().nullable(),
    state: z.enum(['pending', 'done', 'failed', 'transferred', 'canceled']),
    /** A proof of this stop awaits a manager's decision. */
    hasProofInReview: z.boolean(),
    /** Changes with what the driver is shown. A proof returns it as `stopVersion`. */
    version: z.string(),
    /** The shipment's instruction, or else its client's default. */
    instructionId: idSchema.nullable(),
    instructionLabel: z.string().nullable(),
    /** The rules that follow from the current settings. */
    proofRules: proofRulesSchema,
    /** The rules as they were at dispatch; null before it. */
    dispatchedProofRules: proofRulesSchema.nullable(),
    dispatchedAt: timestampSchema.nullable(),
    shipment: shipmentWithBoxesSchema,
  })
  .meta({id: 'Stop'});
export type Stop = z.output<typeof stopSchema>;

/** Where a shipment is currently routed. */
export interface PendingStop {
  id: string;
  seq: number;
  routeId: string;
  routeNumber: number;
  driverId: string;
  driverName: string;
  isDispatched: boolean;
}

/** The counts and the weight leave out transferred and canceled stops. */
export const routeSummarySchema = z
  .object({
    id: idSchema,
    number: z.int(),
    driverId: idSchema,
    driverName: z.string(),
    driverPhone: z.string(),
    /** The zone that most of the stops are in. */
    zoneName: z.string().nullable(),
    date: dateSchema,
    type: z.enum(SHIPMENT_TYPES),
    state: z.enum(ROUTE_STATES),
    startStopId: idSchema.nullable(),
    /** The driver's return point, or else the depot. */
    endPoint: latLngSchema,
    stopCount: z.int(),
    doneStopCount: z.int(),
    failedStopCount: z.int(),
    totalBoxCount: z.int(),
    loadedBoxCount: z.int(),
    weightLb: z.number(),
    /** The notifications that the driver has not acknowledged. */
    unseenNotificationCount: z.int(),
  })
  .meta({id: 'RouteSummary'});
export type RouteSummary = z.output<typeof routeSummarySchema>;

const boxToReturnSchema = missingBoxSchema.extend({
  /** The route that it was loaded for or collected on. */
  routeId: idSchema.nullable(),
});
export type BoxToReturn = z.output<typeof boxToReturnSchema>;

export const routeSchema = routeSummarySchema
  .extend({
    stops: z.array(stopSchema),
    /** The boxes that the driver holds for no pending stop, from this route or any other. */
    boxesToReturn: z.array(boxToReturnSchema),
  })
  .meta({id: 'Route'});
export type Route = z.output<typeof routeSchema>;
