import {
  createSeededRandom,
  getElement,
  retentionEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

/** Seeds a changed setting in Activity, and a canceled shipment whose recipient is erased. */
export async function seedAdministration(
  sampleCompany: SampleCompany,
): Promise<void> {
  const company = {...sampleCompany, getRandom: createSeededRandom(23)};
  const api = company.getApi('admin');

  company.clock.setLocalTime('15:30', 3);
  await api.request(retentionEndpoints.update, {
    body: {mediaRetentionMonths: 24},
  });

  const shipment = getElement(
    await createSampleShipments(company, getElement(NEIGHBORHOODS, 0), 1),
    0,
  );
  await api.request(shipmentEndpoints.cancel, {
    params: shipment,
    body: {reason: 'withdrawn'},
  });
  await api.request(retentionEndpoints.eraseRecipients, {
    body: {shipmentIds: [shipment.id]},
  });
}
