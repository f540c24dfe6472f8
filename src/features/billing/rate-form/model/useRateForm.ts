import {newRateSchema, rateEndpoints, type Company} from '@tramo/domain';
import type {z} from 'zod';
import {useCompany} from '@/entities/company/model/useCompany';
import {typedAmountSchema} from '@/entities/settlement/model/typedAmountSchema';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import type {StackParams} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

const rateFormSchema = newRateSchema.extend({
  amount: typedAmountSchema.pipe(newRateSchema.shape.amount),
});
type RateFormInput = z.input<typeof rateFormSchema>;
type RateFormOutput = z.output<typeof rateFormSchema>;

const ENDPOINTS_BY_MODE = {
  create: rateEndpoints.create,
  change: rateEndpoints.addVersion,
  end: rateEndpoints.update,
  correct: rateEndpoints.update,
};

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

export function useRateForm(
  params: StackParams['RateForm'],
): ApiForm<RateFormInput, RateFormOutput> {
  const exitScreen = useScreenExit();

  return useApiForm({
    schema: rateFormSchema,
    defaultValues: getInitialValues(params, useCompany()),
    endpoint: ENDPOINTS_BY_MODE[params.mode],
    buildRequest: body =>
      params.mode === 'create' ? {body} : {params: {id: params.rate.id}, body},
    onSuccess: () => exitScreen(),
  });
}
