import {
  countLateStops,
  type RouteEstimate,
  type StopEstimate,
  type TimeWindow,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Row} from '@/shared/ui/layout';
import {useEstimateFormatters} from '../model/useEstimateFormatters';

export function ArrivalTime({
  estimate,
}: {
  estimate: StopEstimate;
}): ReactElement {
  const {t} = useTranslation();
  const {formatEstimatedTime} = useEstimateFormatters();
  return (
    <AppText
      size="caption"
      align="right"
      color={estimate.lateMinutes > 0 ? 'danger' : 'muted'}>
      {t('estimate.arrivalColumn', {
        time: formatEstimatedTime(estimate.estimatedArrivalAt),
      })}
    </AppText>
  );
}

export function LateNotice({
  window: {windowEnd},
  estimate,
}: {
  window: TimeWindow;
  estimate: StopEstimate | undefined;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatTimeOfDay} = useFormatters();
  const {formatDuration} = useEstimateFormatters();
  return windowEnd && estimate?.lateMinutes ? (
    <AppText size="small" weight="medium" color="danger">
      {t('estimate.lateAfterWindow', {
        time: formatTimeOfDay(windowEnd),
        duration: formatDuration(estimate.lateMinutes),
      })}
    </AppText>
  ) : null;
}

export function FinishLine({
  estimate,
}: {
  estimate: RouteEstimate | undefined;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatEstimatedTime} = useEstimateFormatters();
  if (!estimate?.estimatedFinishAt) {
    return null;
  }
  const lateStopCount = countLateStops(estimate);
  return (
    <Row wrap justify="space-between">
      <AppText weight="medium">
        {t('estimate.finish', {
          time: formatEstimatedTime(estimate.estimatedFinishAt),
        })}
      </AppText>
      {lateStopCount > 0 && (
        <Badge
          tone="danger"
          icon="clock-alert-outline"
          label={t('estimate.lateStops', {count: lateStopCount})}
        />
      )}
    </Row>
  );
}
