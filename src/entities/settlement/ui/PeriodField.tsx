import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {DateRangePicker} from '@/shared/ui/DateRangePicker';
import {ListRow} from '@/shared/ui/ListRow';
import {PickerField} from '@/shared/ui/PickerField';
import {Sheet} from '@/shared/ui/Sheet';
import {listPeriodPresets, type PeriodChoice} from '../model/periodPresets';
import {useSettlementFormatters} from '../model/useSettlementFormatters';

interface PeriodFieldProps {
  value: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodField({
  value,
  onChange,
  startDate,
}: PeriodFieldProps & {
  /** The start of the presets that only set an end. */
  startDate?: string;
}): ReactElement {
  const {t} = useTranslation();
  const {today, firstWeekday} = useCompany();
  const {formatPeriod, formatShortPeriod} = useSettlementFormatters();
  const sheet = useDisclosure();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const presets = listPeriodPresets(today, firstWeekday)
    .map(preset => ({periodFrom: startDate, ...preset}))
    .filter(({periodFrom, periodTo}) => !periodFrom || periodFrom <= periodTo);

  function selectPeriod(choice: PeriodChoice): void {
    sheet.close();
    onChange(choice);
  }

  function openSheet(): void {
    setShowsCalendar(false);
    sheet.open();
  }

  return (
    <>
      <PickerField
        hideLabel
        label={t('period.label')}
        icon="calendar-month-outline"
        valueText={
          value.periodFrom
            ? formatPeriod(value.periodFrom, value.periodTo)
            : t('period.lastCloseUntil', {
                date: formatShortPeriod(value.periodTo, value.periodTo),
              })
        }
        onPress={openSheet}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(showsCalendar ? 'period.chooseDates' : 'period.label')}
        message={showsCalendar ? t('period.calendarHint') : undefined}>
        {showsCalendar ? (
          <DateRangePicker
            initialRange={[value.periodFrom ?? value.periodTo, value.periodTo]}
            onApply={([periodFrom, periodTo]) =>
              selectPeriod({periodFrom, periodTo})
            }
          />
        ) : (
          <>
            <RowCard>
              {presets.map(({name, periodFrom, periodTo}) => (
                <ListRow
                  key={name}
                  title={t(`period.preset.${name}`)}
                  subtitle={
                    periodFrom
                      ? formatShortPeriod(periodFrom, periodTo)
                      : t('period.sinceLastClose')
                  }
                  selection={{
                    role: 'radio',
                    isChecked:
                      periodFrom === value.periodFrom &&
                      periodTo === value.periodTo,
                  }}
                  onPress={() => selectPeriod({periodFrom, periodTo})}
                />
              ))}
            </RowCard>
            <Button
              variant="outline"
              icon="calendar-range"
              label={t('period.chooseDates')}
              onPress={() => setShowsCalendar(true)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
