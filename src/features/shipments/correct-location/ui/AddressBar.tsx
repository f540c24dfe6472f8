import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildCallUrl} from '@/entities/assigned-route/model/visitLinks';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useUrlOpener} from '@/shared/services/useUrlOpener';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';

export function AddressBar({shipment}: {shipment: Shipment}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const openUrl = useUrlOpener();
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
      {shipment.phone !== '' && (
        <IconButton
          variant="outline"
          icon="phone-outline"
          label={t('common.call')}
          onPress={() => openUrl(buildCallUrl(shipment.phone))}
        />
      )}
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
