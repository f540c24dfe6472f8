import type {AppliedLimits} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';

type Limits = Partial<AppliedLimits> &
  Pick<AppliedLimits, 'shiftStart' | 'shiftEnd'>;

/** Returns a function that gives the hours, and any limits: "8:00 AM – 5:00 PM · 1,800 lb". */
export function useLimitsFormatter(): (limits: Limits) => string {
  const {t} = useTranslation();
  const {formatMeasure, formatTimeOfDay, formatWeight} = useFormatters();
  return ({shiftStart, shiftEnd, maxStopCount, maxWeightLb, maxVolumeFt3}) =>
    joinDetails(
      `${formatTimeOfDay(shiftStart)} – ${formatTimeOfDay(shiftEnd)}`,
      maxStopCount ? t('counts.stops', {count: maxStopCount}) : null,
      maxWeightLb ? formatWeight(maxWeightLb) : null,
      maxVolumeFt3 ? formatMeasure('volumeFt3', maxVolumeFt3) : null,
    );
}
