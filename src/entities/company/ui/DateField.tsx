import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {FieldProps} from '@/shared/ui/Field';
import {MonthCalendar} from '@/shared/ui/MonthCalendar';
import {PickerField} from '@/shared/ui/PickerField';
import {Sheet} from '@/shared/ui/Sheet';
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

  function selectDate(date: string): void {
    sheet.close();
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={formatRelativeDate(value)}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}>
        <MonthCalendar
          firstDate={value}
          lastDate={value}
          onSelect={selectDate}
        />
      </Sheet>
    </>
  );
}
