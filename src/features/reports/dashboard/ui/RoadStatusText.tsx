import type {RoadStatus} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecentTimeFormatter} from '@/entities/company/model/useRecentTimeFormatter';
import {useEstimateFormatters} from '@/entities/route/model/useEstimateFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Column} from '@/shared/ui/layout';

export function RoadStatusText({
  status: {lastProof, estimatedFinishAt, lateStopCount, silentMinutes},
}: {
  status: RoadStatus;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatEstimatedTime} = useEstimateFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const warning = joinDetails(
    lateStopCount > 0 && t('estimate.lateStops', {count: lateStopCount}),
    silentMinutes > 0 &&
      t('dashboard.noNews', {duration: formatDuration(silentMinutes)}),
  );

  return (
    <Column>
      {warning ? (
        <AppText
          size="small"
          weight="medium"
          color={lateStopCount > 0 ? 'danger' : 'warning'}>
          {warning}
        </AppText>
      ) : null}
      <AppText size="small" color="muted">
        {joinDetails(
          lastProof
            ? t('dashboard.lastStop', {time: formatRecentTime(lastProof.at)})
            : t('dashboard.noStopYet'),
          estimatedFinishAt
            ? t('estimate.finish', {
                time: formatEstimatedTime(estimatedFinishAt),
              })
            : t('dashboard.noStopLeft'),
        )}
      </AppText>
    </Column>
  );
}
