import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toggleItem} from '../lib/toggleItem';
import {useDisclosure} from '../lib/useDisclosure';
import {Button} from './Button';
import {RowCard} from './Card';
import {ListRow} from './ListRow';
import type {Option} from './OptionSheet';
import {PickerField, type PickerFieldProps} from './PickerField';
import {Sheet} from './Sheet';

interface MultiSelectFieldProps<Value> extends PickerFieldProps {
  options: Option<Value>[];
  value: Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  ...pickerProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const selectedOptions = options.filter(option =>
    value.includes(option.value),
  );

  /** A value without an option is dropped, since the user cannot see it. */
  function toggleValue(toggled: Value): void {
    const visibleValues = selectedOptions.map(option => option.value);
    onChange(toggleItem(visibleValues, toggled));
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={
          selectedOptions.map(option => option.label).join(', ') || undefined
        }
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={pickerProps.label}>
        <RowCard>
          {options.map(option => (
            <ListRow
              key={option.value}
              title={option.label}
              selection={{
                role: 'checkbox',
                isChecked: value.includes(option.value),
              }}
              onPress={() => toggleValue(option.value)}
            />
          ))}
        </RowCard>
        <Button label={t('multiSelect.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
