import type {CashEntry} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useEntryReversal} from '../model/useEntryReversal';

interface ReversalSheetProps extends SheetProps {
  type: 'deposit' | 'collection';
  /** Its `amount` has no sign. */
  entry: Pick<CashEntry, 'id' | 'amount' | 'currency'>;
}

export function ReversalSheet({
  type,
  entry: {id, amount, currency},
  ...sheetProps
}: ReversalSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {reverseEntry, isReversing} = useEntryReversal(id, sheetProps.onClose);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`cashReversal.${type}.title`)}
      message={t(`cashReversal.${type}.message`, {
        amount: formatAmount(amount, currency),
      })}
      confirmButton={{
        variant: 'danger',
        label: t(`cashReversal.${type}.action`),
        isBusy: isReversing,
        onPress: reverseEntry,
      }}
    />
  );
}
