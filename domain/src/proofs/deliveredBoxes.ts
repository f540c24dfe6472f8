import {DomainError} from '../errors/DomainError.ts';
import type {Box} from '../shipments/shipment.ts';
import type {NewProof, Proof} from './proof.ts';

type DeliveryField =
  'undeliveredBoxes' | 'scannedBoxIds' | 'unreadableBoxIds' | 'isLeftAtDoor';

export type DeliveryDetails = Pick<Proof, DeliveryField>;

export const NO_DELIVERY_DETAILS: DeliveryDetails = {
  undeliveredBoxes: [],
  scannedBoxIds: [],
  unreadableBoxIds: [],
  isLeftAtDoor: false,
};

/** Returns the stored form of the fields that only a delivery has. */
export function getDeliveryDetails({
  kind,
  undeliveredBoxes = [],
  scannedBoxIds = [],
  unreadableBoxIds = [],
  isLeftAtDoor = false,
}: Pick<NewProof, 'kind' | DeliveryField>): DeliveryDetails {
  return kind === 'delivered'
    ? {undeliveredBoxes, scannedBoxIds, unreadableBoxIds, isLeftAtDoor}
    : NO_DELIVERY_DETAILS;
}

/** Returns each box that the driver scanned, ticked by hand or left undelivered, once. */
export function listCheckedBoxIds({
  undeliveredBoxes,
  scannedBoxIds,
  unreadableBoxIds,
}: DeliveryDetails): string[] {
  return [
    ...new Set([
      ...scannedBoxIds,
      ...unreadableBoxIds,
      ...undeliveredBoxes.map(({boxId}) => boxId),
    ]),
  ];
}

export function isBoxDelivered(
  {id}: Pick<Box, 'id'>,
  {undeliveredBoxes = []}: Pick<NewProof, 'undeliveredBoxes'>,
): boolean {
  return !undeliveredBoxes.some(({boxId}) => boxId === id);
}

export function hasDeliveredBox(
  boxes: Pick<Box, 'id'>[],
  proof: Pick<NewProof, 'undeliveredBoxes'>,
): boolean {
  return boxes.some(box => isBoxDelivered(box, proof));
}

/** Returns the 2 of "2 of 3 boxes". */
export function countDeliveredBoxes({
  snapshot,
  undeliveredBoxes,
}: Proof): number {
  return snapshot.boxCount - undeliveredBoxes.length;
}

export function assertHasDeliveredBox(
  boxes: Pick<Box, 'id'>[],
  proof: Pick<NewProof, 'id' | 'undeliveredBoxes'>,
): void {
  if (!hasDeliveredBox(boxes, proof)) {
    throw new DomainError(
      'no_box_delivered',
      `Proof ${proof.id} lists every box in undeliveredBoxes; that outcome is kind=failed`,
    );
  }
}

export function assertProofNamesOwnBoxes(
  boxes: Pick<Box, 'id'>[],
  proof: NewProof,
): void {
  const foreignBoxId = listCheckedBoxIds(getDeliveryDetails(proof)).find(
    boxId => !boxes.some(box => box.id === boxId),
  );
  if (foreignBoxId) {
    throw new DomainError(
      'box_not_in_stop',
      `Stop ${proof.stopId} has no box with boxId=${foreignBoxId}`,
      {boxId: foreignBoxId},
    );
  }
}
