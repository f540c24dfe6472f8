import {getElement} from '../common/collections.ts';
import {moveBox} from '../shipments/boxCustody.ts';
import type {
  Box,
  Shipment,
  ShipmentState,
  ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {isWeakLinkMatch} from './isWeakLinkMatch.ts';
import {replaceBox} from './replaceBox.ts';
import type {ScanMatch} from './scanMatching.ts';
import type {
  ReceivingKind,
  ReceivingResult,
  ReceivingScan,
} from './scanSchemas.ts';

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
function isBoxToUnload({state}: Shipment, box: Box): boolean {
  return (
    box.state === 'on_vehicle' &&
    (state === 'canceled' || box.loadedAt === null)
  );
}

function getReceivingKind(shipment: Shipment, box: Box): ReceivingKind {
  if (shipment.type === 'pickup') {
    return 'pickup';
  }
  if (isAwaitingReturn(shipment) || isBoxToUnload(shipment, box)) {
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

/** A scan asks first when it may be of another box, or when it would end a visit that is still due. */
export function findReceivingQuestion(
  {shipment, box}: ScanMatch,
  code: string,
): ReceivingResult['question'] {
  const {type, state} = shipment;
  if (type === 'delivery' && state === 'out') {
    return 'out_for_delivery';
  }
  if (type === 'pickup' && (state === 'manifested' || state === 'failed')) {
    return 'uncollected_pickup';
  }
  if (isWeakLinkMatch(code, shipment)) {
    return 'link';
  }
  return box ? undefined : 'box_number';
}

/** Returns the outcome of a receiving scan, with the box and the shipment as they are afterwards. */
export function applyReceivingScan(
  match: ScanMatch,
  {code, confirmed}: ReceivingScan,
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
  const question = confirmed ? undefined : findReceivingQuestion(match, code);
  if (question) {
    return {outcome: 'confirmation_required', question, kind, box, shipment};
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
