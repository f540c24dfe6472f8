import {getNetPayment, type CollectionTotal} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';

interface CollectionCardsProps {
  totals: CollectionTotal[];
  onOpenList?: () => void;
}

/** What was collected for a client, and the net of it and the fees. */
export function CollectionCards({
  totals,
  onOpenList,
}: CollectionCardsProps): ReactElement[] {
  const {t} = useTranslation();
  return totals.map(total => {
    const {count, amount, currency} = total;
    const net = getNetPayment(total);
    return (
      <RowCard key={currency}>
        <ListRow
          title={t('collections.title')}
          subtitle={t('payment.count', {count})}
          trailing={<AmountText amount={amount} currency={currency} />}
          onPress={onOpenList}
        />
        <ListRow
          title={t(`collections.net.${net.payee}`)}
          trailing={<AmountText amount={net.amount} currency={currency} />}
        />
      </RowCard>
    );
  });
}
