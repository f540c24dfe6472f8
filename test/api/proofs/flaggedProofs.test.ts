import {proofEndpoints, reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createReceivedShipment,
  DESTINATION,
  FAILURE,
  getShipment,
  listItems,
  listReviewTypes,
  loadAndDispatchRoute,
  moveShipment,
  offsetNorth,
  PONCE,
  recordDelivery,
  recordProof,
  routeShipments,
  voidProof,
} from '../../support/builders.ts';

const FAR_POSITION = {...offsetNorth(DESTINATION, 500), overridden: true};

function sendClear(company, proof) {
  return company.admin.send(reviewEndpoints.clearFlags, {params: proof});
}

test.for([
  ['far_from_pin', FAR_POSITION],
  ['low_accuracy', {accuracyM: 201}],
])(
  'a delivery with the flag %s is applied and in Review',
  async ([flag, fields], {company}) => {
    const proof = await recordDelivery(company, fields);

    expect(proof).toMatchObject({status: 'applied', flags: [flag]});
    expect(await listItems(company, reviewEndpoints.list)).toMatchObject([
      {id: proof.id, type: 'proof_flagged', shipment: {state: 'delivered'}},
    ]);
  },
);

test.for([
  ['an accuracy at the limit', {accuracyM: 200}],
  ['a failure far from the pin', {...FAILURE, ...FAR_POSITION}],
])('%s needs no review', async ([, fields], {company}) => {
  await recordDelivery(company, fields);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a delivery far from an imprecise pin needs no review', async ({
  server,
  company,
}) => {
  const {id} = await createReceivedShipment(company);
  await server.dependencies.pool.query(
    "UPDATE shipments SET precision = 'area' WHERE id = $1",
    [id],
  );
  const {stops} = await loadAndDispatchRoute(
    company,
    await routeShipments(company, [{id}]),
  );

  await recordProof(company.driver, stops[0], FAR_POSITION);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a delivery at the address before an edit is in Review', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await moveShipment(company, stop.shipment, PONCE);

  await recordProof(company.driver, stop);

  expect(await listReviewTypes(company)).toEqual(['proof_flagged']);
});

test('clearing the flags resolves the item and changes nothing of the proof', async ({
  company,
}) => {
  const proof = await recordDelivery(company, FAR_POSITION);

  await sendClear(company, proof);

  expect(await listReviewTypes(company)).toEqual([]);
  expect((await getShipment(company, {id: proof.shipmentId})).proofs).toEqual([
    proof,
  ]);
});

test('a second manager is told that the flags are already cleared', async ({
  company,
}) => {
  const proof = await recordDelivery(company, FAR_POSITION);
  await sendClear(company, proof);

  const {body} = await sendClear(company, proof);

  expect(body.error.code).toBe('review_item_resolved');
});

test('voiding a flagged proof resolves its item', async ({company}) => {
  await voidProof(company, await recordDelivery(company, FAR_POSITION));

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a flagged proof that a manager accepts is not listed again', async ({
  company,
}) => {
  const proof = await recordDelivery(company, {
    ...FAR_POSITION,
    requestReview: true,
  });

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(await listReviewTypes(company)).toEqual([]);
});
