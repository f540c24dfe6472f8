import {
  cashEndpoints,
  getAmountDue,
  handoverEndpoints,
  PAYMENT_METHODS,
  proofEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  listItems,
  recordDeposit,
  recordProof,
  sendCounterPayment,
} from '../builders.ts';

const AMOUNTS = ['45.50', '45.50', '20', '0.05'];

function pickPayment({pickElement}, amountDue) {
  return {
    method: pickElement(PAYMENT_METHODS),
    amount: pickElement([amountDue ?? '0', ...AMOUNTS]),
  };
}

async function deliverWithPayment(scenario) {
  const {
    acknowledgedProofIds,
    cachedStops,
    getRandom,
    pickElement,
    sendCommand,
  } = scenario;
  const {driver, stop} =
    pickElement(
      cachedStops
        .filter(({stop: {shipment}}) => shipment.type === 'delivery')
        .slice(-6),
    ) ?? {};
  if (stop) {
    await sendCommand(shipmentEndpoints.update, stop.shipment, {
      collectAmount: pickElement(AMOUNTS),
    });
    const {id} = await recordProof(driver, stop, {
      payment: pickPayment(scenario, getAmountDue(stop.shipment)),
      stopVersion: stop.version,
      requestReview: getRandom() < 0.2,
      isUndone: getRandom() < 0.2,
    });
    acknowledgedProofIds.push(id);
  }
}

async function collectAtCounter(scenario) {
  const {company, getRandom, pickElement, sendCommand} = scenario;
  const shipment = await scenario.pickShipment();
  if (shipment?.state !== 'received') {
    return;
  }
  const {status, body: handover} = await sendCounterPayment(
    company,
    shipment,
    pickPayment(scenario, getAmountDue(shipment)),
  );
  if (status === 201 && getRandom() < 0.5) {
    await sendCommand(handoverEndpoints.void, handover, {
      reason: 'Wrong parcel',
      refundedBy: pickElement(['office', null]),
    });
  }
}

async function changePayment(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const proofs = await listItems(company, proofEndpoints.list);
  const proof = pickElement(proofs.filter(({payment}) => payment));
  if (proof) {
    const [endpoint, fields] = pickElement([
      [cashEndpoints.correctPayment, {payment: pickPayment(scenario)}],
      [proofEndpoints.void, {refundedBy: pickElement(['driver', 'office'])}],
    ]);
    await sendCommand(endpoint, proof, {...fields, reason: 'Mistake'});
  }
}

async function depositOrReverse({
  company,
  drivers,
  getRandom,
  pickElement,
  sendCommand,
}) {
  const entry = pickElement(
    await listItems(company, cashEndpoints.listEntries),
  );
  if (entry && getRandom() < 0.5) {
    await sendCommand(cashEndpoints.reverseEntry, entry);
  } else {
    await recordDeposit(company, pickElement(AMOUNTS), pickElement(drivers));
  }
}

async function deductShortage({company, sendCommand}) {
  const {items} = await company.admin.request(
    settlementEndpoints.listBalances,
    {query: {}},
  );
  const balance = items.find(({cashShortage}) => cashShortage);
  if (balance) {
    const draft = await sendCommand(settlementEndpoints.create, {}, balance);
    const {total} = await sendCommand(cashEndpoints.deductShortage, draft, {
      amount: draft.cashShortage,
    });
    await sendCommand(settlementEndpoints.close, draft, {expectedTotal: total});
  }
}

export const operations = [
  {runOperation: deliverWithPayment, weight: 3},
  {runOperation: collectAtCounter, weight: 1},
  {runOperation: changePayment, weight: 1},
  {runOperation: depositOrReverse, weight: 1},
  {runOperation: deductShortage, weight: 1},
];
