import {
  createSeededRandom,
  getElement,
  routeEndpoints,
  shipmentEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import {loadStops, receiveShipments} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

/** Seeds an earlier shortage, an extra box, and a canceled shipment on the van that is loading. */
export async function seedCustody(sampleCompany: SampleCompany): Promise<void> {
  const company = {...sampleCompany, getRandom: createSeededRandom(5)};
  const api = company.getApi('manager');
  const neighborhood = getElement(NEIGHBORHOODS, 2);

  company.clock.setLocalTime('13:00', 2);
  await createSampleShipments(company, neighborhood, 1);

  company.clock.setLocalTime('10:10');
  const shipment = getElement(
    await createSampleShipments(company, neighborhood, 1),
    0,
  );
  await receiveShipments(company, [shipment]);
  await api.request(warehouseEndpoints.receiveUnmanifestedPackage, {
    body: {
      scannedCode: 'PX-40417',
      trackingCode: 'PX-40417',
      clientId: shipment.clientId,
      recipientName: 'Ivelisse Cordero',
      addressText: shipment.addressText,
    },
  });

  const {items: routes} = await api.request(routeEndpoints.list, {
    query: {state: 'loading'},
  });
  const {stops} = await api.request(routeEndpoints.addStops, {
    params: getElement(routes, 0),
    body: {shipmentIds: [shipment.id]},
  });
  await loadStops(
    company,
    stops.filter(stop => stop.shipmentId === shipment.id),
  );
  await api.request(shipmentEndpoints.cancel, {
    params: shipment,
    body: {reason: 'withdrawn'},
  });
}
