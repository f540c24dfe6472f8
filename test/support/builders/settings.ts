import {
  clientEndpoints,
  companyEndpoints,
  userEndpoints,
  zoneEndpoints,
} from '@tramo/domain';

export function updateCompany(company, body) {
  return company.admin.request(companyEndpoints.update, {body});
}

export function allowOneAttempt(company) {
  return updateCompany(company, {maxAttempts: 1});
}

export function updateUser(company, {user}, body) {
  return company.admin.request(userEndpoints.update, {params: user, body});
}

export function createZone(company, fields = {}) {
  return company.admin.request(zoneEndpoints.create, {
    body: {name: 'Old San Juan', postalCodes: ['00901'], ...fields},
  });
}

export function createClient(company, fields = {}) {
  return company.admin.request(clientEndpoints.create, {
    body: {name: 'Globex', ...fields},
  });
}
