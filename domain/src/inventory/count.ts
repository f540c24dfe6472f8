import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/schemas.ts';
import {
  boxSchema,
  shipmentSchema,
  type Box,
  type Shipment,
} from '../shipments/shipment.ts';
import {isShipmentAwaitingDispatch} from '../shipments/shipmentHolds.ts';

export const COUNT_DIFFERENCE_TYPES = ['missing', 'unexpected'] as const;
export type CountDifferenceType = (typeof COUNT_DIFFERENCE_TYPES)[number];

/** Both are null for a code that matches no box. */
const matchFields = {
  box: boxSchema.nullable(),
  shipment: shipmentSchema.nullable(),
};

export const countScanResultSchema = z.object({
  outcome: z.enum(['counted', 'already_counted', 'unexpected']),
  ...matchFields,
});
export type CountScanResult = z.output<typeof countScanResultSchema>;

export const countDifferenceSchema = z.object({
  /** The box's id when it is missing, and the scan's when it is unexpected. */
  id: idSchema,
  type: z.enum(COUNT_DIFFERENCE_TYPES),
  code: z.string(),
  ...matchFields,
});
export type CountDifference = z.output<typeof countDifferenceSchema>;

export const inventoryCountSchema = z.object({
  /** The time of the first scan. */
  startedAt: timestampSchema.nullable(),
  /** The boxes that are recorded in the warehouse now. */
  totalBoxCount: z.int(),
  /** Those of them that were neither counted nor received since `startedAt`. */
  missingBoxCount: z.int(),
  unexpectedBoxCount: z.int(),
});
export type InventoryCount = z.output<typeof inventoryCountSchema>;

export function getCountOutcome(
  box: Box | null,
  isRepeat: boolean,
): CountScanResult['outcome'] {
  if (box?.state !== 'in_warehouse') {
    return 'unexpected';
  }
  return isRepeat ? 'already_counted' : 'counted';
}

/** Returns true when a receiving scan would record the unexpected `box` as in the warehouse. */
export function canReceiveUnexpectedBox(
  {state, loadedAt}: Box,
  shipment: Shipment,
): boolean {
  return state === 'on_vehicle'
    ? loadedAt === null || !isShipmentAwaitingDispatch(shipment)
    : state === 'expected' || state === 'missing' || state === 'written_off';
}
