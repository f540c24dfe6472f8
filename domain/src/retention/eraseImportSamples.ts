import type {ImportError, ImportSummary} from '../imports/importBatch.ts';
import type {ImportLayout} from '../imports/importLayout.ts';
import {ERASED_SHIPMENT_FIELDS, ERASED_TEXT} from './recipientData.ts';

/** What remains of a file's cells after its import is saved or discarded. */
export interface ImportSamples {
  id: string;
  layout: ImportLayout;
  finalSummary: ImportSummary;
}

function eraseError(error: ImportError): ImportError {
  return {
    ...error,
    recipientName: '',
    value: ERASED_TEXT,
    message: error.code,
    conflict: error.conflict && {...error.conflict, differences: []},
  };
}

/**
 * Erases the listed rows that have one of `texts` as a value, or else all of them.
 * The layout's samples belong to no row, so they are always erased.
 */
export function eraseImportSamples(
  {id, layout, finalSummary}: ImportSamples,
  texts?: Set<unknown>,
): ImportSamples {
  function isMatch(row: object): boolean {
    return !texts || Object.values(row).some(value => texts.has(value));
  }

  return {
    id,
    layout: {
      ...layout,
      columns: layout.columns.map(({header, sample}) => ({
        header,
        sample: sample && ERASED_TEXT,
      })),
      omittedLines: layout.omittedLines.map(() => ERASED_TEXT),
      headerCandidates: [],
    },
    finalSummary: {
      ...finalSummary,
      previewRows: finalSummary.previewRows.map(row =>
        isMatch(row) ? {...row, ...ERASED_SHIPMENT_FIELDS} : row,
      ),
      errors: finalSummary.errors.map(error =>
        isMatch(error) ? eraseError(error) : error,
      ),
    },
  };
}
