import {isProofActive, proofEndpoints} from '@tramo/domain';
import {buildRefusal, FAILURE} from '../builders.ts';

async function deliverPart({pickCachedStop, pickElement, uploadProof}) {
  const entry = await pickCachedStop({type: 'delivery', boxCount: 2});
  await uploadProof(
    entry,
    buildRefusal(
      entry.stop,
      pickElement([0, 1]),
      pickElement(['Damaged package', 'Wrong address']),
    ),
  );
}

async function undoRecentProof(scenario) {
  const driver = scenario.pickElement(scenario.drivers);
  const {items} = await driver.request(proofEndpoints.list, {query: {}});
  const proof = scenario.pickElement(items.filter(isProofActive).slice(-2));
  await (proof
    ? driver.request(proofEndpoints.undo, {params: proof})
    : deliverPart(scenario));
}

async function uploadUndoneProof({pickCachedStop, uploadProof}) {
  await uploadProof(await pickCachedStop(), {...FAILURE, isUndone: true});
}

export const operations = [
  {runOperation: deliverPart, weight: 3, endpoints: []},
  {runOperation: undoRecentProof, weight: 2, endpoints: [proofEndpoints.undo]},
  {runOperation: uploadUndoneProof, weight: 1, endpoints: []},
];
