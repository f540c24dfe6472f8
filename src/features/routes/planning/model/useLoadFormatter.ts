import type {ProposedRoute} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns a function that gives a route's load: "108 stops · 1,310 lb of 1,800 lb". */
export function useLoadFormatter(): (route: ProposedRoute) => string {
  const {t} = useTranslation();
  const {formatMeasure, formatWeight} = useFormatters();
  return ({stops, weightLb, volumeFt3, limits: {maxWeightLb, maxVolumeFt3}}) =>
    joinDetails(
      t('counts.stops', {count: stops.length}),
      maxWeightLb === null
        ? formatWeight(weightLb)
        : t('proposal.load', {
            load: formatWeight(weightLb),
            capacity: formatWeight(maxWeightLb),
          }),
      maxVolumeFt3 !== null &&
        t('proposal.load', {
          load: formatMeasure('volumeFt3', volumeFt3),
          capacity: formatMeasure('volumeFt3', maxVolumeFt3),
        }),
    );
}
