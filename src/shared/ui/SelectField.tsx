import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {OptionSheet, type OptionListProps} from './OptionSheet';
import {PickerField, type PickerFieldProps} from './PickerField';

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  emptyMessage,
  ...pickerProps
}: PickerFieldProps & OptionListProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={pickerProps.label}
        options={options}
        value={value}
        onChange={onChange}
        emptyMessage={emptyMessage}
      />
    </>
  );
}
