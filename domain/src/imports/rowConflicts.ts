import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import {getAddressKey, type Address} from '../shipments/getAddressKey.ts';
import {
  SHIPMENT_STATES,
  type Box,
  type NewShipment,
  type Shipment,
  type ShipmentLocation,
  type ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {
  isAwaitingVisit,
  isShipmentUnrouted,
  type ShipmentChanges,
} from '../shipments/shipmentEditing.ts';
import {formatCell, getComparisonKey} from './cellText.ts';
import type {ImportCells} from './importFields.ts';

/** How a row differs from the shipment that its client already sent under that code. */
export const rowConflictSchema = z.object({
  shipmentId: idSchema,
  state: z.enum(SHIPMENT_STATES),
  canUpdate: z.boolean(),
  differences: z.array(
    z.object({
      field: z.enum(['recipientName', 'addressText', 'postalCode', 'boxCount']),
      shipmentValue: z.string(),
      rowValue: z.string(),
    }),
  ),
});
export type RowConflict = z.output<typeof rowConflictSchema>;
type Difference = RowConflict['differences'][number];

/** The user's answer to a conflict. It applies only while the row conflicts with `shipmentId`. */
export const rowResolutionSchema = z.object({
  action: z.enum(['update', 'save_as_new']),
  shipmentId: idSchema,
});
export type RowResolution = z.output<typeof rowResolutionSchema>;

type RowShipment = NewShipment & ShipmentLocation;

interface RowValues<Fields = RowShipment | null> {
  cells: ImportCells;
  shipment: Fields;
}

function isSameStreetAddress(first: string, second: string): boolean {
  return (
    getAddressKey({addressText: first, postalCode: ''}) ===
    getAddressKey({addressText: second, postalCode: ''})
  );
}

/** A ZIP+4 code equals its ZIP code. */
function isSamePostalCode(first: string, second: string): boolean {
  const [firstKey, secondKey] = [
    getComparisonKey(first),
    getComparisonKey(second),
  ];
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

function isSameAddress(first: Address, second: Address): boolean {
  return (
    isSameStreetAddress(first.addressText, second.addressText) &&
    isSamePostalCode(first.postalCode, second.postalCode)
  );
}

function isSameText(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}

const COMPARISONS = [
  {field: 'recipientName', isSame: isSameText},
  {field: 'addressText', isSame: isSameStreetAddress},
  {field: 'postalCode', isSame: isSamePostalCode},
  {field: 'boxCount', isSame: isSameText},
] as const;

/** A row that gives no box count still gets the default of 1. */
function hasBoxCount(cells: ImportCells): boolean {
  return formatCell(cells.boxCount) !== '' || formatCell(cells.barcodes) !== '';
}

/** A value that the row leaves blank is no difference. */
export function listDifferences(
  {cells, shipment: rowShipment}: RowValues,
  shipment: Shipment,
): Difference[] {
  return COMPARISONS.flatMap(({field, isSame}) => {
    const shipmentValue = String(shipment[field]);
    const rowValue = formatCell((rowShipment ?? cells)[field]);
    const isBlank =
      rowValue === '' || (field === 'boxCount' && !hasBoxCount(cells));
    return isBlank || isSame(shipmentValue, rowValue)
      ? []
      : {field, shipmentValue, rowValue};
  });
}

/** A file never deletes a box that has arrived. */
function canResizeShipment(
  shipment: ShipmentWithBoxes,
  boxCount: number,
): boolean {
  const arrivedBoxes = shipment.boxes.filter(box => box.state !== 'expected');
  return isShipmentUnrouted(shipment) && boxCount >= arrivedBoxes.length;
}

export function describeConflict(
  row: RowValues,
  shipment: ShipmentWithBoxes,
): RowConflict {
  const differences = listDifferences(row, shipment);
  const boxDifference = differences.find(({field}) => field === 'boxCount');
  return {
    shipmentId: shipment.id,
    state: shipment.state,
    canUpdate:
      isAwaitingVisit(shipment) &&
      (!boxDifference ||
        canResizeShipment(shipment, Number(boxDifference.rowValue))),
    differences,
  };
}

/** Returns the edit that "Update the shipment" makes. What the row leaves blank keeps its value. */
export function getRowChanges(
  {cells, shipment: row}: RowValues<RowShipment>,
  shipment: Shipment,
): ShipmentChanges & Partial<ShipmentLocation> {
  const {addressText, postalCode, lat, lng, precision, pinProofId} = row;
  const {windowStart, windowEnd} =
    row.windowStart || row.windowEnd ? row : shipment;
  const changes = {
    recipientName: row.recipientName || shipment.recipientName,
    phone: row.phone || shipment.phone,
    notes: row.notes || shipment.notes,
    weightLb: row.weightLb || shipment.weightLb,
    volumeFt3: row.volumeFt3 || shipment.volumeFt3,
    boxCount: hasBoxCount(cells) ? row.boxCount : shipment.boxCount,
    instructionId: row.instructionId ?? shipment.instructionId,
    collectAmount: row.collectAmount ?? shipment.collectAmount,
    serviceDate: (cells.serviceDate && row.serviceDate) || shipment.serviceDate,
    windowStart,
    windowEnd,
  };
  return isSameAddress(row, shipment)
    ? changes
    : {
        ...changes,
        addressText,
        postalCode,
        lat,
        lng,
        precision,
        pinProofId: pinProofId ?? null,
      };
}

/** Gives each of the row's new `barcodes` to an expected box that the row does not list. Returns the changed boxes. */
export function assignRowBarcodes(boxes: Box[], barcodes: string[]): Box[] {
  const rowCodes = new Set(barcodes.map(normalizeCode));
  const boxCodes = new Set(boxes.map(box => normalizeCode(box.barcode)));
  const unlistedBoxes = boxes.filter(
    ({state, barcode}) =>
      state === 'expected' && !rowCodes.has(normalizeCode(barcode)),
  );
  return barcodes
    .filter(barcode => !boxCodes.has(normalizeCode(barcode)))
    .flatMap((barcode, index) => {
      const box = unlistedBoxes[index];
      return box ? {...box, barcode} : [];
    });
}
