import {z} from 'zod';
import type {Shipment} from './shipment.ts';
import {
  editableShipmentSchema,
  type EditableShipmentField,
} from './shipmentEditing.ts';

const fieldValueSchema = z.union([z.string(), z.number()]).nullable();

/** The values of a field that refers to a record are that record's names at the time. */
export const fieldChangeSchema = z.object({
  field: editableShipmentSchema.keyof(),
  oldValue: fieldValueSchema,
  newValue: fieldValueSchema,
  /** Set on a change of `collectAmount`. */
  currency: z.string().nullish(),
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

export function listFieldChanges(
  fields: EditableShipmentField[],
  oldShipment: Shipment,
  newShipment: Shipment,
): FieldChange[] {
  return fields.map(field => ({
    field,
    oldValue: oldShipment[field],
    newValue: newShipment[field],
    ...(field === 'collectAmount' && {
      currency: oldShipment.collectCurrency ?? newShipment.collectCurrency,
    }),
  }));
}
