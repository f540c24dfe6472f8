import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {boxSchema} from '../shipments/shipment.ts';
import {codeScanSchema} from '../warehouse/scanSchemas.ts';
import {
  COUNT_DIFFERENCE_TYPES,
  countDifferenceSchema,
  countScanResultSchema,
  inventoryCountSchema,
} from './count.ts';

/** Each user has one count, which starts with its first scan. Counting moves no box. */
export const countEndpoints = {
  get: {
    method: 'get',
    path: '/inventory-count',
    summary: "Read the totals of the user's count",
    permission: 'runOperations',
    response: inventoryCountSchema,
  },
  listDifferences: {
    method: 'get',
    path: '/inventory-count/differences',
    summary: "List the missing or the unexpected boxes of the user's count",
    permission: 'runOperations',
    query: pageQuerySchema.extend({type: z.enum(COUNT_DIFFERENCE_TYPES)}),
    response: createPageSchema(countDifferenceSchema),
  },
  countBox: {
    method: 'post',
    path: '/inventory-count/scans',
    summary: "Add a scanned code to the user's count",
    permission: 'runOperations',
    body: codeScanSchema,
    response: countScanResultSchema,
  },
  deleteScan: {
    method: 'delete',
    path: '/inventory-count/scans/:id',
    summary: "Remove a scan from the user's count",
    permission: 'runOperations',
    params: idParamsSchema,
    status: 204,
  },
  finish: {
    method: 'delete',
    path: '/inventory-count',
    summary: "End the user's count and discard its scans",
    permission: 'runOperations',
    status: 204,
  },
  reportMissingBox: {
    method: 'post',
    path: '/boxes/:id/report-missing',
    summary:
      'Mark a box of the warehouse as missing, and take its shipment off its route',
    permission: 'runOperations',
    params: idParamsSchema,
    response: boxSchema,
  },
} as const satisfies EndpointGroup;
