import {
  formatCell,
  MAX_BOX_COUNT,
  parseDecimal,
  usesFiveDigitCodes,
  type Cell,
  type Company,
  type ImportCells,
} from '@tramo/domain';
import {parseAmounts} from './parseAmounts.ts';
import {parseDate} from './parseDate.ts';
import {parseQuantity} from './parseQuantity.ts';
import {parseWindow} from './parseWindow.ts';
import type {QuantityField} from './units.ts';
import {parseType} from './valueWords.ts';

type Region = Pick<Company, 'country' | 'currency'>;

/** A value that could not be converted stays text, for the schema to report. */
export interface ShipmentInput {
  trackingCode: string;
  recipientName: string;
  phone: string;
  addressText: string;
  postalCode: string;
  notes: string;
  type?: string;
  serviceDate?: string;
  windowStart?: string;
  windowEnd?: string;
  collectAmount?: string;
  weightLb?: Cell;
  volumeFt3?: Cell;
  boxCount?: Cell;
  lat?: number;
  lng?: number;
  barcodes?: string[];
}

function readLine(cell?: Cell): string {
  return formatCell(cell)
    .replace(/\n/g, ' ')
    .replace(/^n\/a$/i, '');
}

/** Undoes a word processor's dashes, and the `.0` of digits that were stored as a float. */
function readCode(cell?: Cell): string {
  return readLine(cell)
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/^(\d+)[.,]00?$/, '$1');
}

/** Restores the leading zeros that a spreadsheet drops. */
function readPostalCode(cell: Cell | undefined, country: string): string {
  const text = readCode(cell);
  const match = /^(\d{3,5})(?:[- ]?(\d{4}))?$/.exec(
    text.replace(/^(\d{1,2})[., ](\d{3})$/, '$1$2'),
  );
  if (!match || !usesFiveDigitCodes(country)) {
    return text;
  }
  const [, code = '', extension] = match;
  return code.padStart(5, '0') + (extension ? `-${extension}` : '');
}

function readQuantity(field: QuantityField, cell: Cell = ''): Cell | undefined {
  return cell === '' ? undefined : parseQuantity(field, cell);
}

function readType(cell?: Cell): string | undefined {
  const text = formatCell(cell);
  return text ? (parseType(text) ?? text) : undefined;
}

function readAmount(
  cell: Cell | undefined,
  region: Region,
): string | undefined {
  const [amount] = cell === undefined ? [] : parseAmounts([cell], region);
  return typeof amount === 'number' ? amount.toFixed(2) : amount || undefined;
}

function readSchedule(
  cells: ImportCells,
): Pick<ShipmentInput, 'serviceDate' | 'windowStart' | 'windowEnd'> {
  const dateText = readLine(cells.serviceDate);
  const {windowStart, windowEnd} = parseWindow(
    readLine(cells.windowStart),
    readLine(cells.windowEnd),
  );
  return {
    // An absent key lets the batch's date apply.
    ...(dateText && {serviceDate: parseDate(dateText)}),
    windowStart: windowStart || undefined,
    windowEnd: windowEnd || undefined,
  };
}

function readCoordinates(cells: ImportCells): {lat?: number; lng?: number} {
  const [lat, lng] = [cells.lat, cells.lng]
    .map(readCode)
    .map(text => (text ? parseDecimal(text.replace(/°$/, '')) : undefined));
  return lat === 0 && lng === 0 ? {} : {lat, lng};
}

export function readShipmentFields(
  cells: ImportCells,
  region: Region,
): ShipmentInput {
  const codes = formatCell(cells.barcodes)
    .split(/[,;|\n]/)
    .map(code => readCode(code.trim()))
    .filter(Boolean)
    // One code above the limit is enough for the schema to report it.
    .slice(0, MAX_BOX_COUNT + 1);
  const barcodes = codes.length > 0 ? codes : undefined;
  return {
    trackingCode: readCode(cells.trackingCode),
    recipientName: readLine(cells.recipientName),
    phone: readCode(cells.phone),
    addressText: formatCell(cells.addressText).replace(/,?\n/g, ', '),
    postalCode: readPostalCode(cells.postalCode, region.country),
    notes: formatCell(cells.notes),
    type: readType(cells.type),
    weightLb: readQuantity('weightLb', cells.weightLb),
    volumeFt3: readQuantity('volumeFt3', cells.volumeFt3),
    boxCount: readQuantity('boxCount', cells.boxCount) ?? barcodes?.length,
    barcodes,
    collectAmount: readAmount(cells.collectAmount, region),
    ...readSchedule(cells),
    ...readCoordinates(cells),
  };
}
