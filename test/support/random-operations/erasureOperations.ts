import {retentionEndpoints, shipmentEndpoints} from '@tramo/domain';
import {applyRetentionJob} from '@tramo/server/retention/applyRetention.ts';
import {setRetention, uploadPickupEvidence} from '../builders.ts';
import {runQueuedJobs} from '../runQueuedJobs.ts';

/** The phone keeps the stop, so its proof can arrive after the erasure. */
async function eraseCachedShipment({pickCachedStop, sendCommand}) {
  const {stop} = await pickCachedStop();
  await sendCommand(shipmentEndpoints.cancel, stop.shipment, {
    reason: 'withdrawn',
  });
  await sendCommand(
    retentionEndpoints.eraseRecipients,
    {},
    {shipmentIds: [stop.shipmentId]},
  );
}

async function applyRetention({advanceDays, company, drivers, pickElement}) {
  await setRetention(company, {
    mediaRetentionMonths: pickElement([1, null]),
    recipientRetentionMonths: pickElement([1, null]),
  });
  await advanceDays(33);
  await runQueuedJobs(company.admin.server, company, applyRetentionJob);
  for (const driver of drivers) {
    driver.pickupEvidence = await uploadPickupEvidence(driver);
  }
}

export const operations = [
  {
    runOperation: eraseCachedShipment,
    weight: 2,
    endpoints: [retentionEndpoints.eraseRecipients],
  },
  {
    runOperation: applyRetention,
    weight: 1,
    endpoints: [retentionEndpoints.update],
  },
];
