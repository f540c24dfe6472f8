import type {StopEstimate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitTerms} from '@/entities/assigned-route/model/useVisitTerms';
import {
  listVisitTexts,
  type Visit,
} from '@/entities/assigned-route/model/visits';
import {useStopMark} from '@/entities/notification/model/stopNotifications';
import {
  FAILURE_CAUSE_APPEARANCE,
  STOP_STATE_APPEARANCE,
} from '@/entities/route/model/routeAppearance';
import {ArrivalTime} from '@/entities/route/ui/EstimateTexts';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge, type Appearance} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

const VISIT_STATE_APPEARANCE: Record<
  Exclude<Visit['state'], 'at_depot'>,
  Appearance
> = {
  ...STOP_STATE_APPEARANCE,
  in_review: {tone: 'warning', icon: 'eye-outline'},
};

interface VisitRowProps {
  visit: Visit;
  estimate: StopEstimate | undefined;
  onPress?: () => void;
}

export function VisitRow({
  visit,
  estimate,
  onPress,
}: VisitRowProps): ReactElement {
  const {t} = useTranslation();
  const {collectionText, windowTexts} = useVisitTerms(visit);
  const {seq, shipment} = visit.firstStop;
  const shipmentCount = visit.stops.length;
  const mark = useStopMark(visit.stops);
  const state = visit.state === 'at_depot' ? 'pending' : visit.state;
  const isPending = state === 'pending';
  const failureCause = state === 'failed' && visit.firstStop.failureCause;
  const {tone, icon} = failureCause
    ? FAILURE_CAUSE_APPEARANCE[failureCause]
    : VISIT_STATE_APPEARANCE[state];
  const stateName = failureCause
    ? t(`failureCause.${failureCause}`)
    : t(state === 'in_review' ? 'common.inReview' : `stopState.${state}`);
  const instructions = [
    t('counts.boxes', {count: visit.boxCount}),
    ...windowTexts,
    collectionText,
    ...listVisitTexts(visit, stop => stop.instructionLabel),
    ...listVisitTexts(visit, stop => stop.shipment.notes),
  ];
  const summary = isPending ? (
    estimate && <ArrivalTime estimate={estimate} />
  ) : (
    <Icon name={icon} color={tone} />
  );

  return (
    <ListRow
      leading={
        <Badge tone={isPending ? 'brand' : 'neutral'} label={String(seq)} />
      }
      title={shipment.addressText}
      subtitle={joinDetails(
        shipment.recipientName,
        shipmentCount > 1 && t('counts.shipments', {count: shipmentCount}),
        ...(isPending ? instructions : [stateName]),
      )}
      trailing={
        mark && (isPending || state === 'failed') ? (
          <Badge tone="warning" label={mark} />
        ) : (
          summary
        )
      }
      onPress={onPress}
    />
  );
}
