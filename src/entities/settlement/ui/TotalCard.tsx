import type {PartyType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Row} from '@/shared/ui/layout';
import type {AmountProps} from './AmountText';

export function TotalCard({
  partyType,
  amount,
  currency,
}: AmountProps & {partyType: PartyType}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatAmount} = useFormatters();
  const label = t(`settlement.total.${partyType}`);
  const amountText = formatAmount(amount, currency);
  return (
    <Row
      wrap
      justify="space-between"
      accessible
      aria-label={`${label} ${amountText}`}
      style={styles.totalCard}>
      <AppText size="subtitle" weight="bold" color="brand">
        {label}
      </AppText>
      <AppText size="total" weight="bold" color="brand">
        {amountText}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  totalCard: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.soft.brand,
  },
}));
