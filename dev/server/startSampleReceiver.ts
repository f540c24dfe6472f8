import {
  executeStatement,
  type Database,
} from '@tramo/server/platform/db/query.ts';
import {RECEIVER_HOST, startWebhookReceiver} from './startWebhookReceiver.ts';

const SAMPLE_PATH = '/sample-shop';

/** It lacks the port, which `startSampleReceiver` adds. */
export const SAMPLE_WEBHOOK_URL = `http://${RECEIVER_HOST}${SAMPLE_PATH}`;

/** Starts a receiver on a free port, and points the sample company's webhook at it. Call it before the job runner. */
export async function startSampleReceiver(db: Database): Promise<void> {
  const {url} = await startWebhookReceiver();
  await executeStatement(db, 'UPDATE webhooks SET url = $1 WHERE url LIKE $2', [
    `${url}${SAMPLE_PATH}`,
    `http://${RECEIVER_HOST}%${SAMPLE_PATH}`,
  ]);
}
