import type {PinGroup} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFullAddress} from '@/entities/location/model/formatFullAddress';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/layout';
import {useMapSearch} from '../model/useMapSearch';

export function AddressBar({pin}: {pin: PinGroup}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const address = formatFullAddress(pin);
  const searchInMaps = useMapSearch(address);
  return (
    <Column gap="sm" style={styles.bar}>
      <Row>
        <Column fill>
          <AppText size="subtitle" weight="bold" numberOfLines={1}>
            {getShipmentTitle(pin)}
          </AppText>
          <AppText selectable size="small" color="muted" numberOfLines={3}>
            {address}
          </AppText>
          {pin.shipmentCount > 1 && (
            <AppText size="small" weight="medium" color="brand">
              {t('pins.sharedPin', {count: pin.shipmentCount})}
            </AppText>
          )}
        </Column>
        <CallIconButton variant="outline" phone={pin.phone} />
      </Row>
      <Button
        variant="outline"
        icon="map-search-outline"
        label={t('pins.searchInMaps')}
        onPress={searchInMaps}
      />
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.card,
  },
}));
