import {utils, write} from '@e965/xlsx';
import type {Worksheet, WorksheetCell} from './worksheet.ts';

const MAX_COLUMN_WIDTH = 50;
const SAMPLED_ROW_COUNT = 200;

/** A spreadsheet reads `_x0041_` as the character U+0041, and SheetJS does not escape that underscore. */
function escapeCell(cell: WorksheetCell): WorksheetCell {
  return typeof cell === 'string'
    ? cell.replace(/_(?=x[\da-f]{4})/gi, '_x005F_')
    : cell;
}

function measureCellWidth(cell: WorksheetCell = null): number {
  return typeof cell === 'object' ? 0 : String(cell).length;
}

function measureColumnWidths({rows}: Worksheet): {wch: number}[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return (rows[0] ?? []).map((_, index) => ({
    wch: Math.min(
      MAX_COLUMN_WIDTH,
      2 + Math.max(...sampledRows.map(row => measureCellWidth(row[index]))),
    ),
  }));
}

export function renderXlsx(worksheets: Worksheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const worksheet of worksheets) {
    utils.book_append_sheet(
      workbook,
      {
        ...utils.aoa_to_sheet(
          worksheet.rows.map(row => row.map(escapeCell)),
          {dense: true},
        ),
        '!cols': measureColumnWidths(worksheet),
      },
      worksheet.name,
    );
  }
  return write(workbook, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  }) as Buffer;
}
