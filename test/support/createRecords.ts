import {
  billingDetailsEndpoints,
  clientEndpoints,
  failureReasonEndpoints,
  getMediaId,
  instructionEndpoints,
} from '@tramo/domain';
import {
  addAdjustment,
  addCharge,
  countCode,
  createApiKey,
  createClosedSettlement,
  createDispatchedRoute,
  createDraftRoute,
  createDraftSettlement,
  createFailedRoute,
  createRate,
  createReceivedShipment,
  createWebhook,
  createShipment,
  createZone,
  enqueueTestDelivery,
  getClientParty,
  handOverShipments,
  listBoxes,
  listCountDifferences,
  listNotifications,
  readManifestFixture,
  recordDeposit,
  recordProof,
  saveTerms,
  setRetention,
  updateCompany,
  uploadFile,
  uploadImage,
} from './builders.ts';
import {createPlan} from './builders/plans.ts';

/** Gives `company` one record of every kind, and returns their ids by the names that the endpoint table uses. */
export async function createRecords(company) {
  const {admin, driver, client} = company;
  const secondDriver = await company.createActor('driver');
  const shipment = await createReceivedShipment(company);
  const plan = await createPlan(company, {
    driverLimits: [{driverId: driver.user.id, shiftEnd: '08:01'}],
  });
  const draft = await createDraftRoute(company);
  const route = await createDispatchedRoute(company, {shipments: [{}, {}, {}]});
  await recordProof(driver, route.stops[2], {requestReview: true});
  await updateCompany(company, {name: 'Populated Courier'});
  await admin.request(clientEndpoints.create, {body: {name: 'Second client'}});
  const settlement = await createDraftSettlement(
    company,
    getClientParty(client),
  );
  const {lines} = await addAdjustment(company, settlement, '1.50');
  await saveTerms(company, {minimumPerShipment: '1'});
  await setRetention(company, {mediaRetentionMonths: 12});
  await countCode(company, 'UNKNOWN');
  const [countScan] = await listCountDifferences(company, 'unexpected');
  const webhook = await createWebhook(company);

  const records = {
    client,
    driver: driver.user,
    secondDriver: secondDriver.user,
    zone: await createZone(company),
    instruction: await admin.request(instructionEndpoints.create, {
      body: {label: 'Instruction'},
    }),
    failureReason: await admin.request(failureReasonEndpoints.create, {
      body: {label: 'Reason'},
    }),
    batch: await uploadFile(company, readManifestFixture('clean.csv')),
    shipment,
    box: shipment.boxes[0],
    pickup: await createReceivedShipment(company, {type: 'pickup'}),
    countScan,
    handover: await handOverShipments(
      company,
      'client',
      await createReceivedShipment(company),
    ),
    plan,
    draft,
    draftStop: draft.stops[0],
    route,
    stop: route.stops[0],
    secondRoute: await createDispatchedRoute(company, {driver: secondDriver}),
    proof: await recordProof(driver, route.stops[1]),
    notification: (await listNotifications(driver))[0],
    rate: await createRate(company),
    charge: await addCharge(company, shipment.id),
    statement: await createClosedSettlement(company),
    settlement,
    adjustment: lines[0],
    apiKey: await createApiKey(company),
    webhook,
    webhookDelivery: await enqueueTestDelivery(company, webhook),
    deposit: await recordDeposit(company, '5.00'),
  };
  await createShipment(company, {
    addressText: 'Sector La Loma',
    lat: null,
    lng: null,
  });
  // A bonus after the statement's close is what the driver's estimate shows.
  await addCharge(company, records.proof.shipmentId, {partyType: 'driver'});
  await createFailedRoute(company, {shipments: [{postalCode: '00999'}]});
  await company.admin.request(billingDetailsEndpoints.updateForCompany, {
    body: {legalName: 'Test Courier LLC'},
  });
  return {
    ...Object.fromEntries(
      Object.entries(records).map(([name, {id}]) => [name, id]),
    ),
    barcode: listBoxes(draft)[0].barcode,
    signature: getMediaId(await uploadImage(admin, 'signature.png')),
    media: getMediaId(await uploadImage(driver)),
  };
}
