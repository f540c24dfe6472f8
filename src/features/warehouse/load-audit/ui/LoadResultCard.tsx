import type {LoadScanResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

export function LoadResultCard({
  result: {outcome, seq, box, shipment},
}: {
  result: LoadScanResult;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const isRepeat = outcome === 'already_loaded';
  const title = t(`loadAudit.outcomes.${outcome}`);

  return (
    <Column
      align="center"
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${title} ${seq}`}
      style={[
        styles.card,
        {backgroundColor: isRepeat ? palette.warning : palette.success},
      ]}>
      <Row>
        <Icon
          name={isRepeat ? 'repeat' : 'check-circle'}
          size={20}
          color="onSolid"
        />
        <AppText size="subtitle" weight="bold" color="onSolid">
          {title}
        </AppText>
      </Row>
      <AppText size="giant" weight="bold" color="onSolid">
        {seq}
      </AppText>
      <AppText weight="medium" color="onSolid" align="center">
        {joinDetails(
          getShipmentTitle(shipment),
          t('shipment.boxOfTotal', {
            number: box.number,
            total: shipment.boxCount,
          }),
        )}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.lg, borderRadius: RADIUS.section},
});
