import {getElement} from '../common/collections.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Box} from '../shipments/shipment.ts';
import type {ScanMatch} from './scanMatching.ts';
import type {ReceivingResult} from './warehouseEndpoints.ts';

/** Returns the outcome of a receiving scan, with the box and the shipment as they are afterwards. */
export function applyReceivingScan(
  match: ScanMatch,
  confirmed: boolean,
  now: Date,
): ReceivingResult {
  const {shipment} = match;
  const box =
    match.box ??
    shipment.boxes.find(({state}) => state === 'expected') ??
    getElement(shipment.boxes, 0);

  if (box.state === 'in_warehouse') {
    return {outcome: 'already_received', box, shipment};
  }
  if (box.state !== 'expected' || shipment.state !== 'manifested') {
    throw new DomainError(
      'box_not_receivable',
      `Cannot receive box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}`,
    );
  }
  if (!match.box && !confirmed) {
    return {outcome: 'confirmation_required', box, shipment};
  }

  const receivedBox: Box = {
    ...box,
    state: 'in_warehouse',
    receivedAt: now.toISOString(),
  };
  const boxes = shipment.boxes.map(other =>
    other.id === box.id ? receivedBox : other,
  );
  const isComplete = boxes.every(({state}) => state === 'in_warehouse');
  return {
    outcome: 'received',
    box: receivedBox,
    shipment: {
      ...shipment,
      boxes,
      state: isComplete ? 'received' : shipment.state,
    },
  };
}
