import {z} from 'zod';
import {paymentSchema} from '../billing/cash/payment.ts';
import {idSchema, timestampSchema} from '../common/schemas.ts';
import {RECIPIENT_TYPES} from '../inventory/handover.ts';
import {fieldChangeSchema} from './fieldChanges.ts';
import {SHIPMENT_STATES} from './shipment.ts';
import {cancellationSchema} from './shipmentCancellation.ts';

const eventFields = {
  id: idSchema,
  /** A user or an API key. Null for a change by `addresses:import`, whose `userName` is "Tramo". */
  userId: idSchema.nullable(),
  userName: z.string(),
  routeId: idSchema.nullable(),
  routeNumber: z.int().nullable(),
  /** When the server recorded the event. */
  at: timestampSchema,
  /** When it happened, which precedes `at` for a proof that was saved offline. */
  occurredAt: timestampSchema,
};

/** Absent from the events of version 1.0.0. */
const changesSchema = z.array(fieldChangeSchema).optional();

const paymentDetailsSchema = paymentSchema.extend({
  currency: z.string(),
  reason: z.string().optional(),
});

/** What happened. A step forward is recorded under the name of the new state. */
const eventContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(SHIPMENT_STATES),
    /** Only `canceled` has details. */
    details: z.object(cancellationSchema.shape).partial(),
  }),
  z.object({
    type: z.enum([
      'location_corrected',
      'location_learned',
      'location_reverted',
      'location_geocoded',
      'unrouted',
      'left_behind',
      'loading_restarted',
      'not_attempted',
      'pickup_rescheduled',
      'late_proof',
      'proof_sent_for_review',
      'proof_accepted',
      'proof_rejected',
      'proof_checked',
      'proof_waived',
      'payment_checked',
      'undo_requested',
      'undo_declined',
      'attempt_granted',
      'attempt_limit_lowered',
      'attempt_limit_raised',
      'today_moved_forward',
      'today_moved_back',
      'restored',
      'held_for_client',
      'hold_released',
      'recipient_erased',
      'tracking_link_replaced',
    ]),
    details: z.object({}),
  }),
  z.object({
    type: z.literal('edited'),
    /** `fields` holds the names of the changed fields, separated by commas. */
    details: z.object({fields: z.string(), changes: changesSchema}),
  }),
  z.object({
    type: z.literal('rescheduled'),
    details: z.object({changes: z.array(fieldChangeSchema)}),
  }),
  z.object({
    type: z.literal('zone_changed'),
    /** `zoneName` is absent when the shipment is left without a zone. */
    details: z.object({zoneName: z.string().optional()}),
  }),
  z.object({
    type: z.enum([
      'box_received',
      'box_set_aside',
      'box_missing',
      'receipt_undone',
    ]),
    details: z.object({boxNumber: z.int()}),
  }),
  z.object({
    type: z.literal('boxes_written_off'),
    details: z.object({boxNumbers: z.array(z.int())}),
  }),
  z.object({
    type: z.literal('transferred'),
    details: z.object({driverName: z.string()}),
  }),
  z.object({
    type: z.enum(['office_proof', 'proof_voided']),
    /** A proof that an accepted one replaces, or that its driver undoes (`isUndo`), is voided without a `reason`. */
    details: z.object({
      reason: z.string().optional(),
      isUndo: z.boolean().optional(),
    }),
  }),
  z.object({
    type: z.literal('remainder_created'),
    details: z.object({trackingCode: z.string(), boxCount: z.int()}),
  }),
  z.object({
    type: z.literal('pickup_corrected'),
    details: z.object({
      boxCount: z.int(),
      weightLb: z.number(),
      volumeFt3: z.number(),
      changes: changesSchema,
    }),
  }),
  z.object({
    type: z.enum(['held', 'handover_voided']),
    details: z.object({reason: z.string()}),
  }),
  z.object({
    type: z.literal('handed_over'),
    details: z.object({
      handoverId: idSchema,
      recipientType: z.enum(RECIPIENT_TYPES),
      receiverName: z.string(),
    }),
  }),
  z.object({
    type: z.enum(['charge_added', 'charge_removed']),
    /** It has no amount, because a dispatcher reads the events. */
    details: z.object({label: z.string()}),
  }),
  z.object({
    type: z.enum(['payment_collected', 'payment_reversed']),
    details: paymentDetailsSchema,
  }),
  z.object({
    type: z.literal('payment_skipped'),
    /** `amount` was due at the counter. */
    details: paymentDetailsSchema.omit({method: true}),
  }),
  z.object({
    type: z.literal('delivery_created'),
    details: z.object({trackingCode: z.string()}),
  }),
]);

export const shipmentEventSchema = z
  .object(eventFields)
  .and(eventContentSchema)
  .meta({id: 'ShipmentEvent'});
export type ShipmentEvent = z.output<typeof shipmentEventSchema>;

/** The events that a shipment gets without a scan of it or a decision on it. */
export const AUTOMATIC_EVENT_TYPES: ShipmentEvent['type'][] = [
  'manifested',
  'zone_changed',
  'location_corrected',
  'location_learned',
  'location_reverted',
  'location_geocoded',
  'today_moved_forward',
  'today_moved_back',
];

/** Makes `details` optional for the types that require none. */
type WithOptionalDetails<Content> = Content extends {
  type: infer Type;
  details: infer Details;
}
  ? Record<string, never> extends Details
    ? {type: Type; details?: Details}
    : Content
  : never;

/** What a command states about an event. The server adds the id, the actor and the time. */
export type NewShipmentEvent = WithOptionalDetails<
  z.output<typeof eventContentSchema>
> & {route?: {id: string; number: number}; occurredAt?: string};
