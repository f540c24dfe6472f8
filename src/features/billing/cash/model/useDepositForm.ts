import {
  cashEndpoints,
  depositAmountSchema,
  type CashBalance,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

const formSchema = depositAmountSchema.pick({amount: true});

export function useDepositForm(
  {driverId, currency}: CashBalance,
  onSaved: () => void,
): ApiForm<{amount: string}> {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {amount: ''},
    endpoint: cashEndpoints.createDeposit,
    buildRequest: ({amount}) => ({body: {driverId, amount, currency}}),
    onSuccess() {
      showToast(t('deposit.done'));
      onSaved();
      form.reset();
    },
  });
  return form;
}
