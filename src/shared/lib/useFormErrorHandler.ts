import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {useToast} from '@/shared/services/storeHooks';

/** Returns a function that shows a failed save at the field that the server names, or else in a toast. */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: Error) => void {
  const {t} = useTranslation();
  const showToast = useToast();

  return error => {
    const message = translateError(t, error);
    const invalidFields = error instanceof ApiError && error.details.fields;
    const fieldName = Object.keys(form.getValues()).find(
      name => Array.isArray(invalidFields) && invalidFields.includes(name),
    );
    if (fieldName) {
      form.setError(
        fieldName as FieldPath<Values>,
        {message},
        {shouldFocus: true},
      );
    } else {
      showToast(message, 'danger');
    }
  };
}
