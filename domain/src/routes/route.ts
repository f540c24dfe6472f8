import {z} from 'zod';
import {latLngSchema} from '../common/geography.ts';
import {
  dateSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {proofRulesSchema} from '../proofs/proofRules.ts';
import {
  SHIPMENT_TYPES,
  shipmentWithBoxesSchema,
} from '../shipments/shipment.ts';
import {travelModelSchema} from '../timing/travelModel.ts';
import {missingBoxSchema} from '../warehouse/missingBox.ts';

export const ROUTE_STATES = [
  'draft',
  'loading',
  'dispatched',
  'closed',
] as const;
export type RouteState = (typeof ROUTE_STATES)[number];

/** Where a new stop goes among a route's pending stops. */
export const STOP_POSITIONS = ['cheapest', 'next'] as const;
export type StopPosition = (typeof STOP_POSITIONS)[number];

/** Only `attempt_failed` is a visit that failed, and counts as an attempt. */
export const failureCauseSchema = z.enum([
  'attempt_failed',
  'not_attempted',
  'proof_in_review',
  'proof_rejected',
  'proof_voided',
  'proof_missing',
]);
export type FailureCause = z.output<typeof failureCauseSchema>;

export const stopSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    shipmentId: idSchema,
    /** The stop's number, which is on its boxes. */
    seq: z.int(),
    /** Sorts the route's stops in the order of their visits. */
    visitOrder: z.int(),
    /** The stop's number on the route that it was transferred from. */
    formerSeq: z.int().nullable(),
    state: z.enum(['pending', 'done', 'failed', 'transferred', 'canceled']),
    /** A proof of this stop awaits a manager's decision. */
    hasProofInReview: z.boolean(),
    /** Null unless `state` is `failed`. */
    failureCause: failureCauseSchema.nullable(),
    /** A failure, or a proof in review, by a driver whom the stop was transferred from. */
    earlierVisit: z
      .object({
        driverName: z.string(),
        reason: z.string().nullable(),
        isInReview: z.boolean(),
      })
      .nullable(),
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
    /** The time of the driver's latest proof that is applied or in review. */
    visitedAt: timestampSchema.nullable(),
    /** The recipient's page. Only `/assigned-routes` has it. */
    trackingUrl: z.string().nullish(),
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
    /** The zone that most of the stops are in, or were in at dispatch. */
    zoneName: z.string().nullable(),
    date: dateSchema,
    /** What the route was created for. It can hold stops of both types. */
    type: z.enum(SHIPMENT_TYPES),
    state: z.enum(ROUTE_STATES),
    startStopId: idSchema.nullable(),
    /** The stop that the office put first after dispatch. */
    nextStopId: idSchema.nullable(),
    /** The driver's return point, or else the depot. */
    endPoint: latLngSchema,
    /** The earliest departure that estimates assume. */
    shiftStart: timeOfDaySchema,
    stopCount: z.int(),
    doneStopCount: z.int(),
    failedStopCount: z.int(),
    /** The failed stops whose `failureCause` is `attempt_failed`. */
    failedAttemptCount: z.int(),
    pickupStopCount: z.int(),
    /** The pending stops that have not departed. On a dispatched route they await their load scans. */
    depotStopCount: z.int(),
    /** The deliveries that departed, and are pending, failed or not completed. */
    undeliveredCount: z.int(),
    failedDeliveryCount: z.int(),
    /** The boxes to deliver or, on a route without a delivery, the boxes to collect. */
    totalBoxCount: z.int(),
    loadedBoxCount: z.int(),
    weightLb: z.number(),
    pendingWeightLb: z.number(),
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
    /** In visit order. */
    stops: z.array(stopSchema),
    /** The boxes that the driver holds for no pending stop, from this route or any other. */
    boxesToReturn: z.array(boxToReturnSchema),
    travelModel: travelModelSchema,
  })
  .meta({id: 'Route'});
export type Route = z.output<typeof routeSchema>;
