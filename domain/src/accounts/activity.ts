import {z} from 'zod';
import {RATE_UNITS} from '../billing/rate.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';

export const ACTIVITY_RECORD_TYPES = [
  'user',
  'rate',
  'terms',
  'company',
  'client',
  'zone',
  'instruction',
  'failureReason',
  'apiKey',
  'webhook',
] as const;
export type ActivityRecordType = (typeof ACTIVITY_RECORD_TYPES)[number];

const activityChangeSchema = z.object({
  field: z.string(),
  /** Any JSON value. A reference holds its record's name at the time, and both values of a secret are null. */
  oldValue: z.unknown(),
  newValue: z.unknown(),
});
export type ActivityChange = z.output<typeof activityChangeSchema>;

const activityEntrySchema = z
  .object({
    id: idSchema,
    /** Null, as `actorName` is, for a script that the server's operator ran. */
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    action: z.enum(['created', 'changed', 'deleted']),
    recordType: z.enum(ACTIVITY_RECORD_TYPES),
    recordId: idSchema,
    /** For a rate, terms or a webhook, the name of the client or driver. */
    recordName: z.string(),
    /** Set for a rate, and for terms, which have no `unit`. */
    rate: z
      .object({unit: z.enum(RATE_UNITS).nullable(), currency: z.string()})
      .nullable(),
    changes: z.array(activityChangeSchema),
    at: timestampSchema,
  })
  .meta({id: 'ActivityEntry'});
export type ActivityEntry = z.output<typeof activityEntrySchema>;

export type NewActivityEntry = Omit<
  ActivityEntry,
  'id' | 'actorId' | 'actorName' | 'at'
>;

const activityQuerySchema = pageQuerySchema.extend({
  recordType: z.enum(ACTIVITY_RECORD_TYPES).optional(),
  actorId: idSchema.optional(),
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;

export const activityEndpoints = {
  list: {
    method: 'get',
    path: '/activity',
    summary: 'List the changes to users, rates and settings, newest first',
    permission: 'editSettings',
    query: activityQuerySchema,
    response: createPageSchema(activityEntrySchema),
  },
} as const satisfies EndpointGroup;
