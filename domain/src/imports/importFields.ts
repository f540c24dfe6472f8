import {z} from 'zod';

export const TEMPLATE_FIELDS = [
  'trackingCode',
  'recipientName',
  'phone',
  'addressText',
  'postalCode',
  'weightLb',
  'volumeFt3',
  'boxCount',
  'notes',
] as const;

/** The values of a row that are validated, and that a user can correct. */
export const IMPORT_FIELDS = [
  ...TEMPLATE_FIELDS,
  'type',
  'lat',
  'lng',
  'barcodes',
  'instruction',
  'zone',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** What a file's column can hold: an `ImportField`, or a part of one. */
export const COLUMN_FIELDS = [
  ...IMPORT_FIELDS,
  'lastName',
  'houseNumber',
  'addressDetail',
  'urbanization',
  'city',
  'state',
  'weightUnit',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const REQUIRED_COLUMN_FIELDS: readonly ColumnField[] = [
  'trackingCode',
  'addressText',
];

export function acceptsSeveralColumns(field: ColumnField | null): boolean {
  return field === null || field === 'addressDetail' || field === 'notes';
}

/** The field of each column, in the file's order. Null ignores the column. */
export const columnMappingSchema = z
  .array(z.enum(COLUMN_FIELDS).nullable())
  .refine(
    mapping => {
      const fields = mapping.filter(field => !acceptsSeveralColumns(field));
      return new Set(fields).size === fields.length;
    },
    {error: 'Only addressDetail and notes can have several columns'},
  );
export type ColumnMapping = z.output<typeof columnMappingSchema>;

export function listMissingFields(mapping: ColumnMapping): ColumnField[] {
  return REQUIRED_COLUMN_FIELDS.filter(field => !mapping.includes(field));
}

/** A number is one that needs no interpretation, such as a workbook's numeric cell. */
export type Cell = string | number;

/** One row's values. A number under `weightLb` or `volumeFt3` is already in that unit. */
export type ImportCells = Partial<Record<ImportField, Cell>>;
