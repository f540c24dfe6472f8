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
  CASH_PAYMENT,
  closeRouteOfStop,
  listItems,
  recordDeposit,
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
  const {getRandom, pickCachedStop, pickElement, sendCommand} = scenario;
  const entry = await pickCachedStop({type: 'delivery'});
  const {shipment} = entry.stop;
  await sendCommand(shipmentEndpoints.update, shipment, {
    collectAmount: pickElement(AMOUNTS),
  });
  return scenario.uploadProof(entry, {
    payment: pickPayment(scenario, getAmountDue(shipment)),
    requestReview: getRandom() < 0.2,
    isUndone: getRandom() < 0.2,
  });
}

async function collectAtCounter(scenario) {
  const {company, getRandom, pickElement, sendCommand} = scenario;
  const shipment = await scenario.pickShipment({
    type: 'delivery',
    state: 'received',
  });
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
  const proof =
    pickElement(proofs.filter(({payment}) => payment)) ??
    (await deliverWithPayment(scenario));
  const [endpoint, fields] = pickElement([
    [cashEndpoints.correctPayment, {payment: pickPayment(scenario)}],
    [proofEndpoints.void, {refundedBy: pickElement(['driver', 'office'])}],
  ]);
  await sendCommand(endpoint, proof, {...fields, reason: 'Mistake'});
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

async function closeRouteWithShortage({company, dispatchStop, uploadProof}) {
  const entry = await dispatchStop({collectAmount: CASH_PAYMENT.amount});
  await uploadProof(entry, {payment: CASH_PAYMENT});
  await closeRouteOfStop(company, entry.stop);
}

async function deductShortage(scenario) {
  const {company, getRandom, sendCommand} = scenario;
  const {items} = await company.admin.request(settlementEndpoints.listBalances);
  const balance = items.find(({cashShortage}) => cashShortage);
  if (!balance) {
    await closeRouteWithShortage(scenario);
    return;
  }
  const draft = await sendCommand(settlementEndpoints.create, {}, balance);
  const {total} = await sendCommand(cashEndpoints.deductShortage, draft, {
    amount: draft.cashShortage,
  });
  if (getRandom() < 0.7) {
    await sendCommand(settlementEndpoints.close, draft, {expectedTotal: total});
  }
}

export const operations = [
  {runOperation: deliverWithPayment, weight: 3, endpoints: []},
  {runOperation: collectAtCounter, weight: 1, endpoints: []},
  {
    runOperation: changePayment,
    weight: 1,
    endpoints: [cashEndpoints.correctPayment],
  },
  {
    runOperation: depositOrReverse,
    weight: 1,
    endpoints: [cashEndpoints.createDeposit, cashEndpoints.reverseEntry],
  },
  {
    runOperation: deductShortage,
    weight: 2,
    endpoints: [cashEndpoints.deductShortage],
  },
];
