import {
  failureReasonEndpoints,
  getMediaId,
  importEndpoints,
  instructionEndpoints,
  settlementEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  listBoxes,
  readManifestFixture,
  recordProof,
  uploadImage,
} from './builders.ts';
import {
  createClosedSettlement,
  createDraft,
  createRate,
  getClientParty,
} from './settlementBuilders.ts';

/** Gives `company` one record of every kind, and returns their ids by the names that the endpoint table uses. */
export async function createRecords(company) {
  const {admin, driver, client} = company;
  const spareDriver = await company.createActor('driver');
  const shipment = await createReceivedShipment(company);
  const draft = await createDraftRoute(company);
  const route = await createDispatchedRoute(company, {shipments: [{}, {}]});
  const settlement = await createDraft(company, getClientParty(client));
  const {lines} = await admin.request(settlementEndpoints.addAdjustment, {
    params: settlement,
    body: {desc: 'Toll', amount: '1.50'},
  });

  const records = {
    client,
    driver: driver.user,
    spareDriver: spareDriver.user,
    zone: await admin.request(zoneEndpoints.create, {body: {name: 'Zone'}}),
    instruction: await admin.request(instructionEndpoints.create, {
      body: {label: 'Instruction'},
    }),
    failureReason: (await admin.request(failureReasonEndpoints.list)).items[0],
    batch: await admin.request(importEndpoints.create, {
      body: {clientId: client.id},
      file: readManifestFixture('clean.csv'),
    }),
    shipment,
    box: shipment.boxes[0],
    pickup: await createReceivedShipment(company, {type: 'pickup'}),
    draft,
    draftStop: draft.stops[0],
    route,
    stop: route.stops[0],
    spareRoute: await createDispatchedRoute(company, {driver: spareDriver}),
    proof: await recordProof(driver, route.stops[1]),
    rate: await createRate(company),
    statement: await createClosedSettlement(company),
    settlement,
    adjustment: lines[0],
  };
  return {
    ...Object.fromEntries(
      Object.entries(records).map(([name, {id}]) => [name, id]),
    ),
    barcode: listBoxes(draft)[0].barcode,
    media: getMediaId(await uploadImage(driver)),
  };
}
