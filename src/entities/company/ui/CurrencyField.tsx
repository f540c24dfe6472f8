import type {ReactElement} from 'react';
import type {FieldProps} from '@/shared/ui/Field';
import {SelectField} from '@/shared/ui/SelectField';
import {useRegionalOptions} from '../model/useRegionalOptions';

interface CurrencyFieldProps extends FieldProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  const {data: options} = useRegionalOptions();
  return (
    <SelectField
      {...props}
      icon="cash"
      placeholder={props.value}
      options={options?.currencies ?? []}
    />
  );
}
