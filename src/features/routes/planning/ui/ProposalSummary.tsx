import {groupBy, sumBy, type RoutePlan} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentPinsBanner} from '@/entities/location/ui/DoubtfulPinsBanner';
import {useEstimateFormatters} from '@/entities/route/model/useEstimateFormatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {FigureCard} from '@/shared/ui/FigureCard';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

function UnassignedBanner({
  plan: {id, unassigned},
}: {
  plan: RoutePlan;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reasons = [...groupBy(unassigned, stop => stop.reason)].map(
    ([reason, stops]) =>
      t('unassigned.reasonCount', {
        reason: t(`unassigned.reasons.${reason}`),
        count: stops.length,
      }),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('UnassignedStops', {planId: id})}>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('unassigned.summary', {count: unassigned.length})}
        message={joinDetails(...reasons)}
        trailing={<Icon name="chevron-right" color="warning" />}
      />
    </Touchable>
  );
}

export function ProposalSummary({plan}: {plan: RoutePlan}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatNumber} = useFormatters();
  const {formatEstimatedTime} = useEstimateFormatters();
  const {routes} = plan;
  const lastFinishAt = routes
    .map(route => route.estimatedFinishAt)
    .sort()
    .at(-1);

  return (
    <>
      {lastFinishAt !== undefined && (
        <FigureCard
          figures={[
            {
              value: formatNumber(routes.length),
              label: t('proposal.drivers', {count: routes.length}),
            },
            {
              value: formatDistance(sumBy(routes, route => route.distanceM)),
              label: t('proposal.distance'),
            },
            {
              value: formatEstimatedTime(lastFinishAt),
              label: t('proposal.lastFinish'),
            },
          ]}
        />
      )}
      {plan.unassigned.length > 0 && <UnassignedBanner plan={plan} />}
      <ShipmentPinsBanner
        filter={{planId: plan.id}}
        message={t('pins.correctAndPlanAgain')}
      />
    </>
  );
}
