import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {routeSummarySchema} from '../routes/route.ts';
import {boxSchema, shipmentSchema} from '../shipments/shipment.ts';

/** The receiving summary counts every missing box, and names this many per client or driver. */
export const MAX_LISTED_BOX_COUNT = 50;

/** A box that awaits a scan, with the fields that identify it. */
export const missingBoxSchema = z.object({
  ...boxSchema.pick({id: true, shipmentId: true, number: true, barcode: true})
    .shape,
  ...shipmentSchema.pick({
    type: true,
    trackingCode: true,
    recipientName: true,
    boxCount: true,
  }).shape,
});
export type MissingBox = z.output<typeof missingBoxSchema>;

const partySummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  missingBoxCount: z.int(),
  missingBoxes: z.array(missingBoxSchema),
});
export type PartySummary = z.output<typeof partySummarySchema>;

export const receivingSummarySchema = z.object({
  /** Today's deliveries. */
  clients: z.array(
    partySummarySchema.extend({
      expectedBoxCount: z.int(),
      receivedBoxCount: z.int(),
    }),
  ),
  /** Failed deliveries and collected pickups that are still on a vehicle. */
  drivers: z.array(
    partySummarySchema.extend({
      returnBoxCount: z.int(),
      pickupBoxCount: z.int(),
    }),
  ),
});
export type ReceivingSummary = z.output<typeof receivingSummarySchema>;

const unloadedBoxSchema = missingBoxSchema.extend({
  stopId: idSchema,
  seq: z.int(),
});
export type UnloadedBox = z.output<typeof unloadedBoxSchema>;

export const loadAuditSchema = routeSummarySchema.extend({
  /** Last stop first, which is the order of loading a van. */
  missingBoxes: z.array(unloadedBoxSchema),
});
export type LoadAudit = z.output<typeof loadAuditSchema>;
