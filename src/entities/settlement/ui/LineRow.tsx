import {
  formatPercentage,
  isMeasureUnit,
  MEASURE_UNITS,
  type AdjustmentLine,
  type SettlementLine,
  type WorkLine,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {ListRow} from '@/shared/ui/ListRow';
import {useSettlementFormatters} from '../model/useSettlementFormatters';
import {AmountText} from './AmountText';

interface LineRowProps {
  line: Exclude<SettlementLine, AdjustmentLine>;
  currency: string;
  showDates?: boolean;
  onPress?: () => void;
}

/** A computed line of a settlement or a quote, with the calculation behind its amount. */
export function LineRow({
  line,
  currency,
  showDates,
  onPress,
}: LineRowProps): ReactElement {
  const {t} = useTranslation();
  const {localeTag, formatAmount, formatShortPeriod} = useFormatters();
  const {formatLineTitle, formatQuantity} = useSettlementFormatters();

  function formatWork({unit, qty, rate, dateFrom, dateTo}: WorkLine): string {
    const suffix = isMeasureUnit(unit) ? ` ${MEASURE_UNITS[unit].symbol}` : '';
    return joinDetails(
      `${formatQuantity(qty)}${suffix} × ${formatAmount(rate, currency)}`,
      showDates && formatShortPeriod(dateFrom, dateTo),
    );
  }

  function getTexts(): [title: string, calculation: string] {
    switch (line.kind) {
      case 'minimum':
        return [
          t('partyTerms.minimum'),
          t('counts.shipments', {count: Math.abs(line.qty)}),
        ];
      case 'charge':
        return [line.label, line.trackingCode];
      case 'surcharge':
      case 'tax':
        return [
          line.label,
          t('partyTerms.percentOf', {
            percent: formatPercentage(line.percent, localeTag),
            base: formatAmount(line.base, currency),
          }),
        ];
      default:
        return [formatLineTitle(line), formatWork(line)];
    }
  }

  const [title, calculation] = getTexts();
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(calculation, line.reversedNumber)}
      trailing={<AmountText amount={line.amount} currency={currency} />}
      onPress={onPress}
    />
  );
}
