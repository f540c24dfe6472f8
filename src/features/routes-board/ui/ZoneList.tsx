import type {Shipment} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {CardList} from '@/shared/ui/VirtualList';
import {buildBoardRows, sumShipments, type ZoneGroup} from '../model/boardRows';
import type {RoutesBoard} from '../model/useRoutesBoard';

export function ZoneList({
  shipments,
  board,
}: {
  shipments: Shipment[];
  board: RoutesBoard;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatWeight} = useFormatters();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  function renderZone(group: ZoneGroup): ReactElement {
    const zoneName = group.zoneName ?? t('shipment.noZone');
    const {boxCount, weightLb} = sumShipments(group.shipments);
    const isChecked = board.areSelected(group.shipments);
    const isExpanded = group.key === expandedKey;
    return (
      <Row style={[styles.zone, isChecked && styles.selected]}>
        <Column fill>
          <ListRow
            title={zoneName}
            subtitle={joinDetails(
              t('counts.shipments', {count: group.shipments.length}),
              t('counts.boxes', {count: boxCount}),
            )}
            trailing={formatWeight(weightLb)}
            selection={{role: 'checkbox', isChecked}}
            onPress={() => board.toggleSelection(group.shipments)}
          />
        </Column>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('routesBoard.showShipments', {zone: zoneName})}
          onPress={() => setExpandedKey(isExpanded ? null : group.key)}
        />
      </Row>
    );
  }

  function renderShipment(shipment: Shipment): ReactElement {
    return (
      <Column style={styles.shipment}>
        <ListRow
          title={getShipmentTitle(shipment)}
          subtitle={joinDetails(
            shipment.addressText,
            t('counts.boxes', {count: shipment.boxCount}),
          )}
          trailing={formatWeight(shipment.weightLb)}
          selection={{
            role: 'checkbox',
            isChecked: board.areSelected([shipment]),
          }}
          onPress={() => board.toggleSelection([shipment])}
        />
      </Column>
    );
  }

  return (
    <CardList
      items={buildBoardRows(shipments, expandedKey)}
      getKey={row => row.key}
      getItemType={row => row.type}
      renderItem={row =>
        row.type === 'zone'
          ? renderZone(row.group)
          : renderShipment(row.shipment)
      }
      onRefresh={board.query.refetch}
      emptyState={
        <EmptyState
          icon="map-marker-path"
          title={t('routesBoard.emptyTitle')}
          message={t('routesBoard.emptyMessage')}
          action={{
            label: t('routesBoard.receiveBoxes'),
            icon: 'barcode-scan',
            onPress: () => navigation.popTo('Main', {screen: 'Receiving'}),
          }}
        />
      }
    />
  );
}

const useStyles = createStyleHook(palette => ({
  zone: {gap: 0},
  selected: {backgroundColor: palette.soft.brand},
  shipment: {paddingLeft: SPACING.lg},
}));
