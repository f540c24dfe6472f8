import {DomainError} from '../errors/DomainError.ts';
import type {Box, BoxHolder, Shipment} from './shipment.ts';
import type {Cancellation} from './shipmentCancellation.ts';

/** Where the lost boxes of a shipment are recorded, likeliest first. */
const LOSS_STATES: Box['state'][] = ['missing', 'on_vehicle', 'in_warehouse'];

export function countBoxesInState(boxes: Box[], state: Box['state']): number {
  return boxes.filter(box => box.state === state).length;
}

export function getRouteHolder({
  id,
  driverId,
  driverName,
}: {id: string} & Omit<BoxHolder, 'routeId'>): BoxHolder {
  return {driverId, driverName, routeId: id};
}

export function moveBoxToVehicle(box: Box, holder: BoxHolder): Box {
  return {...box, state: 'on_vehicle', holder};
}

/** Returns `box` in a state in which no driver holds it. */
export function moveBox(
  box: Box,
  state: Exclude<Box['state'], 'on_vehicle'>,
): Box {
  return {...box, state, holder: null};
}

/** Returns the boxes that a manager gives up by canceling their shipment. */
export function listLostBoxes(
  boxes: Box[],
  reason: Cancellation['reason'],
): Box[] {
  const lostState =
    reason === 'lost'
      ? LOSS_STATES.find(state => boxes.some(box => box.state === state))
      : 'missing';
  return boxes.filter(box => box.state === lostState);
}

/** Returns the boxes in the warehouse, as they are once their client has taken them back. */
export function returnBoxesToClient(boxes: Box[]): Box[] {
  return boxes
    .filter(box => box.state === 'in_warehouse')
    .map(box => moveBox(box, 'handed_over'));
}

/** The lost box of an open shipment is written off by canceling the shipment. */
export function canWriteOffBox(
  box: Box,
  {type, state}: Pick<Shipment, 'type' | 'state'>,
): boolean {
  return (
    (box.state === 'on_vehicle' || box.state === 'missing') &&
    (state === 'canceled' || (type === 'pickup' && state === 'received'))
  );
}

export function assertBoxCanBeWrittenOff(box: Box, shipment: Shipment): void {
  if (!canWriteOffBox(box, shipment)) {
    throw new DomainError(
      'write_off_not_allowed',
      `Cannot write off box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}`,
    );
  }
}
