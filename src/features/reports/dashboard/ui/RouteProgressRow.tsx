import type {RouteSummary} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {UnseenChangesBadge} from '@/entities/route/ui/UnseenChangesBadge';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';
import {useDashboardLinks} from '../model/useDashboardLinks';

export function RouteProgressRow({
  route,
  today,
  children,
}: {
  route: RouteSummary;
  today: string;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {openRoute} = useDashboardLinks();
  const details = joinDetails(
    getRouteTitle(t, route),
    route.type === 'pickup' && t('shipmentType.pickup'),
    route.state !== 'dispatched' && t(`routeState.${route.state}`),
    route.date !== today && formatShortDate(route.date),
  );

  return (
    <Touchable onPress={() => openRoute(route.id)} style={styles.row}>
      <Row>
        <Row fill wrap style={styles.names}>
          <AppText weight="medium" numberOfLines={1}>
            {route.driverName}
          </AppText>
          <AppText size="small" color="muted" numberOfLines={1}>
            {details}
          </AppText>
          <UnseenChangesBadge route={route} />
        </Row>
        <Metric
          size="subtitle"
          value={route.doneStopCount + route.failedAttemptCount}
          label={t('common.ofTotal', {total: route.stopCount})}
        />
      </Row>
      <ProgressBar
        label={route.driverName}
        tone="success"
        value={route.doneStopCount}
        failedValue={route.failedAttemptCount}
        max={route.stopCount}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  names: {rowGap: 0},
});
