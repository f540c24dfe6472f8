import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {routeSummarySchema} from '../routes/route.ts';
import {missingBoxSchema} from './missingBox.ts';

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
