import {expect} from 'vitest';
import {checkInvariants} from '../../../dev/server/checkInvariants.ts';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  createDispatchedStop,
  listReviewTypes,
} from '../../support/builders.ts';
import {createRandomOperations} from '../../support/randomOperations.ts';

const OPERATION_COUNT = 100;

function getScope(server, company) {
  return {db: server.dependencies.pool, companyId: company.id};
}

test.for([1, 2, 3])(
  'the invariants hold after each random operation of seed %i',
  async (seed, {server, company}) => {
    await allowOneAttempt(company);
    const {runOperation, acknowledgedProofIds} = await createRandomOperations(
      company,
      seed,
    );

    for (let index = 0; index < OPERATION_COUNT; index++) {
      await runOperation();

      expect(
        await checkInvariants(getScope(server, company), acknowledgedProofIds),
        `operation index=${index}`,
      ).toEqual([]);
    }
  },
);

test('users can finish all the work that random operations leave', async ({
  company,
}) => {
  await allowOneAttempt(company);
  const operations = await createRandomOperations(company, 4);
  for (let index = 0; index < OPERATION_COUNT; index++) {
    await operations.runOperation();
  }

  await operations.finishAllWork();

  expect(await operations.listOpenShipments()).toEqual([]);
  expect(await listReviewTypes(company)).toEqual([]);
});

test('the check reports a record that breaks an invariant', async ({
  server,
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await server.dependencies.pool.query(
    "UPDATE routes SET state = 'closed' WHERE id = $1",
    [stop.routeId],
  );

  expect(await checkInvariants(getScope(server, company))).toEqual([
    {invariant: 'a closed route has no pending stop', id: stop.id},
  ]);
});
