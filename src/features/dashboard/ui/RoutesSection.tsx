import {ROUTE_STATES, type Dashboard, type RouteSummary} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {RowCard} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Section} from '@/shared/ui/Section';
import {Touchable} from '@/shared/ui/Touchable';

function RouteProgressRow({
  route,
  onPress,
}: {
  route: RouteSummary;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Row fill>
          <AppText weight="medium" numberOfLines={1}>
            {route.driverName}
          </AppText>
          <AppText size="small" color="muted" numberOfLines={1}>
            {getRouteTitle(t, route)}
          </AppText>
        </Row>
        <Metric
          size="subtitle"
          value={route.doneStopCount + route.failedStopCount}
          label={t('common.ofTotal', {total: route.stopCount})}
        />
      </Row>
      <ProgressBar
        label={route.driverName}
        tone="success"
        value={route.doneStopCount}
        failedValue={route.failedStopCount}
        max={route.stopCount}
      />
    </Touchable>
  );
}

interface RoutesSectionProps {
  dashboard: Dashboard;
  onOpenRoute: (routeId: string) => void;
}

export function RoutesSection({
  dashboard: {routes, routeCounts},
  onOpenRoute,
}: RoutesSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Section
      title={t('menu.Routes')}
      detail={t('dashboard.countToday', {total: routes.length})}>
      <RowCard>
        <Row wrap justify="space-between" style={styles.row}>
          {ROUTE_STATES.map(state => (
            <Metric
              key={state}
              size="subtitle"
              value={routeCounts[state]}
              label={t(`routeState.${state}`)}
            />
          ))}
        </Row>
        {routes.map(route => (
          <RouteProgressRow
            key={route.id}
            route={route}
            onPress={() => onOpenRoute(route.id)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
});
