import {shipmentChargeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addCharge,
  closeClientSettlement,
  createClientDraft,
  createClientRate,
  createDispatchedStop,
  createDraftSettlement,
  createReceivedShipment,
  deliverRoute,
  FUEL,
  getDriverParty,
  getPastPeriod,
  handOverShipments,
  listLineAmounts,
  recordProof,
  removeCharge,
  saveTerms,
  TAX,
  transferStop,
  voidHandover,
  voidProof,
} from '../../support/builders.ts';

/** Delivers a package at 10.00, with fuel and tax. */
async function createDelivery(company) {
  await createClientRate(company, {amount: '10'});
  await saveTerms(company, {percentageLines: [FUEL, TAX]});
  const [proof] = await deliverRoute(company);
  return proof;
}

async function listNextAmounts(company) {
  return listLineAmounts(
    await createClientDraft(company, getPastPeriod(company, -1, -1)),
  );
}

test('a charge is taxed, and takes no surcharge', async ({company}) => {
  const {shipmentId} = await createDelivery(company);

  await addCharge(company, shipmentId);

  expect(listLineAmounts(await createClientDraft(company))).toEqual([
    ['period', '10.00'],
    ['surcharge', '0.80'],
    ['charge', '5.00'],
    ['tax', '0.63'],
  ]);
});

test('a charge waits for its shipment to be completed', async ({company}) => {
  const {id} = await createReceivedShipment(company);

  expect(await addCharge(company, id)).toMatchObject({status: 'pending'});
  expect((await createClientDraft(company)).lines).toEqual([]);
});

test('a bonus goes to the driver who completes the shipment', async ({
  company,
}) => {
  const firstStop = await createDispatchedStop(company);
  await addCharge(company, firstStop.shipmentId, {partyType: 'driver'});
  const {driver, stop} = await transferStop(company, firstStop);

  await recordProof(driver, stop);

  expect([
    await createDraftSettlement(company),
    await createDraftSettlement(company, getDriverParty(driver)),
  ]).toMatchObject([{total: '0.00'}, {total: '5.00'}]);
});

test('a bonus is refused when no driver worked on the finished shipment', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  await handOverShipments(company, 'customer', shipment);

  await expect(
    addCharge(company, shipment.id, {partyType: 'driver'}),
  ).rejects.toThrow('charge_without_work');
});

test('a returned shipment is billed only the charges added after its return', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  await addCharge(company, shipment.id, {label: 'Rush'});
  await handOverShipments(company, 'client', shipment);

  await addCharge(company, shipment.id, {label: 'Storage'});

  expect((await createClientDraft(company)).lines).toMatchObject([
    {label: 'Storage'},
  ]);
});

test('a charge is billed once when its shipment is completed again', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  await addCharge(company, shipment.id);
  await voidHandover(
    company,
    await handOverShipments(company, 'customer', shipment),
  );

  await handOverShipments(company, 'customer', shipment);

  expect((await createClientDraft(company)).total).toBe('5.00');
});

test('a charge on settled work joins the next settlement', async ({
  company,
}) => {
  const {shipmentId} = await createDelivery(company);
  await closeClientSettlement(company);

  await addCharge(company, shipmentId);

  expect(await listNextAmounts(company)).toEqual([
    ['charge', '5.00'],
    ['tax', '0.20'],
  ]);
});

test('a removed charge is not billed', async ({company}) => {
  const [{shipmentId}] = await deliverRoute(company);

  await removeCharge(company, await addCharge(company, shipmentId));

  expect((await createClientDraft(company)).lines).toEqual([]);
});

test('a settled charge that is removed is reversed with its tax', async ({
  company,
}) => {
  const {shipmentId} = await createDelivery(company);
  const charge = await addCharge(company, shipmentId);
  await closeClientSettlement(company);
  await saveTerms(company, {});

  await removeCharge(company, charge);

  expect(await listNextAmounts(company)).toEqual([
    ['charge', '-5.00'],
    ['tax', '-0.20'],
  ]);
});

test('a void reverses the settled charge too', async ({company}) => {
  const proof = await createDelivery(company);
  await addCharge(company, proof.shipmentId);
  await closeClientSettlement(company);

  await voidProof(company, proof);

  expect(await listNextAmounts(company)).toContainEqual(['charge', '-5.00']);
});

test('a shipment lists a closed charge as settled', async ({company}) => {
  const {shipmentId} = await createDelivery(company);
  await addCharge(company, shipmentId);
  await closeClientSettlement(company);

  const {items} = await company.admin.request(shipmentChargeEndpoints.list, {
    params: {id: shipmentId},
  });

  expect(items).toMatchObject([{status: 'settled', currency: 'USD'}]);
});
