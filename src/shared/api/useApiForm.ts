import type {Endpoint, EndpointResponse} from '@tramo/domain';
import {useState} from 'react';
import type {
  DefaultValues,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {translateError} from '../i18n/translateError';
import {selectChangedFields} from '../lib/selectChangedFields';
import {useSchemaForm} from '../lib/useSchemaForm';
import {useToast} from '../services/storeHooks';
import {ApiError} from './ApiError';
import type {RequestInput} from './createTransport';
import {useApiMutation} from './mutationHooks';

export interface FormDefinition<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
}

interface ApiFormOptions<
  Input extends FieldValues,
  Output,
  E extends Endpoint,
> extends FormDefinition<Input, Output> {
  endpoint: E;
  /** An update sends `changes`, the values that differ from those that the form opened with. */
  buildRequest: (values: Output, changes: Partial<Output>) => RequestInput<E>;
  onSuccess: (response: EndpointResponse<E>) => void;
}

export interface FormSubmission {
  isDirty: boolean;
  isSaving: boolean;
  hasErrors: boolean;
  submitForm: () => void;
}

export type ApiForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  FormSubmission & {selectChanges: (values: Output) => Partial<Output>};

/** A form that sends one command. A failure keeps the input, and shows at the field that the server names, or else in a toast. */
export function useApiForm<
  Input extends FieldValues,
  Output,
  E extends Endpoint,
>({
  schema,
  defaultValues,
  endpoint,
  buildRequest,
  onSuccess,
}: ApiFormOptions<Input, Output, E>): ApiForm<Input, Output> {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useSchemaForm(schema, defaultValues);
  // Parsed, so that a value which the schema only normalizes does not count as changed.
  const [initialValues] = useState(
    () => schema.safeParse(defaultValues).data ?? defaultValues,
  );

  function selectChanges(values: Output): Partial<Output> {
    return selectChangedFields(initialValues, values);
  }

  function showError(error: Error): void {
    const message = translateError(t, error);
    const invalidFields = error instanceof ApiError && error.details.fields;
    const fieldName = Object.keys(form.getValues()).find(
      name => Array.isArray(invalidFields) && invalidFields.includes(name),
    );
    if (fieldName) {
      form.setError(
        fieldName as FieldPath<Input>,
        {message},
        {shouldFocus: true},
      );
    } else {
      showToast(message, 'danger');
    }
  }

  const {mutate, isPending} = useApiMutation(endpoint, {
    onSuccess,
    onError: showError,
  });

  return {
    ...form,
    selectChanges,
    isDirty: form.formState.isDirty,
    isSaving: isPending,
    hasErrors: Object.keys(form.formState.errors).length > 0,
    submitForm: () =>
      void form.handleSubmit(values =>
        mutate(buildRequest(values, selectChanges(values))),
      )(),
  };
}
