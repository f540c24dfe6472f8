import {billingDetailsEndpoints, getElement} from '@tramo/domain';
import type {SampleCompany} from './seedCompany.ts';

/** Gives billing details to the company and its first client. */
export async function seedBillingDetails({
  getApi,
  clients,
}: SampleCompany): Promise<void> {
  const api = getApi('admin');
  const {id, name} = getElement(clients, 0);
  await api.request(billingDetailsEndpoints.updateForCompany, {
    body: {
      legalName: 'Reparto Ceiba, LLC',
      address: '120 Calle Comercio\nSan Juan, PR 00901',
      taxNumber: '00-0000001',
      phone: '787-555-0100',
      email: 'facturas@ceiba.example',
    },
  });
  await api.request(billingDetailsEndpoints.updateForClient, {
    params: {id},
    body: {
      legalName: `${name}, Inc.`,
      address: '48 Avenida Central\nCaguas, PR 00725',
      taxNumber: '00-0000002',
      terms: 'Pago a 15 días',
    },
  });
}
