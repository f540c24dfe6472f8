import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/layout';
import {useStopActions} from '../model/useStopActions';

export function NextStopCard({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatWeight} = useFormatters();
  const {navigateToStop, callRecipient, openProof} = useStopActions();
  const {shipment} = stop;

  return (
    <Card flush style={styles.card}>
      <Row style={styles.header}>
        <Badge solid tone="brand" label={String(stop.seq)} />
        <AppText
          size="caption"
          weight="bold"
          color="brand"
          style={styles.title}>
          {t('myRoute.nextStop')}
        </AppText>
        <AppText size="small" weight="medium" color="brand">
          {joinDetails(
            t('counts.boxes', {count: shipment.boxCount}),
            formatWeight(shipment.weightLb),
          )}
        </AppText>
      </Row>
      <Column gap="sm" style={styles.body}>
        <Column>
          <AppText size="heading" weight="bold">
            {shipment.addressText}
          </AppText>
          <AppText>
            {joinDetails(shipment.recipientName, shipment.postalCode)}
          </AppText>
        </Column>
        <Row wrap>
          <PrecisionBadge precision={shipment.precision} />
          {stop.instructionLabel ? (
            <Badge icon="draw" label={stop.instructionLabel} />
          ) : null}
        </Row>
        <Row>
          <Button
            fill
            variant="soft"
            icon="navigation-variant"
            label={t('myRoute.navigate')}
            onPress={() => navigateToStop(stop)}
          />
          <Button
            fill
            variant="soft"
            icon="phone"
            label={t('myRoute.call')}
            disabled={!shipment.phone}
            onPress={() => callRecipient(stop)}
          />
        </Row>
        <Button
          icon="package-variant-closed-check"
          label={t('myRoute.deliver')}
          onPress={() => openProof(stop)}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {borderWidth: 2, borderColor: palette.brand},
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.soft.brand,
  },
  title: {flex: 1, letterSpacing: 0.5, textTransform: 'uppercase'},
  body: {padding: SPACING.lg, paddingTop: SPACING.md},
}));
