import {randomBytes, randomUUID} from 'node:crypto';
import {
  assertBelowLimit,
  assertClientIsActive,
  DomainError,
  type CreatedWebhook,
  type NewWebhook,
} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {insertDeliveries, updateDeliveryAsDue} from './deliveryQueries.ts';
import {scheduleSending} from './sendWebhooks.ts';
import {
  countWebhooks,
  deleteWebhook,
  getWebhook,
  insertWebhook,
} from './webhookQueries.ts';
import {isUrlAllowed} from './webhookUrls.ts';

const SECRET_BYTES = 32;

export async function createWebhook(
  context: CommandContext,
  {clientId, url}: NewWebhook,
): Promise<CreatedWebhook> {
  assertClientIsActive(await getClient(context, clientId));
  if (!isUrlAllowed(url, context.dependencies.webhookAllowedHosts)) {
    throw new DomainError(
      'webhook_url_not_allowed',
      'url must have no credentials, and must be HTTPS with a domain name unless WEBHOOK_ALLOWED_HOSTS lists its host',
      {fields: ['url']},
    );
  }
  assertBelowLimit('webhooks', await countWebhooks(context));

  const id = randomUUID();
  const secret = `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;
  await trackChanges(context, 'webhook', [id], () =>
    insertWebhook(context, {id, clientId, url, signingSecret: secret}),
  );
  return {...(await getWebhook(context, id)), secret};
}

export async function removeWebhook(
  context: CommandContext,
  webhookId: string,
): Promise<void> {
  await getWebhook(context, webhookId);
  await trackChanges(context, 'webhook', [webhookId], () =>
    deleteWebhook(context, webhookId),
  );
}

export async function sendTestDelivery(
  context: CommandContext,
  webhookId: string,
): Promise<void> {
  await getWebhook(context, webhookId);
  await insertDeliveries(context, [
    {webhookId, type: 'webhook.test', shipment: null},
  ]);
  await scheduleSending(context, [webhookId]);
}

export async function resendDelivery(
  context: CommandContext,
  deliveryId: string,
): Promise<void> {
  const {webhookId} = await updateDeliveryAsDue(context, deliveryId);
  await scheduleSending(context, [webhookId]);
}
