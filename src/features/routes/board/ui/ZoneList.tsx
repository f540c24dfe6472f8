import type {BoardZone, ShipmentType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {CardList} from '@/shared/ui/VirtualList';
import {buildBoardRows, type BoardRow} from '../model/boardRows';
import type {BoardSelection} from '../model/useBoardSelection';
import {useZoneExpansion} from '../model/useZoneExpansion';
import {ZoneListHeader} from './ZoneListHeader';
import {ZoneShipmentRow, ZoneRow} from './ZoneListRows';

/** The screen that brings shipments of each type to the board. */
const SOURCES = {
  delivery: {screen: 'Receiving', icon: 'barcode-scan'},
  pickup: {screen: 'Import', icon: 'file-import-outline'},
} as const;

interface ZoneListProps {
  type: ShipmentType;
  zones: BoardZone[];
  returnedCount: number;
  selection: BoardSelection;
  onRefresh: RefreshHandler;
}

export function ZoneList({
  type,
  zones,
  returnedCount,
  selection,
  onRefresh,
}: ZoneListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {today} = useCompany();
  const {expansion, toggleExpansion, loadMore, isLoading, hasFailed} =
    useZoneExpansion(type);

  function renderRow(row: BoardRow): ReactElement {
    switch (row.type) {
      case 'zone':
        return (
          <ZoneRow
            zone={row.zone}
            selection={selection}
            isExpanded={row.zone.zoneId === expansion?.zoneId}
            onToggleExpansion={() => toggleExpansion(row.zone)}
          />
        );
      case 'shipment':
        return (
          <ZoneShipmentRow
            shipment={row.shipment}
            selection={selection}
            today={today}
          />
        );
      case 'more':
        return (
          <Button
            variant="text"
            label={t(hasFailed ? 'common.retry' : 'routesBoard.showMore')}
            isBusy={isLoading}
            onPress={loadMore}
          />
        );
    }
  }

  return (
    <CardList
      items={buildBoardRows(zones, expansion)}
      getKey={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      onRefresh={onRefresh}
      header={<ZoneListHeader zones={zones} returnedCount={returnedCount} />}
      emptyState={
        <EmptyState
          icon="map-marker-path"
          title={t('routesBoard.emptyTitle')}
          message={t(`routesBoard.emptyMessage.${type}`)}
          action={{
            label: t(`routesBoard.emptyAction.${type}`),
            icon: SOURCES[type].icon,
            onPress: () =>
              navigation.popTo('Main', {screen: SOURCES[type].screen}),
          }}
        />
      }
    />
  );
}
