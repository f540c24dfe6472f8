import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickerFieldProps} from '@/shared/ui/PickerField';
import {SelectField} from '@/shared/ui/SelectField';

const OFFERED_MONTH_COUNTS = [1, 3, 6, 12, 24, 36, 60];

interface RetentionPeriodFieldProps extends PickerFieldProps {
  monthCount: number | null;
  onChange: (monthCount: number | null) => void;
}

export function RetentionPeriodField({
  monthCount,
  onChange,
  ...fieldProps
}: RetentionPeriodFieldProps): ReactElement {
  const {t} = useTranslation();
  // The API accepts other periods too.
  const monthCounts = [
    ...new Set(OFFERED_MONTH_COUNTS.concat(monthCount ?? [])),
  ].sort((first, second) => first - second);

  return (
    <SelectField<string | null>
      {...fieldProps}
      options={[
        {value: null, label: t('retention.forever')},
        ...monthCounts.map(count => ({
          value: String(count),
          label: t('retention.months', {count}),
        })),
      ]}
      value={monthCount === null ? null : String(monthCount)}
      onChange={value => onChange(value === null ? null : Number(value))}
    />
  );
}
