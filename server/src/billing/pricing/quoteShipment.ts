import {
  computeSettlement,
  convertToUnit,
  priceDay,
  roundStoredValue,
  sumDayTotals,
  type LedgerEntry,
  type Quote,
  type QuoteQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getZone} from '../../settings/zones/zoneQueries.ts';
import {loadPriceLists} from '../rates/loadPriceLists.ts';
import {getPartyById} from '../rates/partyQueries.ts';
import {getPeriodTotals} from './periodTotalQueries.ts';

function createQuotedEntry(query: QuoteQuery): LedgerEntry {
  const weightLb = roundStoredValue(query.weightLb);
  const volumeFt3 = roundStoredValue(query.volumeFt3);
  return {
    outcome: query.outcome,
    clientId: query.clientId ?? null,
    zoneId: query.zoneId ?? null,
    stopCount: 1,
    packageCount: 1,
    boxCount: query.boxCount,
    weightLb,
    weightKg: convertToUnit(weightLb, 'kg'),
    volumeFt3,
    volumeM3: convertToUnit(volumeFt3, 'm3'),
    chargeAmount: 0,
    sourceId: '',
    addressKey: '',
    routeId: null,
    driverId: null,
    isFirstAttempt: true,
    isOnTime: true,
    reversedNumber: null,
    settlementNumber: null,
  };
}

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
  const getPartyPriceList = await loadPriceLists(context, [party]);
  const {rates, terms} = getPartyPriceList(partyId);
  const priceLists = {
    priceList: {rates: rates.filter(rate => rate.unit !== 'day'), terms},
    priceListsByNumber: new Map(),
  };
  const date = company.today;
  const day = priceDay({partyId, date}, [createQuotedEntry(query)], priceLists);
  const totals = await getPeriodTotals(context, {partyId, periodFrom: date}, [
    {date, computedTotals: sumDayTotals(day)},
  ]);

  const {lines, total, unratedStopCount} = computeSettlement(
    {...totals, ...priceLists, chargeTotals: []},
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
