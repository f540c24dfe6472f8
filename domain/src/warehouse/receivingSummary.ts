import {z} from 'zod';
import {dateSchema, idSchema} from '../common/schemas.ts';
import {missingBoxSchema} from './missingBox.ts';

const partySummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  missingBoxCount: z.int(),
  missingBoxes: z.array(missingBoxSchema),
});

/** The deliveries of one saved import, or those typed by hand for one client on one day. */
const manifestSummarySchema = z.object({
  clientId: idSchema,
  clientName: z.string(),
  importId: idSchema.nullable(),
  fileName: z.string().nullable(),
  /** The day on which it was saved. */
  date: dateSchema,
  /** A box that was canceled before it arrived is not expected. */
  expectedBoxCount: z.int(),
  receivedBoxCount: z.int(),
  missingBoxCount: z.int(),
  missingBoxes: z.array(missingBoxSchema),
});
export type ManifestSummary = z.output<typeof manifestSummarySchema>;

export const receivingSummarySchema = z.object({
  /** Those that were saved today, or that a box arrived for today. */
  manifests: z.array(manifestSummarySchema),
  /** The other manifests that still lack a box, newest first. */
  earlierShortages: z.array(manifestSummarySchema),
  /** The totals of `manifests`, and the boxes that arrived today on no manifest. */
  clients: z.array(
    partySummarySchema.extend({
      expectedBoxCount: z.int(),
      receivedBoxCount: z.int(),
      extraBoxCount: z.int(),
      extraBoxes: z.array(missingBoxSchema),
    }),
  ),
  /** The boxes that each driver holds for no pending stop. */
  drivers: z.array(
    partySummarySchema.extend({
      returnBoxCount: z.int(),
      pickupBoxCount: z.int(),
    }),
  ),
});
export type ReceivingSummary = z.output<typeof receivingSummarySchema>;

export const receivingSummaryQuerySchema = z.object({
  /** Shortens each list of boxes, but not its count. Without it the lists are complete. */
  maxListedBoxCount: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(1000)
    .optional(),
});
