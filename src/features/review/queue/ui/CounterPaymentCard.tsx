import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';

export function CounterPaymentCard({
  shipment: {collectAmount, collectedAmount, collectCurrency},
}: {
  shipment: Shipment;
}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <RowCard>
      <ListRow
        title={t('shipmentField.collectAmount')}
        trailing={formatAmount(collectAmount ?? '0.00', collectCurrency)}
      />
      <ListRow
        title={t('review.collectedAmount')}
        trailing={formatAmount(collectedAmount ?? '0.00', collectCurrency)}
      />
    </RowCard>
  );
}
