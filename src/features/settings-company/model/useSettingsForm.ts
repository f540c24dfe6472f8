import type {Endpoint, EndpointResponse} from '@tramo/domain';
import type {Control, DefaultValues, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import type {RequestInput} from '@/shared/api/createTransport';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useFormErrorHandler} from '@/shared/lib/useFormErrorHandler';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useFormExit} from '@/shared/navigation/useFormExit';
import type {DiscardGuardProps} from '@/shared/ui/FormScreen';

export interface FormDefinition<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
}

interface SettingsFormOptions<
  Input extends FieldValues,
  Output,
  E extends Endpoint,
> extends FormDefinition<Input, Output> {
  endpoint: E;
  buildRequest: (values: Output) => RequestInput<E>;
  onSaved?: (response: EndpointResponse<E>) => void;
}

export interface FormSubmission extends DiscardGuardProps {
  hasErrors: boolean;
  submitForm: () => void;
}

export interface SettingsForm<
  Input extends FieldValues,
  Output,
> extends FormSubmission {
  control: Control<Input, unknown, Output>;
}

/** A form that sends one request and then leaves its screen. A failed save keeps the input. */
export function useSettingsForm<
  Input extends FieldValues,
  Output,
  E extends Endpoint,
>({
  schema,
  defaultValues,
  endpoint,
  buildRequest,
  onSaved,
}: SettingsFormOptions<Input, Output, E>): SettingsForm<Input, Output> {
  const {t} = useTranslation();
  const exitForm = useFormExit();
  const form = useSchemaForm(schema, defaultValues);
  const save = useApiMutation(endpoint, {
    onSuccess(response) {
      exitForm(t('records.saved'));
      onSaved?.(response);
    },
    onError: useFormErrorHandler(form),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    hasErrors: Object.keys(form.formState.errors).length > 0,
    submitForm: () =>
      void form.handleSubmit(values => save.mutate(buildRequest(values)))(),
  };
}
