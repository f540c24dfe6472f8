import {getElement} from '../common/collections.ts';
import {moveBox} from '../shipments/boxCustody.ts';
import type {
  Box,
  Shipment,
  ShipmentState,
  ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {replaceBox} from './replaceBox.ts';
import type {ScanMatch} from './scanMatching.ts';
import type {ReceivingKind, ReceivingResult} from './scanSchemas.ts';

const RETURNING_STATES: ShipmentState[] = ['out', 'failed', 'returned'];

/** Proposes the box that a scan of the bare tracking code most likely is. */
function findNextBox({boxes}: ShipmentWithBoxes): Box {
  return (
    boxes.find(({state}) => state === 'on_vehicle') ??
    boxes.find(({state}) => state !== 'in_warehouse') ??
    getElement(boxes, 0)
  );
}

/** Returns true for a delivery that has left the warehouse, until its last box is scanned back. */
export function isAwaitingReturn({type, state}: Shipment): boolean {
  return type === 'delivery' && RETURNING_STATES.includes(state);
}

/** Removing a stop clears the load scans of its boxes, and leaves them on the vehicle. */
function isBoxToTakeOff({state}: Shipment, box: Box): boolean {
  return (
    box.state === 'on_vehicle' &&
    (state === 'canceled' || box.loadedAt === null)
  );
}

function getReceivingKind(shipment: Shipment, box: Box): ReceivingKind {
  if (shipment.type === 'pickup') {
    return 'pickup';
  }
  if (isAwaitingReturn(shipment) || isBoxToTakeOff(shipment, box)) {
    return 'return';
  }
  return box.state === 'missing' || box.state === 'written_off'
    ? 'found'
    : 'inbound';
}

function getStateAfterReceipt(shipment: ShipmentWithBoxes): ShipmentState {
  const {type, state, boxes} = shipment;
  if (state === 'canceled' || (type === 'delivery' && state === 'routed')) {
    return state;
  }
  // Once a pickup has its proof, only the boxes that the driver collected are awaited.
  const hasAwaitedBox = boxes.some(box =>
    state === 'picked'
      ? box.state === 'on_vehicle'
      : box.state !== 'in_warehouse',
  );
  if (!hasAwaitedBox) {
    return 'received';
  }
  return isAwaitingReturn(shipment) ? 'returned' : state;
}

/** Returns the outcome of a receiving scan, with the box and the shipment as they are afterwards. */
export function applyReceivingScan(
  match: ScanMatch,
  confirmed: boolean,
  now: Date,
): ReceivingResult {
  const {shipment} = match;
  const box = match.box ?? findNextBox(shipment);
  const kind = getReceivingKind(shipment, box);

  if (box.state === 'delivered' || box.state === 'handed_over') {
    return {outcome: 'set_aside', kind, box, shipment};
  }
  const isSetAside = shipment.state === 'canceled' && box.holder === null;
  const isAwaitingDispatch = kind === 'inbound' && box.state === 'on_vehicle';
  if (
    box.state === 'in_warehouse' ||
    box.state === 'relabeled' ||
    isAwaitingDispatch
  ) {
    return {
      outcome: isSetAside ? 'set_aside' : 'already_received',
      kind,
      box,
      shipment,
    };
  }
  if (!confirmed && (!match.box || isOutForDelivery(shipment))) {
    return {outcome: 'confirmation_required', kind, box, shipment};
  }

  const receivedBox: Box = {
    ...moveBox(box, 'in_warehouse'),
    receivedAt: now.toISOString(),
    loadedAt: null,
  };
  const updatedShipment = replaceBox(shipment, receivedBox);
  return {
    outcome: isSetAside ? 'set_aside' : 'received',
    kind,
    box: receivedBox,
    shipment: {
      ...updatedShipment,
      state: getStateAfterReceipt(updatedShipment),
    },
  };
}

/** Receiving a box of such a shipment fails its pending stop, so the scan asks first. */
export function isOutForDelivery({type, state}: Shipment): boolean {
  return type === 'delivery' && state === 'out';
}
