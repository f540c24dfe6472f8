import {SHIPMENT_TYPES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {StopPositionChips} from '@/entities/route/ui/StopPositionChips';
import {ShipmentSearchField} from '@/entities/shipment/ui/ShipmentSearchField';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useStopAddition} from '../model/useStopAddition';
import {CandidateRow} from './CandidateRow';

export function AddStopsScreen({
  route: {params},
}: ScreenProps<'AddStops'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {type, shipmentIds, ...addition} = useStopAddition(params);
  const {route} = params;
  const creationButton = {
    icon: 'plus',
    label: t('shipmentForm.createTitle'),
    onPress: () => navigation.navigate('NewShipment', {route, type}),
  } as const;
  // A new key starts the list at the top.
  const listKey = useDebouncedValue(addition.search);

  return (
    <Screen
      title={t('routeDetail.addStops')}
      subtitle={joinDetails(getRouteTitle(t, route), route.driverName)}
      headerRight={<IconButton variant="header" {...creationButton} />}
      headerBottom={
        <ShipmentSearchField
          value={addition.search}
          onChange={addition.setSearch}
        />
      }
      footer={
        shipmentIds.length > 0 && (
          <>
            {route.state !== 'draft' && (
              <StopPositionChips
                value={addition.position}
                onChange={addition.setPosition}
              />
            )}
            <Button
              icon="plus"
              label={t('addStops.confirm', {count: shipmentIds.length})}
              isBusy={addition.isAdding}
              onPress={addition.addStops}
            />
          </>
        )
      }>
      <Tabs
        tabs={SHIPMENT_TYPES.map(value => ({
          value,
          label: t(`routesBoard.tabs.${value}`),
        }))}
        value={type}
        onChange={addition.setType}
      />
      <PagedList
        key={listKey}
        query={addition.query}
        renderItem={shipment => (
          <CandidateRow
            shipment={shipment}
            isChecked={shipmentIds.includes(shipment.id)}
            onToggle={() => addition.toggleShipment(shipment.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t(
              addition.search
                ? 'shipmentSearch.emptyTitle'
                : 'routesBoard.emptyTitle',
            )}
            message={t(`routesBoard.emptyMessage.${type}`)}
            action={creationButton}
          />
        }
      />
    </Screen>
  );
}
