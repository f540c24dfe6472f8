import {useRoute} from '@react-navigation/native';
import {shipmentEndpoints, type ShipmentFilter} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import type {ScreenProps} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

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
  const services = useServices();
  const locale = useLocale();
  const {today} = useCompany();
  const [filter, setFilter] = useFilterState();

  const exportAction = useAction(async () => {
    const file = await downloadFile(
      services,
      shipmentEndpoints.export,
      {query: {...filter, locale}},
      `${t('shipmentList.exportFileName')}-${today}.xlsx`,
    );
    await services.device.sharing.shareFile(file);
  });

  return {
    filter,
    setFilter,
    exportShipments: exportAction.mutate,
    isExporting: exportAction.isPending,
  };
}
