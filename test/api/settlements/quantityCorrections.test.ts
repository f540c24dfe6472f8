import {
  rateEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getPastDate,
  getPastPeriod,
  voidProof,
} from '../../support/builders.ts';

/** Settles one delivery of two days ago, at 2.00 per `unit`. */
async function settleDelivery(company, unit, fields) {
  const rate = await createRate(company, {unit});
  const [proof] = await deliverRoute(company, {
    date: getPastDate(company, 2),
    shipments: [fields],
  });
  const {number} = await createClosedSettlement(
    company,
    getPastPeriod(company, 2, 2),
  );
  return {
    rate,
    proof,
    number,
    editShipment: (body, actor = company.admin) =>
      actor.request(shipmentEndpoints.update, {
        params: {id: proof.shipmentId},
        body,
      }),
  };
}

function createNextDraft(company) {
  return createDraftSettlement(company, getPastPeriod(company, 0, 0));
}

test.for([
  ['lb', 'weightLb', 1.5, '-5.00'],
  ['ft3', 'volumeFt3', 7, '6.00'],
  ['box', 'boxCount', 3, '-2.00'],
  ['box', 'boxCount', 5, '2.00'],
])(
  'per %s, a settled %s of 4 that becomes %d is a correction of %s',
  async ([unit, field, value, amount], {company}) => {
    const {number, editShipment} = await settleDelivery(company, unit, {
      [field]: 4,
    });

    await editShipment({[field]: value});

    expect((await createNextDraft(company)).lines).toMatchObject([
      {
        kind: 'correction',
        unit,
        qty: value - 4,
        amount,
        reversedNumber: number,
      },
    ]);
  },
);

test("a dispatcher cannot change a delivered shipment's box count", async ({
  company,
}) => {
  const {editShipment} = await settleDelivery(company, 'box', {});

  await expect(editShipment({boxCount: 2}, company.dispatcher)).rejects.toThrow(
    'forbidden',
  );
});

test('a weight that was settled as 0 is corrected at the rate of its close', async ({
  company,
}) => {
  const {rate, editShipment} = await settleDelivery(company, 'lb', {
    weightLb: 0,
  });
  await company.admin.request(rateEndpoints.update, {
    params: rate,
    body: {amount: '9'},
  });

  await editShipment({weightLb: 10});

  expect((await createNextDraft(company)).total).toBe('20.00');
});

test('a correction credits nothing at a rate that was added after the close', async ({
  company,
}) => {
  const {editShipment} = await settleDelivery(company, 'stop', {weightLb: 10});
  await createRate(company, {unit: 'lb'});

  await editShipment({weightLb: 4});

  expect((await createNextDraft(company)).lines).toEqual([]);
});

test("a correction's row has the signed differences", async ({company}) => {
  const {editShipment} = await settleDelivery(company, 'lb', {
    weightLb: 10,
    volumeFt3: 1,
  });
  await editShipment({weightLb: 4, volumeFt3: 3});

  const {items} = await company.admin.request(settlementEndpoints.listStops, {
    params: await createNextDraft(company),
  });

  expect(items).toMatchObject([
    {kind: 'correction', boxCount: 0, weightLb: -6, volumeFt3: 2},
  ]);
});

test('a void replaces a correction that is not settled yet', async ({
  company,
}) => {
  const {proof, editShipment} = await settleDelivery(company, 'lb', {
    weightLb: 10,
  });
  await editShipment({weightLb: 4});

  await voidProof(company, proof);

  expect((await createNextDraft(company)).lines).toMatchObject([
    {kind: 'reversal', qty: -10},
  ]);
});

test('a void reverses what a settled correction left', async ({company}) => {
  const {proof, editShipment} = await settleDelivery(company, 'lb', {
    weightLb: 10,
  });
  await editShipment({weightLb: 4});
  await createClosedSettlement(company, getPastPeriod(company, 1, 1));

  await voidProof(company, proof);

  expect((await createNextDraft(company)).lines).toMatchObject([
    {kind: 'reversal', qty: -4},
  ]);
});
