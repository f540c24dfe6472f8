import {z} from 'zod';
import {localeQuerySchema} from '../accounts/company.ts';
import {PDF_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema} from '../common/schemas.ts';
import {codeScanSchema} from '../warehouse/scanSchemas.ts';
import {
  handoverScanResultSchema,
  handoverSchema,
  handoverVoidSchema,
  newHandoverSchema,
} from './handover.ts';

export const handoverEndpoints = {
  findBox: {
    method: 'post',
    path: '/handover-scans',
    summary:
      'Find the box of the warehouse that a scanned code identifies; it changes nothing',
    permission: 'runOperations',
    body: codeScanSchema,
    response: handoverScanResultSchema,
  },
  create: {
    method: 'post',
    path: '/handovers',
    summary: 'Hand boxes to a customer at the counter, or to their client',
    permission: 'runOperations',
    body: newHandoverSchema,
    status: 201,
    response: handoverSchema,
  },
  listOfShipment: {
    method: 'get',
    path: '/shipments/:id/handovers',
    summary: 'List the handovers that include a shipment, newest first',
    permission: 'runOperations',
    params: idParamsSchema,
    response: z.object({items: z.array(handoverSchema)}),
  },
  getPdf: {
    method: 'get',
    path: '/handovers/:id/pdf',
    summary:
      "Render a handover's receipt, by default in the company's language",
    permission: 'runOperations',
    params: idParamsSchema,
    query: localeQuerySchema,
    responseMediaType: PDF_MEDIA_TYPE,
  },
  void: {
    method: 'post',
    path: '/handovers/:id/void',
    summary: 'Void a mistaken handover, or one shipment of it',
    permission: 'resolveReview',
    params: idParamsSchema,
    body: handoverVoidSchema,
    response: handoverSchema,
  },
} as const satisfies EndpointGroup;
