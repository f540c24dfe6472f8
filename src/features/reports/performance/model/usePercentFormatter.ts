import {formatNumber} from '@tramo/domain';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Returns a function that formats a fraction as a whole percentage, and null as a dash. */
export function usePercentFormatter(): (rate: number | null) => string {
  const {localeTag} = useFormatters();
  return rate => {
    if (rate === null) {
      return '–';
    }
    // One late stop in a thousand must not read as 100%.
    const shownRate = rate < 1 ? Math.min(rate, 0.99) : rate;
    return formatNumber(shownRate, localeTag, {style: 'percent'});
  };
}
