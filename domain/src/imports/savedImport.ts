import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {
  AUTOMATIC_EVENT_TYPES,
  type ShipmentEvent,
} from '../shipments/shipmentEvent.ts';
import {importBatchSchema, type ImportBatch} from './importBatch.ts';

/** A shipment with no other events was never scanned or routed, so undoing its import deletes it. */
export const UNDOABLE_EVENT_TYPES: ShipmentEvent['type'][] = [
  ...AUTOMATIC_EVENT_TYPES,
  'edited',
  'rescheduled',
  'canceled',
  'restored',
  'tracking_link_replaced',
  'charge_added',
  'charge_removed',
  'held_for_client',
  'hold_released',
  'recipient_erased',
];

export function assertImportIsSaved({
  id,
  state,
}: Pick<ImportBatch, 'id' | 'state'>): void {
  if (state !== 'saved') {
    throw new DomainError(
      'import_not_saved',
      `Import ${id} has no shipments: state=${state}`,
      {state},
    );
  }
}

const importedCountsSchema = z.object({
  /** The shipments that the import created and that still exist. */
  shipmentCount: z.int(),
  /** Those that were never scanned or routed. */
  undoableCount: z.int(),
  /** Those with no settled work. */
  movableCount: z.int(),
});
export type ImportedCounts = z.output<typeof importedCountsSchema>;

export const savedImportEndpoints = {
  countShipments: {
    method: 'get',
    path: '/imports/:id/shipment-counts',
    summary: "Count an import's shipments that can be undone or moved",
    permission: 'runOperations',
    params: idParamsSchema,
    response: importedCountsSchema,
  },
  undo: {
    method: 'post',
    path: '/imports/:id/undo',
    summary: "Delete an import's shipments that were never scanned or routed",
    permission: 'runOperations',
    params: idParamsSchema,
    response: importBatchSchema,
  },
  move: {
    method: 'post',
    path: '/imports/:id/move',
    summary:
      "Move an import's shipments with no settled work to another client",
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({clientId: idSchema}),
    response: importBatchSchema.extend({movedCount: z.int()}),
  },
} as const satisfies EndpointGroup;
