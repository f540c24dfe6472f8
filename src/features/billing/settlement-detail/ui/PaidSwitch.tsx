import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {usePermission} from '@/shared/services/storeHooks';
import {Card} from '@/shared/ui/Card';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {usePaymentStatus} from '../model/usePaymentStatus';

interface PaidSwitchProps {
  settlementId: string;
  paidOn: string | null;
}

export function PaidSwitch({
  settlementId,
  paidOn,
}: PaidSwitchProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const canEdit = usePermission('editBilling');
  const {setPaid, isSaving} = usePaymentStatus(settlementId);
  if (!canEdit) {
    return null;
  }
  return (
    <Card>
      <SwitchRow
        label={t('paymentStatus.paid')}
        hint={
          paidOn
            ? t('paymentStatus.paidOn', {date: formatDate(paidOn)})
            : t('paymentStatus.unpaidHint')
        }
        value={Boolean(paidOn)}
        disabled={isSaving}
        onChange={setPaid}
      />
    </Card>
  );
}
