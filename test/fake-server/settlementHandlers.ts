import {
  assertRateIsValid,
  assertSettlementCanClose,
  computeSettlement,
  DEFAULT_CONDITIONS,
  formatSettlementNumber,
  getDefaultPeriod,
  isAppliedSuccess,
  NO_TERMS,
  PDF_MEDIA_TYPE,
  rateEndpoints,
  settlementEndpoints,
} from '@tramo/domain';
import {renderSettlementPdf} from '@tramo/server/billing/settlements/documents/renderSettlementPdf.ts';
import {createFilteredPage} from './store.ts';

// These handlers cover a party's first settlement at a rate per stop. Other rates, and late and voided work, need the real server.

const DRAFT_FIELDS = {state: 'draft', number: null, closedOn: null};

function listParties({users, clients}) {
  const drivers = users.listRecords().filter(user => user.role === 'driver');
  return Object.entries({
    driver: drivers,
    client: clients.listRecords(),
  }).flatMap(([partyType, records]) =>
    records.map(({id, name}) => ({partyType, partyId: id, partyName: name})),
  );
}

function listPartyRates(store, partyId) {
  return store.rates.listRecords().filter(rate => rate.partyId === partyId);
}

function listPartyWork(store, partyId) {
  return store.proofs
    .listRecords()
    .filter(isAppliedSuccess)
    .map(proof => ({
      route: store.routes.getRecord(
        store.stops.getRecord(proof.stopId).routeId,
      ),
      shipment: store.shipments.getRecord(proof.shipmentId),
    }))
    .filter(({route, shipment}) =>
      [route.driverId, shipment.clientId].includes(partyId),
    )
    .map(({route}) => ({date: route.date}));
}

function buildLedger(store, {partyId, periodFrom, periodTo}) {
  const rates = listPartyRates(store, partyId);
  const dates = listPartyWork(store, partyId)
    .map(work => work.date)
    .filter(date => date >= periodFrom && date <= periodTo)
    .sort();
  return {
    priceList: {rates, terms: NO_TERMS},
    rateTotals: (dates.length > 0 ? rates : []).map(rate => ({
      kind: 'period',
      reversedNumber: null,
      rateId: rate.id,
      quantity: String(dates.length),
      dateFrom: dates.at(0),
      dateTo: dates.at(-1),
    })),
    minimumTotals: [],
    chargeTotals: [],
    unratedStopCount: rates.length > 0 ? 0 : dates.length,
  };
}

function computeDraft(store, draft) {
  const {name, currency, locale, unitSystem} = store.company;
  const {lines, total, unratedStopCount} = computeSettlement(
    buildLedger(store, draft),
    {adjustments: [], locale, localeTag: locale, unitSystem},
  );
  return {
    ...listParties(store).find(party => party.partyId === draft.partyId),
    ...draft,
    companyName: name,
    currency,
    lines,
    total,
    unratedStopCount,
    earlierWorkPeriod: null,
    warnings: [],
    overlappedSettlement: null,
    startsTooLate: false,
    collectionTotals: [],
    cashShortage: null,
  };
}

function getSettlement(store, id) {
  const settlement = store.settlements.getRecord(id);
  return settlement.state === 'closed'
    ? settlement
    : computeDraft(store, settlement);
}

function listBalances({store}, {query}) {
  const items = listParties(store).map(party => {
    const [firstUnsettledDate = null] = listPartyWork(store, party.partyId)
      .map(work => work.date)
      .sort();
    const period = getDefaultPeriod(
      {settledThrough: null, firstUnsettledDate, hasLateWork: false},
      query.periodTo ?? store.company.today,
    );
    return computeDraft(store, {...party, ...period, ...query, draftId: null});
  });
  return {items};
}

function createRate({store}, {body}) {
  const rate = {
    ...DEFAULT_CONDITIONS,
    zoneNames: [],
    clientName: null,
    currency: store.company.currency,
    ...body,
  };
  const otherRates = listPartyRates(store, rate.partyId);
  assertRateIsValid(rate, otherRates, otherRates[0]?.currency ?? null);
  return store.rates.saveRecord(rate);
}

function createDraft({store}, {body}) {
  return computeDraft(
    store,
    store.settlements.saveRecord({...body, ...DRAFT_FIELDS}),
  );
}

function closeSettlement({store}, {params, body}) {
  const draft = getSettlement(store, params.id);
  assertSettlementCanClose(draft, body.expectedTotal);
  const {today} = store.company;
  const closedSettlements = store.settlements
    .listRecords()
    .filter(({state}) => state === 'closed');
  return store.settlements.saveRecord({
    ...draft,
    state: 'closed',
    number: formatSettlementNumber(
      today.slice(0, 4),
      closedSettlements.length + 1,
    ),
    closedOn: today,
  });
}

async function getPdf({store}, {params, query}) {
  const {locale, country} = store.company;
  const settlement = getSettlement(store, params.id);
  return {
    name: 'settlement.pdf',
    mediaType: PDF_MEDIA_TYPE,
    bytes: await renderSettlementPdf({
      unitSystem: store.company.unitSystem,
      settlement,
      days: [],
      collections: [],
      locale,
      country,
      ...query,
    }),
  };
}

export const settlementHandlers = [
  [
    rateEndpoints.list,
    ({store}) => createFilteredPage(store.rates.listRecords()),
  ],
  [rateEndpoints.create, createRate],
  [settlementEndpoints.listBalances, listBalances],
  [
    settlementEndpoints.getPreview,
    ({store}, {query}) =>
      computeDraft(store, {...query, ...DRAFT_FIELDS, id: null}),
  ],
  [settlementEndpoints.create, createDraft],
  [
    settlementEndpoints.get,
    ({store}, {params}) => getSettlement(store, params.id),
  ],
  [settlementEndpoints.close, closeSettlement],
  [settlementEndpoints.getPdf, getPdf],
];
