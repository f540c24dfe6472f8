import type {NewShipment, ShipmentLocation} from '../shipments/shipment.ts';
import type {ExclusionReason, ImportEdits, ImportRow} from './importBatch.ts';
import type {ImportCells} from './importFields.ts';
import type {RowProblem} from './rowErrors.ts';

export interface SourceRow {
  row: number;
  /** The number of the row's first line in the file. Absent from a row of version 1.0.0, as `sourceColumns` is. */
  fileRow?: number;
  sourceColumns?: ImportRow['sourceColumns'];
  cells: ImportCells;
  /** The user's corrections, stored separately so that they persist when the column mapping changes. */
  edits: ImportEdits;
  misalignedText: ImportRow['misalignedText'];
  /** Applies unless `edits.excluded` is set. */
  detectedExclusion?: ExclusionReason;
}

/** A row after the validation that needs only its own cells. */
export interface ParsedRow extends SourceRow {
  /** The row's normalized codes, starting with its tracking code. Empty when that is not valid. */
  codes: string[];
  /** Null when the row has problems. */
  shipment: (Omit<NewShipment, 'serviceDate'> & ShipmentLocation) | null;
  problems: RowProblem[];
}
