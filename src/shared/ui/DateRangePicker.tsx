import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from './Button';
import {MonthCalendar} from './MonthCalendar';

type DateRange = [firstDate: string, lastDate: string];

interface DateRangePickerProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
}

/** The first tap starts a range and the second completes it, in either direction. */
export function DateRangePicker({
  initialRange,
  onApply,
}: DateRangePickerProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortPeriod} = useFormatters();
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const [range, setRange] = useState(initialRange);
  const [firstDate, lastDate] = range;

  function selectDate(date: string): void {
    const otherDate = anchorDate ?? date;
    setRange(date < otherDate ? [date, otherDate] : [otherDate, date]);
    setAnchorDate(anchorDate ? null : date);
  }

  return (
    <>
      <MonthCalendar
        firstDate={firstDate}
        lastDate={lastDate}
        onSelect={selectDate}
      />
      <Button
        icon="check"
        label={t('period.apply', {
          period: formatShortPeriod(firstDate, lastDate),
        })}
        onPress={() => onApply(range)}
      />
    </>
  );
}
