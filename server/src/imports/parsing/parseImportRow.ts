import {
  classifyIssue,
  cleanCellText,
  formatCell,
  getElement,
  getReservedCodes,
  groupBy,
  IMPORT_FIELDS,
  isMeasure,
  isValidPostalCode,
  isWindowOrdered,
  measureDistanceM,
  newShipmentSchema,
  normalizeCode,
  roundStoredValue,
  timeOfDaySchema,
  type Cell,
  type Company,
  type ImportCells,
  type ImportField,
  type LatLng,
  type ParsedRow,
  type RowProblem,
  type SourceRow,
} from '@tramo/domain';
import type {z} from 'zod';
import {isAmbiguousDate} from './parseDate.ts';
import {isAmbiguousNumber, parseQuantity} from './parseQuantity.ts';
import {readShipmentFields, type ShipmentInput} from './readShipmentFields.ts';

const MAX_DEPOT_DISTANCE_KM = 500;

const SPREADSHEET_ERROR =
  /(^|\s)#(N\/[AD]\b|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|DIV\/0|NUM|NULL|NULO|ERROR|SPILL)[!?]|#{3,}$)/;
/** Digits that a spreadsheet wrote with an exponent or with thousands separators. */
const DAMAGED_NUMBER = /^\d([.,]\d+E\+?|E\+)\d+$|^\d{1,3}(,\d{3}){2,}$/i;
const API_DECIMAL = /^-?\d+\.\d+$/;

export interface RowContext {
  clientId: string;
  company: Pick<
    Company,
    'country' | 'currency' | 'timeZone' | 'unitSystem' | 'today' | 'homeDepot'
  >;
}

function readTypedText(field: ImportField, typedText: string): Cell {
  const text = cleanCellText(typedText);
  if (!isMeasure(field)) {
    return text;
  }
  // The API reports a converted quantity as `5.512`, and takes that form back. The app sends typed text with its unit.
  return parseQuantity(field, text, {
    decimalSeparator: API_DECIMAL.test(text) ? '.' : undefined,
  });
}

function applyEdits({cells, edits}: SourceRow): ImportCells {
  const editedCells = {...cells};
  for (const field of IMPORT_FIELDS) {
    const edit = edits[field];
    if (edit !== undefined) {
      editedCells[field] =
        typeof edit === 'string' ? readTypedText(field, edit) : edit;
    }
  }
  return editedCells;
}

/** Rounds once per order, so that the rounding of its item lines does not add up. */
function roundMeasures(cells: ImportCells): ImportCells {
  return Object.fromEntries(
    Object.entries(cells).map(([field, cell]) => [
      field,
      isMeasure(field) && typeof cell === 'number'
        ? roundStoredValue(cell)
        : cell,
    ]),
  );
}

function findDamagedCells(cells: ImportCells): RowProblem[] {
  return [
    ...IMPORT_FIELDS.filter(field =>
      SPREADSHEET_ERROR.test(formatCell(cells[field])),
    ).map((field): RowProblem => ({field, code: 'spreadsheet_error'})),
    ...(['trackingCode', 'phone', 'barcodes'] as const)
      .filter(field => DAMAGED_NUMBER.test(formatCell(cells[field])))
      .map((field): RowProblem => ({field, code: 'damaged_number'})),
  ];
}

/** Finds values that the shipment schema accepts, but that come from a misplaced or overfilled cell. */
function findImplausibleValues(
  cells: ImportCells,
  {addressText, postalCode, barcodes, boxCount}: ShipmentInput,
  country: string,
): RowProblem[] {
  const problems: RowProblem[] = [];
  if (formatCell(cells.trackingCode).includes('\n')) {
    problems.push({field: 'trackingCode', code: 'invalid_characters'});
  }
  if (addressText && !/\p{L}/u.test(addressText)) {
    problems.push({field: 'addressText', code: 'invalid'});
  }
  if (!isValidPostalCode(postalCode, country)) {
    problems.push({field: 'postalCode', code: 'invalid_postal_code'});
  }
  if (
    barcodes &&
    (barcodes.length !== boxCount ||
      new Set(barcodes.map(normalizeCode)).size !== boxCount)
  ) {
    problems.push({field: 'barcodes', code: 'barcode_count'});
  }
  return problems;
}

function findCoordinateProblems(
  {lat, lng}: ShipmentInput,
  homeDepot: LatLng,
): RowProblem[] {
  if (lat === undefined || lng === undefined) {
    return lat === lng
      ? []
      : [{field: lat === undefined ? 'lat' : 'lng', code: 'required'}];
  }
  return measureDistanceM(homeDepot, {lat, lng}) > MAX_DEPOT_DISTANCE_KM * 1000
    ? [{field: 'lat', code: 'far_from_depot', limit: MAX_DEPOT_DISTANCE_KM}]
    : [];
}

function findWindowProblems({
  windowStart = '',
  windowEnd = '',
}: ShipmentInput): RowProblem[] {
  const isReversed =
    !isWindowOrdered({windowStart, windowEnd}) &&
    [windowStart, windowEnd].every(
      time => timeOfDaySchema.safeParse(time).success,
    );
  return isReversed ? [{field: 'windowEnd', code: 'reversed_window'}] : [];
}

function convertIssue(issue: z.core.$ZodIssue): RowProblem {
  const field = issue.path[0] as ImportField;
  const problem = classifyIssue(issue);
  if (field === 'type') {
    return {field, code: 'invalid_type'};
  }
  if (field === 'serviceDate') {
    const isAmbiguous = isAmbiguousDate(String(issue.input));
    return {field, code: isAmbiguous ? 'ambiguous_date' : 'invalid_date'};
  }
  if (field === 'windowStart' || field === 'windowEnd') {
    return {field, code: 'invalid_time'};
  }
  if (field === 'collectAmount') {
    return {field, code: 'invalid_amount'};
  }
  if (issue.code === 'invalid_format') {
    return {field, code: 'invalid_characters'};
  }
  const isAmbiguous =
    problem.code === 'not_a_number' &&
    typeof issue.input === 'string' &&
    isAmbiguousNumber(issue.input);
  return isAmbiguous ? {field, code: 'ambiguous_number'} : {field, ...problem};
}

/** A field shows one problem, whereas a cell of barcodes can have a thousand. */
function selectFirstProblems(problems: RowProblem[]): RowProblem[] {
  return [...groupBy(problems, ({field}) => field).values()].map(
    fieldProblems => getElement(fieldProblems, 0),
  );
}

/** Applies the row's edits, then the rules that depend on no other row or record. */
export function parseImportRow(
  sourceRow: SourceRow,
  {clientId, company}: RowContext,
): ParsedRow {
  const {edits, misalignedText} = sourceRow;
  const cells = roundMeasures(applyEdits(sourceRow));
  const input = readShipmentFields(cells, company);
  const {data, error} = newShipmentSchema.safeParse(
    {...input, clientId},
    {reportInput: true},
  );
  // The other problems of a misaligned row are symptoms of the shift.
  const problems: RowProblem[] =
    misalignedText && !edits.confirmed
      ? [{field: 'addressText', code: 'misaligned_row'}]
      : [
          ...findDamagedCells(cells),
          ...findImplausibleValues(cells, input, company.country),
          ...findCoordinateProblems(input, company.homeDepot),
          ...findWindowProblems(input),
          // The checks above report the schema's custom rules with a more specific field or code.
          ...(error?.issues ?? [])
            .filter(issue => issue.code !== 'custom')
            .map(convertIssue),
        ];
  const hasValidCode = problems.every(({field}) => field !== 'trackingCode');
  const shipment = problems.length === 0 ? data : undefined;
  return {
    ...sourceRow,
    cells,
    codes: hasValidCode
      ? getReservedCodes(
          shipment ?? {trackingCode: input.trackingCode, boxCount: 1},
        )
      : [],
    shipment: shipment ? {precision: 'none', ...shipment} : null,
    problems: selectFirstProblems(problems),
  };
}
