import {z} from 'zod';
import {areUnique} from '../common/collections.ts';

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
  'serviceDate',
  'windowStart',
  'windowEnd',
  'collectAmount',
  'lat',
  'lng',
  'barcodes',
  'instruction',
  'zone',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** What a file's column can hold: an `ImportField`, a part of one, or a fact about the order. */
export const COLUMN_FIELDS = [
  ...IMPORT_FIELDS,
  'lastName',
  'houseNumber',
  'addressDetail',
  'urbanization',
  'city',
  'state',
  'weightUnit',
  'weightOunces',
  'phonePrefix',
  'window',
  'pickupFlag',
  'orderNumber',
  'alternateName',
  'alternatePhone',
  'country',
  'status',
  'canceledFlag',
  'item',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The columns that are joined to a field's own, or that stand in its place. */
export const FIELD_PARTS = {
  recipientName: ['lastName'],
  phone: ['phonePrefix'],
  addressText: [
    'houseNumber',
    'addressDetail',
    'urbanization',
    'city',
    'state',
  ],
  weightLb: ['weightUnit', 'weightOunces'],
  type: ['pickupFlag'],
  windowStart: ['window'],
  windowEnd: ['window'],
} satisfies Partial<Record<ImportField, ColumnField[]>>;

/** The column that serves a row whose own is blank. */
export const FALLBACK_FIELDS = {
  trackingCode: 'orderNumber',
  recipientName: 'alternateName',
  phone: 'alternatePhone',
} satisfies Partial<Record<ImportField, ColumnField>>;

const REQUIRED_COLUMN_FIELDS: ColumnField[] = ['addressText'];
const MULTI_COLUMN_FIELDS: ColumnField[] = [
  'lastName',
  'phonePrefix',
  'addressDetail',
  'notes',
  'status',
  'item',
];

export function acceptsSeveralColumns(field: ColumnField | null): boolean {
  return field === null || MULTI_COLUMN_FIELDS.includes(field);
}

/** The field of each column, in the file's order. Null ignores the column. */
export const columnMappingSchema = z
  .array(z.enum(COLUMN_FIELDS).nullable())
  .refine(
    mapping =>
      areUnique(mapping.filter(field => !acceptsSeveralColumns(field))),
    {error: `Only ${MULTI_COLUMN_FIELDS.join(', ')} can have several columns`},
  );
export type ColumnMapping = z.output<typeof columnMappingSchema>;

export function listMissingFields(mapping: ColumnMapping): ColumnField[] {
  return REQUIRED_COLUMN_FIELDS.filter(field => !mapping.includes(field));
}

/** Without one, each row gets a generated tracking code. */
export function hasCodeColumn(mapping: ColumnMapping): boolean {
  return mapping.includes('trackingCode') || mapping.includes('orderNumber');
}

/** A number is one that needs no interpretation, such as a workbook's numeric cell. */
export type Cell = string | number;

/** One row's values. A number under `weightLb` or `volumeFt3` is already in that unit. */
export type ImportCells = Partial<Record<ImportField, Cell>>;
