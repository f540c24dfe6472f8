import type {ReactElement} from 'react';
import type {FieldProps} from '@/shared/ui/Field';
import {TextField} from '@/shared/ui/TextField';

interface AmountFieldProps extends FieldProps {
  value: string;
  onChange: (text: string) => void;
}

/** Holds an amount as text, for `typedAmountSchema`. */
export function AmountField({
  onChange,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={onChange}
    />
  );
}
