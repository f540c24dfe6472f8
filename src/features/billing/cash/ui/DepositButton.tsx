import type {CashBalance} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DepositField} from '@/entities/cash/ui/DepositField';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField} from '@/shared/ui/formFields';
import {useDepositForm} from '../model/useDepositForm';

export function DepositButton({balance}: {balance: CashBalance}): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {control, isSaving, submitForm} = useDepositForm(balance, sheet.close);

  return (
    <>
      <Button
        icon="cash-check"
        label={t('deposit.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('deposit.action')}
        message={t('deposit.message', {driverName: balance.driverName})}
        confirmButton={{
          label: t('common.save'),
          isBusy: isSaving,
          onPress: submitForm,
        }}>
        <FormField control={control} name="amount">
          {field => <DepositField {...field} balance={balance} />}
        </FormField>
      </ConfirmSheet>
    </>
  );
}
