import {proofEndpoints, reviewEndpoints} from '@tramo/domain';
import {
  buildPickedBoxes,
  CASH_PAYMENT,
  closeRouteOfStop,
  createReceivedShipment,
  FAILURE,
  listItems,
  listReviewTypes,
  receiveBoxes,
  sendCounterPayment,
} from '../builders.ts';
import {resolveReviewItem} from '../finishAllWork.ts';

async function requestReview({dispatchStop, uploadProof}) {
  await uploadProof(await dispatchStop(), {requestReview: true});
}

async function undoPaidProof({dispatchStop, uploadProof}) {
  await uploadProof(await dispatchStop(), {
    payment: CASH_PAYMENT,
    isUndone: true,
  });
}

async function underpayAtCounter({company}) {
  const shipment = await createReceivedShipment(company, {collectAmount: '50'});
  await sendCounterPayment(company, shipment, CASH_PAYMENT, {
    paymentNote: 'No change',
  });
}

async function receivePickupWithoutProof({company, dispatchStop}) {
  const {stop} = await dispatchStop({type: 'pickup'});
  await receiveBoxes(company, stop.shipment.boxes);
  await closeRouteOfStop(company, stop);
}

async function returnFailedDelivery({company, dispatchStop, uploadProof}) {
  const entry = await dispatchStop({boxCount: 1});
  await uploadProof(entry, FAILURE);
  await receiveBoxes(company, entry.stop.shipment.boxes);
}

async function collectPartWithPoorFix({dispatchStop, uploadProof}) {
  const entry = await dispatchStop({type: 'pickup'});
  await uploadProof(entry, {
    ...entry.driver.pickupEvidence,
    pickedBoxes: buildPickedBoxes(entry.stop.shipment.boxes.slice(1)),
    accuracyM: 2000,
  });
}

/** Other operations cause these items only rarely. */
function createRandomItem(scenario) {
  const createItem = scenario.pickElement([
    requestReview,
    undoPaidProof,
    underpayAtCounter,
    receivePickupWithoutProof,
    returnFailedDelivery,
    collectPartWithPoorFix,
  ]);
  return createItem(scenario);
}

async function resolveRandomItem(scenario) {
  const {company, pickElement} = scenario;
  if ((await listReviewTypes(company)).length === 0) {
    await createRandomItem(scenario);
  }
  const items = await listItems(company, reviewEndpoints.list);
  // Items of one shipment are ordered by a random id, which would make the run irreproducible.
  const item = pickElement(
    items.sort(
      (first, second) =>
        first.since.localeCompare(second.since) ||
        first.type.localeCompare(second.type),
    ),
  );
  if (item) {
    await resolveReviewItem(company, item, pickElement(['accept', 'reject']));
  }
}

export const operations = [
  {
    runOperation: resolveRandomItem,
    weight: 6,
    endpoints: [
      proofEndpoints.accept,
      proofEndpoints.reject,
      reviewEndpoints.declineUndo,
      reviewEndpoints.clearFlags,
      reviewEndpoints.clearPaymentFlag,
      reviewEndpoints.waiveProof,
      reviewEndpoints.grantAttempt,
      reviewEndpoints.correctPickup,
    ],
  },
  {runOperation: createRandomItem, weight: 2, endpoints: []},
];
