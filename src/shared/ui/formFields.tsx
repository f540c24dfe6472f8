import type {ReactElement} from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {NumberField, type NumberFieldProps} from './NumberField';
import {SwitchRow} from './SwitchRow';
import {TextField, type TextFieldProps} from './TextField';

interface FormBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface BoundProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds a control that takes `value`, `onChange` and `error` to a form. */
export function FormField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  children,
}: FormBinding<Values, Output, Name> & {
  children: (props: BoundProps<FieldPathValue<Values, Name>>) => ReactElement;
}): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({field: {value, onChange}, fieldState}) =>
        children({value, onChange, error: fieldState.error?.message})
      }
    />
  );
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & TextFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({field, fieldState}) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & NumberFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({field, fieldState}) => (
        <NumberField
          {...fieldProps}
          ref={field.ref}
          value={field.value ?? null}
          onChange={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormBinding<Values, Output> & {label: string; hint?: string}): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({field}) => (
        <SwitchRow
          {...rowProps}
          value={Boolean(field.value)}
          onChange={field.onChange}
        />
      )}
    />
  );
}
