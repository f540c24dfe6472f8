import type {Period} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {DateRangePicker} from '@/shared/ui/DateRangePicker';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet, type SheetProps} from '@/shared/ui/Sheet';
import type {PeriodChoice, PeriodPreset} from '../model/periodPresets';

interface PeriodSheetProps<Preset> extends SheetProps {
  presets: Preset[];
  value: PeriodChoice;
  onSelect: (choice: Preset | Period) => void;
}

export function PeriodSheet<Preset extends PeriodPreset>({
  presets,
  value,
  onSelect,
  isOpen,
  onClose,
  title,
  message,
}: PeriodSheetProps<Preset>): ReactElement {
  const {t} = useTranslation();
  const {formatShortPeriod} = useFormatters();
  const [showsCalendar, setShowsCalendar] = useState(false);

  function closeSheet(): void {
    onClose();
    setShowsCalendar(false);
  }

  function selectPeriod(choice: Preset | Period): void {
    closeSheet();
    onSelect(choice);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={showsCalendar ? t('period.chooseDates') : title}
      message={showsCalendar ? t('period.calendarHint') : message}>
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
            {presets.map(preset => (
              <ListRow
                key={preset.name}
                title={t(`period.preset.${preset.name}`)}
                subtitle={
                  preset.periodFrom
                    ? formatShortPeriod(preset.periodFrom, preset.periodTo)
                    : t('period.sinceLastClose')
                }
                selection={{
                  role: 'radio',
                  isChecked:
                    preset.periodFrom === value.periodFrom &&
                    preset.periodTo === value.periodTo,
                }}
                onPress={() => selectPeriod(preset)}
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
  );
}
