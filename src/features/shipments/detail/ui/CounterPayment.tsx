import type {Collection} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {ReversalSheet} from '@/entities/cash/ui/ReversalSheet';
import {DetailLine} from '@/entities/proof/ui/DetailLine';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission} from '@/shared/services/storeHooks';
import {Button} from '@/shared/ui/Button';

export function CounterPayment({
  collection,
}: {
  collection: Collection;
}): ReactElement {
  const {t} = useTranslation();
  const {formatPayment} = useCashFormatters();
  const sheet = useDisclosure();
  const canReverse = usePermission('resolveReview');
  return (
    <>
      <DetailLine
        icon="cash"
        text={formatPayment(collection, collection.currency)}
      />
      {canReverse && (
        <Button
          variant="outline"
          icon="cash-refund"
          label={t('cashReversal.collection.action')}
          onPress={sheet.open}
        />
      )}
      <ReversalSheet
        type="collection"
        entry={collection}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
