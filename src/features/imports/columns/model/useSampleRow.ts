import {
  countExcludedRows,
  importEndpoints,
  type ImportBatch,
  type ImportRow,
} from '@tramo/domain';
import {useState} from 'react';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {QueryState} from '@/shared/ui/QueryView';

interface SampleRow {
  query: QueryState<ImportRow[]>;
  index: number;
  rowCount: number;
  showNextRow: () => void;
}

/** Steps through the rows that are not left out, or through all rows when every one is. */
export function useSampleRow(batch: ImportBatch): SampleRow {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const includedRowCount = batch.rows - countExcludedRows(batch);
  const query = usePagedQuery(importEndpoints.listRows, {
    params: {id: batch.id},
    query: {status: includedRowCount > 0 ? 'included' : 'excluded'},
  });
  const loadedRowCount = query.data?.length ?? 0;
  const index = requestedIndex < loadedRowCount ? requestedIndex : 0;

  return {
    query,
    index,
    rowCount: includedRowCount || batch.rows,
    showNextRow() {
      setRequestedIndex(index + 1);
      if (query.hasNextPage && index + 2 >= loadedRowCount) {
        void query.fetchNextPage();
      }
    },
  };
}
