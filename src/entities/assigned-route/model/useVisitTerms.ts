import {getAmountDue, groupBy, sumAmounts} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useWindowFormatter} from '@/entities/shipment/model/useWindowFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {listVisitTexts, type Visit} from './visits';

interface VisitTerms {
  /** "Collect $45.50", for all the visit's shipments. Null when there is nothing to collect. */
  collectionText: string | null;
  windowTexts: string[];
}

export function useVisitTerms(visit: Visit): VisitTerms {
  const {t} = useTranslation();
  const formatWindow = useWindowFormatter();
  const {formatAmount} = useFormatters();
  const collections = visit.stops.flatMap(({shipment}) => {
    const amount = getAmountDue(shipment);
    return amount ? {amount, collectCurrency: shipment.collectCurrency} : [];
  });
  const totals = [...groupBy(collections, item => item.collectCurrency)].map(
    ([currency, group]) => formatAmount(sumAmounts(group), currency),
  );

  return {
    collectionText:
      collections.length > 0
        ? t('visitTerms.collect', {
            amount: totals.join(' + '),
          })
        : null,
    windowTexts: listVisitTexts(visit, stop => formatWindow(stop.shipment)),
  };
}
