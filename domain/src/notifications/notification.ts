import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/schemas.ts';

const NOTIFICATION_TYPES = [
  'stops_added',
  'stops_transferred_in',
  'stops_transferred_out',
  'stops_reordered',
  'stop_canceled',
  'stop_rescheduled',
  'stop_changed',
  /** Another driver's proof, or the office's, completed the shipment. */
  'stop_completed',
  /** Receiving scanned a box of the pending stop. */
  'stop_returned',
  'proof_held',
  'proof_accepted',
  'proof_rejected',
  'proof_voided',
  /** The stop is pending again. */
  'undo_granted',
  'undo_declined',
  'route_closed',
] as const;

/** The parts of a stop whose change its driver is told of. */
export const STOP_CHANGES = [
  'address',
  'pin',
  'recipient',
  'phone',
  'window',
  'amount',
  'instruction',
  'note',
] as const;
export type StopChange = (typeof STOP_CHANGES)[number];

/** A stop as it was when the notification was written, so that the text needs no route. */
const notifiedStopSchema = z.object({
  id: idSchema,
  shipmentId: idSchema,
  seq: z.int(),
  trackingCode: z.string(),
  addressText: z.string(),
  /** The boxes that are still on a vehicle, which the driver has to bring back, hand over or take over. */
  carriedBoxCount: z.int(),
  /** The boxes of a delivery that are in the warehouse. */
  depotBoxCount: z.int(),
});
export type NotifiedStop = z.output<typeof notifiedStopSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(NOTIFICATION_TYPES),
    routeId: idSchema,
    routeNumber: z.int(),
    /** The shipment of the first of `stops`. */
    shipmentId: idSchema,
    stops: z.array(notifiedStopSchema),
    /** Empty unless `type` is `stop_changed`. */
    changes: z.array(z.enum(STOP_CHANGES)),
    /** The driver on the other side of a transfer. */
    otherDriverName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Notification'});
export type DriverNotification = z.output<typeof notificationSchema>;

/** What a command states about a change, apart from its stops. */
export type NotificationContent = Pick<DriverNotification, 'type'> &
  Partial<Pick<DriverNotification, 'changes' | 'otherDriverName'>>;
