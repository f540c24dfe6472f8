import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listVisitTexts,
  type Visit,
} from '@/entities/assigned-route/model/visits';
import {StopStateBadge} from '@/entities/route/ui/RouteBadges';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

function VisitStateBadge({state}: Pick<Visit, 'state'>): ReactElement {
  const {t} = useTranslation();
  return state === 'in_review' ? (
    <Badge tone="warning" icon="eye-outline" label={t('visit.inReview')} />
  ) : (
    <StopStateBadge state={state} />
  );
}

interface VisitRowProps {
  visit: Visit;
  onPress?: () => void;
}

export function VisitRow({visit, onPress}: VisitRowProps): ReactElement {
  const {t} = useTranslation();
  const {seq, shipment} = visit.firstStop;
  const shipmentCount = visit.stops.length;
  const isPending = visit.state === 'pending';
  const instructions = [
    ...listVisitTexts(visit, stop => stop.instructionLabel),
    ...listVisitTexts(visit, stop => stop.shipment.notes),
  ];

  return (
    <ListRow
      leading={
        <Badge tone={isPending ? 'brand' : 'neutral'} label={String(seq)} />
      }
      title={shipment.addressText}
      subtitle={joinDetails(
        shipment.recipientName,
        shipmentCount > 1 && t('counts.shipments', {count: shipmentCount}),
        ...(isPending ? instructions : []),
      )}
      trailing={
        isPending ? (
          t('counts.boxes', {count: visit.boxCount})
        ) : (
          <VisitStateBadge state={visit.state} />
        )
      }
      onPress={onPress}
    />
  );
}
