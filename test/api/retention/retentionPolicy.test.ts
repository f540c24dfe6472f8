import {retentionEndpoints} from '@tramo/domain';
import {issueSession} from '@tramo/server/accounts/sessions/issueSession.ts';
import {
  applyRetentionJob,
  enqueueRetentionJob,
} from '@tramo/server/retention/applyRetention.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  FAILURE,
  getShipment,
  recordProof,
  setRetention,
  uploadImage,
} from '../../support/builders.ts';
import {runQueuedJobs} from '../../support/runQueuedJobs.ts';
import {DAY_MS} from '../../support/testClock.ts';

const ONE_MONTH = {mediaRetentionMonths: 1, recipientRetentionMonths: 1};

/** Returns the shipment without its tracking link, which expires under every policy. */
async function getStoredShipment(company, shipment) {
  return {...(await getShipment(company, shipment)), trackingUrl: undefined};
}

async function visitWithPhoto(company, fields = {}) {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop, {
    ...fields,
    photoUrl: await uploadImage(company.driver),
  });
  return getStoredShipment(company, stop.shipment);
}

/** Renews the sessions, which would expire meanwhile. */
async function advanceDays(
  {advanceTime, dependencies},
  {admin, dispatcher, driver},
  dayCount,
) {
  advanceTime(dayCount * DAY_MS);
  for (const {session, user} of [admin, dispatcher, driver]) {
    Object.assign(
      session,
      await issueSession(dependencies, dependencies.pool, user.id),
    );
  }
}

async function runHourlyRetention(server, company) {
  await enqueueRetentionJob.run(server.dependencies, {});
  await runQueuedJobs(server, company, applyRetentionJob);
}

test('the default keeps everything', async ({server, company}) => {
  const shipment = await visitWithPhoto(company);
  await advanceDays(server, company, 4000);

  await runHourlyRetention(server, company);

  expect(await company.admin.request(retentionEndpoints.get)).toEqual({
    mediaRetentionMonths: null,
    recipientRetentionMonths: null,
  });
  expect(await getStoredShipment(company, shipment)).toEqual(shipment);
});

test('nothing is erased before its period ends', async ({server, company}) => {
  const shipment = await visitWithPhoto(company);
  await setRetention(company, ONE_MONTH);
  await advanceDays(server, company, 28);

  await runHourlyRetention(server, company);

  expect(await getStoredShipment(company, shipment)).toEqual(shipment);
});

test('an expired photo is erased, and the recipient is kept', async ({
  server,
  company,
}) => {
  const shipment = await visitWithPhoto(company);
  await setRetention(company, {
    mediaRetentionMonths: 1,
    recipientRetentionMonths: 12,
  });
  await runQueuedJobs(server, company, applyRetentionJob);
  await advanceDays(server, company, 33);

  await runHourlyRetention(server, company);

  expect(await getStoredShipment(company, shipment)).toEqual({
    ...shipment,
    proofs: [{...shipment.proofs[0], photoUrl: null, erasedPart: 'media'}],
  });
});

test('an open shipment keeps its photo and recipient at any age', async ({
  server,
  company,
}) => {
  const shipment = await visitWithPhoto(company, FAILURE);
  await setRetention(company, ONE_MONTH);
  await advanceDays(server, company, 400);

  await runHourlyRetention(server, company);

  expect(await getStoredShipment(company, shipment)).toEqual(shipment);
});

test('a delivery whose proof is in Review keeps its photo and recipient at any age', async ({
  server,
  company,
}) => {
  const shipment = await visitWithPhoto(company, {accuracyM: 2000});
  await setRetention(company, ONE_MONTH);
  await advanceDays(server, company, 400);

  await runHourlyRetention(server, company);

  expect(await getStoredShipment(company, shipment)).toEqual(shipment);
});

test('the job repeats until a batch is empty', async ({server, company}) => {
  await visitWithPhoto(company);
  await advanceDays(server, company, 33);
  await setRetention(company, ONE_MONTH);

  const runCounts = [];
  for (let index = 0; index < 3; index++) {
    runCounts.push(await runQueuedJobs(server, company, applyRetentionJob));
  }

  expect(runCounts).toEqual([1, 1, 0]);
});

test('a policy that is withdrawn before its job runs erases nothing', async ({
  server,
  company,
}) => {
  const shipment = await visitWithPhoto(company);
  await advanceDays(server, company, 33);
  await setRetention(company, {recipientRetentionMonths: 1});
  await setRetention(company, {recipientRetentionMonths: null});

  await runQueuedJobs(server, company, applyRetentionJob);

  expect(await getStoredShipment(company, shipment)).toEqual(shipment);
});

test('the preview shows what would be erased first, without open shipments', async ({
  server,
  company,
}) => {
  const {id} = await visitWithPhoto(company);
  await visitWithPhoto(company, FAILURE);
  await advanceDays(server, company, 33);

  const preview = await company.admin.request(retentionEndpoints.preview, {
    query: {mediaRetentionMonths: 1, recipientRetentionMonths: 2},
  });

  expect(preview).toMatchObject({
    media: {expiredCount: 1, oldestDate: company.today},
    recipients: {
      expiredCount: 0,
      firstShipments: [{id, finishedOn: company.today}],
    },
  });
});

test.for([0, 1.5, 121])(
  'a period of %d months is refused',
  async (mediaRetentionMonths, {company}) => {
    const response = await company.admin.send(retentionEndpoints.update, {
      body: {mediaRetentionMonths},
    });

    expect(response.status).toBe(400);
  },
);
