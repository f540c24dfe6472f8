import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {SwitchRow} from '@/shared/ui/SwitchRow';

interface FormSwitchProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchProps<Values, Output>): ReactElement {
  const {field} = useController({control, name});
  return (
    <SwitchRow
      {...rowProps}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
