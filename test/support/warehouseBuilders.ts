import {warehouseEndpoints} from '@tramo/domain';

export function scanAtReceiving(company, code, fields = {}) {
  return company.dispatcher.request(warehouseEndpoints.receiveBox, {
    body: {code, ...fields},
  });
}
