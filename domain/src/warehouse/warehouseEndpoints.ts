import {z} from 'zod';
import {PDF_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {boxSchema, MAX_BOX_COUNT} from '../shipments/shipment.ts';
import {loadAuditSchema} from './loadAuditSchemas.ts';
import {
  receivingSummaryQuerySchema,
  receivingSummarySchema,
} from './receivingSummary.ts';
import {
  codeScanSchema,
  loadScanResultSchema,
  receivingResultSchema,
  receivingScanSchema,
  unmanifestedPackageSchema,
} from './scanSchemas.ts';
import {printerDpiSchema, zplLabelSchema} from './zplLabels.ts';

export const MAX_LABEL_COUNT = 200;

const labelBatchSchema = z.object({
  boxIds: z.array(idSchema).min(1).max(MAX_LABEL_COUNT),
});

export const receivingProgressSchema = z.object({
  receivedBoxCount: z.int(),
  totalBoxCount: z.int(),
});
export type ReceivingProgress = z.output<typeof receivingProgressSchema>;

const boxQuerySchema = pageQuerySchema.extend({
  shipmentId: idSchema.optional(),
  routeId: idSchema.optional(),
});
export type BoxQuery = z.output<typeof boxQuerySchema>;

export const warehouseEndpoints = {
  receiveBox: {
    method: 'post',
    path: '/receiving/scans',
    summary: 'Receive the box that a scanned code identifies',
    permission: 'runOperations',
    body: receivingScanSchema,
    response: receivingResultSchema,
  },
  receiveUnmanifestedPackage: {
    method: 'post',
    path: '/receiving/unmanifested-packages',
    summary: 'Create and receive a one-box delivery that is on no manifest',
    permission: 'runOperations',
    body: unmanifestedPackageSchema,
    status: 201,
    response: receivingResultSchema,
  },
  getProgress: {
    method: 'get',
    path: '/receiving/progress',
    summary: "Count the received and expected boxes of today's manifests",
    permission: 'runOperations',
    response: receivingProgressSchema,
  },
  getSummary: {
    method: 'get',
    path: '/receiving/summary',
    summary:
      'List the boxes that are still missing, per manifest, client and driver',
    permission: 'runOperations',
    query: receivingSummaryQuerySchema,
    response: receivingSummarySchema,
  },
  renderLabels: {
    method: 'post',
    path: '/labels',
    summary: 'Render one 4x6 label per box',
    permission: 'runOperations',
    body: labelBatchSchema,
    responseMediaType: PDF_MEDIA_TYPE,
  },
  renderZplLabels: {
    method: 'post',
    path: '/labels/zpl',
    summary: 'Render one 4x6 label per box in ZPL, for a thermal printer',
    permission: 'runOperations',
    body: labelBatchSchema.extend({dpi: printerDpiSchema}),
    response: z.object({items: z.array(zplLabelSchema)}),
  },
  markLabelsPrinted: {
    method: 'post',
    path: '/labels/printed',
    summary: 'Record that the labels of several boxes are printed',
    permission: 'runOperations',
    body: labelBatchSchema,
    status: 204,
  },
  listBoxes: {
    method: 'get',
    path: '/boxes',
    summary: 'List boxes, grouped by shipment',
    permission: 'runOperations',
    query: boxQuerySchema,
    response: createPageSchema(boxSchema),
  },
  updateBox: {
    method: 'patch',
    path: '/boxes/:id',
    summary: "Record whether a box's label is printed",
    permission: 'runOperations',
    params: idParamsSchema,
    body: boxSchema.pick({labelPrinted: true}),
    response: boxSchema,
  },
  undoReceipt: {
    method: 'post',
    path: '/boxes/:id/undo-receipt',
    summary:
      'Undo the mistaken first receipt of a box; an unmanifested one is deleted',
    permission: 'runOperations',
    params: idParamsSchema,
    response: boxSchema,
  },
  writeOffBox: {
    method: 'post',
    path: '/boxes/:id/write-off',
    summary:
      'Write off a box of a finished shipment that is missing or never came back',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: boxSchema,
  },
  getLoadAudit: {
    method: 'get',
    path: '/routes/:id/load-audit',
    summary: "Read a route's totals and the boxes to load and to take off",
    permission: 'auditLoad',
    params: idParamsSchema,
    response: loadAuditSchema,
  },
  loadBox: {
    method: 'post',
    path: '/routes/:id/load-scans',
    summary: 'Load the box that a scanned code identifies',
    permission: 'auditLoad',
    params: idParamsSchema,
    body: codeScanSchema,
    response: loadScanResultSchema,
  },
  leaveStopBehind: {
    method: 'post',
    path: '/routes/:id/leave-behind',
    summary:
      'Remove a stop from a route, and mark its unloaded boxes as missing',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({
      stopId: idSchema,
      /** Marks only these as missing; the stop's other boxes stay where they are. */
      boxIds: z.array(idSchema).min(1).max(MAX_BOX_COUNT).optional(),
    }),
    response: loadAuditSchema,
  },
  putStopBack: {
    method: 'post',
    path: '/routes/:id/put-back',
    summary:
      'Restore a stop that was left behind, and load its box that turned up',
    permission: 'runOperations',
    params: idParamsSchema,
    body: codeScanSchema,
    response: loadScanResultSchema,
  },
  unloadBox: {
    method: 'post',
    path: '/routes/:id/unload-scans',
    summary: 'Return a box whose stop has left the route to the warehouse',
    permission: 'auditLoad',
    params: idParamsSchema,
    body: codeScanSchema,
    response: loadAuditSchema,
  },
} as const satisfies EndpointGroup;
