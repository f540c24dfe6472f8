import type {Stop} from '../routes/route.ts';
import {countBoxesInState} from '../shipments/boxCustody.ts';
import type {Shipment} from '../shipments/shipment.ts';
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

export function buildNotifiedStop({id, seq, shipment}: Stop): NotifiedStop {
  const {type, trackingCode, addressText, boxes} = shipment;
  return {
    id,
    shipmentId: shipment.id,
    seq,
    trackingCode,
    addressText,
    carriedBoxCount: countBoxesInState(boxes, 'on_vehicle'),
    depotBoxCount:
      type === 'delivery' ? countBoxesInState(boxes, 'in_warehouse') : 0,
  };
}
