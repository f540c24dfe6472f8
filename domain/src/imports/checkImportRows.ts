import {sumBy} from '../common/collections.ts';
import type {NewShipment, ShipmentLocation} from '../shipments/shipment.ts';
import {formatCell, getComparisonKey} from './cellText.ts';
import type {
  ExclusionReason,
  ImportEdits,
  ImportOptions,
  ImportRow,
} from './importBatch.ts';
import type {ImportCells} from './importFields.ts';
import {assertImportLimit} from './importLimits.ts';
import {createRowErrors, type RowProblem} from './rowErrors.ts';

const NAMED_FIELDS = ['instruction', 'zone'] as const;
type NamedField = (typeof NAMED_FIELDS)[number];

export interface SourceRow {
  row: number;
  cells: ImportCells;
  /** The user's corrections, kept apart so that they outlast a change of the column mapping. */
  edits: ImportEdits;
  misalignedText: ImportRow['misalignedText'];
  /** Applies unless `edits.excluded` is set. */
  detectedExclusion?: ExclusionReason;
}

/** A row after the validation that needs only its own cells. */
export interface ParsedRow extends SourceRow {
  /** The normalized codes that the row reserves, starting with its tracking code. Empty when that is not valid. */
  codes: string[];
  /** Null when the row has problems. */
  shipment: (Omit<NewShipment, 'serviceDate'> & ShipmentLocation) | null;
  problems: RowProblem[];
}

/** An existing shipment that reserves `code`. Both codes are normalized. */
export interface CodeOwner {
  code: string;
  trackingCode: string;
  clientId: string;
  clientName: string;
}

/** The company's records that rows can name or conflict with. */
export interface ImportReferences {
  codeOwners: CodeOwner[];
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

function indexFirstRowsByCode(rows: ParsedRow[]): Map<string, number> {
  const firstRowsByCode = new Map<string, number>();
  for (const {row, codes} of rows) {
    for (const code of codes) {
      firstRowsByCode.set(code, firstRowsByCode.get(code) ?? row);
    }
  }
  return firstRowsByCode;
}

function findCodeProblem(
  row: ParsedRow,
  clientId: string,
  firstRowsByCode: Map<string, number>,
  ownersByCode: Map<string, CodeOwner>,
): RowProblem | undefined {
  for (const [index, code] of row.codes.entries()) {
    const field =
      index > 0 && row.shipment?.barcodes ? 'barcodes' : 'trackingCode';
    const firstRow = firstRowsByCode.get(code);
    if (firstRow !== row.row) {
      return {field, code: 'duplicate_in_file', firstRow};
    }
    const owner = ownersByCode.get(code);
    if (owner) {
      const isResent =
        owner.clientId === clientId && owner.trackingCode === row.codes[0];
      return isResent
        ? {field, code: 'already_imported'}
        : {field, code: 'code_in_use', clientName: owner.clientName};
    }
  }
  return undefined;
}

/** Applies the batch's options, and the rules whose result can change while the batch is open. */
export function checkImportRows(
  rows: ParsedRow[],
  {clientId, defaultType, serviceDate}: ImportOptions & {clientId: string},
  {codeOwners, namedRecords}: ImportReferences,
): ImportRow[] {
  const ownersByCode = new Map(codeOwners.map(owner => [owner.code, owner]));
  const firstRowsByCode = indexFirstRowsByCode(
    rows.filter(row => !getExclusionReason(row)),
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
    const codeProblem = findCodeProblem(
      row,
      clientId,
      firstRowsByCode,
      ownersByCode,
    );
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
    const {row, cells, misalignedText, shipment} = parsedRow;
    const exclusionReason = getExclusionReason(parsedRow);
    const source = {row, cells, misalignedText, exclusionReason};
    const problems = exclusionReason ? [] : listProblems(parsedRow);
    if (!shipment || exclusionReason || problems.length > 0) {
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
        type: cells.type ? shipment.type : defaultType,
        instructionId: findRecordId(cells, 'instruction') ?? null,
        zoneId: findRecordId(cells, 'zone') ?? null,
      },
      errors: [],
    };
  });
}
