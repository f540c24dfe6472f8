import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {Tone} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

interface DistanceGaugeProps {
  tone: Tone;
  /** Greater than `limitM`. */
  distanceM: number;
  limitM: number;
}

export function DistanceGauge({
  tone,
  distanceM,
  limitM,
}: DistanceGaugeProps): ReactElement {
  const {t} = useTranslation();
  const {formatMeters} = useFormatters();
  const palette = usePalette();
  const backgroundColor = palette[tone];
  const excessM = distanceM - limitM;
  const labelProps = {size: 'small', weight: 'medium', color: tone} as const;

  return (
    <Column
      gap="xs"
      style={[styles.panel, {backgroundColor: palette.soft[tone]}]}>
      <Row wrap align="baseline" justify="space-between">
        <AppText size="total" weight="bold" color={tone}>
          {formatMeters(distanceM)}
        </AppText>
        <AppText weight="medium" color={tone}>
          {t('positionWarning.excess', {distance: formatMeters(excessM)})}
        </AppText>
      </Row>
      <Row gap="xs">
        <Icon name="home-map-marker" color={tone} />
        <View style={[styles.line, {backgroundColor}]} />
        <View style={[styles.limitMark, {backgroundColor}]} />
        <View style={[styles.line, styles.excess, {backgroundColor}]} />
        <Icon name="truck" color={tone} />
      </Row>
      <Row>
        <AppText {...labelProps} style={styles.endLabel}>
          {t('positionWarning.destination')}
        </AppText>
        <AppText {...labelProps}>
          {t('positionWarning.limit', {maxDistance: formatMeters(limitM)})}
        </AppText>
        <AppText {...labelProps} align="right" style={styles.endLabel}>
          {t('positionWarning.driver')}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {padding: SPACING.lg, borderRadius: RADIUS.card},
  line: {flex: 1, height: 4, borderRadius: RADIUS.pill},
  excess: {opacity: 0.35},
  endLabel: {flex: 1},
  limitMark: {width: 2, height: 20},
});
