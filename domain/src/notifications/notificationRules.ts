import type {Stop} from '../routes/route.ts';
import type {Box, Shipment} from '../shipments/shipment.ts';
import {
  STOP_CHANGES,
  type NotifiedStop,
  type StopChange,
} from './notification.ts';

const FIELDS_BY_CHANGE: Record<StopChange, (keyof Shipment)[]> = {
  address: ['addressText', 'postalCode'],
  pin: ['lat', 'lng'],
  recipient: ['recipientName'],
  phone: ['phone'],
  window: ['windowStart', 'windowEnd'],
  amount: ['collectAmount'],
  instruction: ['instructionId'],
  note: ['notes'],
};

/** A new address implies a new pin, so only the address is listed. */
export function listStopChanges(
  before: Shipment,
  after: Shipment,
): StopChange[] {
  const changes = STOP_CHANGES.filter(change =>
    FIELDS_BY_CHANGE[change].some(field => before[field] !== after[field]),
  );
  return changes.includes('address')
    ? changes.filter(change => change !== 'pin')
    : changes;
}

function countBoxes(boxes: Box[], state: Box['state']): number {
  return boxes.filter(box => box.state === state).length;
}

export function buildNotifiedStop({id, seq, shipment}: Stop): NotifiedStop {
  const {type, trackingCode, addressText, boxes} = shipment;
  return {
    id,
    shipmentId: shipment.id,
    seq,
    trackingCode,
    addressText,
    carriedBoxCount: countBoxes(boxes, 'on_vehicle'),
    depotBoxCount: type === 'delivery' ? countBoxes(boxes, 'in_warehouse') : 0,
  };
}
