import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {routeSummarySchema} from '../routes/route.ts';
import {missingBoxSchema} from './missingBox.ts';

/** The receiving summary counts every missing box, and names this many per client or driver. */
export const MAX_LISTED_BOX_COUNT = 50;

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

const boxToUnloadSchema = missingBoxSchema.extend({
  /** The number of the stop that it was loaded for, when that is known. */
  formerSeq: z.int().nullable(),
});
export type BoxToUnload = z.output<typeof boxToUnloadSchema>;

export const loadAuditSchema = routeSummarySchema.extend({
  /** Last stop first, which is the order of loading a van. */
  missingBoxes: z.array(unloadedBoxSchema),
  /** The boxes on the vehicle whose stops have left the route. Empty after dispatch. */
  boxesToUnload: z.array(boxToUnloadSchema),
});
export type LoadAudit = z.output<typeof loadAuditSchema>;
