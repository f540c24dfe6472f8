import type {BoardZone, Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import type {BoardSelection} from '../model/useBoardSelection';

interface ZoneRowProps {
  zone: BoardZone;
  selection: BoardSelection;
  isExpanded: boolean;
  onToggleExpansion: () => void;
}

export function ZoneRow({
  zone,
  selection,
  isExpanded,
  onToggleExpansion,
}: ZoneRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatWeight} = useFormatters();
  const zoneName = zone.zoneName ?? t('shipment.noZone');
  const isChecked = selection.isZoneSelected(zone);
  return (
    <Row style={[styles.zone, isChecked && styles.selected]}>
      <Column fill>
        <ListRow
          title={zoneName}
          subtitle={joinDetails(
            t('counts.shipments', {count: zone.shipmentCount}),
            t('counts.boxes', {count: zone.boxCount}),
            zone.notDueCount > 0 &&
              t('routesBoard.notDue', {count: zone.notDueCount}),
          )}
          trailing={formatWeight(zone.weightLb)}
          selection={{role: 'checkbox', isChecked}}
          onPress={
            zone.shipmentCount > 0
              ? () => selection.toggleZone(zone)
              : onToggleExpansion
          }
        />
      </Column>
      <Column style={styles.expander}>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(
            isExpanded
              ? 'routesBoard.hideShipments'
              : 'routesBoard.showShipments',
            {zone: zoneName},
          )}
          onPress={onToggleExpansion}
        />
      </Column>
    </Row>
  );
}

interface ZoneShipmentRowProps {
  shipment: Shipment;
  selection: BoardSelection;
  today: string;
}

export function ZoneShipmentRow({
  shipment,
  selection,
  today,
}: ZoneShipmentRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatShortDate, formatWeight} = useFormatters();
  const {addressText, boxCount, serviceDate, precision, weightLb} = shipment;
  return (
    <Column style={styles.shipment}>
      <ListRow
        title={getShipmentTitle(shipment)}
        subtitle={joinDetails(
          serviceDate > today &&
            t('routesBoard.dueOn', {date: formatShortDate(serviceDate)}),
          shipment.lastFailureReason &&
            t('hold.lastFailure', {reason: shipment.lastFailureReason}),
          addressText,
        )}
        trailing={
          precision === 'none' ? (
            <PrecisionBadge precision={precision} />
          ) : (
            `${formatWeight(weightLb)}\n${t('counts.boxes', {count: boxCount})}`
          )
        }
        selection={{
          role: 'checkbox',
          isChecked: selection.isShipmentSelected(shipment),
        }}
        onPress={() => selection.toggleShipment(shipment)}
      />
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  zone: {gap: 0},
  selected: {backgroundColor: palette.soft.brand},
  expander: {marginLeft: -SPACING.lg},
  shipment: {paddingLeft: SPACING.md},
}));
