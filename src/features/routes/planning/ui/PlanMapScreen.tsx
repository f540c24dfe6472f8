import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MapDot} from '@/entities/route/ui/RouteMarkers';
import type {ScreenProps} from '@/shared/navigation/screens';
import {getSeriesColor} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Row} from '@/shared/ui/layout';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useRoutePlan} from '../model/useRoutePlan';
import {PlanMap} from './PlanMap';

export function PlanMapScreen({
  route: {params},
}: ScreenProps<'PlanMap'>): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const query = useRoutePlan(params.planId);
  return (
    <Screen title={t('proposal.title')}>
      <QueryView query={query}>{plan => <PlanMap plan={plan} />}</QueryView>
      <ScrollView
        horizontal
        style={styles.legend}
        contentContainerStyle={styles.legendContent}>
        {query.data?.routes.map(({driverId, driverName}, index) => (
          <Row key={driverId} gap="xs">
            <MapDot color={getSeriesColor(palette, index)} />
            <AppText size="small">{driverName}</AppText>
          </Row>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: {flexGrow: 0},
  legendContent: {gap: SPACING.lg, padding: SPACING.lg},
});
