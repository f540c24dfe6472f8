import {
  importEndpoints,
  isResentRow,
  listMissingFields,
  MAX_PAGE_SIZE,
  type ImportBatch,
  type ImportError,
  type ShipmentPreview,
} from '@tramo/domain';
import {useMemo, useState} from 'react';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {QueryState} from '@/shared/ui/QueryView';

export type RowListItem = {key: string} & (
  | {type: 'error'; error: ImportError}
  | {type: 'options'}
  | {type: 'previewToggle'}
  | {type: 'preview'; row: number; shipment: ShipmentPreview}
);

interface RowList {
  items: RowListItem[];
  needsMapping: boolean;
  hasErrorItems: boolean;
  isPreviewOpen: boolean;
  togglePreview: () => void;
  previewQuery: QueryState<unknown>;
  loadMoreRows: () => void;
}

/** Lays out the review as one list: the errors, the file's options, then the valid rows. */
export function useImportRowList({
  id,
  errors,
  columnMapping,
  validRowCount,
}: ImportBatch): RowList {
  const needsMapping = listMissingFields(columnMapping).length > 0;
  const errorItems = useMemo(
    () =>
      (needsMapping ? [] : errors)
        .filter(error => !isResentRow(error))
        .map((error): RowListItem => ({
          type: 'error',
          key: `${error.row}-${error.field}`,
          error,
        })),
    [errors, needsMapping],
  );

  const [previewChoice, setPreviewChoice] = useState<boolean | null>(null);
  const isPreviewOpen =
    validRowCount > 0 && (previewChoice ?? errorItems.length === 0);
  const previewQuery = usePagedQuery(
    importEndpoints.listRows,
    {params: {id}, query: {status: 'valid', limit: MAX_PAGE_SIZE}},
    {enabled: isPreviewOpen},
  );
  const previewRows = isPreviewOpen ? previewQuery.data : undefined;

  const items = useMemo(() => {
    const previewItems = (previewRows ?? []).flatMap(
      ({row, shipment}): RowListItem[] =>
        shipment ? [{type: 'preview', key: String(row), row, shipment}] : [],
    );
    return errorItems.concat(
      {type: 'options', key: 'options'},
      validRowCount > 0 ? {type: 'previewToggle', key: 'previewToggle'} : [],
      previewItems,
    );
  }, [errorItems, previewRows, validRowCount]);

  return {
    items,
    needsMapping,
    hasErrorItems: errorItems.length > 0,
    isPreviewOpen,
    togglePreview: () => setPreviewChoice(!isPreviewOpen),
    previewQuery,
    loadMoreRows() {
      if (
        isPreviewOpen &&
        previewQuery.hasNextPage &&
        !previewQuery.isFetchingNextPage
      ) {
        void previewQuery.fetchNextPage();
      }
    },
  };
}
