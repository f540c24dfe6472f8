import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newProofSchema} from './proof.ts';
import {decideProofOutcome} from './proofOutcome.ts';
import {findMissingProofFields} from './proofRules.ts';

const ID = '00000000-0000-4000-8000-000000000001';
const DISPATCHED_AT = '2027-01-07T12:00:00Z';
const DESTINATION = {lat: 18, lng: -66};
const FAR_POSITION = {lat: 18.01, lng: -66};
const BOXES = [{id: 'first'}, {id: 'second'}];
const RULES = {
  requirePhoto: false,
  requireSignature: false,
  distanceMode: 'warn',
  distanceLimitM: 200,
  destination: DESTINATION,
  boxCount: 2,
};

function buildProof(fields) {
  return newProofSchema.parse({
    id: ID,
    stopId: ID,
    kind: 'delivered',
    at: '2027-01-07T15:00:00Z',
    receiverName: 'Rita',
    ...DESTINATION,
    ...fields,
  });
}

function decideOutcome(
  fields,
  currentRules = {},
  dispatchedRules = currentRules,
) {
  const stop = {
    proofRules: {...RULES, ...currentRules},
    dispatchedAt: DISPATCHED_AT,
    version: 'current',
    shipment: {type: 'delivery', state: 'out', boxes: BOXES},
  };
  const dispatchedVersion = {
    version: 'dispatched',
    sentAt: DISPATCHED_AT,
    snapshot: {boxes: BOXES},
    proofRules: {...RULES, ...dispatchedRules},
  };
  return decideProofOutcome(buildProof(fields), stop, {
    sentVersions: [dispatchedVersion],
    uploadedAt: new Date('2027-01-07T16:00:00Z'),
  });
}

test('warn mode applies a confirmed far proof as overridden', () => {
  expect(decideOutcome({...FAR_POSITION, overridden: true})).toMatchObject({
    status: 'applied',
    overridden: true,
    distanceM: 1112,
  });
});

test('block mode refuses a far proof although it is confirmed', () => {
  expect(() =>
    decideOutcome({...FAR_POSITION, overridden: true}, {distanceMode: 'block'}),
  ).toThrow('distanceM=1112');
});

test('a near proof is never marked as overridden', () => {
  expect(decideOutcome({overridden: true}).overridden).toBe(false);
});

test('distance never blocks a failure', () => {
  const failure = {...FAR_POSITION, kind: 'failed', reason: 'Closed'};

  expect(decideOutcome(failure, {distanceMode: 'block'}).status).toBe(
    'applied',
  );
});

test('a stop without coordinates has no distance', () => {
  expect(decideOutcome({}, {destination: null})).toMatchObject({
    status: 'applied',
    distanceM: null,
  });
});

test('a proof passes at a pin that was corrected after dispatch', () => {
  expect(
    decideOutcome(FAR_POSITION, {destination: FAR_POSITION}, {}),
  ).toMatchObject({status: 'applied', distanceM: 0});
});

test.each([
  ['distance_exceeded', FAR_POSITION],
  ['proof_incomplete', {lat: null, lng: null}],
  ['requested', {}],
])('a proof sent for review records the reason %s', (reviewReason, fields) => {
  expect(decideOutcome({...fields, requestReview: true})).toMatchObject({
    status: 'pending_review',
    reviewReason,
  });
});

test('a delivery takes no picked proof, not even for review', () => {
  expect(() => decideOutcome({kind: 'picked', requestReview: true})).toThrow(
    'kind=picked',
  );
});

test.each([
  [2, []],
  [1, ['note']],
  [3, ['note']],
  [0, ['note', 'pickedBoxes']],
])(
  'a pickup of %i of 2 boxes without a note lacks %j',
  (length, expectedFields) => {
    const pickedBoxes = Array.from({length}, () => ({boxId: randomUUID()}));

    expect(
      findMissingProofFields(buildProof({kind: 'picked', pickedBoxes}), RULES),
    ).toEqual(expectedFields);
  },
);

test('a box cannot be listed twice', () => {
  expect(() => buildProof({pickedBoxes: [{boxId: ID}, {boxId: ID}]})).toThrow(
    'Expected each boxId once',
  );
});
