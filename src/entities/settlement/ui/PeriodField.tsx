import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {PickerField} from '@/shared/ui/PickerField';
import {listPeriodPresets, type PeriodChoice} from '../model/periodPresets';
import {PeriodSheet} from './PeriodSheet';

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
  const {formatPeriod, formatShortDate} = useFormatters();
  const sheet = useDisclosure();
  const presets = listPeriodPresets(today, firstWeekday)
    .map(preset => ({periodFrom: startDate, ...preset}))
    .filter(({periodFrom, periodTo}) => !periodFrom || periodFrom <= periodTo);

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
                date: formatShortDate(value.periodTo),
              })
        }
        onPress={sheet.open}
      />
      <PeriodSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('period.label')}
        presets={presets}
        value={value}
        onSelect={({periodFrom, periodTo}) => onChange({periodFrom, periodTo})}
      />
    </>
  );
}
