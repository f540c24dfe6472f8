import {parseStopPayment} from './draftPayments';

const DRAFT = {
  paymentsByStopId: {
    stop: {method: 'cash', otherAmount: null, amountDue: '12.00'},
  },
};

function buildStop(collectAmount) {
  return {id: 'stop', shipment: {collectAmount, collectedAmount: null}};
}

test('a chosen method pays the amount due', () => {
  expect(parseStopPayment(DRAFT, buildStop('12.00'))).toMatchObject({
    payment: {method: 'cash', amount: '12.00'},
    needsNote: false,
  });
});

test('a payment keeps its amount when the office raises the amount due', () => {
  expect(parseStopPayment(DRAFT, buildStop('20.00'))).toMatchObject({
    payment: {method: 'cash', amount: '12.00'},
    needsNote: true,
  });
});
