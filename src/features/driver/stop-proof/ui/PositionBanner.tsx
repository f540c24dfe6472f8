import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Icon} from '@/shared/ui/Icon';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
import {isLocationProblem, type Position} from '../model/createPositionWatch';
import type {Distance} from '../model/draftRules';

interface PositionBannerProps {
  position: Position;
  distance: Distance;
}

export function PositionBanner({
  position: {status},
  distance: {distanceM, distanceLimitM, exceedsLimit, isGuess},
}: PositionBannerProps): ReactElement {
  const {t} = useTranslation();
  const {formatMeters} = useFormatters();

  if (isLocationProblem(status)) {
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
  if (status !== 'ready') {
    const noFixStatus = status === 'timed_out' ? status : 'searching';
    return (
      <Banner
        tone={status === 'timed_out' ? 'warning' : 'neutral'}
        icon="crosshairs-question"
        title={t(`gps.${noFixStatus}.title`)}
        message={t(`gps.${noFixStatus}.message`)}
      />
    );
  }
  if (distanceM === null) {
    return (
      <Banner
        tone="success"
        icon="crosshairs-gps"
        title={t('gps.ready')}
        message={t('gps.noDestination')}
      />
    );
  }
  if (exceedsLimit && isGuess) {
    return (
      <Banner
        tone="brand"
        icon="map-marker-question"
        title={t('pins.guess.distance', {distance: formatMeters(distanceM)})}
        message={t('pins.guess.advice')}
      />
    );
  }

  const tone = exceedsLimit ? 'warning' : 'success';
  return (
    <Banner
      tone={tone}
      icon="crosshairs-gps"
      title={t('gps.distance', {distance: formatMeters(distanceM)})}
      message={t(exceedsLimit ? 'gps.beyondLimit' : 'gps.withinLimit', {
        maxDistance: formatMeters(distanceLimitM),
      })}
      trailing={
        <Icon
          name={exceedsLimit ? 'alert' : 'check-circle'}
          size={20}
          color={tone}
        />
      }
    />
  );
}
