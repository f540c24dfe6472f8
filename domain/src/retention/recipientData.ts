import type {FieldChange} from '../shipments/fieldChanges.ts';
import type {Address} from '../shipments/getAddressKey.ts';
import type {Shipment, ShipmentWithBoxes} from '../shipments/shipment.ts';

/** Replaces a text that cannot be empty. It reads the same in every language. */
export const ERASED_TEXT = '—';

/** The fields of a stop's snapshot that describe its recipient, with their values after an erasure. */
export const ERASED_SNAPSHOT_FIELDS = {
  recipientName: '',
  addressText: ERASED_TEXT,
  postalCode: '',
  lat: null,
  lng: null,
  precision: 'none',
} as const satisfies Partial<Shipment>;

/** The same for a shipment. */
export const ERASED_SHIPMENT_FIELDS = {
  ...ERASED_SNAPSHOT_FIELDS,
  phone: '',
  notes: '',
} as const satisfies Partial<Shipment>;

/** A shipment with all the changes that its events record. */
export type EditedShipment = ShipmentWithBoxes & {changes: FieldChange[]};

/** Returns the field's current and former values. */
function listFieldValues(
  shipment: EditedShipment,
  field: FieldChange['field'],
): string[] {
  const formerValues = shipment.changes
    .filter(change => change.field === field)
    .map(change => change.oldValue);
  return [shipment[field], ...formerValues]
    .map(value => String(value ?? ''))
    .filter(value => value !== ERASED_TEXT);
}

/** Returns every address that the shipment can have had. */
export function listKnownAddresses(shipment: EditedShipment): Address[] {
  return listFieldValues(shipment, 'addressText').flatMap(addressText =>
    listFieldValues(shipment, 'postalCode').map(postalCode => ({
      addressText,
      postalCode,
    })),
  );
}

export function listKnownCodes(shipment: EditedShipment): string[] {
  return listFieldValues(shipment, 'trackingCode').concat(
    shipment.originalCode ?? [],
  );
}

/** Returns the texts that identify the recipient in a copy that does not refer to the shipment. */
export function listRecipientTexts(shipment: EditedShipment): string[] {
  return (['recipientName', 'phone', 'addressText'] as const)
    .flatMap(field => listFieldValues(shipment, field))
    .filter(Boolean);
}
