import type {ReactElement} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {DateSheet} from '@/shared/ui/DateSheet';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';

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
  const {today} = useCompany();
  const {formatDate} = useFormatters();
  const sheet = useDisclosure();

  function clearDate(): void {
    sheet.close();
    onChange(null);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : noDateLabel}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        value={value ?? today}
        onChange={onChange}>
        {noDateLabel ? (
          <Button variant="outline" label={noDateLabel} onPress={clearDate} />
        ) : null}
      </DateSheet>
    </>
  );
}
