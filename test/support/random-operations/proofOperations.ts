import {isAppliedSuccess, isUndoInReview, proofEndpoints} from '@tramo/domain';
import {buildPickedBoxes, FAILURE, getShipment} from '../builders.ts';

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

async function visitStop(scenario) {
  const {getRandom, pickCachedStop, pickElement, uploadProof} = scenario;
  const {driver, stop} = await pickCachedStop({
    type: pickElement(['delivery', 'delivery', 'pickup']),
  });
  await uploadProof(
    {driver, stop},
    {
      ...pickProofFields(scenario, driver, stop.shipment),
      accuracyM: pickElement([8, 8, 8, 300]),
      // A phone of version 1.0.0 sends none.
      stopVersion: pickElement([stop.version, undefined]),
      requestReview: getRandom() < 0.15,
    },
  );
}

async function overrideProof({company, pickCachedStop, sendCommand}) {
  const {stop} = await pickCachedStop();
  const shipment = await getShipment(company, stop.shipment);
  const proof =
    shipment.proofs.find(isUndoInReview) ??
    shipment.proofs.find(isAppliedSuccess);
  if (proof) {
    await sendCommand(proofEndpoints.void, proof, {reason: 'Wrong door'});
  } else {
    await sendCommand(proofEndpoints.createOfficeProof, shipment, {
      receiverName: 'Rita',
      reason: 'Confirmed by phone',
    });
  }
}

export const operations = [
  {runOperation: visitStop, weight: 6, endpoints: [proofEndpoints.create]},
  {
    runOperation: overrideProof,
    weight: 2,
    endpoints: [proofEndpoints.createOfficeProof],
  },
];
