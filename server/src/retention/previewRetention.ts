import {
  getCutoff,
  type RetentionPolicy,
  type RetentionPreview,
} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {countExpiredData, listOldestShipments} from './retentionQueries.ts';

const LISTED_SHIPMENT_COUNT = 3;

async function previewRecipients(
  context: RequestContext,
  monthCount: number,
): Promise<RetentionPreview['recipients']> {
  const cutoff = getCutoff(context.company, monthCount);
  return {
    ...(await countExpiredData(context, 'shipments', cutoff)),
    firstShipments: await listOldestShipments(
      context,
      cutoff.timeZone,
      LISTED_SHIPMENT_COUNT,
    ),
  };
}

export async function previewRetention(
  context: RequestContext,
  {mediaRetentionMonths, recipientRetentionMonths}: Partial<RetentionPolicy>,
): Promise<RetentionPreview> {
  return {
    media: mediaRetentionMonths
      ? await countExpiredData(
          context,
          'media',
          getCutoff(context.company, mediaRetentionMonths),
        )
      : null,
    recipients: recipientRetentionMonths
      ? await previewRecipients(context, recipientRetentionMonths)
      : null,
  };
}
