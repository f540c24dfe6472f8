import {canEraseRecipient} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useShipmentSearch} from '@/entities/shipment/model/useShipmentSearch';
import {ShipmentSearchField} from '@/entities/shipment/ui/ShipmentSearchField';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {
  useRecipientErasure,
  type RecipientErasure,
} from '../model/useRecipientErasure';
import {ErasableShipmentRow} from './ErasableShipmentRow';

function SearchResults({
  search,
  erasure,
}: {
  search: string;
  erasure: RecipientErasure;
}): ReactElement {
  const {t} = useTranslation();
  const query = useShipmentSearch({search});
  const erasableShipments = (query.data ?? []).filter(canEraseRecipient);

  return (
    <PagedList
      query={query}
      header={
        erasableShipments.length > 1 && (
          <Section
            title={t('erasure.results')}
            detail={t('erasure.selectListed', {
              total: erasableShipments.length,
            })}
            onDetailPress={() => erasure.selectShipments(erasableShipments)}
          />
        )
      }
      renderItem={shipment => (
        <ErasableShipmentRow
          shipment={shipment}
          isSelected={erasure.isSelected(shipment)}
          onToggle={() => erasure.toggleShipment(shipment)}
        />
      )}
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('shipmentSearch.emptyTitle')}
          message={t('shipmentSearch.emptyMessage')}
        />
      }
    />
  );
}

export function EraseRecipientScreen({
  route,
}: ScreenProps<'EraseRecipient'>): ReactElement {
  const {t} = useTranslation();
  const {shipment} = route.params;
  const [search, setSearch] = useState(
    shipment ? getShipmentTitle(shipment) : '',
  );
  const erasure = useRecipientErasure(shipment);
  const {selectedShipments, confirmSheet} = erasure;
  const count = selectedShipments.length;
  const recipientNames = [...new Set(selectedShipments.map(getShipmentTitle))];

  return (
    <Screen
      title={t('erasure.title')}
      headerBottom={<ShipmentSearchField value={search} onChange={setSearch} />}
      footer={
        count > 0 && (
          <Button
            variant="danger"
            icon="account-remove-outline"
            label={t('erasure.action', {count})}
            onPress={confirmSheet.open}
          />
        )
      }>
      {search.trim() ? (
        <SearchResults search={search} erasure={erasure} />
      ) : (
        <EmptyState
          icon="account-search-outline"
          title={t('erasure.searchTitle')}
          message={t('erasure.searchMessage')}
        />
      )}
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('erasure.confirmTitle')}
        message={t('erasure.confirmMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('erasure.confirm'),
          isBusy: erasure.isErasing,
          onPress: erasure.eraseRecipient,
        }}>
        <AppText weight="medium" numberOfLines={6}>
          {joinDetails(
            t('counts.shipments', {count}),
            recipientNames.join(', '),
          )}
        </AppText>
      </ConfirmSheet>
    </Screen>
  );
}
