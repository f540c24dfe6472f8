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
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

export function listFieldChanges<Field extends EditableShipmentField>(
  fields: Field[],
  oldValues: Pick<Shipment, Field>,
  newValues: Pick<Shipment, Field>,
): FieldChange[] {
  return fields.map(field => ({
    field,
    oldValue: oldValues[field],
    newValue: newValues[field],
  }));
}
