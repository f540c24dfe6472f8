import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/schemas.ts';
import {SHIPMENT_STATES} from './shipment.ts';

/** A step forward is recorded under the name of the new state. */
const SHIPMENT_EVENT_TYPES = [
  ...SHIPMENT_STATES,
  'edited',
  'location_corrected',
  'box_received',
  'box_set_aside',
  'receipt_undone',
  'unrouted',
  'left_behind',
  'loading_restarted',
  'transferred',
  'not_attempted',
  'pickup_rescheduled',
  'late_proof',
  'office_proof',
  'proof_sent_for_review',
  'proof_accepted',
  'proof_rejected',
  'proof_voided',
  'attempt_granted',
  'pickup_corrected',
  'delivery_created',
] as const;
export type ShipmentEventType = (typeof SHIPMENT_EVENT_TYPES)[number];

export const shipmentEventSchema = z
  .object({
    type: z.enum(SHIPMENT_EVENT_TYPES),
    userId: idSchema,
    userName: z.string(),
    routeId: idSchema.nullable(),
    routeNumber: z.int().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
    at: timestampSchema,
  })
  .meta({id: 'ShipmentEvent'});
export type ShipmentEvent = z.output<typeof shipmentEventSchema>;
