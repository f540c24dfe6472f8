import {
  COLUMN_FIELDS,
  createRecord,
  formatCell,
  getComparisonKey,
  IMPORT_FIELDS,
  type Cell,
  type ColumnField,
  type ColumnMapping,
  type ImportCells,
} from '@tramo/domain';
import {usesZipCodes} from '../../geocoding/parsing/postalCodes.ts';
import {matchHeader} from './matchHeader.ts';
import {
  detectDecimalSeparator,
  parseQuantity,
  type QuantityFormat,
} from './parseQuantity.ts';
import {findUnitFactor, QUANTITY_FIELDS, type QuantityField} from './units.ts';

type ColumnCells = Record<ColumnField, Cell>;

const BLANK_CELLS: ColumnCells = createRecord(COLUMN_FIELDS, () => '');

/** What exports write in place of an absent value. */
const NULL_MARKER = /^(null|\\N|[-–—]+)$/i;
/** `="00901"` and `'00901` keep a spreadsheet from reading text as a number. */
const TEXT_MARKER = /^="(.*)"$|^'([-+\d].*)$/;
const NEIGHBORHOOD_TYPE =
  /^(urb|urbanizaci[oó]n|cond|condominio|bo|barrio|res|residencial|sector)\b/i;

function removeMarkers(cell: Cell = ''): Cell {
  return typeof cell === 'number'
    ? cell
    : cell.replace(TEXT_MARKER, '$1$2').replace(NULL_MARKER, '');
}

function joinCells(cells: Cell[], separator: string): string {
  return cells.map(formatCell).filter(Boolean).join(separator);
}

function readColumns(row: Cell[], mapping: ColumnMapping): ColumnCells {
  const cells = {...BLANK_CELLS};
  mapping.forEach((field, index) => {
    if (field) {
      const cell = removeMarkers(row[index]);
      cells[field] =
        cells[field] === '' ? cell : joinCells([cells[field], cell], '\n');
    }
  });
  return cells;
}

function joinName({recipientName, lastName}: ColumnCells): string {
  const name = formatCell(recipientName);
  return name.endsWith(` ${lastName}`)
    ? name
    : joinCells([name, lastName], ' ');
}

/** A row without a street has no address, even when it has a city. */
function joinAddress(cells: ColumnCells, country: string): string {
  const {addressText, houseNumber, addressDetail, city, state} = cells;
  if (/^(n\/?a)?$/i.test(formatCell(addressText))) {
    return '';
  }
  const street = joinCells(
    usesZipCodes(country)
      ? [houseNumber, addressText]
      : [addressText, houseNumber],
    ' ',
  );
  const urbanization = formatCell(cells.urbanization);
  const prefix =
    !urbanization || NEIGHBORHOOD_TYPE.test(urbanization) ? '' : 'Urb. ';
  const includedKeys = street.split(/[,\n]/).map(getComparisonKey);
  const otherParts = [addressDetail, prefix + urbanization, city, state].filter(
    part =>
      part !== '' && !includedKeys.includes(getComparisonKey(formatCell(part))),
  );
  return joinCells([street, ...otherParts], ', ');
}

function detectQuantityFormat(
  field: QuantityField,
  header: string,
  rows: ColumnCells[],
): QuantityFormat {
  const cells = rows.map(row => row[field]);
  const unitName =
    matchHeader(header)?.unitName ??
    header
      .split(/[^\p{L}\p{N}]+|(?<=\p{Ll})(?=\p{Lu})/u)
      .findLast(word => findUnitFactor(field, word));
  const decimalSeparator = detectDecimalSeparator(cells);
  if (decimalSeparator || cells.some(cell => String(cell).includes(','))) {
    return {unitName, decimalSeparator};
  }
  // Databases export `2.500`, which is a decimal when the file's other quantities use a decimal point.
  const fileSeparator = detectDecimalSeparator(
    rows.flatMap(row => [row.weightLb, row.volumeFt3]),
  );
  return {unitName, decimalSeparator: fileSeparator === '.' ? '.' : undefined};
}

/** Returns each row's values by field, with split columns joined and quantities converted. Blank values are absent. */
export function mapColumns(
  {headers, rows}: {headers: string[]; rows: Cell[][]},
  mapping: ColumnMapping,
  country: string,
): ImportCells[] {
  const columnRows = rows.map(row => readColumns(row, mapping));
  const formats = createRecord(QUANTITY_FIELDS, field =>
    detectQuantityFormat(
      field,
      headers[mapping.indexOf(field)] ?? '',
      columnRows,
    ),
  );

  return columnRows.map(row => {
    const cells = {
      ...row,
      recipientName: joinName(row),
      addressText: joinAddress(row, country),
      weightLb: parseQuantity('weightLb', row.weightLb, {
        ...formats.weightLb,
        unitName: formatCell(row.weightUnit) || formats.weightLb.unitName,
      }),
      volumeFt3: parseQuantity('volumeFt3', row.volumeFt3, formats.volumeFt3),
      boxCount: parseQuantity('boxCount', row.boxCount, formats.boxCount),
    };
    return Object.fromEntries(
      IMPORT_FIELDS.filter(field => cells[field] !== '').map(field => [
        field,
        cells[field],
      ]),
    );
  });
}
