import {parseDecimal} from '../common/text.ts';
import {classifyIssue} from '../errors/validation.ts';
import {getReservedCodes, normalizeCode} from '../shipments/barcodes.ts';
import {newShipmentSchema, type NewShipment} from '../shipments/shipment.ts';
import {
  IMPORT_FIELDS,
  type ImportBatch,
  type ImportCells,
  type ImportError,
} from './importBatch.ts';

const PREVIEW_ROW_COUNT = 50;

export interface ImportRow {
  row: number;
  trackingCode: string;
  /** The normalized codes that the row would reserve. */
  codes: string[];
  /** Null when the row has errors. */
  shipment: NewShipment | null;
  errors: ImportError[];
}

function parseNumberCell(cell: string): number | undefined {
  return cell.trim() === '' ? undefined : parseDecimal(cell);
}

export function parseImportRows(
  clientId: string,
  cellsByRow: ImportCells[],
): ImportRow[] {
  return cellsByRow.map((cells, index) => {
    const row = index + 1;
    const {data: shipment, error} = newShipmentSchema.safeParse(
      {
        ...cells,
        clientId,
        weightLb: parseNumberCell(cells.weightLb),
        volumeFt3: parseNumberCell(cells.volumeFt3),
        boxCount: parseNumberCell(cells.boxCount),
      },
      {reportInput: true},
    );
    const errors = IMPORT_FIELDS.flatMap(field => {
      const issue = error?.issues.find(({path}) => path[0] === field);
      return issue
        ? [
            {
              row,
              field,
              ...classifyIssue(issue),
              message: issue.message,
              value: cells[field],
            },
          ]
        : [];
    });
    const codes = shipment
      ? getReservedCodes(shipment)
      : [normalizeCode(cells.trackingCode)];
    return {
      row,
      trackingCode: cells.trackingCode,
      codes,
      shipment: shipment ?? null,
      errors,
    };
  });
}

/** Invalidates each row that repeats a code of an earlier row or one of the normalized `usedCodes`. */
export function flagDuplicateRows(
  rows: ImportRow[],
  usedCodes: ReadonlySet<string>,
): ImportRow[] {
  const firstRowByCode = new Map<string, number>();
  return rows.map(importRow => {
    const {row, codes, trackingCode, errors} = importRow;
    if (errors.some(error => error.field === 'trackingCode')) {
      return importRow;
    }
    const firstRow = codes.map(code => firstRowByCode.get(code)).find(Boolean);
    if (firstRow === undefined && !codes.some(code => usedCodes.has(code))) {
      codes.forEach(code => firstRowByCode.set(code, row));
      return importRow;
    }
    const duplicateError: ImportError = {
      row,
      field: 'trackingCode',
      code: firstRow === undefined ? 'already_imported' : 'duplicate_in_file',
      message: `trackingCode=${trackingCode} is not unique`,
      value: trackingCode,
      firstRow,
    };
    return {...importRow, shipment: null, errors: [duplicateError, ...errors]};
  });
}

export type ImportSummary = Pick<
  ImportBatch,
  'rows' | 'validRowCount' | 'errors' | 'previewRows'
>;

export function summarizeImportRows(rows: ImportRow[]): ImportSummary {
  const validRows = rows.flatMap(({row, shipment}) =>
    shipment ? [{row, ...shipment}] : [],
  );
  return {
    rows: rows.length,
    validRowCount: validRows.length,
    errors: rows.flatMap(row => row.errors),
    previewRows: validRows.slice(0, PREVIEW_ROW_COUNT),
  };
}
