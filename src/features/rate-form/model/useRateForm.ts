import {newRateSchema, rateEndpoints, type Company} from '@tramo/domain';
import type {UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {useCompany} from '@/entities/company/model/useCompany';
import {typedAmountSchema} from '@/entities/settlement/model/typedAmountSchema';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation, type StackParams} from '@/shared/navigation/screens';

const rateFormSchema = newRateSchema.extend({
  amount: typedAmountSchema.pipe(newRateSchema.shape.amount),
});
type RateFormInput = z.input<typeof rateFormSchema>;
type RateFormOutput = z.output<typeof rateFormSchema>;

interface RateForm {
  form: UseFormReturn<RateFormInput, unknown, RateFormOutput>;
  saveRate: () => void;
  isSaving: boolean;
}

function getInitialValues(
  params: StackParams['RateForm'],
  {today, currency}: Company,
): RateFormInput {
  const {party} = params;
  switch (params.mode) {
    case 'create':
      return {
        partyType: party.partyType,
        partyId: party.partyId,
        unit: party.partyType === 'driver' ? 'stop' : 'package',
        amount: '',
        currency: party.currency ?? currency,
        effectiveFrom: party.settledThrough ? today : null,
        effectiveTo: null,
      };
    case 'change':
      return {...params.rate, effectiveFrom: today};
    case 'end':
      return {...params.rate, effectiveTo: params.rate.effectiveTo ?? today};
    case 'correct':
      return params.rate;
  }
}

export function useRateForm(params: StackParams['RateForm']): RateForm {
  const navigation = useAppNavigation();
  const form = useSchemaForm(
    rateFormSchema,
    getInitialValues(params, useCompany()),
  );
  const options = {onSuccess: () => navigation.goBack()};
  const creation = useApiMutation(rateEndpoints.create, options);
  const versioning = useApiMutation(rateEndpoints.addVersion, options);
  const update = useApiMutation(rateEndpoints.update, options);

  function sendRate(body: RateFormOutput): void {
    const {amount, effectiveFrom} = body;
    if (params.mode === 'create') {
      creation.mutate({body});
    } else if (params.mode === 'change' && effectiveFrom) {
      versioning.mutate({
        params: {id: params.rate.id},
        body: {amount, effectiveFrom},
      });
    } else {
      update.mutate({params: {id: params.rate.id}, body});
    }
  }

  return {
    form,
    saveRate: () => void form.handleSubmit(sendRate)(),
    isSaving: creation.isPending || versioning.isPending || update.isPending,
  };
}
