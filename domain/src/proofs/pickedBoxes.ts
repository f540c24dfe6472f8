import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import {
  MAX_BOX_COUNT,
  type Box,
  type ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {scannedCodeSchema} from '../warehouse/scanSchemas.ts';

export const pickedBoxSchema = z.object({
  /** Null for a box that was not expected. */
  boxId: idSchema.nullable().default(null),
  /** Null for a box that was ticked by hand. */
  code: scannedCodeSchema.nullable().default(null),
});
export type PickedBox = z.output<typeof pickedBoxSchema>;

export const pickedBoxesSchema = z
  .array(pickedBoxSchema)
  .max(MAX_BOX_COUNT)
  .refine(pickedBoxes => {
    const boxIds = pickedBoxes.flatMap(({boxId}) => boxId ?? []);
    return new Set(boxIds).size === boxIds.length;
  }, 'Expected each boxId once');

/**
 * Gives each collected box one of the shipment's `boxes`; without a list, all of them were collected.
 * An extra box, or one that the office has deleted since, takes the first box that the list omits.
 */
export function assignPickedBoxes(
  boxes: Box[],
  pickedBoxes: PickedBox[] | null,
): {boxId: string; code: string | null}[] {
  if (!pickedBoxes?.length) {
    return boxes.map(box => ({boxId: box.id, code: null}));
  }
  const extraBoxes = pickedBoxes.filter(
    ({boxId}) => !boxes.some(box => box.id === boxId),
  );
  return boxes.flatMap(box => {
    const pickedBox =
      pickedBoxes.find(({boxId}) => boxId === box.id) ?? extraBoxes.shift();
    return pickedBox ? [{boxId: box.id, code: pickedBox.code}] : [];
  });
}

/** Returns the scanned codes that Receiving would not recognize as the shipment's own. */
export function listCodeBindings(
  {trackingCode, boxes}: Pick<ShipmentWithBoxes, 'trackingCode' | 'boxes'>,
  pickedBoxes: PickedBox[] | null,
): {boxId: string; code: string}[] {
  const ownCodes = new Set(
    [trackingCode, ...boxes.map(box => box.barcode)].map(normalizeCode),
  );
  return assignPickedBoxes(boxes, pickedBoxes).flatMap(({boxId, code}) =>
    code === null || ownCodes.has(normalizeCode(code)) ? [] : [{boxId, code}],
  );
}

export function hasBoxCountMismatch(
  pickedBoxes: PickedBox[] | null,
  expectedBoxCount: number,
): boolean {
  return pickedBoxes !== null && pickedBoxes.length !== expectedBoxCount;
}
