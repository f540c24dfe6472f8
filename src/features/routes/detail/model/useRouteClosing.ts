import {paymentSchema, routeEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

const formSchema = z.object({
  /** What the driver hands in. A blank field records no deposit. */
  amountsByCurrency: z.record(
    z.string(),
    paymentSchema.shape.amount.or(z.literal('')).default(''),
  ),
});

export type RouteClosingForm = ApiForm<
  z.input<typeof formSchema>,
  z.output<typeof formSchema>
>;

export function useRouteClosing(
  routeId: string,
  failPendingStops: boolean,
  onClosed: () => void,
): RouteClosingForm {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: formSchema,
    defaultValues: {amountsByCurrency: {}},
    endpoint: routeEndpoints.close,
    buildRequest: ({amountsByCurrency}) => ({
      params: {id: routeId},
      body: {
        failPendingStops,
        deposits: Object.entries(amountsByCurrency)
          .map(([currency, amount]) => ({currency, amount}))
          .filter(({amount}) => Number(amount) > 0),
      },
    }),
    onSuccess() {
      onClosed();
      showToast(t('closeRoute.done'));
    },
  });
}
