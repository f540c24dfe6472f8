import type {PartyBalance} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {usePalette} from '@/shared/theme/themeHooks';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {Column} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {useBalanceOpener} from '../model/useBalanceOpener';

interface BalanceProps {
  balance: PartyBalance;
}

function BalanceFlag({balance}: BalanceProps): ReactElement | null {
  const {t} = useTranslation();
  if (balance.unratedStopCount > 0) {
    return (
      <Badge
        tone="danger"
        icon="alert-circle-outline"
        label={t('rates.none')}
      />
    );
  }
  if (balance.overlappedSettlement) {
    return <Badge tone="danger" label={t('settlements.overlaps')} />;
  }
  if (balance.warnings.some(({code}) => code === 'earlier_work_unsettled')) {
    return (
      <Badge
        tone="warning"
        icon="history"
        label={t('settlements.earlierWork')}
      />
    );
  }
  return null;
}

export function BalanceRow({balance}: BalanceProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {formatShortPeriod} = useSettlementFormatters();
  const {closedSettlement, openBalance, isOpening} = useBalanceOpener(balance);
  const status = closedSettlement ? (
    <Badge tone="success" icon="check" label={closedSettlement.number} />
  ) : (
    <Column gap="xs" align="flex-end">
      <AmountText amount={balance.total} currency={balance.currency} />
      <BalanceFlag balance={balance} />
    </Column>
  );

  return (
    <ListRow
      leading={<Avatar name={balance.partyName} />}
      title={balance.partyName}
      subtitle={
        closedSettlement
          ? t('settlements.settled')
          : formatShortPeriod(balance.periodFrom, balance.periodTo)
      }
      trailing={
        isOpening ? <ActivityIndicator color={palette.brand} /> : status
      }
      onPress={isOpening ? undefined : openBalance}
    />
  );
}
