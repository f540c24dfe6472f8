import {getStopsAwaitingReview, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

interface StopsInReviewBannerProps {
  route: Route;
  /** What leaves those stops alone. */
  command: 'transfer' | 'close';
}

export function StopsInReviewBanner({
  route,
  command,
}: StopsInReviewBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const stops = getStopsAwaitingReview(route);
  if (stops.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon="flag"
      title={t('stopsInReview.title', {
        count: stops.length,
        seqs: stops.map(stop => stop.seq).join(', '),
      })}
      message={t(`stopsInReview.${command}`)}
    />
  );
}
