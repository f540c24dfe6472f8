import type {Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';

const MAX_BAR_HEIGHT = 56;

export function ScanRateChart({
  scansByHour,
}: Pick<Dashboard, 'scansByHour'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateParts, formatNumber} = useFormatters();
  const maxScanCount = Math.max(...scansByHour.map(({scanCount}) => scanCount));

  return (
    <Section title={t('dashboard.scansPerHour')}>
      <Card>
        <ScrollView horizontal contentContainerStyle={styles.chart}>
          {scansByHour.map(({hour, scanCount}) => (
            <Column key={hour} accessible gap="xs" style={styles.column}>
              <AppText size="caption" weight="bold" align="center">
                {formatNumber(scanCount)}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {height: (MAX_BAR_HEIGHT * scanCount) / maxScanCount},
                ]}
              />
              <AppText size="caption" color="muted" align="center">
                {formatDateParts(hour, {hour: 'numeric'})}
              </AppText>
            </Column>
          ))}
        </ScrollView>
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook(palette => ({
  chart: {flexGrow: 1, alignItems: 'flex-end', gap: SPACING.sm},
  column: {flexGrow: 1, minWidth: 48, maxWidth: 72},
  bar: {minHeight: 2, borderRadius: SPACING.xs, backgroundColor: palette.brand},
}));
