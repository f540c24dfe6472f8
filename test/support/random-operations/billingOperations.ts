import {
  addDays,
  isAppliedSuccess,
  proofEndpoints,
  reviewEndpoints,
  settlementEndpoints,
  shipmentChargeEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {storeCompanyPrices} from '@tramo/server/billing/pricing/storeDayPrices.ts';
import {
  buildBalanceClosing,
  DESTINATION,
  listItems,
  receiveBoxes,
  removeCharge,
} from '../builders.ts';
import {pickRatedParty} from './rateOperations.ts';

const QUANTITIES = [0, 0.5, 3, 12.5];

async function createDraft(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const {partyType, partyId, settledThrough} = await pickRatedParty(scenario);
  // The period may overlap the last one, skip a day, or reach into next year.
  const periodFrom = addDays(
    settledThrough ?? addDays(company.today, -3),
    pickElement([1, 1, 1, 1, 0, 2]),
  );
  const periodTo = addDays(periodFrom, pickElement([0, 0, 2, 3, 3, 365]));
  return sendCommand(
    settlementEndpoints.create,
    {},
    {partyType, partyId, periodFrom, periodTo},
  );
}

async function pickDraft(scenario) {
  const draft = await scenario.pickItem(settlementEndpoints.list, {
    state: 'draft',
  });
  return draft && scenario.getRandom() < 0.5 ? draft : createDraft(scenario);
}

async function editDraft(scenario) {
  const {pickElement, sendCommand} = scenario;
  const draft = await pickDraft(scenario);
  const adjustment = draft.lines.find(({kind}) => kind === 'adjustment');
  const adjustmentCommand = adjustment
    ? [
        settlementEndpoints.deleteAdjustment,
        {id: draft.id, adjustmentId: adjustment.id},
      ]
    : [
        settlementEndpoints.addAdjustment,
        draft,
        {desc: 'Toll', amount: pickElement(['1.50', '-20'])},
      ];
  await sendCommand(
    ...pickElement([
      adjustmentCommand,
      adjustmentCommand,
      [
        settlementEndpoints.update,
        draft,
        {periodFrom: draft.periodFrom, periodTo: addDays(draft.periodTo, 1)},
      ],
      [settlementEndpoints.delete, draft],
    ]),
  );
}

async function pickAppliedSuccess({
  company,
  dispatchStop,
  pickElement,
  uploadProof,
}) {
  const proofs = await listItems(company, proofEndpoints.list);
  return (
    pickElement(proofs.filter(isAppliedSuccess)) ??
    uploadProof(await dispatchStop())
  );
}

async function closeSettlement(scenario) {
  await pickAppliedSuccess(scenario);
  const draft = await pickDraft(scenario);
  return scenario.sendCommand(settlementEndpoints.close, draft, {
    expectedTotal: draft.total,
  });
}

async function closeBalance(scenario) {
  const {company, sendCommand} = scenario;
  await pickAppliedSuccess(scenario);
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

async function togglePaymentStatus(scenario) {
  const settlement =
    (await scenario.pickItem(settlementEndpoints.list, {state: 'closed'})) ??
    (await closeSettlement(scenario));
  if (settlement) {
    await scenario.sendCommand(
      settlementEndpoints.setPaymentStatus,
      settlement,
      {isPaid: !settlement.paidOn},
    );
  }
}

async function changeCompletedWork(scenario) {
  const {getRandom, pickElement, sendCommand} = scenario;
  const proof = await pickAppliedSuccess(scenario);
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

async function changeCharges({
  company,
  pickElement,
  pickShipment,
  sendCommand,
}) {
  const shipment = await pickShipment();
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

async function receivePickup({company, dispatchStop, uploadProof}) {
  const entry = await dispatchStop({type: 'pickup'});
  await uploadProof(entry, entry.driver.pickupEvidence);
  await receiveBoxes(company, entry.stop.shipment.boxes);
  return entry.stop.shipment;
}

async function createPickupDelivery(scenario) {
  const pickup =
    (await scenario.pickItem(shipmentEndpoints.list, {
      type: 'pickup',
      state: 'received',
    })) ?? (await receivePickup(scenario));
  await scenario.sendCommand(reviewEndpoints.createDelivery, pickup, {
    recipientName: 'Rita',
    addressText: '1 Calle Sol',
    ...DESTINATION,
  });
}

function advanceDay({advanceDays}) {
  return advanceDays(1);
}

/** Does the work of `storePricesJob`, so that a command that fails to clear a stored price gives a wrong total. */
function storePrices({company}) {
  return storeCompanyPrices(company.admin.server.dependencies.pool, company.id);
}

export const operations = [
  {runOperation: storePrices, weight: 6, endpoints: []},
  {
    runOperation: editDraft,
    weight: 2,
    endpoints: [
      settlementEndpoints.create,
      settlementEndpoints.update,
      settlementEndpoints.delete,
      settlementEndpoints.addAdjustment,
      settlementEndpoints.deleteAdjustment,
    ],
  },
  {
    runOperation: closeSettlement,
    weight: 3,
    endpoints: [settlementEndpoints.close],
  },
  {
    runOperation: closeBalance,
    weight: 2,
    endpoints: [settlementEndpoints.closeBalance],
  },
  {
    runOperation: togglePaymentStatus,
    weight: 1,
    endpoints: [settlementEndpoints.setPaymentStatus],
  },
  {
    runOperation: changeCompletedWork,
    weight: 3,
    endpoints: [proofEndpoints.void],
  },
  {
    runOperation: changeCharges,
    weight: 2,
    endpoints: [shipmentChargeEndpoints.create, shipmentChargeEndpoints.delete],
  },
  {
    runOperation: createPickupDelivery,
    weight: 1,
    endpoints: [reviewEndpoints.createDelivery],
  },
  {runOperation: advanceDay, weight: 1, endpoints: []},
];
