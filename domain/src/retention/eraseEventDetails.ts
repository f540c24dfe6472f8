import type {FieldChange} from '../shipments/fieldChanges.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';
import {ERASED_SHIPMENT_FIELDS, ERASED_TEXT} from './recipientData.ts';

/** Their `reason` comes from a list. A user types that of any other event, and can name the recipient in it. */
const LISTED_REASON_TYPES: ShipmentEvent['type'][] = ['canceled', 'held'];

/** The details, of any type of event, that can describe a recipient. */
export interface PersonalEventDetails {
  changes?: FieldChange[];
  receiverName?: string;
  reason?: string;
  /** Of a one-off charge. */
  label?: string;
}

function eraseChange(change: FieldChange): FieldChange {
  return change.field in ERASED_SHIPMENT_FIELDS
    ? {...change, oldValue: ERASED_TEXT, newValue: ERASED_TEXT}
    : change;
}

export function eraseEventDetails(
  type: ShipmentEvent['type'],
  details: PersonalEventDetails,
): PersonalEventDetails {
  const {changes, receiverName, reason, label} = details;
  return {
    ...details,
    changes: changes?.map(eraseChange),
    receiverName: receiverName && ERASED_TEXT,
    label: label && ERASED_TEXT,
    reason: LISTED_REASON_TYPES.includes(type) ? reason : reason && ERASED_TEXT,
  };
}
