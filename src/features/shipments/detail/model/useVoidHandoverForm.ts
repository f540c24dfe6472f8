import {handoverEndpoints, handoverVoidSchema} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

const formSchema = handoverVoidSchema
  .pick({reason: true})
  .extend({includesAllItems: z.boolean()});

export function useVoidHandoverForm(
  handoverId: string,
  shipmentId: string,
  onVoided: () => void,
): ApiForm<z.output<typeof formSchema>> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: formSchema,
    defaultValues: {reason: '', includesAllItems: false},
    endpoint: handoverEndpoints.void,
    buildRequest: ({reason, includesAllItems}) => ({
      params: {id: handoverId},
      body: includesAllItems ? {reason} : {reason, shipmentId},
    }),
    onSuccess() {
      showToast(t('voidHandover.done'));
      onVoided();
    },
  });
}
