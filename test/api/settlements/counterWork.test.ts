import {settlementEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClientDraft,
  createClientRate,
  createClosedSettlement,
  createDraftSettlement,
  createHeldShipment,
  createRate,
  createReceivedShipment,
  getClientParty,
  getPastPeriod,
  handOverShipments,
  voidHandover,
} from '../../support/builders.ts';

async function deliverAtCounter(company, fields = {}) {
  return handOverShipments(
    company,
    'customer',
    await createReceivedShipment(company, fields),
  );
}

test.for([
  ['package', '1.00'],
  ['stop', '1.00'],
  ['address', '1.00'],
  ['box', '2.00'],
  ['lb', '12.50'],
  ['day', '1.00'],
  ['route', '0.00'],
])(
  'a counter handover at 1.00 per %s bills the client %s',
  async ([unit, expectedTotal], {company}) => {
    await createClientRate(company, {unit, amount: '1.00'});

    await deliverAtCounter(company, {boxCount: 2, weightLb: 12.5});

    expect(await createClientDraft(company)).toMatchObject({
      total: expectedTotal,
    });
  },
);

test('a counter handover does not pay the driver who attempted the delivery', async ({
  company,
}) => {
  await createRate(company);

  await handOverShipments(
    company,
    'customer',
    await createHeldShipment(company),
  );

  expect(await createDraftSettlement(company)).toMatchObject({total: '0.00'});
});

test('a return to the client is not billed', async ({company}) => {
  await createClientRate(company, {unit: 'package', amount: '5.00'});

  await handOverShipments(
    company,
    'client',
    await createReceivedShipment(company),
  );

  expect(await createClientDraft(company)).toMatchObject({total: '0.00'});
});

test('a settlement lists each shipment of a counter handover, without a route', async ({
  company,
}) => {
  await handOverShipments(
    company,
    'customer',
    await createReceivedShipment(company, {trackingCode: 'A'}),
    await createReceivedShipment(company, {trackingCode: 'B'}),
  );

  const {items} = await company.admin.request(settlementEndpoints.listStops, {
    params: await createClientDraft(company),
  });

  expect(items).toMatchObject([
    {id: expect.any(String), trackingCode: 'A', routeNumber: null},
    {id: expect.any(String), trackingCode: 'B', routeNumber: null},
  ]);
});

test('a corrected weight changes the bill of a counter handover', async ({
  company,
}) => {
  await createClientRate(company, {unit: 'lb', amount: '1.00'});
  const {items} = await deliverAtCounter(company, {weightLb: 10});

  await company.admin.request(shipmentEndpoints.update, {
    params: {id: items[0].shipmentId},
    body: {weightLb: 7},
  });

  expect(await createClientDraft(company)).toMatchObject({total: '7.00'});
});

test('a shipment that is handed over again after a void is billed once', async ({
  company,
}) => {
  await createClientRate(company, {unit: 'package', amount: '5.00'});
  const shipment = await createReceivedShipment(company);
  await voidHandover(
    company,
    await handOverShipments(company, 'customer', shipment),
  );

  await handOverShipments(company, 'customer', shipment);

  expect(await createClientDraft(company)).toMatchObject({total: '5.00'});
});

test('voiding a settled counter handover credits the next settlement', async ({
  company,
}) => {
  await createClientRate(company, {unit: 'package', amount: '5.00'});
  const handover = await deliverAtCounter(company);
  await createClosedSettlement(company, getClientParty(company.client));

  await voidHandover(company, handover);

  expect(
    await createClientDraft(company, getPastPeriod(company, -1, -1)),
  ).toMatchObject({total: '-5.00'});
});
