import type {SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {usePermission} from '@/shared/services/storeHooks';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {useShortageDeduction} from '../model/useShortageDeduction';

export function ShortageBanner({
  settlement,
}: {
  settlement: SettlementView;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {deductShortage, isDeducting} = useShortageDeduction(settlement);
  const canDeduct = usePermission('editBilling');
  const {cashShortage, currency} = settlement;
  if (!cashShortage || !canDeduct) {
    return null;
  }
  const amount = formatAmount(cashShortage, currency);
  return (
    <Banner
      tone="warning"
      icon="cash-minus"
      title={t('shortage.title', {amount})}
      message={t('shortage.message')}>
      <Button
        variant="outline"
        label={t('shortage.deduct', {amount})}
        isBusy={isDeducting}
        onPress={() => deductShortage(cashShortage)}
      />
    </Banner>
  );
}
