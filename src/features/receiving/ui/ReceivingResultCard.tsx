import type {Box, ReceivingResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {OUTCOME_APPEARANCE} from './outcomeAppearance';

interface ReceivingResultCardProps {
  result: ReceivingResult;
  onConfirm: (box: Box) => void;
  onReprint: (box: Box) => void;
}

export function ReceivingResultCard({
  result: {outcome, box, shipment},
  onConfirm,
  onReprint,
}: ReceivingResultCardProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {tone, icon} = OUTCOME_APPEARANCE[outcome];

  return (
    <Card flush aria-live="polite" style={{borderColor: palette[tone]}}>
      <Row
        wrap
        justify="space-between"
        style={[styles.band, {backgroundColor: palette[tone]}]}>
        <Row>
          <Icon name={icon} color="onSolid" />
          <AppText size="subtitle" weight="bold" color="onSolid">
            {t(`receiving.outcomes.${outcome}`)}
          </AppText>
        </Row>
        <AppText weight="medium" color="onSolid">
          {box.barcode}
        </AppText>
      </Row>
      <Column
        align="center"
        style={[styles.band, {backgroundColor: palette.soft[tone]}]}>
        <AppText
          size="caption"
          weight="bold"
          color={tone}
          style={styles.uppercase}>
          {t('receiving.zone')}
        </AppText>
        <AppText
          size="display"
          weight="bold"
          align="center"
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.uppercase}>
          {shipment.zoneName ?? t('shipment.noZone')}
        </AppText>
        <AppText size="heading" weight="bold" color={tone}>
          {t('shipment.boxOfTotal', {
            number: box.number,
            total: shipment.boxCount,
          })}
        </AppText>
      </Column>
      <Row style={styles.band}>
        <Column fill>
          <AppText weight="medium">{getShipmentTitle(shipment)}</AppText>
          <AppText size="small" color="muted">
            {shipment.clientName}
          </AppText>
        </Column>
        {outcome === 'confirmation_required' ? (
          <Button
            variant="soft"
            icon="check"
            label={t('receiving.confirmBox')}
            onPress={() => onConfirm(box)}
          />
        ) : (
          <Button
            variant="outline"
            icon="printer-outline"
            label={t('receiving.reprint')}
            onPress={() => onReprint(box)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  uppercase: {textTransform: 'uppercase'},
});
