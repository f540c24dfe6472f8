import {
  computeSettlement,
  getWorkQuantities,
  roundStoredValue,
  type Quote,
  type QuoteQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getZone} from '../../settings/zones/zoneQueries.ts';
import {getPartyById} from '../rates/partyQueries.ts';
import {listPartyRates} from '../rates/rateQueries.ts';
import {getPartyTerms} from '../rates/termsQueries.ts';
import {getQuoteTotals} from './workTotalQueries.ts';

/** Computes the settlement of one shipment of today. It is on no route, and a day's amount is not its own. */
export async function quoteShipment(
  context: RequestContext,
  partyId: string,
  query: QuoteQuery,
): Promise<Quote> {
  const {company} = context;
  const party = await getPartyById(context, partyId);
  if (query.zoneId) {
    await getZone(context, query.zoneId);
  }
  if (query.clientId) {
    await getClient(context, query.clientId);
  }
  const rates = await listPartyRates(context, [party]);
  const totals = await getQuoteTotals(context, {
    ...query,
    ...getWorkQuantities({
      remainderOf: null,
      boxCount: query.boxCount,
      weightLb: roundStoredValue(query.weightLb),
      volumeFt3: roundStoredValue(query.volumeFt3),
    }),
    partyId,
    date: company.today,
  });

  const {lines, total, unratedStopCount} = computeSettlement(
    {
      ...totals,
      rateTotals: totals.rateTotals.filter(({rateId}) =>
        rates.some(({id, unit}) => id === rateId && unit !== 'day'),
      ),
      priceList: {rates, terms: await getPartyTerms(context, party)},
      priceListsByNumber: new Map(),
    },
    {
      ...company,
      localeTag: getLocaleTag(company.locale, company.country),
      adjustments: [],
    },
  );
  return {
    lines,
    total,
    currency: party.currency ?? company.currency,
    isUnrated: unratedStopCount > 0,
  };
}
