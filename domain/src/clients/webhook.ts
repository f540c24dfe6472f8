import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {WEBHOOK_EVENT_TYPES} from './webhookEvents.ts';

const newWebhookSchema = z.object({
  clientId: idSchema,
  /** The server checks it, because the rule depends on WEBHOOK_ALLOWED_HOSTS. */
  url: createTextSchema(2000).min(1),
});
export type NewWebhook = z.output<typeof newWebhookSchema>;

const webhookSchema = newWebhookSchema
  .extend({
    id: idSchema,
    clientName: z.string(),
    /** True when the newest delivery that was attempted has not arrived. */
    isFailing: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Webhook'});
export type Webhook = z.output<typeof webhookSchema>;

const createdWebhookSchema = webhookSchema.extend({secret: z.string()});
export type CreatedWebhook = z.output<typeof createdWebhookSchema>;

const webhookDeliverySchema = z
  .object({
    /** The `webhook-id` header of every attempt. */
    id: idSchema,
    type: z.enum(WEBHOOK_EVENT_TYPES),
    /** Null for a test. */
    trackingCode: z.string().nullable(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    attemptCount: z.int(),
    /** Of the last attempt, as `failure` is. Null without a response. */
    responseStatus: z.int().nullable(),
    failure: z
      .enum([
        'error_status',
        'redirect',
        'timeout',
        'connection_failed',
        'address_not_allowed',
      ])
      .nullable(),
    nextAttemptAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({id: 'WebhookDelivery'});
export type WebhookDelivery = z.output<typeof webhookDeliverySchema>;

export const webhookEndpoints = {
  list: {
    method: 'get',
    path: '/webhooks',
    summary: 'List the webhooks, newest first',
    permission: 'editSettings',
    query: pageQuerySchema,
    response: createPageSchema(webhookSchema),
  },
  create: {
    method: 'post',
    path: '/webhooks',
    summary:
      "Send a client's shipment events to a URL; only this response has the signing secret",
    permission: 'editSettings',
    body: newWebhookSchema,
    status: 201,
    response: createdWebhookSchema,
  },
  delete: {
    method: 'delete',
    path: '/webhooks/:id',
    summary: 'Delete a webhook and its deliveries, the pending ones included',
    permission: 'editSettings',
    params: idParamsSchema,
    status: 204,
  },
  sendTest: {
    method: 'post',
    path: '/webhooks/:id/test',
    summary: 'Enqueue a delivery of type webhook.test',
    permission: 'editSettings',
    params: idParamsSchema,
    status: 204,
  },
  listDeliveries: {
    method: 'get',
    path: '/webhooks/:id/deliveries',
    summary: "List a webhook's deliveries of the last 30 days, newest first",
    permission: 'editSettings',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(webhookDeliverySchema),
  },
  resendDelivery: {
    method: 'post',
    path: '/webhook-deliveries/:id/resend',
    summary: 'Enqueue another attempt of a delivery, with the same id',
    permission: 'editSettings',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies EndpointGroup;
