import type {StopEstimate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEstimateFormatters} from '@/entities/route/model/useEstimateFormatters';
import {Badge} from '@/shared/ui/Badge';

export function ArrivalBadge({
  estimate: {estimatedArrivalAt, lateMinutes},
}: {
  estimate: StopEstimate;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatEstimatedTime} = useEstimateFormatters();
  return lateMinutes > 0 ? (
    <Badge
      tone="danger"
      icon="clock-alert-outline"
      label={t('estimate.late', {duration: formatDuration(lateMinutes)})}
    />
  ) : (
    <Badge
      label={t('estimate.arrival', {
        time: formatEstimatedTime(estimatedArrivalAt),
      })}
    />
  );
}
