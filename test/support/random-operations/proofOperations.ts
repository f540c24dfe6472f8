import {
  isAppliedSuccess,
  isUndoInReview,
  proofEndpoints,
  reviewEndpoints,
} from '@tramo/domain';
import {
  buildPickedBoxes,
  FAILURE,
  listItems,
  recordProof,
} from '../builders.ts';
import {resolveReviewItem} from '../finishAllWork.ts';

function pickProofFields({getRandom, pickElement}, driver, {type, boxes}) {
  if (getRandom() < 0.45) {
    return FAILURE;
  }
  const pickedBoxes = [...buildPickedBoxes(boxes).reverse(), {}].slice(
    0,
    pickElement([1, 2, 3]),
  );
  return type === 'pickup' ? {...driver.pickupEvidence, pickedBoxes} : {};
}

/** The proof is valid on the phone, so `recordProof` rejects if the server refuses it. */
async function uploadProof(scenario) {
  const {acknowledgedProofIds, cachedStops, getRandom, pickElement} = scenario;
  const {driver, stop} = pickElement(cachedStops.slice(-6)) ?? {};
  if (stop) {
    const {id} = await recordProof(driver, stop, {
      ...pickProofFields(scenario, driver, stop.shipment),
      accuracyM: pickElement([8, 8, 8, 300]),
      // A phone of version 1.0.0 sends none.
      stopVersion: pickElement([stop.version, undefined]),
      requestReview: getRandom() < 0.15,
    });
    acknowledgedProofIds.push(id);
  }
}

async function resolveRandomItem({company, pickElement}) {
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

async function overrideProof({pickShipment, sendCommand}) {
  const shipment = await pickShipment();
  const proof =
    shipment?.proofs.find(isUndoInReview) ??
    shipment?.proofs.find(isAppliedSuccess);
  if (proof) {
    await sendCommand(proofEndpoints.void, proof, {reason: 'Wrong door'});
  } else if (shipment) {
    await sendCommand(proofEndpoints.createOfficeProof, shipment, {
      receiverName: 'Rita',
      reason: 'Confirmed by phone',
    });
  }
}

export const operations = [
  {runOperation: uploadProof, weight: 4},
  {runOperation: resolveRandomItem, weight: 2},
  {runOperation: overrideProof, weight: 2},
];
