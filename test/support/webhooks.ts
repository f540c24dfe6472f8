import {sendWebhooksJob} from '@tramo/server/clients/webhooks/sendWebhooks.ts';
import {onTestFinished} from 'vitest';
import {startWebhookReceiver} from '../../dev/server/startWebhookReceiver.ts';
import {createWebhook} from './builders.ts';
import {runQueuedJobs} from './runQueuedJobs.ts';

/** Starts a receiver that stops with the test. */
export async function startReceiver(sendResponse) {
  const receiver = await startWebhookReceiver(sendResponse);
  onTestFinished(receiver.stopReceiver);
  return {
    ...receiver,
    listEvents: () => receiver.requests.map(({body}) => JSON.parse(body)),
  };
}

/** Sends the company's deliveries until none is due. */
export async function sendDueDeliveries(server, company) {
  let runCount;
  do {
    runCount = await runQueuedJobs(server, company, sendWebhooksJob);
  } while (runCount > 0);
}

/** Starts a receiver and creates its webhook. `receiveEvents` first sends the due deliveries. */
export async function connectShop(server, company) {
  const receiver = await startReceiver();
  return {
    receiver,
    webhook: await createWebhook(company, {url: receiver.url}),
    async receiveEvents() {
      await sendDueDeliveries(server, company);
      return receiver.listEvents();
    },
  };
}
