import {z} from 'zod';
import type {Company} from '../accounts/company.ts';
import {getLocalDate} from '../common/dates.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {dateSchema, idSchema} from '../common/schemas.ts';

export const MAX_ERASURE_SHIPMENT_COUNT = 200;

const monthCountSchema = z.int().min(1).max(120);

/** Null keeps the data indefinitely. */
const retentionPolicySchema = z.object({
  /** Photos and signatures, from their upload. */
  mediaRetentionMonths: monthCountSchema.nullable(),
  /** All that Erase recipient removes, from the end of the shipment. */
  recipientRetentionMonths: monthCountSchema.nullable(),
});
export type RetentionPolicy = z.output<typeof retentionPolicySchema>;

const monthCountParameterSchema = z.coerce
  .number<number>()
  .pipe(monthCountSchema)
  .optional();

const expiredDataSchema = z.object({
  /** Data older than this date is erased. */
  cutoffDate: dateSchema,
  expiredCount: z.int(),
  /** The date of the oldest data, which is erased first. */
  oldestDate: dateSchema.nullable(),
});
export type ExpiredData = z.output<typeof expiredDataSchema>;

const retainedShipmentSchema = z.object({
  id: idSchema,
  trackingCode: z.string(),
  recipientName: z.string(),
  finishedOn: dateSchema,
});
export type RetainedShipment = z.output<typeof retainedShipmentSchema>;

/** A part is null when the policy keeps it indefinitely. */
const retentionPreviewSchema = z.object({
  media: expiredDataSchema.nullable(),
  recipients: expiredDataSchema
    .extend({firstShipments: z.array(retainedShipmentSchema)})
    .nullable(),
});
export type RetentionPreview = z.output<typeof retentionPreviewSchema>;

export interface Cutoff {
  cutoffDate: string;
  timeZone: string;
}

/** Returns the same day `monthCount` months earlier, or the last day of a month that is too short for it. */
export function getCutoff(
  {today, timeZone}: Company,
  monthCount: number,
): Cutoff {
  const date = new Date(today);
  const dayOfMonth = date.getUTCDate();
  // Day 0 of a month is the last day of the month before.
  date.setUTCMonth(date.getUTCMonth() - monthCount + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return {cutoffDate: getLocalDate(date, 'UTC'), timeZone};
}

export const retentionEndpoints = {
  get: {
    method: 'get',
    path: '/retention',
    summary:
      "Read how long photos, signatures and recipients' details are kept",
    permission: 'editSettings',
    response: retentionPolicySchema,
  },
  preview: {
    method: 'get',
    path: '/retention/preview',
    summary: 'Count what a retention policy would erase now',
    permission: 'editSettings',
    query: z.object({
      mediaRetentionMonths: monthCountParameterSchema,
      recipientRetentionMonths: monthCountParameterSchema,
    }),
    response: retentionPreviewSchema,
  },
  update: {
    method: 'patch',
    path: '/retention',
    summary:
      'Change the retention policy; erasing what has expired starts at once',
    permission: 'editSettings',
    body: retentionPolicySchema.partial(),
    response: retentionPolicySchema,
  },
  eraseRecipients: {
    method: 'post',
    path: '/shipments/erase-recipient',
    summary:
      "Erase the recipients' data from finished shipments, keeping codes, quantities and amounts",
    permission: 'editSettings',
    body: z.object({
      shipmentIds: z.array(idSchema).min(1).max(MAX_ERASURE_SHIPMENT_COUNT),
    }),
    /** `erasedCount` leaves out the shipments that were erased already. */
    response: z.object({erasedCount: z.int()}),
  },
} as const satisfies EndpointGroup;
