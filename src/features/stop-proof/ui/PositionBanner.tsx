import type {DistanceCheck} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Banner} from '@/shared/ui/Banner';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
import type {PositionState} from '../model/usePositionWatch';

interface PositionBannerProps {
  position: PositionState;
  distance: DistanceCheck;
  distanceLimitM: number;
}

export function PositionBanner({
  position: {status},
  distance: {distanceM, exceedsLimit},
  distanceLimitM,
}: PositionBannerProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  if (status === 'no_fix') {
    return (
      <Banner
        tone="neutral"
        icon="crosshairs"
        title={t('gps.no_fix.title')}
        message={t('gps.no_fix.message')}
      />
    );
  }
  if (status !== 'ready') {
    return (
      <Banner
        tone="danger"
        icon="crosshairs-off"
        title={t(`gps.${status}.title`)}
        message={t(`gps.${status}.message`)}>
        <OpenSettingsButton />
      </Banner>
    );
  }
  if (distanceM === null) {
    return (
      <Banner
        tone="success"
        icon="crosshairs-gps"
        title={t('stopProof.gpsReady')}
      />
    );
  }
  return (
    <Banner
      tone={exceedsLimit ? 'warning' : 'success'}
      icon="crosshairs-gps"
      title={t('stopProof.distance', {distance: formatDistance(distanceM)})}
      message={joinDetails(
        t('stopProof.gpsReady'),
        t(exceedsLimit ? 'stopProof.beyondLimit' : 'stopProof.withinLimit', {
          limit: formatDistance(distanceLimitM),
        }),
      )}
    />
  );
}
