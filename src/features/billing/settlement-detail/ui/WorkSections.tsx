import {
  groupBy,
  isWorkLine,
  sumAmounts,
  type SettlementLine,
  type SettlementView,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSettlementSource} from '@/entities/settlement/model/getSettlementSource';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {LineRow} from '@/entities/settlement/ui/LineRow';
import {useAppNavigation} from '@/shared/navigation/screens';
import {usePermission} from '@/shared/services/storeHooks';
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
  const canOpenShipments = usePermission('runOperations');
  const {formatLineTitle} = useSettlementFormatters();
  const source = getSettlementSource(settlement);
  const {currency, unratedStopCount} = settlement;
  const linesBySection = groupBy(
    settlement.lines.filter(line => line.kind !== 'adjustment'),
    line => (isWorkLine(line) ? line.kind : 'extra'),
  );
  const periodLinesByTitle = groupBy(
    settlement.lines.filter(isWorkLine).filter(line => line.kind === 'period'),
    formatLineTitle,
  );

  /** Dates tell apart the versions of a rate, and mark the work of other periods. */
  function needsDates(line: SettlementLine): boolean {
    return (
      line.kind !== 'period' ||
      periodLinesByTitle.get(formatLineTitle(line))?.length !== 1
    );
  }

  function getPressHandler(line: SettlementLine): (() => void) | undefined {
    if (isWorkLine(line)) {
      return () => navigation.navigate('SettlementStops', {source, line});
    }
    if (line.kind === 'charge' && canOpenShipments) {
      const {shipmentId} = line;
      return () => navigation.navigate('ShipmentDetail', {shipmentId});
    }
    return undefined;
  }

  if (linesBySection.size === 0 && unratedStopCount === 0) {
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
      {[...linesBySection].map(([section, lines]) => (
        <Section
          key={section}
          title={t(`settlement.section.${section}`)}
          detail={
            section === 'extra' ? undefined : t('settlement.quantityTimesRate')
          }>
          <RowCard>
            {lines.map(line => (
              <LineRow
                key={line.id}
                line={line}
                currency={currency}
                showDates={needsDates(line)}
                onPress={getPressHandler(line)}
              />
            ))}
            {section !== 'extra' &&
              lines.length > 1 &&
              lines.length < settlement.lines.length && (
                <ListRow
                  title={t('settlement.subtotal')}
                  trailing={
                    <AmountText
                      amount={sumAmounts(lines)}
                      currency={currency}
                    />
                  }
                />
              )}
          </RowCard>
        </Section>
      ))}
    </>
  );
}
