import {utils, write} from '@e965/xlsx';
import {defineWorkerTask} from '../workers/workerTask.ts';

const MAX_COLUMN_WIDTH = 50;
const SAMPLED_ROW_COUNT = 200;

export interface Worksheet {
  name: string;
  /** The first row is the header. A string becomes a text cell, so a spreadsheet never evaluates it as a formula. */
  rows: (string | number | null)[][];
}

function measureColumnWidths({rows}: Worksheet): {wch: number}[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return (rows[0] ?? []).map((_, index) => ({
    wch: Math.min(
      MAX_COLUMN_WIDTH,
      2 + Math.max(...sampledRows.map(row => String(row[index] ?? '').length)),
    ),
  }));
}

export function renderXlsx(worksheets: Worksheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const worksheet of worksheets) {
    utils.book_append_sheet(
      workbook,
      {
        ...utils.aoa_to_sheet(worksheet.rows, {dense: true}),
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

export const renderXlsxTask = defineWorkerTask(import.meta.url, renderXlsx);
