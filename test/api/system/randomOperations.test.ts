import {
  authEndpoints,
  handoverEndpoints,
  settingPreviewEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';
import {apiRouter} from '@tramo/server/app/apiRouter.ts';
import {expect} from 'vitest';
import {checkInvariants} from '../../../dev/server/checkInvariants.ts';
import {test} from '../../support/apiTest.ts';
import {allowOneAttempt} from '../../support/builders.ts';
import {createScenario} from '../../support/random-operations/createScenario.ts';
import {OPERATIONS} from '../../support/random-operations/runRandomOperation.ts';

const MAX_RUN_COUNT = 100;

const ENDPOINTS_WITHOUT_OPERATION = [
  // They change only the caller's own credentials and sessions.
  authEndpoints.login,
  authEndpoints.refresh,
  authEndpoints.logout,
  authEndpoints.changePassword,
  // They are reads that need a body.
  handoverEndpoints.findBox,
  settingPreviewEndpoints.previewCompany,
  settingPreviewEndpoints.previewZone,
  warehouseEndpoints.renderLabels,
  warehouseEndpoints.renderZplLabels,
];

function formatEndpoint({method, path}) {
  return `${method.toUpperCase()} ${path}`;
}

async function listWithoutSuccess(requestHistogram, endpoints) {
  const {values} = await requestHistogram.get();
  const successes = values
    .filter(({labels}) => labels.status < 300)
    .map(({labels}) => `${labels.method} ${labels.route}`);
  return endpoints
    .map(formatEndpoint)
    .filter(name => !successes.includes(name));
}

test('every command has a random operation', () => {
  const knownEndpoints = [
    ...OPERATIONS.flatMap(operation => operation.endpoints),
    ...ENDPOINTS_WITHOUT_OPERATION,
  ];

  const missingEndpoints = apiRouter
    .map(handler => handler.endpoint)
    .filter(
      endpoint =>
        endpoint.method !== 'get' && !knownEndpoints.includes(endpoint),
    );

  expect(missingEndpoints.map(formatEndpoint)).toEqual([]);
});

test.for(OPERATIONS.filter(({endpoints}) => endpoints.length > 0))(
  '$runOperation.name succeeds with each of its commands, and keeps the invariants',
  async ({runOperation, endpoints}, {server, company}) => {
    const {pool, requestHistogram} = server.dependencies;
    await allowOneAttempt(company);
    const scenario = await createScenario(company, 1);
    requestHistogram.reset();

    let remainingNames = endpoints.map(formatEndpoint);
    for (
      let index = 0;
      index < MAX_RUN_COUNT && remainingNames.length > 0;
      index++
    ) {
      await runOperation(scenario);
      remainingNames = await listWithoutSuccess(requestHistogram, endpoints);
    }

    expect(remainingNames).toEqual([]);
    expect(await checkInvariants({db: pool, companyId: company.id})).toEqual(
      [],
    );
  },
);
