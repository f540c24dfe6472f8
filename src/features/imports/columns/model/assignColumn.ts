import {
  acceptsSeveralColumns,
  type ColumnField,
  type ColumnMapping,
} from '@tramo/domain';

/** Takes `field` from the column that had it, unless it accepts several columns. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ColumnField | null,
): ColumnMapping {
  const nextMapping = mapping.map(mappedField =>
    mappedField === field && !acceptsSeveralColumns(field) ? null : mappedField,
  );
  nextMapping[columnIndex] = field;
  return nextMapping;
}
