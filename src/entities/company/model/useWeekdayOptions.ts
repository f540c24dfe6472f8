import {useFormatters} from '@/shared/i18n/useFormatters';
import type {Option} from '@/shared/ui/OptionSheet';

const WEEKDAYS = ['1', '2', '3', '4', '5', '6', '7'];

/** Returns the weekdays from Monday, with the values of `firstWeekday`. */
export function useWeekdayOptions(): Option<string>[] {
  const {formatWeekday} = useFormatters();
  return WEEKDAYS.map(value => ({
    value,
    // January 2024 starts on a Monday.
    label: formatWeekday(`2024-01-0${value}`),
  }));
}
