import {cashEndpoints, handoverEndpoints, reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  CASH_PAYMENT,
  createReceivedShipment,
  getShipment,
  listReviewTypes,
  sendCounterPayment,
  voidHandover,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

const DUE = {collectAmount: '45.50'};
const PARTIAL_PAYMENT = {method: 'cash', amount: '40'};

test("a payment at the counter is on the receipt, and on no driver's balance", async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company, DUE);

  const {body: handover} = await sendCounterPayment(
    company,
    shipment,
    CASH_PAYMENT,
  );

  const pdf = await company.admin.request(handoverEndpoints.getPdf, {
    params: handover,
  });
  expect(await extractPdfText(pdf)).toContain('Payment: $45.50 · Cash');
  expect(await company.admin.request(cashEndpoints.listBalances)).toEqual({
    items: [],
  });
});

test('a counter handover without its payment says so in the history', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company, DUE);

  await sendCounterPayment(
    company,
    shipment,
    {method: 'cash', amount: '0'},
    {paymentNote: 'Paid at the shop'},
  );

  expect((await getShipment(company, shipment)).events).toContainEqual(
    expect.objectContaining({
      type: 'payment_skipped',
      details: {amount: '45.50', currency: 'USD', reason: 'Paid at the shop'},
    }),
  );
});

test.for([
  ['45.50', []],
  ['40', ['counter_payment_flagged']],
  ['0', ['counter_payment_flagged']],
])(
  'a counter payment of %s leaves %j in Review',
  async ([amount, expected], {company}) => {
    const shipment = await createReceivedShipment(company, DUE);

    await sendCounterPayment(company, shipment, {method: 'cash', amount});

    expect(await listReviewTypes(company)).toEqual(expected);
  },
);

test('a checked counter payment leaves Review', async ({company}) => {
  const shipment = await createReceivedShipment(company, DUE);
  await sendCounterPayment(company, shipment, PARTIAL_PAYMENT);

  await company.admin.request(reviewEndpoints.clearPaymentFlag, {
    params: shipment,
  });

  expect(await listReviewTypes(company)).toEqual([]);
});

test('the payment of a voided handover leaves Review', async ({company}) => {
  const shipment = await createReceivedShipment(company, DUE);
  const {body: handover} = await sendCounterPayment(
    company,
    shipment,
    PARTIAL_PAYMENT,
  );

  await voidHandover(company, handover);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a handover to a client takes no payment', async ({company}) => {
  const shipment = await createReceivedShipment(company, DUE);

  const {body} = await sendCounterPayment(company, shipment, CASH_PAYMENT, {
    recipientType: 'client',
  });

  expect(body.error.code).toBe('payment_not_in_handover');
});

test.for([
  ['office', null],
  [null, '45.50'],
])(
  'voiding a handover with refundedBy=%s leaves %s collected',
  async ([refundedBy, collectedAmount], {company}) => {
    const shipment = await createReceivedShipment(company, DUE);
    const {body: handover} = await sendCounterPayment(
      company,
      shipment,
      CASH_PAYMENT,
    );

    await voidHandover(company, handover, {refundedBy});

    expect(await getShipment(company, shipment)).toMatchObject({
      collectedAmount,
    });
  },
);
