import {cashEndpoints, handoverEndpoints} from '@tramo/domain';
import {recordProof, uploadImage} from './proofs.ts';
import {createDispatchedRoute} from './routes.ts';

export const CASH_PAYMENT = {method: 'cash', amount: '45.50'};

/** Delivers shipment A1, on which 45.50 is due. `fields` are those of its proof. */
export async function deliverForPayment(
  company,
  fields = {},
  {date, trackingCode = 'A1'} = {},
) {
  const {
    stops: [stop],
  } = await createDispatchedRoute(company, {
    date,
    shipments: [{trackingCode, collectAmount: '45.50'}],
  });
  const proof = await recordProof(company.driver, stop, {
    payment: CASH_PAYMENT,
    ...fields,
  });
  return {stop, shipment: stop.shipment, proof};
}

export async function sendCounterPayment(
  {dispatcher},
  shipment,
  payment,
  fields = {},
) {
  return dispatcher.send(handoverEndpoints.create, {
    body: {
      recipientType: 'customer',
      boxIds: shipment.boxes.map(box => box.id),
      receiverName: 'Hugo Holder',
      signatureUrl: await uploadImage(dispatcher, 'signature.png'),
      payments: [{shipmentId: shipment.id, ...payment}],
      ...fields,
    },
  });
}

export function recordDeposit(company, amount, driver = company.driver) {
  return company.dispatcher.request(cashEndpoints.createDeposit, {
    body: {driverId: driver.user.id, amount},
  });
}

export function correctPayment(company, proof, payment) {
  return company.admin.request(cashEndpoints.correctPayment, {
    params: proof,
    body: {payment, reason: 'Confirmed by phone'},
  });
}

export async function getCashBalance(company, driver = company.driver) {
  const {items} = await company.dispatcher.request(cashEndpoints.listBalances, {
    query: {driverId: driver.user.id},
  });
  return items[0]?.amount ?? '0.00';
}
