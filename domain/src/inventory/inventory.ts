import {z} from 'zod';
import {localeQuerySchema} from '../accounts/company.ts';
import {XLSX_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {shipmentSchema, type Box} from '../shipments/shipment.ts';

/** Why a shipment's boxes are in the warehouse. */
export const INVENTORY_STATUSES = [
  'on_hold',
  'to_client',
  'later',
  'incomplete',
  'collected',
  'ready',
  'routed',
] as const;
export type InventoryStatus = (typeof INVENTORY_STATUSES)[number];

const inventoryItemSchema = shipmentSchema
  .pick({
    id: true,
    trackingCode: true,
    recipientName: true,
    addressText: true,
    clientName: true,
    zoneName: true,
    state: true,
    serviceDate: true,
    attempts: true,
    lastFailureReason: true,
    boxCount: true,
  })
  .extend({
    shipmentId: idSchema,
    status: z.enum(INVENTORY_STATUSES),
    /** How many of the `boxCount` boxes are in the warehouse. */
    storedBoxCount: z.int(),
    /** When the first of those boxes arrived, or came back. */
    since: timestampSchema,
    /** Calendar days from `since`, in the company's time zone. */
    daysHeld: z.int(),
    /** The route of the pending stop. */
    routeNumber: z.int().nullable(),
  })
  .meta({id: 'InventoryItem'});
export type InventoryItem = z.output<typeof inventoryItemSchema>;

const inventorySummarySchema = z.object({
  /** A status without a shipment is absent. */
  statuses: z.array(
    z.object({
      status: z.enum(INVENTORY_STATUSES),
      shipmentCount: z.int(),
      boxCount: z.int(),
    }),
  ),
});
export type InventorySummary = z.output<typeof inventorySummarySchema>;

const inventoryFilterSchema = z.object({
  status: z.enum(INVENTORY_STATUSES).optional(),
  clientId: idSchema.optional(),
});
export type InventoryFilter = z.output<typeof inventoryFilterSchema>;

export const inventoryEndpoints = {
  list: {
    method: 'get',
    path: '/inventory',
    summary: 'List the shipments with a box in the warehouse, oldest first',
    permission: 'runOperations',
    query: pageQuerySchema.extend(inventoryFilterSchema.shape),
    response: createPageSchema(inventoryItemSchema),
  },
  getSummary: {
    method: 'get',
    path: '/inventory/summary',
    summary: 'Count the shipments and boxes in the warehouse by status',
    permission: 'runOperations',
    query: inventoryFilterSchema.pick({clientId: true}),
    response: inventorySummarySchema,
  },
  export: {
    method: 'get',
    path: '/inventory-export',
    summary: 'Export the filtered inventory as a workbook',
    permission: 'runOperations',
    query: inventoryFilterSchema.extend(localeQuerySchema.shape),
    responseMediaType: XLSX_MEDIA_TYPE,
  },
} as const satisfies EndpointGroup;

export function assertBoxIsInWarehouse({id, barcode, state}: Box): void {
  if (state !== 'in_warehouse') {
    throw new DomainError(
      'box_not_in_warehouse',
      `Box ${id} is not in the warehouse: state=${state}`,
      {barcode, state},
    );
  }
}
