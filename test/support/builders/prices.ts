import {priceListEndpoints, shipmentChargeEndpoints} from '@tramo/domain';
import {
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  getClientParty,
} from './settlements.ts';

// Unless its fields name another party, each builder acts on the company's client.

export const FUEL = {label: 'Fuel', percent: '8', kind: 'surcharge'};
export const TAX = {label: 'IVU', percent: '4', kind: 'tax'};

export function createClientRate(company, fields = {}) {
  return createRate(company, {
    ...getClientParty(company.client),
    unit: 'package',
    ...fields,
  });
}

export function createClientDraft(company, period = {}) {
  return createDraftSettlement(company, {
    ...getClientParty(company.client),
    ...period,
  });
}

export function closeClientSettlement(company, period = {}) {
  return createClosedSettlement(company, {
    ...getClientParty(company.client),
    ...period,
  });
}

export function saveTerms(company, terms, partyId = company.client.id) {
  return company.admin.request(priceListEndpoints.saveTerms, {
    params: {id: partyId},
    body: terms,
  });
}

export function addCharge(company, shipmentId, fields = {}) {
  return company.admin.request(shipmentChargeEndpoints.create, {
    params: {id: shipmentId},
    body: {partyType: 'client', label: 'Stairs', amount: '5.00', ...fields},
  });
}

export function removeCharge(company, {id, shipmentId}) {
  return company.admin.request(shipmentChargeEndpoints.delete, {
    params: {id: shipmentId, chargeId: id},
  });
}

/** Returns the kind and the amount of each line. */
export function listLineAmounts({lines}) {
  return lines.map(({kind, amount}) => [kind, amount]);
}
