import {
  groupBy,
  isMeasureUnit,
  isWorkLine,
  MEASURE_UNITS,
  sumAmounts,
  type SettlementView,
  type WorkLine,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSettlementSource} from '@/entities/settlement/model/getSettlementSource';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function WorkSections({
  settlement,
}: {
  settlement: SettlementView;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatAmount, formatQuantity, formatShortPeriod} =
    useSettlementFormatters();
  const source = getSettlementSource(settlement);
  const {currency, unratedStopCount} = settlement;
  const workLines = settlement.lines.filter(isWorkLine);

  function formatCalculation(line: WorkLine): string {
    const needsDates =
      line.kind !== 'period' ||
      workLines.some(
        other =>
          other !== line && other.kind === 'period' && other.unit === line.unit,
      );
    const suffix = isMeasureUnit(line.unit)
      ? ` ${MEASURE_UNITS[line.unit].symbol}`
      : '';
    return joinDetails(
      `${formatQuantity(line.qty)}${suffix} × ${formatAmount(line.rate, currency)}`,
      needsDates && formatShortPeriod(line.dateFrom, line.dateTo),
      line.reversedNumber,
    );
  }

  if (workLines.length === 0 && unratedStopCount === 0) {
    return (
      <Banner
        tone="neutral"
        icon="information-outline"
        title={t('settlement.noWork')}
      />
    );
  }
  return (
    <>
      {[...groupBy(workLines, line => line.kind)].map(([kind, lines]) => (
        <Section
          key={kind}
          title={t(`settlement.section.${kind}`)}
          detail={t('settlement.quantityTimesRate')}>
          <RowCard>
            {lines.map(line => (
              <ListRow
                key={line.id}
                title={t(`rateUnit.${line.unit}.line`)}
                subtitle={formatCalculation(line)}
                trailing={
                  <AmountText amount={line.amount} currency={currency} />
                }
                onPress={() =>
                  navigation.navigate('SettlementStops', {source, line})
                }
              />
            ))}
            {lines.length > 1 && lines.length < settlement.lines.length && (
              <ListRow
                title={t('settlement.subtotal')}
                trailing={
                  <AmountText amount={sumAmounts(lines)} currency={currency} />
                }
              />
            )}
          </RowCard>
        </Section>
      ))}
    </>
  );
}
