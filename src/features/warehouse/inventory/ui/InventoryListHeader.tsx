import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClients} from '@/entities/company/model/settingsLists';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import type {InventoryModel} from '../model/useInventory';

/** The list's heading, with the filter by client. */
export function InventoryListHeader({
  inventory: {filter, setFilter},
}: {
  inventory: InventoryModel;
}): ReactElement {
  const {t} = useTranslation();
  const {data: clients = []} = useClients();
  const sheet = useDisclosure();
  const selectedId = filter.clientId ?? null;
  const options = [
    {value: null, label: t('inventory.allClients')},
    ...clients.map(({id, name}) => ({value: id, label: name})),
  ];

  return (
    <>
      <Section
        title={t('inventory.oldestFirst')}
        detail={options.find(option => option.value === selectedId)?.label}
        onDetailPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('shipmentField.clientName')}
        options={options}
        value={selectedId}
        onChange={clientId =>
          setFilter({...filter, clientId: clientId ?? undefined})
        }
      />
    </>
  );
}
