import {importEndpoints} from '@tramo/domain';

export const ADDRESS = '254 Calle Luna';

export function buildTextFile(name, lines) {
  return {name, mediaType: 'text/plain', bytes: Buffer.from(lines.join('\n'))};
}

export function buildCsv(...lines) {
  return buildTextFile('orders.csv', lines);
}

export function buildJson(value) {
  return buildTextFile('orders.json', [JSON.stringify(value)]);
}

/** Returns a CSV file with one row per tracking code. */
export function buildManifest(...trackingCodes) {
  return buildCsv(
    'Tracking,Address',
    ...trackingCodes.map(code => `${code},${ADDRESS}`),
  );
}

export function uploadFile(company, file, fields = {}) {
  return company.dispatcher.request(importEndpoints.create, {
    body: {clientId: company.client.id, ...fields},
    file,
  });
}
