import {z} from 'zod';
import {areUnique, getElement} from '../common/collections.ts';
import {idSchema} from '../common/schemas.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import {
  getOriginalForm,
  type TrackingCodes,
} from '../shipments/originalCodes.ts';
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
export type AssignedBox = PickedBox & {boxId: string};

export const pickedBoxesSchema = z
  .array(pickedBoxSchema)
  .max(MAX_BOX_COUNT)
  .refine(
    pickedBoxes => areUnique(pickedBoxes.flatMap(({boxId}) => boxId ?? [])),
    'Expected each boxId once',
  );

/** Version 1.0.0 let a program list boxes without their ids. Such a list stands for the expected boxes, in order. */
export function identifyAnonymousBoxes(
  boxes: Box[],
  pickedBoxes: PickedBox[],
): PickedBox[] {
  if (pickedBoxes.some(({boxId}) => boxId !== null)) {
    return pickedBoxes;
  }
  const extraBoxes = listExtraBoxes(boxes, pickedBoxes);
  const unlistedBoxes = boxes.filter(
    box => !pickedBoxes.some(entry => isSameBox(box, entry)),
  );
  return pickedBoxes.map(entry => {
    const box = extraBoxes.includes(entry)
      ? unlistedBoxes[extraBoxes.indexOf(entry)]
      : boxes.find(candidate => isSameBox(candidate, entry));
    return {...entry, boxId: box?.id ?? null};
  });
}

/** An entry without a `boxId` is still a known box when it has that box's code, as after an earlier proof added it. */
function isSameBox(box: Box, {boxId, code}: PickedBox): boolean {
  if (boxId !== null || code === null) {
    return boxId === box.id;
  }
  return [box.barcode, box.boundCode].some(
    boxCode => boxCode && normalizeCode(boxCode) === normalizeCode(code),
  );
}

/** Returns the entries that need a new box: the extra ones, and those whose box the office has deleted since. */
export function listExtraBoxes(
  boxes: Box[],
  pickedBoxes: PickedBox[],
): PickedBox[] {
  const knownBoxes = new Set(
    boxes.map(box => pickedBoxes.find(pickedBox => isSameBox(box, pickedBox))),
  );
  return pickedBoxes.filter(pickedBox => !knownBoxes.has(pickedBox));
}

/** Gives each entry its `boxId`. `addedBoxes` has one new box for each entry of `listExtraBoxes`. */
export function assignPickedBoxes(
  boxes: Box[],
  addedBoxes: Box[],
  pickedBoxes: PickedBox[],
): AssignedBox[] {
  const knownBoxes = boxes.flatMap(box => {
    const pickedBox = pickedBoxes.find(entry => isSameBox(box, entry));
    return pickedBox ? [{boxId: box.id, code: pickedBox.code}] : [];
  });
  const extraBoxes = listExtraBoxes(boxes, pickedBoxes).map(
    ({code}, index) => ({
      boxId: getElement(addedBoxes, index).id,
      code,
    }),
  );
  return [...knownBoxes, ...extraBoxes];
}

/** Returns the scanned codes that Receiving would not recognize as the shipment's own. */
export function listCodeBindings(
  shipment: TrackingCodes & Pick<ShipmentWithBoxes, 'boxes'>,
  assignedBoxes: AssignedBox[],
): {boxId: string; code: string}[] {
  const ownCodes = new Set(
    [shipment.trackingCode, ...shipment.boxes.map(box => box.barcode)]
      .flatMap(code => [code, getOriginalForm(shipment, code)])
      .map(normalizeCode),
  );
  return assignedBoxes.flatMap(({boxId, code}) =>
    code === null || ownCodes.has(normalizeCode(code)) ? [] : [{boxId, code}],
  );
}

/** An extra box does not make up for a missing one. */
export function hasBoxMismatch(
  pickedBoxes: PickedBox[] | null,
  expectedBoxCount: number,
): boolean {
  return (
    pickedBoxes !== null &&
    (pickedBoxes.length !== expectedBoxCount ||
      pickedBoxes.some(({boxId}) => boxId === null))
  );
}

/** Groups a pickup's boxes as its driver marked them. */
export function groupPickedBoxes(
  pickedBoxes: PickedBox[],
  expectedBoxes: Pick<Box, 'id' | 'barcode'>[],
): {
  collectedBoxes: PickedBox[];
  extraBoxes: PickedBox[];
  missingBarcodes: string[];
} {
  return {
    collectedBoxes: pickedBoxes.filter(({boxId}) => boxId !== null),
    extraBoxes: pickedBoxes.filter(({boxId}) => boxId === null),
    missingBarcodes: expectedBoxes
      .filter(box => !pickedBoxes.some(({boxId}) => boxId === box.id))
      .map(box => box.barcode),
  };
}
