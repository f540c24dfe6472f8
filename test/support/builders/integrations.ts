import {apiKeyEndpoints, webhookEndpoints} from '@tramo/domain';
import {createHttpClient} from '../../../dev/http/createHttpClient.ts';

/** Returns the new key, which is also an HTTP client that sends it. */
export async function createApiKey(company, client = company.client) {
  const apiKey = await company.admin.request(apiKeyEndpoints.create, {
    body: {clientId: client.id, name: 'Web shop'},
  });
  return {
    ...apiKey,
    ...createHttpClient(company.admin.server.url, () => apiKey.key),
  };
}

export function revokeApiKey(company, {id}) {
  return company.admin.request(apiKeyEndpoints.revoke, {params: {id}});
}

/** The default `url` is the test server's own, so that no delivery can leave it. */
export function createWebhook(company, fields = {}) {
  const {admin, client} = company;
  return admin.request(webhookEndpoints.create, {
    body: {clientId: client.id, url: `${admin.server.url}/hooks`, ...fields},
  });
}

export async function listDeliveries(company, {id}) {
  const {items} = await company.admin.request(webhookEndpoints.listDeliveries, {
    params: {id},
  });
  return items;
}

export async function enqueueTestDelivery(company, {id}) {
  await company.admin.request(webhookEndpoints.sendTest, {params: {id}});
  const [delivery] = await listDeliveries(company, {id});
  return delivery;
}
