import {getElement} from '../common/collections.ts';
import type {
  Box,
  Shipment,
  ShipmentState,
  ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {replaceBox} from './replaceBox.ts';
import type {ScanMatch} from './scanMatching.ts';
import type {ReceivingKind, ReceivingResult} from './scanSchemas.ts';

const FINISHED_STATES: ShipmentState[] = ['delivered', 'canceled'];
const RETURNING_STATES: ShipmentState[] = ['out', 'failed', 'returned'];

/** Proposes the box that a scan of the bare tracking code most likely is. */
function findNextBox({boxes}: ShipmentWithBoxes): Box {
  return (
    boxes.find(({state}) => state === 'on_vehicle') ??
    boxes.find(({state}) => state !== 'in_warehouse') ??
    getElement(boxes, 0)
  );
}

function getReceivingKind(shipment: Shipment, box: Box): ReceivingKind {
  if (shipment.type === 'pickup') {
    return 'pickup';
  }
  if (RETURNING_STATES.includes(shipment.state)) {
    return 'return';
  }
  return box.state === 'missing' ? 'found' : 'inbound';
}

function getStateAfterReceipt(
  {state, boxes}: ShipmentWithBoxes,
  kind: ReceivingKind,
): ShipmentState {
  // Once a pickup has its proof, only the boxes that the driver collected are awaited.
  const hasAwaitedBox = boxes.some(box =>
    state === 'picked'
      ? box.state === 'on_vehicle'
      : box.state !== 'in_warehouse',
  );
  if (!hasAwaitedBox) {
    return 'received';
  }
  return kind === 'return' ? 'returned' : state;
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

  if (FINISHED_STATES.includes(shipment.state)) {
    return {outcome: 'set_aside', kind, box, shipment};
  }
  const isAwaitingDispatch = kind === 'inbound' && box.state === 'on_vehicle';
  if (box.state === 'in_warehouse' || isAwaitingDispatch) {
    return {outcome: 'already_received', kind, box, shipment};
  }
  if (!confirmed && (!match.box || isOutForDelivery(shipment))) {
    return {outcome: 'confirmation_required', kind, box, shipment};
  }

  const receivedBox: Box = {
    ...box,
    state: 'in_warehouse',
    receivedAt: now.toISOString(),
    loadedAt: null,
  };
  const updatedShipment = replaceBox(shipment, receivedBox);
  return {
    outcome: 'received',
    kind,
    box: receivedBox,
    shipment: {
      ...updatedShipment,
      state: getStateAfterReceipt(updatedShipment, kind),
    },
  };
}

/** Receiving a box of such a shipment fails its pending stop, so the scan asks first. */
export function isOutForDelivery({type, state}: Shipment): boolean {
  return type === 'delivery' && state === 'out';
}
