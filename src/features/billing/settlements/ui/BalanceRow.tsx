import type {PartyBalance} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {Column} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {useBalanceOpener} from '../model/useBalanceOpener';

interface BalanceProps {
  balance: PartyBalance;
}

function EarlierWorkBadge(): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge tone="warning" icon="history" label={t('settlements.earlierWork')} />
  );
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
  if (balance.earlierWorkPeriod) {
    return <EarlierWorkBadge />;
  }
  if (balance.warnings.some(({code}) => code === 'rate_gap')) {
    return (
      <Badge
        tone="warning"
        icon="tag-off-outline"
        label={t('settlements.rateGap')}
      />
    );
  }
  return null;
}

export function BalanceRow({balance}: BalanceProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortPeriod} = useFormatters();
  const {closedSettlement, remainingPeriod, openBalance} =
    useBalanceOpener(balance);
  const rowProps = {
    leading: <Avatar name={balance.partyName} />,
    title: balance.partyName,
    onPress: openBalance,
  };

  if (closedSettlement) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('settlements.settled')}
        trailing={
          <Badge tone="success" icon="check" label={closedSettlement.number} />
        }
      />
    );
  }
  if (remainingPeriod) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatShortPeriod(
          remainingPeriod.periodFrom,
          remainingPeriod.periodTo,
        )}
        trailing={<EarlierWorkBadge />}
      />
    );
  }
  const period = formatShortPeriod(balance.periodFrom, balance.periodTo);
  const hasAdjustments = balance.lines.some(line => line.kind === 'adjustment');
  return (
    <ListRow
      {...rowProps}
      subtitle={
        hasAdjustments
          ? `${period}\n${t('settlements.withAdjustments')}`
          : period
      }
      trailing={
        <Column gap="xs" align="flex-end">
          <AmountText amount={balance.total} currency={balance.currency} />
          <BalanceFlag balance={balance} />
        </Column>
      }
    />
  );
}
