import {getAmountDue, proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  CASH_PAYMENT,
  correctPayment,
  deliverForPayment,
  getCashBalance,
  getShipment,
  listReviewTypes,
  sendUndo,
} from '../../support/builders.ts';

test.for([{}, {requestReview: true}])(
  'the undo of a paid proof goes to Review: %j',
  async (fields, {company}) => {
    const {proof} = await deliverForPayment(company, fields);

    const response = await sendUndo(company.driver, proof);

    expect(response).toMatchObject({
      status: 202,
      body: {status: proof.status, undoStatus: 'requested'},
    });
    expect(await getCashBalance(company)).toBe('45.50');
  },
);

test('a paid proof that was undone before its upload goes to Review', async ({
  company,
}) => {
  await deliverForPayment(company, {isUndone: true});

  expect(await listReviewTypes(company)).toEqual(['undo_requested']);
  expect(await getCashBalance(company)).toBe('45.50');
});

test.for([
  {refundedBy: 'driver', balance: '0.00', amountDue: '45.50'},
  {refundedBy: 'office', balance: '45.50', amountDue: '45.50'},
  {refundedBy: undefined, balance: '45.50', amountDue: null},
])(
  'a void with refundedBy=$refundedBy leaves $balance with the driver',
  async ({refundedBy, balance, amountDue}, {company}) => {
    const {shipment, proof} = await deliverForPayment(company);

    await company.admin.request(proofEndpoints.void, {
      params: proof,
      body: {reason: 'Wrong door', refundedBy},
    });

    expect(await getCashBalance(company)).toBe(balance);
    expect(getAmountDue(await getShipment(company, shipment))).toBe(amountDue);
  },
);

test('a correction changes the balance and resolves the review, while the proof keeps its record', async ({
  company,
}) => {
  const payment = {method: 'cash', amount: '455.00'};
  const {proof} = await deliverForPayment(company, {payment});

  const correctedProof = await correctPayment(company, proof, CASH_PAYMENT);

  expect(correctedProof).toMatchObject({payment, collection: CASH_PAYMENT});
  expect(await getCashBalance(company)).toBe('45.50');
  expect(await listReviewTypes(company)).toEqual([]);
});

test('a correction leaves a proof with another flag in Review', async ({
  company,
}) => {
  const {proof} = await deliverForPayment(company, {
    payment: {method: 'cash', amount: '455.00'},
    accuracyM: 5000,
  });

  await correctPayment(company, proof, CASH_PAYMENT);

  expect(await listReviewTypes(company)).toHaveLength(1);
});
