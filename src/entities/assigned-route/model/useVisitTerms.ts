import {getAmountDue} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {useWindowFormatter} from '@/entities/shipment/model/useWindowFormatter';
import {useCompany} from '@/shared/services/SessionContext';
import {listVisitTexts, type Visit} from './visits';

interface VisitTerms {
  /** "Collect $45.50", for all the visit's shipments. Null when there is nothing to collect. */
  collectionText: string | null;
  windowTexts: string[];
}

export function useVisitTerms(visit: Visit): VisitTerms {
  const {t} = useTranslation();
  const formatWindow = useWindowFormatter();
  const {formatTotal} = useCashFormatters();
  const company = useCompany();
  const collections = visit.stops.flatMap(({shipment}) => {
    const amount = getAmountDue(shipment);
    const currency = shipment.collectCurrency ?? company.currency;
    return amount ? {amount, currency} : [];
  });

  return {
    collectionText:
      collections.length > 0
        ? t('visitTerms.collect', {amount: formatTotal(collections)})
        : null,
    windowTexts: listVisitTexts(visit, stop => formatWindow(stop.shipment)),
  };
}
