import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeldCash} from '@/entities/assigned-route/model/useHeldCash';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {Badge} from '@/shared/ui/Badge';
import {Row} from '@/shared/ui/layout';

export function HeldCashBadge(): ReactElement | null {
  const {t} = useTranslation();
  const {formatTotal} = useCashFormatters();
  const balances = useHeldCash();
  return balances.length === 0 ? null : (
    <Row>
      <Badge
        tone="violet"
        icon="wallet-outline"
        label={t('cash.carried', {amount: formatTotal(balances)})}
      />
    </Row>
  );
}
