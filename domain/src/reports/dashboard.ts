import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {dateSchema, idSchema, timestampSchema} from '../common/schemas.ts';
import {openUploadSchema} from '../imports/upload.ts';
import {
  failureCauseSchema,
  ROUTE_STATES,
  routeSummarySchema,
} from '../routes/route.ts';
import {SHIPMENT_STATES, SHIPMENT_TYPES} from '../shipments/shipment.ts';
import {receivingProgressSchema} from '../warehouse/warehouseEndpoints.ts';
import {roadStatusSchema} from './roadStatus.ts';

const failedDeliverySchema = z.object({
  shipmentId: idSchema,
  type: z.enum(SHIPMENT_TYPES),
  trackingCode: z.string(),
  recipientName: z.string(),
  phone: z.string(),
  clientName: z.string(),
  driverName: z.string(),
  cause: failureCauseSchema,
  /** Null unless `cause` is `attempt_failed`. */
  reason: z.string().nullable(),
  at: timestampSchema,
});
export type FailedDelivery = z.output<typeof failedDeliverySchema>;

const dashboardSchema = z
  .object({
    date: dateSchema,
    shipmentCounts: z.record(z.enum(SHIPMENT_STATES), z.int()),
    routeCounts: z.record(z.enum(ROUTE_STATES), z.int()),
    routes: z.array(routeSummarySchema),
    /** One per dispatched route, worst first. */
    roadStatuses: z.array(roadStatusSchema),
    receiving: receivingProgressSchema,
    scansByHour: z.array(z.object({hour: timestampSchema, scanCount: z.int()})),
    reviewCount: z.int(),
    /** The files that clients sent through the portal, which await the office. */
    openUploads: z.array(openUploadSchema),
    failedDeliveries: z.array(failedDeliverySchema),
  })
  .meta({id: 'Dashboard'});
export type Dashboard = z.output<typeof dashboardSchema>;

export const dashboardEndpoints = {
  get: {
    method: 'get',
    path: '/dashboard',
    summary: "Read today's counts, routes and failed deliveries",
    permission: 'runOperations',
    response: dashboardSchema,
  },
} as const satisfies EndpointGroup;
