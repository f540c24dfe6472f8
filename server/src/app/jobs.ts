import {
  enqueuePricingJob,
  storePricesJob,
} from '../billing/pricing/storeDayPrices.ts';
import {sendWebhooksJob} from '../clients/webhooks/sendWebhooks.ts';
import {removeAbandonedMediaJob} from '../operations/media/removeAbandonedMedia.ts';
import {removeMediaFilesJob} from '../operations/media/removeUncitedMedia.ts';
import type {Job} from '../platform/jobs/job.ts';
import {
  applyRetentionJob,
  enqueueRetentionJob,
} from '../retention/applyRetention.ts';
import {removeExpiredRecordsJob} from './removeExpiredRecords.ts';

export const jobs: Job[] = [
  applyRetentionJob,
  enqueuePricingJob,
  enqueueRetentionJob,
  removeAbandonedMediaJob,
  removeMediaFilesJob,
  removeExpiredRecordsJob,
  sendWebhooksJob,
  storePricesJob,
];
