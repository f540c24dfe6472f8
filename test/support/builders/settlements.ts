import {addDays, rateEndpoints, settlementEndpoints} from '@tramo/domain';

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

/** The period defaults to the seven days that end today. */
export function createDraftSettlement(company, fields = {}) {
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
  const draft = await createDraftSettlement(company, fields);
  return company.admin.request(settlementEndpoints.close, buildClose(draft));
}

export function addAdjustment(company, {id}, amount) {
  return company.admin.request(settlementEndpoints.addAdjustment, {
    params: {id},
    body: {desc: 'Advance', amount},
  });
}
