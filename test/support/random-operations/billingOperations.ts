import {
  addDays,
  isAppliedSuccess,
  listRateUnits,
  locationEndpoints,
  proofEndpoints,
  rateEndpoints,
  reviewEndpoints,
  settlementEndpoints,
  shipmentChargeEndpoints,
  shipmentEndpoints,
  UNIT_SYSTEMS,
} from '@tramo/domain';
import {signAccessToken} from '@tramo/server/accounts/sessions/accessTokens.ts';
import {
  buildBalanceClosing,
  createRate,
  DESTINATION,
  listItems,
  removeCharge,
} from '../builders.ts';
import {DAY_MS} from '../testClock.ts';

const AMOUNTS = ['0', '0.12', '2.50', '10', '45.04'];
// A converted or prorated measure has up to four decimals. At these rates no line is rounded, so totals compare exactly.
const MEASURE_AMOUNTS = ['0', '100', '300'];
const MEASURE_UNITS = ['lb', 'kg', 'ft3', 'm3'];
const QUANTITIES = [0, 0.5, 3, 12.5];

function getAmounts(unit) {
  return MEASURE_UNITS.includes(unit) ? MEASURE_AMOUNTS : AMOUNTS;
}

async function pickRatedParty({company, pickElement}) {
  const {items} = await company.admin.request(rateEndpoints.listParties);
  const party = pickElement(items);
  if (party.rates.length === 0) {
    const {partyType, partyId} = party;
    for (const unit of listRateUnits(pickElement(UNIT_SYSTEMS))) {
      party.rates.push(
        await createRate(company, {
          partyType,
          partyId,
          unit,
          amount: pickElement(getAmounts(unit)),
        }),
      );
    }
    party.rates.push(
      await createRate(company, {
        partyType,
        partyId,
        outcomes: ['failed', 'returned'],
      }),
    );
  }
  return party;
}

/** Changes only open dates, because settled work keeps its price while the independent sum reads today's rates. */
async function changeRate(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const {rates, settledThrough} = await pickRatedParty(scenario);
  const rate = pickElement(rates.filter(other => !other.effectiveTo));
  const effectiveTo = addDays(
    settledThrough ?? addDays(company.today, -2),
    pickElement([0, 1]),
  );
  if (await sendCommand(rateEndpoints.update, rate, {effectiveTo})) {
    await createRate(company, {
      ...rate,
      amount: pickElement(getAmounts(rate.unit)),
      effectiveFrom: addDays(effectiveTo, pickElement([1, 1, 2])),
    });
  }
}

async function closeSettlement(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const {partyType, partyId, settledThrough} = await pickRatedParty(scenario);
  // The period may overlap the last one, skip a day, or reach into next year.
  const periodFrom = addDays(
    settledThrough ?? addDays(company.today, -3),
    pickElement([1, 1, 1, 1, 0, 2]),
  );
  const periodTo = addDays(periodFrom, pickElement([0, 2, 365, 365]));
  const draft = await sendCommand(
    settlementEndpoints.create,
    {},
    {partyType, partyId, periodFrom, periodTo},
  );
  await sendCommand(settlementEndpoints.close, draft, {
    expectedTotal: draft.total,
  });
}

async function closeBalance(scenario) {
  const {company, sendCommand} = scenario;
  const {partyId} = await pickRatedParty(scenario);
  const {items} = await company.admin.request(settlementEndpoints.listBalances);
  const balance = items.find(item => item.partyId === partyId);
  if (balance) {
    await sendCommand(
      settlementEndpoints.closeBalance,
      {},
      buildBalanceClosing(balance),
    );
  }
}

async function togglePaymentStatus({company, pickElement, sendCommand}) {
  const settlement = pickElement(
    await listItems(company, settlementEndpoints.list),
  );
  if (settlement) {
    await sendCommand(settlementEndpoints.setPaymentStatus, settlement, {
      isPaid: !settlement.paidOn,
    });
  }
}

async function changeCompletedWork({
  company,
  getRandom,
  pickElement,
  sendCommand,
}) {
  const proofs = await listItems(company, proofEndpoints.list);
  const proof = pickElement(proofs.filter(isAppliedSuccess));
  if (!proof) {
    return;
  }
  const shipment = {id: proof.shipmentId};
  const commands = [
    [shipmentEndpoints.update, shipment, {boxCount: pickElement([1, 2, 3])}],
    [shipmentEndpoints.update, shipment, {weightLb: pickElement(QUANTITIES)}],
    [shipmentEndpoints.update, shipment, {volumeFt3: pickElement(QUANTITIES)}],
    [
      shipmentEndpoints.cancel,
      shipment,
      {reason: 'lost', isCharged: getRandom() < 0.5},
    ],
    [proofEndpoints.void, proof, {reason: 'Wrong door'}],
  ];
  await sendCommand(...pickElement(commands));
}

async function changeCharges({company, pickElement, sendCommand}) {
  const shipment = pickElement(
    await listItems(company, shipmentEndpoints.list),
  );
  if (!shipment) {
    return;
  }
  const {items} = await company.admin.request(shipmentChargeEndpoints.list, {
    params: shipment,
  });
  await (items.length > 0
    ? removeCharge(company, items[0])
    : sendCommand(shipmentChargeEndpoints.create, shipment, {
        partyType: pickElement(['client', 'driver']),
        label: 'Rush',
        amount: '7.25',
      }));
}

async function createPickupDelivery({company, pickElement, sendCommand}) {
  const pickup = pickElement(
    await listItems(company, shipmentEndpoints.list, {
      type: 'pickup',
      state: 'received',
    }),
  );
  const delivery =
    pickup &&
    (await sendCommand(reviewEndpoints.createDelivery, pickup, {
      recipientName: 'Rita',
      addressText: '1 Calle Sol',
    }));
  if (delivery) {
    await sendCommand(locationEndpoints.correct, delivery, DESTINATION);
  }
}

async function advanceDay({company, drivers}) {
  const {server} = company.admin;
  server.shiftTime(DAY_MS);
  company.today = addDays(company.today, 1);
  for (const {session, user} of [
    company.admin,
    company.dispatcher,
    ...drivers,
  ]) {
    session.accessToken = await signAccessToken(server.dependencies, {
      userId: user.id,
      passwordVersion: 0,
    });
  }
}

export const operations = [
  {runOperation: changeRate, weight: 1},
  {runOperation: closeSettlement, weight: 2},
  {runOperation: closeBalance, weight: 1},
  {runOperation: togglePaymentStatus, weight: 1},
  {runOperation: changeCompletedWork, weight: 3},
  {runOperation: changeCharges, weight: 1},
  {runOperation: createPickupDelivery, weight: 1},
  {runOperation: advanceDay, weight: 1},
];
