import {
  foldText,
  getComparisonKey,
  type ColumnField,
  type ImportReferences,
} from '@tramo/domain';
import {findCountryCode} from '../parsing/countries.ts';
import {listDateReadings} from '../parsing/parseDate.ts';
import {isQuantityText} from '../parsing/parseQuantity.ts';
import {isOrderStatus, parseFlag, parseType} from '../parsing/valueWords.ts';
import type {FileColumn} from './fileColumns.ts';
import {findHeaderField, matchHeader, type HeaderMatch} from './matchHeader.ts';

const STREET_WORD =
  /\b(calle|avenida|ave?|avda|carretera|carr|carrera|cra|camino|paseo|pasaje|jiron|calzada|urb|street|st|avenue|road|rd|lane|ln|drive|blvd|boulevard|highway|hwy)\b/;
/** Marks a shop's export, where a bare "date" is the date of the sale. */
const SALE_HEADER =
  /^(total|ordertotal|monto|importe)$|subtotal|currency|moneda|price|precio|buyer|comprador|billing/;
const QUANTITY_HEADER = /^(quantity|qty|cantidad|cant|unidades)$/;
const AMOUNT = /^(\D{0,3}[$€/]\.? ?)?[\d.,]+( ?\D{1,3})?$/;
const ORDER_NAME = /^#\S*\d|^\S*\d{4}\S*$/;
/** Longer values are cut, since their start shows what they are. */
const MAX_VALUE_LENGTH = 100;

export interface MappingContext {
  columns: FileColumn[];
  namedRecords: ImportReferences['namedRecords'];
  today: string;
}

type ColumnCheck = (column: FileColumn, context: MappingContext) => boolean;

export function holdsMostly(
  {values}: FileColumn,
  predicate: (value: string) => boolean,
): boolean {
  return (
    values.filter(value => predicate(value.slice(0, MAX_VALUE_LENGTH))).length >
    values.length / 2
  );
}

export function isStreetAddress(value: string): boolean {
  return (
    /\d/.test(value) && value.includes(' ') && STREET_WORD.test(foldText(value))
  );
}

function isPhrase(value: string): boolean {
  return /[ /]/.test(value) && /\p{Ll}{3}|\p{L}{4} | \p{L}{4}/u.test(value);
}

function isPhoneNumber(value: string): boolean {
  return /^[-+(). ]*(\d[-(). ]*){7,15}$/.test(value);
}

function hasField({columns}: MappingContext, field: ColumnField): boolean {
  return columns.some(({header}) => findHeaderField(header) === field);
}

function hasHeader({columns}: MappingContext, pattern: RegExp): boolean {
  return columns.some(({header}) => pattern.test(getComparisonKey(header)));
}

function followsField(
  {index}: FileColumn,
  {columns}: MappingContext,
  fields: ColumnField[],
): boolean {
  return matchHeader(columns[index - 1]?.header ?? '').some(({field}) =>
    fields.includes(field),
  );
}

function namesRecord(
  {values}: FileColumn,
  {namedRecords}: MappingContext,
  field: ColumnField,
): boolean {
  const keys = new Set([...new Set(values)].map(getComparisonKey));
  return namedRecords.some(
    record => record.field === field && keys.has(getComparisonKey(record.name)),
  );
}

/** An initial is a type only among the D, P and T (task) of route planners. Elsewhere, P can be "paquete". */
function holdsTypes({values}: FileColumn): boolean {
  return (
    values.every(value => /^[dpt]$/i.test(value)) ||
    values.some(value => value.length > 1 && parseType(value))
  );
}

function numbersLines({values}: FileColumn): boolean {
  return values[0] === '1';
}

function hasStreetWithoutNumber({columns}: MappingContext): boolean {
  return columns.some(
    column =>
      findHeaderField(column.header) === 'addressText' &&
      holdsMostly(column, value => !/\d/.test(value)),
  );
}

/** "Cód." is a code, whereas "COD" is cash on delivery. A "payment" is to be collected only where the file mentions that method. */
function holdsCollectAmounts(
  {header, values}: FileColumn,
  {columns}: MappingContext,
): boolean {
  const isCollected = /payment/i.test(header)
    ? columns.some(column =>
        column.values.some(value => /^(cod|cash on delivery)$/i.test(value)),
      )
    : !/^(c[óÓ]d|C[óÓ][dD]|Cod\b|COD\.$)/.test(header);
  return isCollected && values.some(value => AMOUNT.test(value));
}

function holdsStatuses({header, values}: FileColumn): boolean {
  return (
    matchHeader(header).some(({field}) => field === 'status') &&
    values.some(isOrderStatus)
  );
}

function holdsTimes(column: FileColumn): boolean {
  return holdsMostly(column, value => /\d(:\d\d| ?[ap]\.? ?m\b)/i.test(value));
}

/** A filled column that fails its field's check is not that field, whatever its header says. */
const PLAUSIBILITY_CHECKS: Partial<Record<ColumnField, ColumnCheck>> = {
  trackingCode: column => !holdsMostly(column, isPhrase),
  orderNumber: column =>
    !holdsMostly(
      column,
      value => isPhrase(value) || /^\p{L}\p{Ll}+$/u.test(value),
    ),
  recipientName: column =>
    !holdsMostly(
      column,
      value => ORDER_NAME.test(value) || isStreetAddress(value),
    ),
  state: (column, context) =>
    hasField(context, 'city') && !holdsStatuses(column),
  country: ({values}) => values.some(findCountryCode),
  // Alone, "longitud" is a length.
  lng: (_column, context) => hasField(context, 'lat'),
  boxCount: column =>
    !holdsMostly(column, value => isPhrase(value) && !isQuantityText(value)),
  type: holdsTypes,
  pickupFlag: column =>
    holdsMostly(column, value => parseFlag(value) !== undefined),
  zone: (column, context) => namesRecord(column, context, 'zone'),
  instruction: (column, context) => namesRecord(column, context, 'instruction'),
  window: ({values}) => values.some(value => /\d/.test(value)),
  item: column =>
    !(getComparisonKey(column.header) === 'item' && numbersLines(column)),
};

/** What a column with an ambiguous header must also pass. */
const CONFIRMATION_CHECKS: Partial<Record<ColumnField, ColumnCheck>> = {
  weightUnit: (column, context) => followsField(column, context, ['weightLb']),
  houseNumber: (column, context) =>
    (followsField(column, context, ['addressText']) ||
      (column.index > 0 && hasStreetWithoutNumber(context))) &&
    !holdsMostly(column, isPhoneNumber),
  addressDetail: (column, context) =>
    (followsField(column, context, ['addressText', 'houseNumber']) ||
      hasField(context, 'addressDetail')) &&
    holdsMostly(column, value => /^(.|PB|PH)$|\d/.test(value)),
  state: column => holdsMostly(column, value => /^\D{2,}$/.test(value)),
  orderNumber: column =>
    !numbersLines(column) && holdsMostly(column, value => /\d/.test(value)),
  recipientName: column =>
    holdsMostly(column, value => /^[^@]*\p{L}[^@]*$/u.test(value)),
  phone: column => holdsMostly(column, isPhoneNumber),
  addressText: column =>
    holdsMostly(
      column,
      value =>
        isPhrase(value) &&
        (/\d/.test(value) || STREET_WORD.test(foldText(value))),
    ),
  city: (_column, context) => hasField(context, 'addressText'),
  status: holdsStatuses,
  serviceDate: (column, context) =>
    (!hasHeader(context, SALE_HEADER) || hasField(context, 'window')) &&
    column.values.every(value => {
      const readings = listDateReadings(value);
      return (
        readings.length > 0 && readings.every(({date}) => date >= context.today)
      );
    }),
  // A single time is more often that of the order.
  window: column =>
    holdsTimes(column) &&
    holdsMostly(column, value => /^[^-]+(-|–| a | to )[^-]+$/.test(value)),
  windowStart: holdsTimes,
  windowEnd: holdsTimes,
  collectAmount: holdsCollectAmounts,
  item: (_column, context) => hasHeader(context, QUANTITY_HEADER),
};

/** Returns true when the column's values allow the meaning that `match` gives its header. */
export function fitsValues(
  {field, isAmbiguous}: HeaderMatch,
  column: FileColumn,
  context: MappingContext,
): boolean {
  if (column.values.length === 0) {
    return !isAmbiguous;
  }
  const checks = [
    PLAUSIBILITY_CHECKS[field],
    isAmbiguous && CONFIRMATION_CHECKS[field],
  ];
  return checks.every(check => !check || check(column, context));
}
