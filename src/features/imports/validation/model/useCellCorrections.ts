import {importEndpoints, type ImportError} from '@tramo/domain';
import pLimit from 'p-limit';
import {useState} from 'react';
import {useAction} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {useCellUnits} from './useCellUnits';

type CellValue = Pick<ImportError, 'row' | 'field' | 'value'>;

export interface CellCorrections {
  getStoredValue: (cell: CellValue) => string;
  /** Returns what the user typed for the cell, or else its stored value. */
  getValue: (cell: CellValue) => string;
  setValue: (cell: CellValue, value: string) => void;
  hasDrafts: boolean;
  submitDraft: (draft: CellValue) => void;
  isSubmitting: (cell: CellValue) => boolean;
  /** Resolves when the server has every draft. */
  submitAllDrafts: () => Promise<unknown>;
}

function isSameCell(first: CellValue, second: CellValue): boolean {
  return first.row === second.row && first.field === second.field;
}

/** Holds typed text outside the list, whose rows unmount when they scroll out of view. */
export function useCellCorrections(batchId: string): CellCorrections {
  const {api, queryClient} = useServices();
  const {formatStoredText, addUnit} = useCellUnits();
  const [drafts, setDrafts] = useState<CellValue[]>([]);
  const [enqueueRequest] = useState(() => pLimit(1));

  async function sendDraft(draft: CellValue): Promise<void> {
    const {row, field, value} = draft;
    const batch = await enqueueRequest(() =>
      api.request(importEndpoints.updateRow, {
        params: {id: batchId, row},
        body: {[field]: addUnit(field, value)},
      }),
    );
    cacheResponse(
      queryClient,
      importEndpoints.get,
      {params: {id: batchId}},
      batch,
    );
    void queryClient.invalidateQueries();
    setDrafts(current =>
      current.filter(
        other => !isSameCell(other, draft) || other.value !== value,
      ),
    );
  }
  const submission = useAction(sendDraft);

  function getStoredValue({field, value}: CellValue): string {
    return formatStoredText(field, value);
  }

  return {
    getStoredValue,
    getValue: cell =>
      drafts.find(draft => isSameCell(draft, cell))?.value ??
      getStoredValue(cell),
    setValue: (cell, value) =>
      setDrafts(current =>
        current
          .filter(draft => !isSameCell(draft, cell))
          .concat(value === getStoredValue(cell) ? [] : {...cell, value}),
      ),
    hasDrafts: drafts.length > 0,
    submitDraft: submission.mutate,
    isSubmitting: cell =>
      submission.isPending && isSameCell(submission.variables, cell),
    submitAllDrafts: () => Promise.all(drafts.map(sendDraft)),
  };
}
