import type {ReactElement} from 'react';
import {DateField} from '@/entities/company/ui/DateField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {FieldProps} from '@/shared/ui/Field';

interface RateDateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (date: string | null) => void;
  /** Names the choice of no date. Without it, the date is required. */
  noDateLabel?: string;
}

export function RateDateField({
  value,
  onChange,
  noDateLabel,
  ...fieldProps
}: RateDateFieldProps): ReactElement {
  const {formatDate} = useFormatters();
  return (
    <DateField
      {...fieldProps}
      value={value ?? null}
      placeholder={noDateLabel}
      formatValue={formatDate}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
