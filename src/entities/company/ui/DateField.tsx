import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {DateSheet} from '@/shared/ui/DateSheet';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';
import {useCompany} from '../model/useCompany';
import {useRelativeDateFormatter} from '../model/useRelativeDateFormatter';

interface DateFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  onChange: (date: string) => void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const sheet = useDisclosure();
  const {today} = useCompany();
  const formatRelativeDate = useRelativeDateFormatter();

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatRelativeDate(value) : undefined}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        value={value ?? today}
        onChange={onChange}
      />
    </>
  );
}
