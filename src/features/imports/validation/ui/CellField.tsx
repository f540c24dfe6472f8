import {dateSchema, type ImportField} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {DateField} from '@/entities/company/ui/DateField';
import type {FieldProps} from '@/shared/ui/Field';
import {SelectField} from '@/shared/ui/SelectField';
import {TextField} from '@/shared/ui/TextField';
import {useCellChoices, type ChoiceField} from '../model/useCellChoices';

/** Has letters and a minus sign, for units and coordinates. */
const NUMBER_INPUT: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
};

const INPUT_PROPS: Record<
  Exclude<ImportField, ChoiceField | 'serviceDate'>,
  TextInputProps
> = {
  trackingCode: {autoCapitalize: 'characters'},
  recipientName: {autoCapitalize: 'words'},
  phone: {keyboardType: 'phone-pad'},
  addressText: {autoCapitalize: 'words'},
  postalCode: NUMBER_INPUT,
  weightLb: NUMBER_INPUT,
  volumeFt3: NUMBER_INPUT,
  boxCount: {keyboardType: 'number-pad'},
  notes: {multiline: true},
  windowStart: NUMBER_INPUT,
  windowEnd: NUMBER_INPUT,
  collectAmount: {keyboardType: 'decimal-pad'},
  lat: NUMBER_INPUT,
  lng: NUMBER_INPUT,
  barcodes: {autoCapitalize: 'characters', multiline: true},
};

interface CellFieldProps extends FieldProps {
  field: ImportField;
  value: string;
  onChange: (value: string) => void;
  /** Called when the user leaves the text field or picks an option. */
  onCommit?: (value: string) => void;
  trailing?: ReactNode;
}

function ChoiceCellField({
  field,
  ...selectProps
}: Omit<CellFieldProps, 'onCommit' | 'trailing'> & {
  field: ChoiceField;
}): ReactElement {
  const {t} = useTranslation();
  const choices = useCellChoices(field);
  return (
    <SelectField
      {...selectProps}
      placeholder={selectProps.value}
      options={[
        {value: '', label: t(`importRow.blankChoice.${field}`)},
        ...choices,
      ]}
    />
  );
}

/** Shows the file's text until it is replaced with a date from the calendar. */
function DateCellField({
  value,
  ...fieldProps
}: Omit<CellFieldProps, 'field' | 'onCommit' | 'trailing'>): ReactElement {
  const {t} = useTranslation();
  return (
    <DateField
      {...fieldProps}
      value={dateSchema.safeParse(value).data ?? null}
      placeholder={value || t('importRow.blankChoice.serviceDate')}
    />
  );
}

export function CellField({
  field,
  onChange,
  onCommit,
  trailing,
  ...fieldProps
}: CellFieldProps): ReactElement {
  const {t} = useTranslation();

  function selectChoice(value: string): void {
    onChange(value);
    onCommit?.(value);
  }

  if (field === 'serviceDate') {
    return <DateCellField {...fieldProps} onChange={selectChoice} />;
  }
  return field === 'type' || field === 'zone' || field === 'instruction' ? (
    <ChoiceCellField {...fieldProps} field={field} onChange={selectChoice} />
  ) : (
    <TextField
      {...fieldProps}
      {...INPUT_PROPS[field]}
      autoCorrect={false}
      returnKeyType="done"
      placeholder={
        field === 'addressText' ? t('shipmentForm.addressHint') : undefined
      }
      trailing={trailing}
      onChangeText={onChange}
      onBlur={() => onCommit?.(fieldProps.value)}
    />
  );
}
