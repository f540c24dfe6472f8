import type {Stop} from '../routes/route.ts';
import {moveBox, moveBoxToVehicle} from '../shipments/boxCustody.ts';
import type {
  Box,
  BoxHolder,
  ShipmentState,
  ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {isBoxDelivered} from './deliveredBoxes.ts';
import type {NewProof, Proof} from './proof.ts';

/** A stop, its shipment and the shipment's boxes as they are after a proof is applied. */
interface ProofEffects {
  stopState: Stop['state'];
  shipmentState: ShipmentState;
  boxes: Box[];
}

/** Only collected boxes are awaited, which without a list are all. A box that Receiving has already scanned stays where it is. */
export function collectBoxes(
  boxes: Box[],
  pickedBoxes: Proof['pickedBoxes'],
  holder: BoxHolder,
): Box[] {
  const collectedBoxIds = new Set(
    pickedBoxes?.length
      ? pickedBoxes.map(({boxId}) => boxId)
      : boxes.map(box => box.id),
  );
  return boxes.map(box => {
    if (box.receivedAt !== null) {
      return box;
    }
    return collectedBoxIds.has(box.id)
      ? moveBoxToVehicle(box, holder)
      : moveBox(box, 'expected');
  });
}

/** A success completes its stop in any state; a failure changes only a pending one. */
export function getProofEffects(
  proof: Pick<Proof, 'kind' | 'pickedBoxes'> &
    Pick<NewProof, 'undeliveredBoxes'>,
  currentStopState: Stop['state'],
  {state, boxes}: Pick<ShipmentWithBoxes, 'state' | 'boxes'>,
  holder: BoxHolder,
): ProofEffects {
  const {kind, pickedBoxes} = proof;
  const stopState = kind === 'failed' ? 'failed' : 'done';
  switch (kind) {
    case 'delivered':
      return {
        stopState,
        shipmentState: 'delivered',
        boxes: boxes.map(box =>
          isBoxDelivered(box, proof) ? moveBox(box, 'delivered') : box,
        ),
      };
    case 'picked':
      return {
        stopState,
        shipmentState: state === 'received' ? state : 'picked',
        boxes: collectBoxes(boxes, pickedBoxes, holder),
      };
    case 'failed':
      return currentStopState === 'pending'
        ? {stopState, shipmentState: state === 'out' ? 'failed' : state, boxes}
        : {stopState: currentStopState, shipmentState: state, boxes};
  }
}

/** A voided delivery awaits its return scan, and a voided pickup is still to be collected. */
export function getVoidEffects(
  {type, state, boxes}: ShipmentWithBoxes,
  holder: BoxHolder,
): ProofEffects {
  if (state === 'canceled') {
    return {stopState: 'canceled', shipmentState: state, boxes};
  }
  return type === 'delivery'
    ? {
        stopState: 'failed',
        shipmentState: 'returned',
        boxes: boxes.map(box => moveBoxToVehicle(box, holder)),
      }
    : {
        stopState: 'failed',
        shipmentState: 'manifested',
        boxes: boxes.map(box => ({
          ...moveBox(box, 'expected'),
          receivedAt: null,
        })),
      };
}
