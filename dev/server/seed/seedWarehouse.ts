import {
  addDays,
  createSeededRandom,
  DEFAULT_FAILURE_REASONS,
  failureReasonEndpoints,
  getElement,
  handoverEndpoints,
  holdEndpoints,
  routeEndpoints,
  shipmentEndpoints,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import {
  dispatchShipments,
  receiveShipments,
  recordSampleProof,
  uploadSampleImage,
} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

const NOBODY_HOME = getElement(DEFAULT_FAILURE_REASONS.es, 0);
const WRONG_ADDRESS = getElement(DEFAULT_FAILURE_REASONS.es, 1);
const REFUSED = getElement(DEFAULT_FAILURE_REASONS.es, 2);

async function seedNextSteps({getApi}: SampleCompany): Promise<void> {
  const api = getApi('admin');
  const {items} = await api.request(failureReasonEndpoints.list, {query: {}});
  for (const {id} of items.filter(({label}) =>
    [WRONG_ADDRESS, REFUSED].includes(label),
  )) {
    await api.request(failureReasonEndpoints.update, {
      params: {id},
      body: {nextStep: 'hold'},
    });
  }
}

async function createReceivedShipment(
  company: SampleCompany,
  daysAgo: number,
): Promise<ShipmentWithBoxes> {
  company.clock.setLocalTime('13:00', daysAgo);
  const shipments = await createSampleShipments(
    company,
    getElement(NEIGHBORHOODS, 0),
    1,
  );
  await receiveShipments(company, shipments);
  return getElement(shipments, 0);
}

/** Returns a delivery that failed for `reason`, and whose boxes are scanned back. */
async function createReturn(
  company: SampleCompany,
  reason: string,
  daysAgo: number,
): Promise<ShipmentWithBoxes> {
  const shipment = await createReceivedShipment(company, daysAgo);
  const {id, stops} = await dispatchShipments(company, 'luis', [shipment]);
  await recordSampleProof(company, 'luis', getElement(stops, 0), {
    kind: 'failed',
    reason,
  });
  await company
    .getApi('dispatcher')
    .request(routeEndpoints.close, {params: {id}, body: {}});
  await receiveShipments(company, [shipment]);
  return shipment;
}

/** Seeds two holds, a return for its client, a rescheduled one, one to retry, and a counter handover. */
export async function seedWarehouse(
  sampleCompany: SampleCompany,
): Promise<void> {
  // With its own generator, a change here leaves today's shipments as they are.
  const company = {...sampleCompany, getRandom: createSeededRandom(19)};
  const api = company.getApi('dispatcher');
  await seedNextSteps(company);

  await api.request(holdEndpoints.holdForClient, {
    params: await createReturn(company, REFUSED, 6),
  });
  await createReturn(company, WRONG_ADDRESS, 5);
  await createReturn(company, REFUSED, 3);
  await api.request(shipmentEndpoints.reschedule, {
    params: await createReturn(company, NOBODY_HOME, 2),
    body: {serviceDate: addDays(company.clock.getDate(), 5)},
  });
  await createReturn(company, NOBODY_HOME, 1);

  const {boxes, recipientName} = await createReceivedShipment(company, 1);
  await api.request(handoverEndpoints.create, {
    body: {
      recipientType: 'customer',
      boxIds: boxes.map(box => box.id),
      receiverName: recipientName,
      signatureUrl: await uploadSampleImage(api, 'signature.png'),
    },
  });
}
