import {
  MAX_PERCENTAGE_LINES,
  partyTermsSchema,
  priceListEndpoints,
  type PartyTerms,
  type Percentage,
} from '@tramo/domain';
import {useFieldArray} from 'react-hook-form';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

interface PartyTermsForm extends ApiForm<
  z.input<typeof partyTermsSchema>,
  PartyTerms
> {
  lines: (Percentage & {id: string})[];
  canAddLine: boolean;
  addLine: (kind: Percentage['kind']) => void;
  removeLine: (index: number) => void;
}

export function usePartyTermsForm(
  partyId: string,
  terms: PartyTerms,
): PartyTermsForm {
  const exitScreen = useScreenExit();
  const form = useApiForm({
    schema: partyTermsSchema,
    defaultValues: terms,
    endpoint: priceListEndpoints.saveTerms,
    buildRequest: body => ({params: {id: partyId}, body}),
    onSuccess: () => exitScreen(),
  });
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'percentageLines',
  });
  return {
    ...form,
    lines: fields,
    canAddLine: fields.length < MAX_PERCENTAGE_LINES,
    addLine: kind => append({kind, label: '', percent: ''}),
    removeLine: remove,
  };
}
