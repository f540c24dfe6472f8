import Big from 'big.js';

// Prices one shipment at a time, as docs/guide-prices.md describes it. It shares no code with the product.

const COMPLETED_OUTCOMES = ['delivered', 'picked', 'counter'];
const OWN_UNITS = [['package'], ['stop'], ['box'], ['lb', 'kg'], ['ft3', 'm3']];
const SHARED_KEYS = {
  day: work => work.date,
  route: work => work.routeId,
  address: work => [work.date, work.routeId, work.addressText].join(),
};

function sumValues(values) {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

function clampToZero(value) {
  return value.lt(0) ? new Big(0) : value;
}

function isCompleted({outcome}) {
  return COMPLETED_OUTCOMES.includes(outcome);
}

function getRank({clientId, zoneIds, minWeightLb, maxWeightLb}) {
  return [clientId, zoneIds, minWeightLb ?? maxWeightLb]
    .map(condition => Number(condition !== null))
    .join('');
}

function findRate(rates, units, work) {
  return rates
    .filter(
      rate =>
        units.includes(rate.unit) &&
        rate.outcomes.includes(work.outcome) &&
        (rate.effectiveFrom ?? work.date) <= work.date &&
        (rate.effectiveTo ?? work.date) >= work.date &&
        (rate.clientId ?? work.clientId) === work.clientId &&
        (rate.zoneIds?.includes(work.zoneId) ?? true) &&
        work.weightLb > (rate.minWeightLb ?? -1) &&
        work.weightLb <= (rate.maxWeightLb ?? Infinity),
    )
    .sort((first, second) => getRank(first).localeCompare(getRank(second)))
    .at(-1);
}

function getQuantity(unit, {boxCount, weightLb, volumeFt3}) {
  const quantities = {
    box: boxCount,
    lb: weightLb,
    kg: new Big(weightLb).times('0.45359237').round(3),
    ft3: volumeFt3,
    m3: new Big(volumeFt3).times('0.028316846592').round(4),
  };
  return new Big(quantities[unit] ?? 1);
}

function listOwnCharges(rates, work) {
  return OWN_UNITS.flatMap(units => findRate(rates, units, work) ?? []).map(
    rate => ({
      rate,
      amount: clampToZero(
        getQuantity(rate.unit, work).minus(rate.includedQuantity ?? 0),
      ).times(rate.amount),
    }),
  );
}

function listSharedCharges(rates, allWork) {
  return Object.entries(SHARED_KEYS).flatMap(([unit, getKey]) =>
    [...new Set(allWork.map(getKey))]
      .filter(key => key !== null)
      .flatMap(key =>
        allWork
          .filter(work => getKey(work) === key)
          .map(work => ({work, rate: findRate(rates, [unit], work)}))
          .filter(({rate}) => rate)
          .sort(
            (first, second) =>
              isCompleted(second.work) - isCompleted(first.work) ||
              second.rate.amount - first.rate.amount,
          )
          .slice(0, 1),
      )
      .map(({rate}) => ({rate, amount: rate.amount})),
  );
}

function sumCharges(charges) {
  return sumValues(charges.map(charge => charge.amount));
}

function getTopUp({rates, terms}, work) {
  const minimum = isCompleted(work) ? (terms.minimumPerShipment ?? 0) : 0;
  return clampToZero(
    new Big(minimum).minus(sumCharges(listOwnCharges(rates, work))),
  );
}

function addPercentages(base, {percentageLines}, kind) {
  return sumValues(
    percentageLines
      .filter(line => line.kind === kind)
      .map(line => base.times(line.percent).div(100).round(2)),
  ).plus(base);
}

export function computeReferencePrice(priceList, work) {
  return sumCharges(listOwnCharges(priceList.rates, work))
    .plus(getTopUp(priceList, work))
    .toNumber();
}

export function computeReferenceTotal(priceList, allWork) {
  const {rates, terms} = priceList;
  const charges = [
    ...allWork.flatMap(work => listOwnCharges(rates, work)),
    ...listSharedCharges(rates, allWork),
  ];
  const lineAmounts = [
    ...rates.map(rate =>
      sumCharges(charges.filter(charge => charge.rate === rate)),
    ),
    sumValues(allWork.map(work => getTopUp(priceList, work))),
  ];
  const subtotal = sumValues(lineAmounts.map(amount => amount.round(2)));
  return addPercentages(
    addPercentages(subtotal, terms, 'surcharge'),
    terms,
    'tax',
  );
}
