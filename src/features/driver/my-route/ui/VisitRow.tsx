import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitTerms} from '@/entities/assigned-route/model/useVisitTerms';
import {
  listVisitTexts,
  type Visit,
} from '@/entities/assigned-route/model/visits';
import {STOP_STATE_APPEARANCE} from '@/entities/route/model/routeAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge, type Appearance} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

const VISIT_STATE_APPEARANCE: Record<Visit['state'], Appearance> = {
  ...STOP_STATE_APPEARANCE,
  in_review: {tone: 'warning', icon: 'eye-outline'},
};

interface VisitRowProps {
  visit: Visit;
  onPress?: () => void;
}

export function VisitRow({visit, onPress}: VisitRowProps): ReactElement {
  const {t} = useTranslation();
  const {collectionText, windowTexts} = useVisitTerms(visit);
  const {seq, shipment} = visit.firstStop;
  const shipmentCount = visit.stops.length;
  const isPending = visit.state === 'pending';
  const {tone, icon} = VISIT_STATE_APPEARANCE[visit.state];
  const stateName = t(
    visit.state === 'in_review'
      ? 'common.inReview'
      : `stopState.${visit.state}`,
  );
  const instructions = [
    ...windowTexts,
    collectionText,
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
        ...(isPending ? instructions : [stateName]),
      )}
      trailing={
        isPending ? (
          t('counts.boxes', {count: visit.boxCount})
        ) : (
          <Icon name={icon} color={tone} />
        )
      }
      onPress={onPress}
    />
  );
}
