import {randomUUID} from 'node:crypto';
import {apiRouter} from '@tramo/server/app/apiRouter.ts';
import {BILLING_ROWS} from './endpoint-rows/billingRows.ts';
import {INVENTORY_ROWS} from './endpoint-rows/inventoryRows.ts';
import {PROOF_ROWS} from './endpoint-rows/proofRows.ts';
import {ROUTE_ROWS} from './endpoint-rows/routeRows.ts';
import {SETTINGS_ROWS} from './endpoint-rows/settingsRows.ts';
import {SHIPMENT_ROWS} from './endpoint-rows/shipmentRows.ts';

/**
 * Each row holds an endpoint, the roles that may call it, and a well-formed request.
 * `{name}` stands for that record of `createRecords`, and `{unique}` for a new UUID.
 */
const ROWS = [
  ...SETTINGS_ROWS,
  ...SHIPMENT_ROWS,
  ...ROUTE_ROWS,
  ...PROOF_ROWS,
  ...INVENTORY_ROWS,
  ...BILLING_ROWS,
];

const PLACEHOLDER = /{(\w+)}/g;

function matchPath(endpoint, path) {
  return new RegExp(
    `^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(path);
}

export const ENDPOINT_TABLE = ROWS.map(([title, roles, fields = {}, file]) => {
  const [method, path] = title.split(' ');
  const {endpoint} = apiRouter.find(
    handler =>
      handler.endpoint.method === method.toLowerCase() &&
      matchPath(handler.endpoint, path),
  );
  const template = JSON.stringify({
    params: matchPath(endpoint, path).groups,
    [method === 'GET' ? 'query' : 'body']: fields,
  });

  return {
    title,
    endpoint,
    roles,
    recordNames: [...template.matchAll(PLACEHOLDER)]
      .map(([, name]) => name)
      .filter(name => name !== 'unique'),
    /** A name that `records` lacks becomes a new UUID. */
    buildRequest: (records = {}) => ({
      ...JSON.parse(
        template.replace(
          PLACEHOLDER,
          (_, name) => records[name] ?? randomUUID(),
        ),
      ),
      file,
    }),
  };
});
