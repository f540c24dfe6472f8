import {useRoute} from '@react-navigation/native';
import {shipmentEndpoints, type ShipmentFilter} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileSharing} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import type {ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';

interface ShipmentListModel {
  filter: ShipmentFilter;
  setFilter: (filter: ShipmentFilter) => void;
  exportShipments: () => void;
  isExporting: boolean;
}

/** Starts from the filter in the screen's params, again whenever another screen passes a new one. */
function useFilterState(): [ShipmentFilter, (filter: ShipmentFilter) => void] {
  const initialFilter =
    useRoute<ScreenProps<'Shipments'>['route']>().params?.filter;
  const [edit, setEdit] = useState({initialFilter, filter: initialFilter});
  const filter =
    edit.initialFilter === initialFilter ? edit.filter : initialFilter;
  return [
    filter ?? {},
    nextFilter => setEdit({initialFilter, filter: nextFilter}),
  ];
}

export function useShipmentList(): ShipmentListModel {
  const {t} = useTranslation();
  const locale = useLocale();
  const {today} = useCompany();
  const [filter, setFilter] = useFilterState();

  const {shareFile, isSharing} = useFileSharing(shipmentEndpoints.export);

  return {
    filter,
    setFilter,
    exportShipments: () =>
      shareFile({
        input: {query: {...filter, locale}},
        fileName: `${t('shipmentList.exportFileName')}-${today}.xlsx`,
      }),
    isExporting: isSharing,
  };
}
