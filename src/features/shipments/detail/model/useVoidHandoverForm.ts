import {
  handoverEndpoints,
  handoverVoidSchema,
  type Collection,
  type Handover,
} from '@tramo/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

const formSchema = handoverVoidSchema
  .pick({reason: true, refundedBy: true})
  .extend({includesAllItems: z.boolean()});

export function useVoidHandoverForm(
  {id, items}: Handover,
  shipmentId: string,
  onVoided: () => void,
): ApiForm<z.output<typeof formSchema>> & {collections: Collection[]} {
  const {t} = useTranslation();
  const showToast = useToast();

  function listCollections(includesAllItems: boolean): Collection[] {
    return items
      .filter(
        item =>
          !item.isVoided &&
          (includesAllItems || item.shipmentId === shipmentId),
      )
      .flatMap(item => item.collection ?? []);
  }

  const form = useApiForm({
    schema: formSchema.refine(
      ({includesAllItems, refundedBy}) =>
        listCollections(includesAllItems).length === 0 ||
        refundedBy !== undefined,
      {path: ['refundedBy']},
    ),
    defaultValues: {reason: '', includesAllItems: false},
    endpoint: handoverEndpoints.void,
    buildRequest: ({includesAllItems, ...body}) => ({
      params: {id},
      body: includesAllItems ? body : {...body, shipmentId},
    }),
    onSuccess() {
      showToast(t('voidHandover.done'));
      onVoided();
    },
  });
  const includesAllItems = useWatch({
    control: form.control,
    name: 'includesAllItems',
  });
  return {...form, collections: listCollections(includesAllItems)};
}
