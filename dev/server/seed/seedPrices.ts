import {
  getElement,
  priceListEndpoints,
  rateEndpoints,
  shipmentChargeEndpoints,
  shipmentEndpoints,
  zoneEndpoints,
  type NewRate,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {SampleCompany} from './seedCompany.ts';

const DISTANT_ZONE_NAMES = NEIGHBORHOODS.slice(-2).map(({name}) => name);

/** Grows the second client's one rate into a full price list, and puts a charge on one of its deliveries. */
export async function seedPrices({
  getApi,
  clients,
}: SampleCompany): Promise<void> {
  const api = getApi('manager');
  const {id: clientId} = getElement(clients, 1);
  const {items: zones} = await api.request(zoneEndpoints.list, {query: {}});
  const zoneIds = zones
    .filter(zone => DISTANT_ZONE_NAMES.includes(zone.name))
    .map(zone => zone.id);

  const rates: (Pick<NewRate, 'unit' | 'amount'> & Partial<NewRate>)[] = [
    {unit: 'package', amount: '34.00', minWeightLb: 20},
    {unit: 'package', amount: '28.00', zoneIds},
    {unit: 'package', amount: '9.50', outcomes: ['failed']},
    {unit: 'lb', amount: '0.35', includedQuantity: 10},
  ];
  for (const rate of rates) {
    await api.request(rateEndpoints.create, {
      body: {partyType: 'client', partyId: clientId, ...rate},
    });
  }
  await api.request(priceListEndpoints.saveTerms, {
    params: {id: clientId},
    body: {
      minimumPerShipment: '25.00',
      percentageLines: [
        {label: 'Combustible', percent: '8', kind: 'surcharge'},
        {label: 'IVU', percent: '4', kind: 'tax'},
      ],
    },
  });

  const {items: deliveries} = await api.request(shipmentEndpoints.list, {
    query: {clientId, state: 'delivered', limit: 1},
  });
  await api.request(shipmentChargeEndpoints.create, {
    params: getElement(deliveries, 0),
    body: {partyType: 'client', label: 'Entrega urgente', amount: '15.00'},
  });
}
