import {countEndpoints, inventoryEndpoints} from '@tramo/domain';
import {listItems} from './shipments.ts';

export function listInventory(company, filter = {}) {
  return listItems(company, inventoryEndpoints.list, filter);
}

/** Adds `code` to the admin's count. */
export function countCode(company, code) {
  return company.admin.request(countEndpoints.countBox, {body: {code}});
}

export function listCountDifferences(company, type) {
  return listItems(company, countEndpoints.listDifferences, {type});
}
