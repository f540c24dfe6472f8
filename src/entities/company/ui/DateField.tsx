import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {Button} from '@/shared/ui/Button';
import {DateSheet} from '@/shared/ui/DateSheet';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';
import {useRelativeDateFormatter} from '../model/useRelativeDateFormatter';

interface DateFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  onChange: (date: string) => void;
  /** Adds a button, named by `placeholder`, that selects no date. */
  onClear?: () => void;
  /** By default, a date is named relative to today. */
  formatValue?: (date: string) => string;
}

export function DateField({
  value,
  onChange,
  onClear,
  formatValue,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const sheet = useDisclosure();
  const {today} = useCompany();
  const formatRelativeDate = useRelativeDateFormatter();
  const formatDate = formatValue ?? formatRelativeDate;

  function clearDate(): void {
    sheet.close();
    onClear?.();
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        value={value ?? today}
        onChange={onChange}>
        {onClear && fieldProps.placeholder ? (
          <Button
            variant="outline"
            label={fieldProps.placeholder}
            onPress={clearDate}
          />
        ) : null}
      </DateSheet>
    </>
  );
}
