import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  inventoryEndpoints,
  type InventoryFilter,
  type InventoryItem,
  type InventorySummary,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileSharing} from '@/shared/api/fileHooks';
import {useApiQuery, usePagedQuery} from '@/shared/api/queryHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import {useCompany} from '@/shared/services/SessionContext';

export interface InventoryModel {
  query: UseInfiniteQueryResult<InventoryItem[]>;
  /** The totals of the filter's client, whatever its status. */
  summary: InventorySummary | undefined;
  filter: InventoryFilter;
  setFilter: (filter: InventoryFilter) => void;
  exportInventory: () => void;
  isExporting: boolean;
}

export function useInventory(): InventoryModel {
  const {t} = useTranslation();
  const locale = useLocale();
  const {today} = useCompany();
  const [filter, setFilter] = useState<InventoryFilter>({});
  const {shareFile, isSharing} = useFileSharing(inventoryEndpoints.export);

  return {
    query: usePagedQuery(inventoryEndpoints.list, {query: filter}),
    summary: useApiQuery(inventoryEndpoints.getSummary, {
      query: {clientId: filter.clientId},
    }).data,
    filter,
    setFilter,
    exportInventory: () =>
      shareFile({
        input: {query: {...filter, locale}},
        fileName: `${t('inventory.exportFileName')}-${today}.xlsx`,
      }),
    isExporting: isSharing,
  };
}
