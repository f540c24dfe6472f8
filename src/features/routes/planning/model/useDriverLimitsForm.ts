import {
  driverLimitsSchema,
  isShiftOrdered,
  userEndpoints,
  type DriverLimits,
} from '@tramo/domain';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {createUserMessage, useSchemaForm} from '@/shared/lib/useSchemaForm';
import type {DriverChoice} from './useDriverChoices';

const limitsFormSchema = driverLimitsSchema.extend({isPermanent: z.boolean()});

interface DriverLimitsForm {
  form: UseFormReturn<z.output<typeof limitsFormSchema>>;
  isSaving: boolean;
  submitForm: () => void;
}

/** The limits apply to this plan. With `isPermanent` they are also saved to the driver. */
export function useDriverLimitsForm(
  choice: DriverChoice,
  onApply: (limits: DriverLimits) => void,
): DriverLimitsForm {
  const {t} = useTranslation();
  const {mutate, isPending} = useApiMutation(userEndpoints.update);
  const form = useSchemaForm(
    limitsFormSchema.refine(isShiftOrdered, {
      path: ['shiftEnd'],
      ...createUserMessage(t('errors.invalid_shift')),
    }),
    {...choice.limits, isPermanent: false},
  );

  const submitForm = form.handleSubmit(({isPermanent, ...limits}) => {
    if (isPermanent) {
      mutate(
        {params: {id: choice.driver.id}, body: limits},
        {onSuccess: () => onApply(limits)},
      );
    } else {
      onApply(limits);
    }
  });

  return {form, isSaving: isPending, submitForm: () => void submitForm()};
}
