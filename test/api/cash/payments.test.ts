import {
  cashEndpoints,
  companyEndpoints,
  proofEndpoints,
  routeEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildProof,
  buildRefusal,
  CASH_PAYMENT,
  createDispatchedStop,
  deliverForPayment,
  FAILURE,
  getCashBalance,
  getRemainder,
  listReviewTypes,
  recordProof,
  transferStop,
  updateCompany,
  uploadPickupEvidence,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

const DUE = {collectAmount: '45.50'};

test.for([
  ['cash', '45.50'],
  ['check', '45.50'],
  ['card', '0.00'],
  ['transfer', '0.00'],
])(
  'a payment by %s leaves the driver with %s',
  async ([method, expected], {company}) => {
    await deliverForPayment(company, {payment: {method, amount: '45.5'}});

    expect(await getCashBalance(company)).toBe(expected);
    expect(await listReviewTypes(company)).toEqual([]);
  },
);

test.for([
  [{method: 'cash', amount: '40'}, 'payment_differs'],
  [{method: 'card', amount: '50'}, 'payment_differs'],
  [{method: 'cash', amount: '0'}, 'payment_missing'],
  [undefined, 'payment_missing'],
])(
  'a proof with payment %j is applied and goes to Review',
  async ([payment, flag], {company}) => {
    const {proof} = await deliverForPayment(company, {payment});

    expect(proof).toMatchObject({
      status: 'applied',
      flags: [flag],
      amountDue: '45.50',
    });
    expect(await listReviewTypes(company)).toEqual(['payment_flagged']);
  },
);

test.for([{}, FAILURE])(
  'a payment that was not due is recorded and goes to Review: %j',
  async (fields, {company}) => {
    const stop = await createDispatchedStop(company);

    await recordProof(company.driver, stop, {...fields, payment: CASH_PAYMENT});

    expect(await getCashBalance(company)).toBe('45.50');
    expect(await listReviewTypes(company)).toEqual(['payment_flagged']);
  },
);

test.for([
  {payment: CASH_PAYMENT, balance: '45.50', reviewTypes: []},
  {payment: undefined, balance: '0.00', reviewTypes: ['payment_flagged']},
])(
  'a pickup with payment=$payment leaves $balance with the driver',
  async ({payment, balance, reviewTypes}, {company}) => {
    const stop = await createDispatchedStop(company, {...DUE, type: 'pickup'});

    await recordProof(company.driver, stop, {
      ...(await uploadPickupEvidence(company.driver)),
      payment,
    });

    expect(await getCashBalance(company)).toBe(balance);
    expect(await listReviewTypes(company)).toEqual(reviewTypes);
  },
);

test('a failed visit owes no payment', async ({company}) => {
  await deliverForPayment(company, {...FAILURE, payment: null});

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a retried proof collects once', async ({company}) => {
  const body = buildProof(await createDispatchedStop(company, DUE), {
    payment: CASH_PAYMENT,
  });
  await company.driver.request(proofEndpoints.create, {body});

  await company.driver.request(proofEndpoints.create, {body});

  expect(await getCashBalance(company)).toBe('45.50');
});

test('a company uses cash from its first payment', async ({company}) => {
  expect(company.usesCash).toBe(false);

  await deliverForPayment(company);

  expect(await company.driver.request(companyEndpoints.get)).toMatchObject({
    usesCash: true,
  });
});

test("the driver's phone gets the balance with its routes", async ({
  company,
}) => {
  await deliverForPayment(company);

  const {cashBalances} = await company.driver.request(
    routeEndpoints.listAssigned,
  );

  expect(cashBalances).toMatchObject([{amount: '45.50', currency: 'USD'}]);
});

test.for([cashEndpoints.listBalances, cashEndpoints.listEntries])(
  "$path hides another driver's cash",
  async (endpoint, {company}) => {
    await deliverForPayment(company);
    const otherDriver = await company.createActor('driver');

    const {items} = await otherDriver.request(endpoint, {
      query: {driverId: company.driver.user.id},
    });

    expect(items).toEqual([]);
  },
);

test('a payment keeps the currency of its shipment', async ({company}) => {
  const stop = await createDispatchedStop(company, DUE);
  await updateCompany(company, {currency: 'EUR'});

  const proof = await recordProof(company.driver, stop, {
    payment: CASH_PAYMENT,
  });

  expect(proof.collection).toMatchObject({...CASH_PAYMENT, currency: 'USD'});
});

test.for(['accept', 'reject'])(
  'the driver holds the cash of a proof in Review, also after %s',
  async (decision, {company}) => {
    const {proof} = await deliverForPayment(company, {requestReview: true});
    expect(await getCashBalance(company)).toBe('45.50');

    await company.admin.request(proofEndpoints[decision], {params: proof});

    expect(await getCashBalance(company)).toBe('45.50');
  },
);

test('the amount is not due again after its proof is rejected', async ({
  company,
}) => {
  const {stop, proof} = await deliverForPayment(company, {requestReview: true});
  await company.admin.request(proofEndpoints.reject, {params: proof});

  expect(await recordProof(company.driver, stop)).toMatchObject({
    amountDue: null,
    flags: [],
  });
});

test('a second payment for one shipment stays in Review once its proof is accepted', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, DUE);
  const target = await transferStop(company, stop);
  await recordProof(target.driver, target.stop, {payment: CASH_PAYMENT});
  const proof = await recordProof(company.driver, stop, {
    payment: CASH_PAYMENT,
  });

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(await listReviewTypes(company)).toEqual(['payment_flagged']);
  expect(await getCashBalance(company, target.driver)).toBe('45.50');
});

test('a remainder has nothing to collect', async ({company}) => {
  const stop = await createDispatchedStop(company, {...DUE, boxCount: 3});

  await recordProof(company.driver, stop, {
    ...buildRefusal(stop),
    payment: CASH_PAYMENT,
  });

  expect(await getRemainder(company, stop.shipment)).toMatchObject({
    collectAmount: null,
    collectedAmount: null,
  });
});

test("an office proof puts its payment on the driver's balance", async ({
  company,
}) => {
  const {shipment} = await createDispatchedStop(company, DUE);

  await company.admin.request(proofEndpoints.createOfficeProof, {
    params: shipment,
    body: {receiverName: 'Rita', reason: 'Phone lost', payment: CASH_PAYMENT},
  });

  expect(await getCashBalance(company)).toBe('45.50');
});

test.for([
  [{method: 'cash', amount: '40'}, ['payment_flagged']],
  [undefined, ['payment_flagged']],
  [CASH_PAYMENT, []],
])(
  'an office proof with payment %j leaves %j in Review',
  async ([payment, expected], {company}) => {
    const {shipment} = await createDispatchedStop(company, DUE);

    await company.admin.request(proofEndpoints.createOfficeProof, {
      params: shipment,
      body: {receiverName: 'Rita', reason: 'Phone lost', payment},
    });

    expect(await listReviewTypes(company)).toEqual(expected);
  },
);

test("a proof's PDF shows its payment", async ({company}) => {
  const {proof} = await deliverForPayment(company);

  const pdf = await company.admin.request(proofEndpoints.getPdf, {
    params: proof,
  });

  expect(await extractPdfText(pdf)).toContain('Payment $45.50 · Cash');
});
