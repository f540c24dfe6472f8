import {
  addDays,
  listRateUnits,
  priceListEndpoints,
  rateEndpoints,
  UNIT_SYSTEMS,
} from '@tramo/domain';
import {createRate, FUEL, saveTerms, TAX} from '../builders.ts';

const AMOUNTS = ['0', '0.12', '2.50', '10', '45.04'];
// A converted or prorated measure has up to four decimals. At these rates no line is rounded, so totals compare exactly.
const MEASURE_AMOUNTS = ['0', '100', '300'];
const MEASURE_UNITS = ['lb', 'kg', 'ft3', 'm3'];

function getAmounts(unit) {
  return MEASURE_UNITS.includes(unit) ? MEASURE_AMOUNTS : AMOUNTS;
}

/** Rates change only from this date, because settled work keeps its price while the independent sum reads today's rates. */
function getFirstOpenDate({today}, {settledThrough}) {
  return settledThrough ? addDays(settledThrough, 1) : addDays(today, -1);
}

export async function pickRatedParty({company, pickElement}) {
  const {items} = await company.admin.request(rateEndpoints.listParties);
  const party = pickElement(items);
  if (party.rates.length === 0) {
    const {partyType, partyId, settledThrough} = party;
    const effectiveFrom = settledThrough && getFirstOpenDate(company, party);
    const unitRates = listRateUnits(pickElement(UNIT_SYSTEMS)).map(unit => ({
      unit,
      amount: pickElement(getAmounts(unit)),
    }));
    for (const fields of [...unitRates, {outcomes: ['failed', 'returned']}]) {
      party.rates.push(
        await createRate(company, {
          partyType,
          partyId,
          effectiveFrom,
          ...fields,
        }),
      );
    }
  }
  return party;
}

async function replaceRate(scenario) {
  const {company, getRandom, pickElement, sendCommand} = scenario;
  const party = await pickRatedParty(scenario);
  const rate = pickElement(party.rates);
  const date = getFirstOpenDate(company, party);
  const amount = pickElement(getAmounts(rate.unit));
  if (getRandom() < 0.5) {
    await sendCommand(rateEndpoints.addVersion, rate, {
      amount,
      effectiveFrom: date,
    });
  } else if (!rate.effectiveTo) {
    // It leaves one day without a rate.
    await sendCommand(rateEndpoints.update, rate, {effectiveTo: date});
    await sendCommand(
      rateEndpoints.create,
      {},
      {...rate, amount, effectiveFrom: addDays(date, 2)},
    );
  }
}

async function removeRate(scenario) {
  const {rates, settledThrough} = await pickRatedParty(scenario);
  const rate = scenario.pickElement(
    rates.filter(
      ({effectiveFrom}) => !settledThrough || effectiveFrom > settledThrough,
    ),
  );
  if (rate) {
    await scenario.sendCommand(rateEndpoints.delete, rate);
  }
}

async function copyRates(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const {partyType, partyId} = await pickRatedParty(scenario);
  const {items} = await company.admin.request(rateEndpoints.listParties);
  const target = pickElement(
    items.filter(
      item => item.partyType === partyType && item.partyId !== partyId,
    ),
  );
  if (target) {
    await sendCommand(
      rateEndpoints.copy,
      {},
      {
        partyType,
        partyId,
        targetPartyIds: [target.partyId],
        effectiveFrom: getFirstOpenDate(company, target),
      },
    );
  }
}

async function changeTerms(scenario) {
  const {company, pickElement} = scenario;
  const {partyId} = await pickRatedParty(scenario);
  const terms = {
    minimumPerShipment: pickElement([null, '80']),
    // At 100% the surcharge is not rounded, so Reports compares exactly.
    percentageLines: pickElement([[], [{...FUEL, percent: '100'}, TAX]]),
  };
  await saveTerms(company, terms, partyId);
}

export const operations = [
  {
    runOperation: replaceRate,
    weight: 1,
    endpoints: [
      rateEndpoints.create,
      rateEndpoints.update,
      rateEndpoints.addVersion,
    ],
  },
  {runOperation: removeRate, weight: 1, endpoints: [rateEndpoints.delete]},
  {runOperation: copyRates, weight: 1, endpoints: [rateEndpoints.copy]},
  {
    runOperation: changeTerms,
    weight: 1,
    endpoints: [priceListEndpoints.saveTerms],
  },
];
