import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';

export function AddressBar({shipment}: {shipment: Shipment}): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <Column fill>
        <AppText size="subtitle" weight="bold" numberOfLines={1}>
          {getShipmentTitle(shipment)}
        </AppText>
        <AppText selectable size="small" color="muted" numberOfLines={3}>
          {`${shipment.addressText} ${shipment.postalCode}`}
        </AppText>
      </Column>
      <CallIconButton variant="outline" phone={shipment.phone} />
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.card,
  },
}));
