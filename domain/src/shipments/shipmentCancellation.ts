import {z} from 'zod';
import type {Permission} from '../accounts/permissions.ts';
import {createTextSchema} from '../common/schemas.ts';
import type {ShipmentWithBoxes} from './shipment.ts';
import {isShipmentUnrouted} from './shipmentEditing.ts';
import {isShipmentOnHold} from './shipmentHolds.ts';

export const CANCELLATION_REASONS = [
  'withdrawn',
  'lost',
  'returned_to_client',
] as const;

export const cancellationSchema = z
  .object({
    reason: z.enum(CANCELLATION_REASONS),
    /** Who took the boxes back for the client. */
    receiverName: createTextSchema(200).default(''),
    /** False voids the proof of a collected pickup, which is otherwise still billed and paid. */
    isCharged: z.boolean().optional(),
  })
  .superRefine(({reason, receiverName}, context) => {
    if (reason === 'returned_to_client' && receiverName === '') {
      context.addIssue({
        code: 'custom',
        path: ['receiverName'],
        input: '',
        message: 'Required when reason=returned_to_client',
      });
    }
  });
export type Cancellation = z.output<typeof cancellationSchema>;

/** Canceling a shipment that is routed or in Review is a manager's decision. */
export function getCancellationPermission(
  shipment: ShipmentWithBoxes,
  maxAttempts: number,
): Permission {
  return isShipmentUnrouted(shipment) &&
    !isShipmentOnHold(shipment, maxAttempts)
    ? 'manageShipments'
    : 'resolveReview';
}
