import {z} from 'zod';
import {PDF_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';
import {boxSchema} from '../shipments/shipment.ts';
import {
  loadScanResultSchema,
  receivingResultSchema,
  receivingScanSchema,
  scannedCodeSchema,
} from './scanSchemas.ts';

export const receivingProgressSchema = z.object({
  receivedBoxCount: z.int(),
  totalBoxCount: z.int(),
});
export type ReceivingProgress = z.output<typeof receivingProgressSchema>;

export const warehouseEndpoints = {
  receiveBox: {
    method: 'post',
    path: '/receiving/scans',
    summary: 'Receive the box that a scanned code identifies',
    permission: 'runOperations',
    body: receivingScanSchema,
    response: receivingResultSchema,
  },
  getProgress: {
    method: 'get',
    path: '/receiving/progress',
    summary: "Count today's received and expected boxes",
    permission: 'runOperations',
    response: receivingProgressSchema,
  },
  renderLabels: {
    method: 'post',
    path: '/labels',
    summary: 'Render one 4x6 label per box',
    permission: 'runOperations',
    body: z.object({boxIds: z.array(idSchema).min(1).max(200)}),
    responseMediaType: PDF_MEDIA_TYPE,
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
  loadBox: {
    method: 'post',
    path: '/routes/:id/load-scans',
    summary: 'Load the box that a scanned code identifies',
    permission: 'auditLoad',
    params: idParamsSchema,
    body: z.object({code: scannedCodeSchema}),
    response: loadScanResultSchema,
  },
} as const satisfies EndpointGroup;
