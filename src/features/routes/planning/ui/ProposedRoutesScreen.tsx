import {sumBy, type RoutePlan} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {getSeriesColor} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/Field';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {Screen} from '@/shared/ui/Screen';
import {CardList} from '@/shared/ui/VirtualList';
import {usePlanAcceptance} from '../model/usePlanAcceptance';
import {useRoutePlan} from '../model/useRoutePlan';
import {PlanMap} from './PlanMap';
import {ProposalSummary} from './ProposalSummary';
import {ProposedRouteRow} from './ProposedRouteRow';

const MAP_HEIGHT_RATIO = 0.25;

function AcceptanceFooter({plan}: {plan: RoutePlan}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {acceptPlan, isAccepting, isStale} = usePlanAcceptance(plan.id);

  return isStale || plan.routes.length === 0 ? (
    <>
      {isStale && <FieldError message={t('errors.route_plan_stale')} />}
      <Button
        icon="refresh"
        label={t('proposal.planAgain')}
        onPress={() => navigation.goBack()}
      />
    </>
  ) : (
    <Button
      icon="check"
      label={t('proposal.create', {count: plan.routes.length})}
      isBusy={isAccepting}
      onPress={acceptPlan}
    />
  );
}

function ProposedRoutes({plan}: {plan: RoutePlan}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const {height} = useWindowDimensions();
  const formatRelativeDate = useRelativeDateFormatter();
  const plannedCount = sumBy(plan.routes, route => route.stops.length);

  return (
    <Screen
      title={t('proposal.title')}
      subtitle={joinDetails(
        formatRelativeDate(plan.date),
        t('proposal.plannedStops', {
          plannedCount,
          count: plannedCount + plan.unassigned.length,
        }),
      )}
      footer={<AcceptanceFooter plan={plan} />}>
      <PlanMap
        plan={plan}
        inset={{
          height: height * MAP_HEIGHT_RATIO,
          onExpand: () => navigation.navigate('PlanMap', {planId: plan.id}),
        }}
      />
      <CardList
        items={plan.routes}
        getKey={route => route.driverId}
        header={<ProposalSummary plan={plan} />}
        renderItem={(route, index) => (
          <ProposedRouteRow
            route={route}
            color={getSeriesColor(palette, index)}
          />
        )}
        footer={
          plan.idleDrivers.length > 0 && (
            <AppText size="small" color="muted">
              {t('proposal.idleDrivers', {
                names: plan.idleDrivers
                  .map(driver => driver.driverName)
                  .join(', '),
              })}
            </AppText>
          )
        }
      />
    </Screen>
  );
}

export function ProposedRoutesScreen({
  route: {params},
}: ScreenProps<'ProposedRoutes'>): ReactElement {
  const {t} = useTranslation();
  const query = useRoutePlan(params.planId);
  return (
    <QueryScreen title={t('proposal.title')} query={query}>
      {plan => <ProposedRoutes plan={plan} />}
    </QueryScreen>
  );
}
