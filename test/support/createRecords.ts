import {
  billingDetailsEndpoints,
  failureReasonEndpoints,
  getMediaId,
} from '@tramo/domain';
import {
  addAdjustment,
  addCharge,
  cancelShipment,
  countCode,
  createApiKey,
  createClient,
  createClientDraft,
  createClosedSettlement,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  createFailedRoute,
  createInstruction,
  createRate,
  createReceivedShipment,
  createShipment,
  createWebhook,
  createZone,
  enqueueTestDelivery,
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

/** Holds a builder for each record name of the endpoint table. `getRecord` builds a record on its first use. */
const RECORD_BUILDERS = {
  client: company => company.client,
  driver: company => company.driver.user,
  secondDriver: async company => (await company.createActor('driver')).user,
  shipment: company => createReceivedShipment(company),
  box: async (_company, getRecord) => (await getRecord('shipment')).boxes[0],
  async plan(company, getRecord) {
    await getRecord('shipment');
    return createPlan(company, {
      driverLimits: [{driverId: company.driver.user.id, shiftEnd: '08:01'}],
    });
  },
  draft: company => createDraftRoute(company),
  draftStop: async (_company, getRecord) => (await getRecord('draft')).stops[0],
  barcode: async (_company, getRecord) => ({
    id: listBoxes(await getRecord('draft'))[0].barcode,
  }),
  route: company => createDispatchedRoute(company, {shipments: [{}, {}]}),
  stop: async (_company, getRecord) => (await getRecord('route')).stops[0],
  secondRoute: async (company, getRecord) =>
    createDispatchedRoute(company, {
      driver: {user: await getRecord('secondDriver')},
    }),
  proof: async (company, getRecord) =>
    recordProof(company.driver, (await getRecord('route')).stops[1]),
  async notification(company) {
    const {shipment} = await createDispatchedStop(company);
    await cancelShipment(company, shipment);
    return (await listNotifications(company.driver))[0];
  },
  pickup: company => createReceivedShipment(company, {type: 'pickup'}),
  async countScan(company) {
    await countCode(company, 'UNKNOWN');
    return (await listCountDifferences(company, 'unexpected'))[0];
  },
  handover: async company =>
    handOverShipments(company, 'client', await createReceivedShipment(company)),
  signature: async ({admin}) => ({
    id: getMediaId(await uploadImage(admin, 'signature.png')),
  }),
  media: async ({driver}) => ({id: getMediaId(await uploadImage(driver))}),
  batch: company => uploadFile(company, readManifestFixture('clean.csv')),

  zone: company => createZone(company),
  instruction: company => createInstruction(company),
  failureReason: ({admin}) =>
    admin.request(failureReasonEndpoints.create, {body: {label: 'Reason'}}),
  apiKey: company => createApiKey(company),
  webhook: company => createWebhook(company),
  webhookDelivery: async (company, getRecord) =>
    enqueueTestDelivery(company, await getRecord('webhook')),

  rate: company => createRate(company),
  charge: async (company, getRecord) =>
    addCharge(company, (await getRecord('shipment')).id),
  async settlement(company, getRecord) {
    await getRecord('proof');
    return createClientDraft(company);
  },
  adjustment: async (company, getRecord) =>
    (await addAdjustment(company, await getRecord('settlement'), '1.50'))
      .lines[0],
  async statement(company, getRecord) {
    await getRecord('proof');
    await getRecord('rate');
    return createClosedSettlement(company);
  },
  deposit: company => recordDeposit(company, '5.00'),
};

function createRecordGetter(company) {
  const records = {};
  return async function getRecord(name) {
    records[name] ??= await RECORD_BUILDERS[name](company, getRecord);
    return records[name];
  };
}

async function getRecordIds(getRecord, names) {
  const ids = {};
  for (const name of names) {
    ids[name] = (await getRecord(name)).id;
  }
  return ids;
}

/** Gives `company` the records of `names` and those that they need, and returns their ids by name. */
export function createNamedRecords(company, names) {
  return getRecordIds(createRecordGetter(company), names);
}

/** Gives `company` a record of every name and an item in every list, and returns the records' ids by name. */
export async function createRecords(company) {
  const getRecord = createRecordGetter(company);
  const ids = await getRecordIds(getRecord, Object.keys(RECORD_BUILDERS));

  await recordProof(company.driver, await createDispatchedStop(company), {
    requestReview: true,
  });
  await createFailedRoute(company, {shipments: [{postalCode: '00999'}]});
  await createShipment(company, {
    addressText: 'Sector La Loma',
    lat: null,
    lng: null,
  });
  // A bonus after the statement's close is what the driver's estimate shows.
  await addCharge(company, (await getRecord('proof')).shipmentId, {
    partyType: 'driver',
  });
  await saveTerms(company, {minimumPerShipment: '1'});
  await createClient(company, {name: 'Second Client'});
  await updateCompany(company, {name: 'Populated Courier'});
  await setRetention(company, {mediaRetentionMonths: 12});
  await company.admin.request(billingDetailsEndpoints.updateForCompany, {
    body: {legalName: 'Test Courier LLC'},
  });
  return ids;
}
