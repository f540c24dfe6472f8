import {apiKeyEndpoints, getElement, webhookEndpoints} from '@tramo/domain';
import {SAMPLE_WEBHOOK_URL} from '../startSampleReceiver.ts';
import type {SampleCompany} from './seedCompany.ts';

/** Gives the first client a key and a webhook. The later seed steps enqueue its deliveries. */
export async function seedIntegrations(company: SampleCompany): Promise<void> {
  const api = company.getApi('admin');
  const clientId = getElement(company.clients, 0).id;

  await api.request(apiKeyEndpoints.create, {
    body: {clientId, name: 'Tienda web'},
  });
  await api.request(webhookEndpoints.create, {
    body: {clientId, url: SAMPLE_WEBHOOK_URL},
  });
}
