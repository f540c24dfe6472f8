import {z} from 'zod';
import {companySettingsSchema, localeQuerySchema} from '../accounts/company.ts';
import {moneySchema} from '../billing/money.ts';
import {XLSX_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {proofReasonSchema} from '../proofs/proof.ts';
import {shipmentSchema} from '../shipments/shipment.ts';

export const REPORT_GROUPINGS = ['client', 'driver', 'zone'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

const performanceFiguresSchema = z.object({
  /** Deliveries, pickups and handovers at the counter. */
  completedStopCount: z.int(),
  failedStopCount: z.int(),
  /** Both rates are fractions of the stops that a driver completed, and null without any. */
  firstAttemptRate: z.number().nullable(),
  onTimeRate: z.number().nullable(),
  /** With surcharges and without tax, as `driverPayAmount` is. */
  billedAmount: moneySchema,
  driverPayAmount: moneySchema,
  marginAmount: moneySchema,
  /** A fraction of `billedAmount`, and null unless that is positive. */
  marginRate: z.number().nullable(),
});
export type PerformanceFigures = z.output<typeof performanceFiguresSchema>;

const performanceItemSchema = performanceFiguresSchema.extend({
  /** `unassigned` is work without a zone or, at the counter, without a driver. Only a `group` has `id` and `name`. */
  kind: z.enum(['group', 'unassigned', 'adjustments']),
  id: idSchema.nullable(),
  name: z.string().nullable(),
});
export type PerformanceItem = z.output<typeof performanceItemSchema>;

const performanceReportSchema = z.object({
  /** Amounts include only the parties of this currency. Counts include every party. */
  currency: z.string(),
  /** Every currency that has an amount in the period. */
  currencies: z.array(z.string()),
  totals: performanceFiguresSchema,
  items: z.array(performanceItemSchema),
  /** Only the dates with stops, in order. */
  days: z.array(
    z.object({
      date: dateSchema,
      completedStopCount: z.int(),
      failedStopCount: z.int(),
    }),
  ),
  failureReasons: z.array(z.object({reason: z.string(), count: z.int()})),
});
export type PerformanceReport = z.output<typeof performanceReportSchema>;

/** Both dates are inclusive. */
const reportPeriodSchema = z.object({dateFrom: dateSchema, dateTo: dateSchema});
export type ReportPeriod = z.output<typeof reportPeriodSchema>;

const reportQuerySchema = reportPeriodSchema.extend({
  groupBy: z.enum(REPORT_GROUPINGS).default('client'),
  currency: companySettingsSchema.shape.currency.optional(),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

const groupShipmentQuerySchema = reportQuerySchema
  .omit({currency: true})
  .extend({
    ...pageQuerySchema.shape,
    /** An item's `id`. Without it, the `unassigned` item. */
    groupId: idSchema.optional(),
  });
export type GroupShipmentQuery = z.output<typeof groupShipmentQuerySchema>;

const failedShipmentQuerySchema = reportPeriodSchema.extend({
  ...pageQuerySchema.shape,
  reason: proofReasonSchema,
});
export type FailedShipmentQuery = z.output<typeof failedShipmentQuerySchema>;

export const reportEndpoints = {
  getPerformance: {
    method: 'get',
    path: '/reports/performance',
    summary:
      "Report a period's stops, billing, driver pay and margin by client, driver or zone",
    permission: 'readReports',
    query: reportQuerySchema,
    response: performanceReportSchema,
  },
  getPerformanceXlsx: {
    method: 'get',
    path: '/reports/performance/xlsx',
    summary: 'Export the report with every grouping as a workbook',
    permission: 'readReports',
    query: reportQuerySchema
      .omit({groupBy: true})
      .extend(localeQuerySchema.shape),
    responseMediaType: XLSX_MEDIA_TYPE,
  },
  listGroupShipments: {
    method: 'get',
    path: '/reports/performance/shipments',
    summary: "List the shipments behind one of the report's items",
    permission: 'readReports',
    query: groupShipmentQuerySchema,
    response: createPageSchema(shipmentSchema),
  },
  listFailedShipments: {
    method: 'get',
    path: '/reports/performance/failed-shipments',
    summary: "List the shipments behind one of the report's failure reasons",
    permission: 'readReports',
    query: failedShipmentQuerySchema,
    response: createPageSchema(shipmentSchema),
  },
} as const satisfies EndpointGroup;
