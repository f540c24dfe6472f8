import type {SettingEffect} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import type {RequestInput} from '@/shared/api/createTransport';
import type {ApiForm, FormSubmission} from '@/shared/api/useApiForm';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useEffectPreview, type PreviewEndpoint} from './useEffectPreview';

export interface EffectConfirmation {
  effects: SettingEffect[];
  sheet: Disclosure;
  confirmSave: () => void;
}

export interface ConfirmedSubmission extends Pick<
  FormSubmission,
  'isSaving' | 'submitForm'
> {
  confirmation: EffectConfirmation;
}

/** Returns a submission of `form` that asks first when the save would affect shipments or the current date. */
export function useEffectConfirmation<
  Input extends FieldValues,
  Output,
  E extends PreviewEndpoint,
>(
  form: ApiForm<Input, Output>,
  endpoint: E,
  buildRequest: (changes: Partial<Output>) => RequestInput<E>,
): ConfirmedSubmission {
  const sheet = useDisclosure();
  const {effects, isLoading, loadEffects} = useEffectPreview(endpoint);

  function previewSave(values: Output): void {
    loadEffects(buildRequest(form.selectChanges(values)), ({length}) =>
      length > 0 ? sheet.open() : form.submitForm(),
    );
  }

  return {
    isSaving: form.isSaving || isLoading,
    submitForm: () => void form.handleSubmit(previewSave)(),
    confirmation: {
      effects,
      sheet,
      confirmSave() {
        sheet.close();
        form.submitForm();
      },
    },
  };
}
