import {sumBy} from '../common/collections.ts';
import type {ShipmentWithBoxes} from '../shipments/shipment.ts';
import {formatCell, getComparisonKey} from './cellText.ts';
import {checkRowCodes} from './checkRowCodes.ts';
import type {ExclusionReason, ImportOptions, ImportRow} from './importBatch.ts';
import type {ImportCells} from './importFields.ts';
import {assertImportLimit} from './importLimits.ts';
import type {ParsedRow, SourceRow} from './parsedRow.ts';
import {createRowErrors, type RowProblem} from './rowErrors.ts';

const NAMED_FIELDS = ['instruction', 'zone'] as const;
type NamedField = (typeof NAMED_FIELDS)[number];

/** The company's records that rows can name or conflict with. */
export interface ImportReferences {
  codePrefix: string | null;
  /** The shipments that have any of the codes of `listRowCodes`. */
  codeOwners: ShipmentWithBoxes[];
  namedRecords: {field: NamedField; id: string; name: string}[];
}

function getExclusionReason({
  edits,
  detectedExclusion,
}: SourceRow): ExclusionReason | null {
  const isExcluded = edits.excluded ?? detectedExclusion !== undefined;
  return isExcluded ? (detectedExclusion ?? 'dropped') : null;
}

export function assertImportBoxLimit(rows: ParsedRow[]): void {
  assertImportLimit(
    'boxCount',
    sumBy(rows, row => row.shipment?.boxCount ?? 0),
  );
}

/** Applies the batch's options, and the rules whose result can change while the batch is open. */
export function checkImportRows(
  rows: ParsedRow[],
  {clientId, defaultType, serviceDate}: ImportOptions & {clientId: string},
  {codePrefix, codeOwners, namedRecords}: ImportReferences,
): ImportRow[] {
  const codeChecksByRow = checkRowCodes(
    rows.filter(row => !getExclusionReason(row)),
    {id: clientId, codePrefix},
    codeOwners,
  );
  const idsByName = new Map(
    namedRecords.map(({field, name, id}) => [
      `${field}:${getComparisonKey(name)}`,
      id,
    ]),
  );

  /** Returns null for a blank cell, and undefined for an unknown name. */
  function findRecordId(
    cells: ImportCells,
    field: NamedField,
  ): string | null | undefined {
    const name = formatCell(cells[field]);
    return name ? idsByName.get(`${field}:${getComparisonKey(name)}`) : null;
  }

  function listProblems(row: ParsedRow): RowProblem[] {
    const codeProblem = codeChecksByRow.get(row.row)?.problem;
    // A resent row is never saved, so its other problems need no correction.
    if (codeProblem?.code === 'already_imported') {
      return [codeProblem];
    }
    if (row.problems.some(({code}) => code === 'misaligned_row')) {
      return row.problems;
    }
    const nameProblems = NAMED_FIELDS.filter(
      field => findRecordId(row.cells, field) === undefined,
    ).map((field): RowProblem => ({field, code: 'unknown_name'}));
    return row.problems.concat(codeProblem ?? [], nameProblems);
  }

  return rows.map(parsedRow => {
    const {
      row,
      cells,
      sourceColumns = [],
      misalignedText,
      shipment,
    } = parsedRow;
    const exclusionReason = getExclusionReason(parsedRow);
    const source = {row, cells, sourceColumns, misalignedText, exclusionReason};
    const problems = exclusionReason ? [] : listProblems(parsedRow);
    const codeCheck = codeChecksByRow.get(row);
    if (!shipment || !codeCheck || exclusionReason || problems.length > 0) {
      return {
        ...source,
        shipment: null,
        errors: createRowErrors(row, cells, problems),
      };
    }
    return {
      ...source,
      shipment: {
        serviceDate,
        ...shipment,
        ...codeCheck.claim,
        updatedShipmentId: codeCheck.updatedShipmentId,
        type: cells.type ? shipment.type : defaultType,
        instructionId: findRecordId(cells, 'instruction') ?? null,
        zoneId: findRecordId(cells, 'zone') ?? null,
      },
      errors: [],
    };
  });
}
