import {expect} from 'vitest';
import {checkInvariants} from '../../../dev/server/checkInvariants.ts';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  createDispatchedStop,
  listOpenShipments,
  listReviewTypes,
} from '../../support/builders.ts';
import {finishAllWork} from '../../support/finishAllWork.ts';
import {createProofMonitor} from '../../support/random-operations/createProofMonitor.ts';
import {createCustodyMonitor} from '../../support/random-operations/createCustodyMonitor.ts';
import {createScenario} from '../../support/random-operations/createScenario.ts';
import {createSettlementMonitor} from '../../support/random-operations/createSettlementMonitor.ts';
import {runRandomOperation} from '../../support/random-operations/runRandomOperation.ts';
import {SEEDS} from '../../support/random-operations/seeds.ts';

const OPERATION_COUNT = 100;

function getScope(server, company) {
  return {db: server.dependencies.pool, companyId: company.id};
}

test.for(SEEDS)(
  'the invariants hold after each random operation of seed %i',
  async (seed, {server, company}) => {
    await allowOneAttempt(company);
    const scenario = await createScenario(company, seed);
    const listChangedProofs = createProofMonitor(company);
    const listSettlementViolations = createSettlementMonitor(company);
    const custodyViolations = createCustodyMonitor(
      server.dependencies.pool,
      company,
    );

    for (let index = 0; index < OPERATION_COUNT; index++) {
      await runRandomOperation(scenario);

      expect(
        await checkInvariants(
          getScope(server, company),
          scenario.acknowledgedProofIds,
        ),
        `operation index=${index}`,
      ).toEqual([]);
      expect(await listChangedProofs(), `operation index=${index}`).toEqual([]);
      expect(custodyViolations, `operation index=${index}`).toEqual([]);
      expect(
        await listSettlementViolations(),
        `operation index=${index}`,
      ).toEqual([]);
    }
  },
);

test.for(SEEDS)(
  'users can deliver or collect all that the random operations of seed %i leave open',
  async (seed, {server, company}) => {
    await allowOneAttempt(company);
    const scenario = await createScenario(company, seed);
    for (let index = 0; index < OPERATION_COUNT; index++) {
      await runRandomOperation(scenario);
    }

    await finishAllWork(company, scenario.drivers);

    expect(await listOpenShipments(company)).toEqual([]);
    expect(await listReviewTypes(company)).toEqual([]);
    const {rows: heldBoxes} = await server.dependencies.pool.query(
      "SELECT barcode FROM boxes WHERE company_id = $1 AND state = 'on_vehicle'",
      [company.id],
    );
    expect(heldBoxes).toEqual([]);
  },
);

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
    {invariant: 'a pending stop of a closed route awaits review', id: stop.id},
  ]);
});
