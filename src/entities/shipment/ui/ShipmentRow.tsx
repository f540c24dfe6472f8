import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';
import {Touchable} from '@/shared/ui/Touchable';
import {getShipmentTitle} from '../model/shipmentAppearance';
import {ShipmentStateBadge} from './ShipmentBadges';

interface ShipmentRowProps {
  shipment: Shipment;
  dateText: string;
  onPress: () => void;
}

export function ShipmentRow({
  shipment,
  dateText,
  onPress,
}: ShipmentRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Column fill>
          <AppText weight="medium" numberOfLines={2}>
            {getShipmentTitle(shipment)}
          </AppText>
          <AppText size="small" color="muted" numberOfLines={1}>
            {shipment.trackingCode}
          </AppText>
        </Column>
        <ShipmentStateBadge state={shipment.state} />
      </Row>
      <AppText size="small" color="muted" numberOfLines={2}>
        {shipment.addressText}
      </AppText>
      <AppText size="small" numberOfLines={1}>
        {joinDetails(
          t(`shipmentType.${shipment.type}`),
          dateText,
          shipment.clientName,
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
