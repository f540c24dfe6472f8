import {z} from 'zod';
import {localeQuerySchema} from '../accounts/company.ts';
import {
  PDF_MEDIA_TYPE,
  XLSX_MEDIA_TYPE,
  type EndpointGroup,
} from '../common/endpoint.ts';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {partyKeySchema} from './party.ts';
import {periodSchema} from './period.ts';
import {
  newAdjustmentSchema,
  partyBalanceSchema,
  payEstimateSchema,
  settlementSchema,
  settlementStopSchema,
  settlementViewSchema,
} from './settlement.ts';
import {WORK_KINDS} from './settlementLine.ts';

const newSettlementSchema = partyKeySchema.extend(periodSchema.shape);
export type NewSettlement = z.output<typeof newSettlementSchema>;

const settlementQuerySchema = pageQuerySchema.extend({
  ...settlementSchema
    .pick({partyType: true, partyId: true, state: true})
    .partial().shape,
  /** Selects closed settlements only. */
  paymentStatus: z.enum(['paid', 'unpaid']).optional(),
});
export type SettlementQuery = z.output<typeof settlementQuerySchema>;

/** Its fields are those of a line, and select the stops behind that line. */
const stopFilterSchema = z
  .object({
    kind: z.enum(WORK_KINDS),
    dateFrom: dateSchema,
    dateTo: dateSchema,
    reversedNumber: createTextSchema(20),
    rateId: createTextSchema(100),
  })
  .partial();
export type SettlementStopFilter = z.output<typeof stopFilterSchema>;

const stopQuerySchema = pageQuerySchema.extend(stopFilterSchema.shape);

/** A date that is given replaces the draft's, which another user may have changed. */
const settlementClosingSchema = periodSchema.partial().extend({
  expectedTotal: settlementSchema.shape.total,
  /** The sum of the amounts of `collectionTotals`. */
  expectedCollectedAmount: settlementSchema.shape.total.optional(),
});
export type SettlementClosing = z.output<typeof settlementClosingSchema>;

const balanceClosingSchema = settlementClosingSchema.extend(
  newSettlementSchema.shape,
);
export type BalanceClosing = z.output<typeof balanceClosingSchema>;

export const settlementEndpoints = {
  listBalances: {
    method: 'get',
    path: '/settlement-balances',
    summary:
      "List each party's unsettled amount, by default from its last close until today",
    permission: 'editBilling',
    query: periodSchema.partial(),
    response: z.object({items: z.array(partyBalanceSchema)}),
  },
  closeBalance: {
    method: 'post',
    path: '/settlement-balances/close',
    summary:
      "Close a party's period if its total is expectedTotal and it has no warning but period_not_ended",
    permission: 'closeSettlement',
    body: balanceClosingSchema,
    response: settlementSchema,
  },
  getEstimate: {
    method: 'get',
    path: '/settlement-estimate',
    summary:
      "Estimate the calling driver's pay since the last close, before adjustments",
    permission: 'recordProof',
    response: payEstimateSchema,
  },
  exportPeriod: {
    method: 'get',
    path: '/settlement-export',
    summary:
      'Export the closed settlements that end in a period, with their lines, as one workbook',
    permission: 'editBilling',
    query: localeQuerySchema.extend(periodSchema.shape),
    responseMediaType: XLSX_MEDIA_TYPE,
  },
  getPreview: {
    method: 'get',
    path: '/settlement-preview',
    summary: "Compute a party's draft over a period, without storing anything",
    permission: 'editBilling',
    query: newSettlementSchema,
    response: settlementViewSchema,
  },
  listPreviewStops: {
    method: 'get',
    path: '/settlement-preview/stops',
    summary: 'List the stops of a preview or of one line, by date',
    permission: 'editBilling',
    query: stopQuerySchema.extend(newSettlementSchema.shape),
    response: createPageSchema(settlementStopSchema),
  },
  getPreviewPdf: {
    method: 'get',
    path: '/settlement-preview/pdf',
    summary: 'Render the document of a preview',
    permission: 'editBilling',
    query: localeQuerySchema.extend(newSettlementSchema.shape),
    responseMediaType: PDF_MEDIA_TYPE,
  },
  getPreviewXlsx: {
    method: 'get',
    path: '/settlement-preview/xlsx',
    summary: 'Export a preview as a workbook',
    permission: 'editBilling',
    query: localeQuerySchema.extend(newSettlementSchema.shape),
    responseMediaType: XLSX_MEDIA_TYPE,
  },
  list: {
    method: 'get',
    path: '/settlements',
    summary:
      'List settlements, latest period first; a driver gets their own closed ones',
    permission: 'readSettlements',
    query: settlementQuerySchema,
    response: createPageSchema(settlementSchema),
  },
  create: {
    method: 'post',
    path: '/settlements',
    summary: 'Create a draft settlement',
    permission: 'editBilling',
    body: newSettlementSchema,
    status: 201,
    response: settlementSchema,
  },
  get: {
    method: 'get',
    path: '/settlements/:id',
    summary: 'Read a settlement; a draft is recomputed',
    permission: 'readSettlements',
    params: idParamsSchema,
    response: settlementSchema,
  },
  update: {
    method: 'patch',
    path: '/settlements/:id',
    summary: 'Change the period of a draft',
    permission: 'editBilling',
    params: idParamsSchema,
    body: periodSchema.partial(),
    response: settlementSchema,
  },
  delete: {
    method: 'delete',
    path: '/settlements/:id',
    summary: 'Delete a draft with its adjustments',
    permission: 'editBilling',
    params: idParamsSchema,
    response: settlementSchema,
  },
  addAdjustment: {
    method: 'post',
    path: '/settlements/:id/adjustments',
    summary: 'Add a signed adjustment line to a draft',
    permission: 'editBilling',
    params: idParamsSchema,
    body: newAdjustmentSchema,
    status: 201,
    response: settlementSchema,
  },
  deleteAdjustment: {
    method: 'delete',
    path: '/settlements/:id/adjustments/:adjustmentId',
    summary: 'Remove an adjustment line from a draft',
    permission: 'editBilling',
    params: idParamsSchema.extend({adjustmentId: idSchema}),
    response: settlementSchema,
  },
  close: {
    method: 'post',
    path: '/settlements/:id/close',
    summary:
      "End a draft's period today at the latest, then number and lock it if its total is expectedTotal",
    permission: 'closeSettlement',
    params: idParamsSchema,
    body: settlementClosingSchema,
    response: settlementSchema,
  },
  setPaymentStatus: {
    method: 'put',
    path: '/settlements/:id/payment-status',
    summary: 'Mark a closed settlement as paid or unpaid',
    permission: 'editBilling',
    params: idParamsSchema,
    body: z.object({isPaid: z.boolean()}),
    response: settlementSchema,
  },
  listStops: {
    method: 'get',
    path: '/settlements/:id/stops',
    summary: 'List the stops of a settlement or of one line, by date',
    permission: 'readSettlements',
    params: idParamsSchema,
    query: stopQuerySchema,
    response: createPageSchema(settlementStopSchema),
  },
  getPdf: {
    method: 'get',
    path: '/settlements/:id/pdf',
    summary: 'Render the driver statement or the client pre-invoice',
    permission: 'readSettlements',
    params: idParamsSchema,
    query: localeQuerySchema,
    responseMediaType: PDF_MEDIA_TYPE,
  },
  getXlsx: {
    method: 'get',
    path: '/settlements/:id/xlsx',
    summary: 'Export the lines and every stop as a workbook',
    permission: 'readSettlements',
    params: idParamsSchema,
    query: localeQuerySchema,
    responseMediaType: XLSX_MEDIA_TYPE,
  },
} as const satisfies EndpointGroup;
