import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {SHIPMENT_TYPES, shipmentSchema} from '../shipments/shipment.ts';

/** A zone's routable shipments of one type. The totals cover those that are due. */
const boardZoneSchema = z.object({
  type: z.enum(SHIPMENT_TYPES),
  zoneId: idSchema.nullable(),
  zoneName: z.string().nullable(),
  /** Null also when the zone's default driver is no longer an active driver. */
  defaultDriverId: idSchema.nullable(),
  shipmentCount: z.int(),
  boxCount: z.int(),
  weightLb: z.number(),
  notDueCount: z.int(),
});
export type BoardZone = z.output<typeof boardZoneSchema>;

const routeBoardSchema = z
  .object({
    zones: z.array(boardZoneSchema),
    /** Returned deliveries that await their warehouse scan. */
    returnedCount: z.int(),
  })
  .meta({id: 'RouteBoard'});
export type RouteBoard = z.output<typeof routeBoardSchema>;

const partShipmentSchema = shipmentSchema.pick({
  id: true,
  zoneId: true,
  lat: true,
  lng: true,
  boxCount: true,
  weightLb: true,
  serviceDate: true,
});
export type PartShipment = z.output<typeof partShipmentSchema>;

const dueDateSchema = z.object({
  /** The date by which a shipment has to be due. Defaults to today. */
  date: dateSchema.optional(),
});

const boardZoneQuerySchema = z.object({
  type: z.enum(SHIPMENT_TYPES),
  /** Omit it for the shipments without a zone. */
  zoneId: idSchema.optional(),
});
export type BoardZoneQuery = z.output<typeof boardZoneQuerySchema>;

export const routeBoardEndpoints = {
  get: {
    method: 'get',
    path: '/route-board',
    summary: 'Read the totals of the routable shipments by type and zone',
    permission: 'runOperations',
    query: dueDateSchema,
    response: routeBoardSchema,
  },
  listShipments: {
    method: 'get',
    path: '/route-board/shipments',
    summary: "List a zone's routable shipments, earliest service date first",
    permission: 'runOperations',
    query: boardZoneQuerySchema.extend(pageQuerySchema.shape),
    response: createPageSchema(shipmentSchema),
  },
  listCandidates: {
    method: 'get',
    path: '/route-board/candidates',
    summary:
      "List all of a zone's routable shipments, due or not, with the fields that a selection needs",
    permission: 'runOperations',
    query: boardZoneQuerySchema,
    response: z.object({items: z.array(partShipmentSchema)}),
  },
  splitZone: {
    method: 'get',
    path: '/route-board/parts',
    summary:
      "Split a zone's due shipments into compact parts that each fit one route",
    permission: 'runOperations',
    query: boardZoneQuerySchema.extend(dueDateSchema.shape),
    response: z.object({parts: z.array(z.array(partShipmentSchema))}),
  },
} as const satisfies EndpointGroup;
