import {groupBy} from '../common/collections.ts';
import {DomainError} from '../errors/DomainError.ts';
import {getCodeKeys} from '../warehouse/codeCandidates.ts';
import {getBoxBarcodes, getReservedCodes, normalizeCode} from './barcodes.ts';
import type {TrackingCodes} from './originalCodes.ts';
import type {NewShipment, ShipmentWithBoxes} from './shipment.ts';

/** The codes that a new shipment would take. */
export type CodeClaim = TrackingCodes &
  Pick<NewShipment, 'clientId' | 'boxCount' | 'barcodes'>;

/** Finds shipments by any spelling of their codes. */
export interface CodeIndex {
  /** Returns the shipments that have `code` as their tracking code or as a barcode. */
  listOwners: (code: string) => ShipmentWithBoxes[];
  /** Returns the shipments that the same client sent under the same tracking code, oldest first. */
  listEarlierShipments: (claim: CodeClaim) => ShipmentWithBoxes[];
}

function listTrackingCodes({
  trackingCode,
  originalCode,
}: TrackingCodes): string[] {
  return originalCode ? [trackingCode, originalCode] : [trackingCode];
}

/** Returns the codes whose owners can conflict with `claim`. */
export function listClaimedCodes(claim: CodeClaim): string[] {
  return getReservedCodes(claim).concat(claim.originalCode ?? []);
}

function createLookup(
  shipments: ShipmentWithBoxes[],
  listCodes: (shipment: ShipmentWithBoxes) => string[],
): (code: string) => ShipmentWithBoxes[] {
  // An import usually has no earlier shipments, and the keys of its thousands of codes are costly.
  if (shipments.length === 0) {
    return () => [];
  }
  const entries = shipments.flatMap(shipment =>
    [...new Set(listCodes(shipment))]
      .flatMap(getCodeKeys)
      .map(key => ({key, shipment})),
  );
  const entriesByKey = groupBy(entries, entry => entry.key);
  return code =>
    getCodeKeys(code)
      .flatMap(key => entriesByKey.get(key) ?? [])
      .map(entry => entry.shipment);
}

export function createCodeIndex(shipments: ShipmentWithBoxes[]): CodeIndex {
  const listByTrackingCode = createLookup(shipments, listTrackingCodes);
  return {
    listOwners: createLookup(shipments, ({trackingCode, boxes}) => [
      trackingCode,
      ...boxes.map(box => box.barcode),
    ]),
    listEarlierShipments: claim =>
      [...new Set(listTrackingCodes(claim).flatMap(listByTrackingCode))]
        .filter(shipment => shipment.clientId === claim.clientId)
        .sort((first, second) =>
          first.createdAt.localeCompare(second.createdAt),
        ),
  };
}

/** Throws when `claim` repeats one of its own barcodes, or a code of `otherShipments`. */
export function assertCodesAreAvailable(
  claim: CodeClaim,
  otherShipments: ShipmentWithBoxes[],
): void {
  const {listOwners, listEarlierShipments} = createCodeIndex(otherShipments);
  const barcodes = getBoxBarcodes(claim).map(normalizeCode);
  const code =
    getReservedCodes(claim).find(
      reservedCode => listOwners(reservedCode).length > 0,
    ) ??
    listEarlierShipments(claim)[0]?.trackingCode ??
    barcodes.find((barcode, index) => barcodes.indexOf(barcode) !== index);
  if (code !== undefined) {
    throw new DomainError(
      'code_in_use',
      `Tracking code or barcode is already in use: code=${code}`,
      {
        code,
        fields: claim.barcodes
          ? ['trackingCode', 'barcodes']
          : ['trackingCode'],
      },
    );
  }
}
