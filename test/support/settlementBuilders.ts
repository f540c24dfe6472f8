import {
  addDays,
  proofEndpoints,
  rateEndpoints,
  settlementEndpoints,
} from '@tramo/domain';
import {createDispatchedRoute, recordProof} from './builders.ts';

// Unless its fields name another party, each builder acts on the company's driver.

export function getDriverParty({user}) {
  return {partyType: 'driver', partyId: user.id};
}

export function getClientParty({id}) {
  return {partyType: 'client', partyId: id};
}

export function getPastDate(company, daysAgo) {
  return addDays(company.today, -daysAgo);
}

export function getPastPeriod(company, firstDaysAgo, lastDaysAgo) {
  return {
    periodFrom: getPastDate(company, firstDaysAgo),
    periodTo: getPastDate(company, lastDaysAgo),
  };
}

export function buildRate(company, fields = {}) {
  return {
    ...getDriverParty(company.driver),
    unit: 'stop',
    amount: '2.00',
    ...fields,
  };
}

export function createRate(company, fields = {}) {
  return company.admin.request(rateEndpoints.create, {
    body: buildRate(company, fields),
  });
}

/** Delivers every stop of a new route, and returns the proofs. */
export async function deliverRoute(company, options = {}) {
  const route = await createDispatchedRoute(company, options);
  const proofs = [];
  for (const stop of route.stops) {
    proofs.push(await recordProof(options.driver ?? company.driver, stop));
  }
  return proofs;
}

export function voidProof(company, {id}) {
  return company.admin.request(proofEndpoints.void, {
    params: {id},
    body: {reason: 'Wrong door'},
  });
}

/** The period defaults to the seven days that end today. */
export function createDraft(company, fields = {}) {
  return company.admin.request(settlementEndpoints.create, {
    body: {
      ...getDriverParty(company.driver),
      ...getPastPeriod(company, 6, 0),
      ...fields,
    },
  });
}

export function getSettlement(company, {id}) {
  return company.admin.request(settlementEndpoints.get, {params: {id}});
}

export function buildClose({id, total}) {
  return {params: {id}, body: {expectedTotal: total}};
}

export async function createClosedSettlement(company, fields = {}) {
  const draft = await createDraft(company, fields);
  return company.admin.request(settlementEndpoints.close, buildClose(draft));
}

export function addAdjustment(company, {id}, amount) {
  return company.admin.request(settlementEndpoints.addAdjustment, {
    params: {id},
    body: {desc: 'Advance', amount},
  });
}
