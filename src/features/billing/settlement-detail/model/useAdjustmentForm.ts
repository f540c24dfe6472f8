import {newAdjustmentSchema, settlementEndpoints} from '@tramo/domain';
import {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';

export const ADJUSTMENT_SIGNS = ['plus', 'minus'] as const;

// The sign is a field of its own, because the decimal keypad of iOS has no minus.
const adjustmentFormSchema = newAdjustmentSchema.extend({
  sign: z.enum(ADJUSTMENT_SIGNS),
  amount: newAdjustmentSchema.shape.amount.regex(/^\d/),
});

export function useAdjustmentForm(
  settlementId: string,
  onAdded: () => void,
): ApiForm<z.input<typeof adjustmentFormSchema>> {
  const form = useApiForm({
    schema: adjustmentFormSchema,
    defaultValues: {sign: 'plus', amount: '', desc: ''},
    endpoint: settlementEndpoints.addAdjustment,
    buildRequest: ({sign, amount, desc}) => ({
      params: {id: settlementId},
      body: {desc, amount: sign === 'minus' ? `-${amount}` : amount},
    }),
    onSuccess() {
      onAdded();
      form.reset();
    },
  });
  return form;
}
