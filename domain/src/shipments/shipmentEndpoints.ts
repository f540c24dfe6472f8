import {z} from 'zod';
import {localeQuerySchema} from '../accounts/company.ts';
import {CLIENT_STATUSES} from '../clients/clientStatus.ts';
import {XLSX_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {proofSchema} from '../proofs/proof.ts';
import {
  PRECISIONS,
  SHIPMENT_STATES,
  SHIPMENT_TYPES,
  shipmentRequestSchema,
  shipmentSchema,
  shipmentWithBoxesSchema,
} from './shipment.ts';
import {cancellationSchema} from './shipmentCancellation.ts';
import {editableShipmentSchema} from './shipmentEditing.ts';
import {shipmentEventSchema} from './shipmentEvent.ts';

const shipmentDetailSchema = shipmentWithBoxesSchema
  .extend({
    /** What the client and the recipient are told. */
    clientStatus: z.enum(CLIENT_STATUSES),
    /** The recipient's page. Null without PUBLIC_URL, and once the link has ended. */
    trackingUrl: z.string().nullable(),
    events: z.array(shipmentEventSchema),
    proofs: z.array(proofSchema),
    /** The shipments that took the boxes which `proofs` left undelivered. */
    remainders: z.array(
      shipmentSchema.pick({
        id: true,
        clientId: true,
        trackingCode: true,
        state: true,
        boxCount: true,
      }),
    ),
    /** The route of the pending stop, else of the completed one, else the latest. */
    route: z
      .object({
        id: idSchema,
        number: z.int(),
        date: dateSchema,
        driverName: z.string(),
        seq: z.int(),
      })
      .nullable(),
    /** The instruction of the applied proof; before that the shipment's, or else its client's default. */
    instructionLabel: z.string().nullable(),
    isSettled: z.boolean(),
    /** The visit that `pinProofId` names. */
    pinVisit: z
      .object({occurredAt: timestampSchema, driverName: z.string()})
      .nullable(),
  })
  .meta({id: 'ShipmentDetail'});
export type ShipmentDetail = z.output<typeof shipmentDetailSchema>;

const shipmentFilterSchema = z.object({
  /** A scanned label, or words that all occur in a code, the name, the phone or the address. */
  search: createTextSchema(500).optional(),
  state: z.enum(SHIPMENT_STATES).optional(),
  type: z.enum(SHIPMENT_TYPES).optional(),
  clientId: idSchema.optional(),
  zoneId: idSchema.or(z.literal('none')).optional(),
  precision: z.enum([...PRECISIONS, 'doubtful']).optional(),
  serviceDate: dateSchema.optional(),
  /** The first and the last service date. */
  dateFrom: dateSchema.optional(),
  dateTo: dateSchema.optional(),
  /** `today` selects what the dashboard counts: open shipments that are due, and those finished today. */
  scope: z.enum(['today']).optional(),
});
export type ShipmentFilter = z.output<typeof shipmentFilterSchema>;

const shipmentQuerySchema = pageQuerySchema.extend(shipmentFilterSchema.shape);
export type ShipmentQuery = z.output<typeof shipmentQuerySchema>;

/** `hasMore` is true when the counting stopped at `count`. */
const shipmentCountSchema = z.object({count: z.int(), hasMore: z.boolean()});
export type ShipmentCount = z.output<typeof shipmentCountSchema>;

export const shipmentEndpoints = {
  list: {
    method: 'get',
    path: '/shipments',
    summary:
      'List shipments, newest first; a search lists matches of the code, then of the name, then the rest',
    permission: 'manageShipments',
    query: shipmentQuerySchema,
    response: createPageSchema(shipmentSchema),
  },
  count: {
    method: 'get',
    path: '/shipment-count',
    summary:
      'Count the filtered shipments, up to 10,000, or 1,000 with a search',
    permission: 'runOperations',
    query: shipmentFilterSchema,
    response: shipmentCountSchema,
  },
  export: {
    method: 'get',
    path: '/shipment-export',
    summary: 'Export the filtered shipments as a workbook',
    permission: 'runOperations',
    query: shipmentFilterSchema.extend(localeQuerySchema.shape),
    responseMediaType: XLSX_MEDIA_TYPE,
  },
  create: {
    method: 'post',
    path: '/shipments',
    summary:
      'Create a shipment; a blank tracking code is generated, and only an API key may omit clientId',
    permission: 'manageShipments',
    body: shipmentRequestSchema,
    status: 201,
    response: shipmentDetailSchema,
  },
  get: {
    method: 'get',
    path: '/shipments/:id',
    summary: 'Read a shipment with its boxes, events and proofs',
    permission: 'manageShipments',
    params: idParamsSchema,
    response: shipmentDetailSchema,
  },
  update: {
    method: 'patch',
    path: '/shipments/:id',
    summary:
      'Edit a shipment; a new address is geocoded and zoned again, and a later date reschedules it',
    permission: 'manageShipments',
    params: idParamsSchema,
    body: editableShipmentSchema.partial().extend({
      /** Confirms a `boxCount` below the number of received boxes. */
      removeReceivedBoxes: z.boolean().optional(),
    }),
    response: shipmentDetailSchema,
  },
  reschedule: {
    method: 'post',
    path: '/shipments/:id/reschedule',
    summary:
      'Set the service date, and take the shipment off a route of another day without counting an attempt',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({serviceDate: dateSchema}),
    response: shipmentDetailSchema,
  },
  cancel: {
    method: 'post',
    path: '/shipments/:id/cancel',
    summary: 'Cancel a shipment and its pending stop',
    permission: 'manageShipments',
    params: idParamsSchema,
    body: cancellationSchema,
    response: shipmentDetailSchema,
  },
  restore: {
    method: 'post',
    path: '/shipments/:id/restore',
    summary: 'Reopen a canceled shipment, in the state that its boxes allow',
    permission: 'runOperations',
    params: idParamsSchema,
    response: shipmentDetailSchema,
  },
} as const satisfies EndpointGroup;
