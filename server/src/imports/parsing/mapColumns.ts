import {
  formatCell,
  getElement,
  IMPORT_FIELDS,
  truncateText,
  type ColumnField,
  type ColumnMapping,
  type Company,
  type ImportAnswers,
  type ImportCells,
  type ImportLayout,
  type ImportQuestion,
  type SourceRow,
} from '@tramo/domain';
import type {FileColumn} from '../mapping/fileColumns.ts';
import type {Table} from '../reading/extractTable.ts';
import {detectExclusion} from './detectExclusion.ts';
import {joinAddress, joinName, joinPhone} from './joinColumns.ts';
import {parseAmounts} from './parseAmounts.ts';
import {readColumns} from './readColumns.ts';
import {readQuantities} from './readQuantities.ts';
import {readSchedules} from './readSchedules.ts';
import {readTypes} from './readTypes.ts';

const MAX_ROW_TEXT_LENGTH = 600;
const QUESTION_SAMPLE_COUNT = 3;
const MAX_QUESTION_SAMPLE_LENGTH = 40;

/** One data row of the file. Several can make one shipment. */
export interface FileLine extends Omit<SourceRow, 'row' | 'edits'> {
  fileRow: number;
  sourceColumns: number[];
  orderNumber: string;
  hasItem: boolean;
  hasStatus: boolean;
}

interface MappingRequest {
  table: Table;
  columns: FileColumn[];
  columnMapping: ColumnMapping;
  answers: ImportAnswers;
  company: Pick<Company, 'country' | 'currency' | 'timeZone' | 'unitSystem'>;
}

function removeBlankCells(cells: ImportCells): ImportCells {
  return Object.fromEntries(
    IMPORT_FIELDS.filter(field => (cells[field] ?? '') !== '').map(field => [
      field,
      cells[field],
    ]),
  );
}

function getMisalignedText(
  {rows, alignedLength}: Table,
  index: number,
): string | null {
  const row = getElement(rows, index);
  return row.length > alignedLength
    ? truncateText(row.join(' | '), MAX_ROW_TEXT_LENGTH)
    : null;
}

function createQuestion(
  name: ImportQuestion['name'],
  header: string,
  values: string[],
): ImportQuestion {
  const samples = [...new Set(values)]
    .slice(0, QUESTION_SAMPLE_COUNT)
    .map(value => truncateText(value, MAX_QUESTION_SAMPLE_LENGTH));
  return {name, header, samples};
}

/** Returns each row's values by field, joined and converted, and what the file leaves for a user to say. */
export function mapColumns({
  table,
  columns,
  columnMapping,
  answers,
  company,
}: MappingRequest): {lines: FileLine[]} & Pick<
  ImportLayout,
  'questions' | 'ownTypeWords'
> {
  function getHeader(...fields: ColumnField[]): string {
    return (
      fields
        .map(field => table.headers[columnMapping.indexOf(field)])
        .find(Boolean) ?? ''
    );
  }

  const columnRows = readColumns(table.rows, columns, columnMapping);
  const rows = columnRows.map(row => row.cells);
  const quantities = readQuantities(
    rows,
    getHeader,
    company.unitSystem,
    answers,
  );
  const schedules = readSchedules(rows, company.timeZone, answers.dateOrder);
  const {types, ownTypeWords} = readTypes(rows, answers.typeWords);
  const amounts = parseAmounts(
    rows.map(row => row.collectAmount),
    company,
  );

  const lines = columnRows.map(({cells, sourceColumns}, index): FileLine => {
    const misalignedText = getMisalignedText(table, index);
    return {
      fileRow: getElement(table.rowNumbers, index),
      cells: removeBlankCells({
        ...cells,
        ...quantities.cellsByRow[index],
        ...schedules.cellsByRow[index],
        trackingCode:
          cells.trackingCode === '' ? cells.orderNumber : cells.trackingCode,
        recipientName: joinName(cells),
        phone: joinPhone(cells),
        addressText: joinAddress(cells, company.country),
        type: types[index],
        collectAmount: amounts[index],
      }),
      sourceColumns,
      misalignedText,
      // The status and the country of a misaligned row can be other columns' values.
      detectedExclusion: misalignedText
        ? undefined
        : detectExclusion(cells, company.country),
      orderNumber: formatCell(cells.orderNumber),
      hasItem: cells.item !== '',
      hasStatus: cells.status !== '',
    };
  });
  const questions = [
    createQuestion(
      'weightUnit',
      getHeader('weightLb'),
      quantities.unitlessWeights,
    ),
    createQuestion(
      'volumeUnit',
      getHeader('volumeFt3'),
      quantities.unitlessVolumes,
    ),
    createQuestion(
      'dateOrder',
      getHeader('serviceDate', 'windowStart', 'window', 'windowEnd'),
      schedules.ambiguousDates,
    ),
  ].filter(({samples}) => samples.length > 0);
  return {lines, questions, ownTypeWords};
}
