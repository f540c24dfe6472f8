import {proofEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  CASH_PAYMENT,
  closeRouteOfStop,
  deliverForPayment,
  getCashBalance,
  getStop,
  listNotificationTypes,
  listReviewTypes,
  recordProof,
} from '../../support/builders.ts';

function grantUndo(company, proof) {
  return company.admin.request(proofEndpoints.void, {
    params: proof,
    body: {reason: 'Wrong door', refundedBy: 'driver'},
  });
}

describe("a manager's void of a paid proof that its driver undid", () => {
  test('makes the stop pending again, and tells the driver', async ({
    company,
  }) => {
    const {stop, proof} = await deliverForPayment(company, {isUndone: true});

    await grantUndo(company, proof);

    expect(await getStop(company, stop)).toMatchObject({
      state: 'pending',
      shipment: {state: 'out'},
    });
    expect(await listNotificationTypes(company.driver)).toEqual([
      'undo_granted',
    ]);
  });

  test('lets the driver collect the payment once more', async ({company}) => {
    const {stop, proof} = await deliverForPayment(company, {isUndone: true});
    await grantUndo(company, proof);

    await recordProof(company.driver, stop, {payment: CASH_PAYMENT});

    expect(await getCashBalance(company)).toBe('45.50');
    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('returns the shipment when the route is closed', async ({company}) => {
    const {stop, proof} = await deliverForPayment(company, {isUndone: true});
    await closeRouteOfStop(company, stop);

    await grantUndo(company, proof);

    expect(await getStop(company, stop)).toMatchObject({
      state: 'failed',
      shipment: {state: 'returned'},
    });
  });
});
