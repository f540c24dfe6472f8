import {isProofActive, proofEndpoints} from '@tramo/domain';
import {buildRefusal, FAILURE, recordProof} from '../builders.ts';

async function deliverPart({acknowledgedProofIds, cachedStops, pickElement}) {
  const {driver, stop} =
    pickElement(
      cachedStops
        .filter(({stop: {shipment}}) => shipment.type === 'delivery')
        .filter(({stop: {shipment}}) => shipment.boxCount > 1)
        .slice(-3),
    ) ?? {};
  if (stop) {
    const {id} = await recordProof(driver, stop, {
      ...buildRefusal(
        stop,
        pickElement([0, 1]),
        pickElement(['Damaged package', 'Wrong address']),
      ),
      stopVersion: stop.version,
    });
    acknowledgedProofIds.push(id);
  }
}

async function undoRecentProof({drivers, pickElement}) {
  const driver = pickElement(drivers);
  const {items} = await driver.request(proofEndpoints.list, {query: {}});
  const proof = pickElement(items.filter(isProofActive).slice(-2));
  if (proof) {
    await driver.request(proofEndpoints.undo, {params: proof});
  }
}

async function uploadUndoneProof({cachedStops, pickElement}) {
  const {driver, stop} = pickElement(cachedStops.slice(-6)) ?? {};
  if (stop) {
    await recordProof(driver, stop, {...FAILURE, isUndone: true});
  }
}

export const operations = [
  {runOperation: deliverPart, weight: 2},
  {runOperation: undoRecentProof, weight: 2},
  {runOperation: uploadUndoneProof, weight: 1},
];
