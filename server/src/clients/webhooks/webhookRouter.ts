import {webhookEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {listDeliveries} from './deliveryQueries.ts';
import {
  createWebhook,
  removeWebhook,
  resendDelivery,
  sendTestDelivery,
} from './webhookCommands.ts';
import {getWebhook, listWebhooks} from './webhookQueries.ts';

export const webhookRouter = [
  handleEndpoint(webhookEndpoints.list, (context, {query}) =>
    listWebhooks(context, query),
  ),

  handleCommand(webhookEndpoints.create, (context, {body}) =>
    createWebhook(context, body),
  ),

  handleCommand(webhookEndpoints.delete, (context, {params}) =>
    removeWebhook(context, params.id),
  ),

  handleCommand(webhookEndpoints.sendTest, (context, {params}) =>
    sendTestDelivery(context, params.id),
  ),

  handleEndpoint(
    webhookEndpoints.listDeliveries,
    async (context, {params, query}) => {
      await getWebhook(context, params.id);
      return listDeliveries(context, params.id, query);
    },
  ),

  handleCommand(webhookEndpoints.resendDelivery, (context, {params}) =>
    resendDelivery(context, params.id),
  ),
];
