import type {ShipmentPreview} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {useWindowFormatter} from '@/entities/shipment/model/useWindowFormatter';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Touchable} from '@/shared/ui/Touchable';

interface PreviewToggleProps {
  rowCount: number;
  isOpen: boolean;
  onPress: () => void;
}

export function PreviewToggle({
  rowCount,
  isOpen,
  onPress,
}: PreviewToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<Icon name="check-circle" color="success" />}
      title={t('importValidation.validRows', {count: rowCount})}
      trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      onPress={onPress}
    />
  );
}

interface PreviewRowProps {
  row: number;
  shipment: ShipmentPreview;
  /** The batch's service date, which a row does not repeat. */
  defaultDate: string;
  onPress: () => void;
}

export function PreviewRow({
  row,
  shipment,
  defaultDate,
  onPress,
}: PreviewRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatMeasure, formatShortDate, formatAmount} = useFormatters();
  const formatWindow = useWindowFormatter();
  const formatCargo = useCargoFormatter();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Column fill>
          <AppText weight="medium" numberOfLines={2}>
            {joinDetails(shipment.trackingCode, shipment.recipientName)}
          </AppText>
        </Column>
        <PrecisionBadge precision={shipment.precision} />
      </Row>
      <AppText size="small" numberOfLines={2}>
        {joinDetails(shipment.addressText, shipment.postalCode)}
      </AppText>
      <AppText size="small" color="muted">
        {joinDetails(
          t('importRow.title', {row}),
          shipment.type === 'pickup' && t('shipmentType.pickup'),
          formatCargo(shipment),
          shipment.volumeFt3 > 0 &&
            formatMeasure('volumeFt3', shipment.volumeFt3),
          shipment.serviceDate !== defaultDate &&
            formatShortDate(shipment.serviceDate),
          formatWindow(shipment),
          shipment.collectAmount && formatAmount(shipment.collectAmount),
        )}
      </AppText>
      {shipment.updatedShipmentId !== undefined && (
        <AppText size="small" weight="medium" color="warning">
          {t('rowConflict.updatesShipment')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
