import {expect, test} from 'vitest';
import {
  checkProofDistance,
  findMissingProofFields,
  getProofRules,
} from './proofRules.ts';

const DESTINATION = {lat: 18, lng: -66};

function buildRules(type, distanceLimitM = 200) {
  return getProofRules({type, boxCount: 1, ...DESTINATION}, null, {
    distanceMode: 'warn',
    distanceLimitM,
  });
}

test.each([
  ['delivered', 'delivery', ['receiverName', 'lat', 'lng']],
  [
    'picked',
    'pickup',
    ['receiverName', 'lat', 'lng', 'photoUrl', 'signatureUrl'],
  ],
  ['failed', 'pickup', ['reason']],
])(
  'without an instruction, a %s proof of a %s requires %j',
  (kind, type, expectedFields) => {
    expect(findMissingProofFields({kind}, buildRules(type))).toEqual(
      expectedFields,
    );
  },
);

test.each([
  [111, false],
  [110, true],
])(
  'at 111 m with a limit of %i m, exceedsLimit is %s',
  (distanceLimitM, exceedsLimit) => {
    const rules = buildRules('delivery', distanceLimitM);

    expect(checkProofDistance({lat: 18.001, lng: -66}, rules)).toEqual({
      distanceM: 111,
      exceedsLimit,
    });
  },
);
