import {HELD_METHODS, negateAmount, type CashEntry} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReversalSheet} from '@/entities/cash/ui/ReversalSheet';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {usePermission} from '@/shared/services/storeHooks';
import {ListRow} from '@/shared/ui/ListRow';

interface CashEntryRowProps {
  entry: CashEntry;
  /** Names the driver or the counter, in a list of everyone's entries. */
  showsHolder: boolean;
}

export function CashEntryRow({
  entry,
  showsHolder,
}: CashEntryRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime, formatAmount} = useFormatters();
  const sheet = useDisclosure();
  const {type, method, amount, currency, shipmentId, isReversed} = entry;
  const canOpenShipment = usePermission('runOperations');
  const canReverse = usePermission('resolveReview') && type === 'deposit';
  const isElectronic = method !== null && !HELD_METHODS.includes(method);

  function getPressHandler(): (() => void) | undefined {
    if (shipmentId && canOpenShipment) {
      return () => navigation.navigate('ShipmentDetail', {shipmentId});
    }
    return canReverse && !isReversed ? sheet.open : undefined;
  }

  return (
    <>
      <ListRow
        title={joinDetails(
          t(`cash.entry.${type}`),
          method && t(`payment.method.${method}`),
          isReversed && t('cash.reversed'),
        )}
        subtitle={[
          joinDetails(
            showsHolder && (entry.driverName ?? t('cash.counter')),
            entry.trackingCode ??
              t('cash.recordedBy', {name: entry.authorName}),
          ),
          formatDateTime(entry.at),
        ].join('\n')}
        trailing={
          isElectronic ? (
            formatAmount(amount, currency)
          ) : (
            <AmountText amount={amount} currency={currency} />
          )
        }
        onPress={getPressHandler()}
      />
      {canReverse && (
        <ReversalSheet
          type="deposit"
          entry={{...entry, amount: negateAmount(amount)}}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
