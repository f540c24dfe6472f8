import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {DateSheet} from '@/shared/ui/DateSheet';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';
import {useRelativeDateFormatter} from '../model/useRelativeDateFormatter';

interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const sheet = useDisclosure();
  const formatRelativeDate = useRelativeDateFormatter();

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={formatRelativeDate(value)}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
