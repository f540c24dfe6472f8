import {
  foldText,
  formatCell,
  getComparisonKey,
  usesZipCodes,
  type Cell,
} from '@tramo/domain';
import type {ColumnCells} from './readColumns.ts';

const NEIGHBORHOOD_TYPE =
  /^(urb|urbanizaci[oó]n|cond|condominio|bo|barrio|res|residencial|sector)\b/i;

/** Drops the `.0` of a number that was stored as a float. */
function joinCells(cells: Cell[], separator: string): string {
  return cells
    .map(cell => formatCell(cell).replace(/^(\d+)\.0$/, '$1'))
    .filter(Boolean)
    .join(separator);
}

export function joinName({
  recipientName,
  alternateName,
  lastName,
}: ColumnCells): string {
  const name = formatCell(recipientName) || formatCell(alternateName);
  const surnames = formatCell(lastName).replace(/\n/g, ' ');
  return surnames && foldText(`${name} `).includes(foldText(` ${surnames} `))
    ? name
    : joinCells([name, surnames], ' ');
}

export function joinPhone({
  phone,
  phonePrefix,
  alternatePhone,
}: ColumnCells): Cell {
  if (phone === '') {
    return alternatePhone;
  }
  return phonePrefix === '' || formatCell(phone).startsWith('+')
    ? phone
    : joinCells([phonePrefix, phone], ' ');
}

/** A row without a street has no address, even when it has a city. */
export function joinAddress(cells: ColumnCells, country: string): string {
  const {addressText, houseNumber, city, state} = cells;
  if (/^(na)?$/i.test(formatCell(addressText))) {
    return '';
  }
  const street = joinCells(
    usesZipCodes(country)
      ? [houseNumber, addressText]
      : [addressText, houseNumber],
    ' ',
  );
  const details = formatCell(cells.addressDetail)
    .split('\n')
    .filter(detail => detail !== city);
  const urbanization = formatCell(cells.urbanization);
  const prefix =
    !urbanization || NEIGHBORHOOD_TYPE.test(urbanization) ? '' : 'Urb. ';
  const includedKeys = new Set(street.split(/[,\n]| - /).map(getComparisonKey));
  const otherParts = [...details, prefix + urbanization, city, state].filter(
    part =>
      part !== '' && !includedKeys.has(getComparisonKey(formatCell(part))),
  );
  return joinCells([street, ...otherParts], ', ');
}
