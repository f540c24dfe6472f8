import {readFileSync} from 'node:fs';
import {expect} from 'vitest';
import {
  checkInvariants,
  QUERIED_INVARIANTS,
} from '../../../dev/server/checkInvariants.ts';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  createDispatchedStop,
  createWebhook,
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

const OPERATION_COUNT = 150;

/** Pricing all work costs more than the operations do. `randomSettlements.test.ts` does it after each one. */
const SETTLEMENT_CHECK_INTERVAL = 5;

/** The invariants that no query of one moment can check. */
const MONITORED_INVARIANTS = {
  exit: 'every state has an exit that a user can reach',
  custody:
    'a box changes hands only by a scan, a proof, a transfer or an explicit decision',
  proofs:
    'short of erasure, only the status, undo status and collection of a proof change',
  settlements:
    'closed settlements keep their amounts, add up with the drafts to the price of the work, and agree with Reports',
};

function getScope(server, company) {
  return {db: server.dependencies.pool, companyId: company.id};
}

async function listUnfinishedWork(server, company) {
  const {rows: heldBoxes} = await server.dependencies.pool.query(
    "SELECT barcode FROM boxes WHERE company_id = $1 AND state = 'on_vehicle'",
    [company.id],
  );
  return [
    ...(await listOpenShipments(company)),
    ...(await listReviewTypes(company)),
    ...heldBoxes,
  ];
}

test.for(SEEDS)(
  'the invariants hold through the random operations of seed %i',
  async (seed, {server, company}) => {
    await allowOneAttempt(company);
    await createWebhook(company);
    const scenario = await createScenario(company, seed);
    const listMovedBoxes = createCustodyMonitor(company);
    const listChangedProofs = createProofMonitor(company);
    const listSettlementViolations = createSettlementMonitor(company);
    const {exit, custody, proofs, settlements} = MONITORED_INVARIANTS;

    for (let count = 1; count <= OPERATION_COUNT; count++) {
      const step = `operation ${count}, ${await runRandomOperation(scenario)}`;

      expect(
        await checkInvariants(
          getScope(server, company),
          scenario.acknowledgedProofIds,
        ),
        step,
      ).toEqual([]);
      expect(listMovedBoxes(), `${step}: ${custody}`).toEqual([]);
      expect(await listChangedProofs(), `${step}: ${proofs}`).toEqual([]);
      if (count % SETTLEMENT_CHECK_INTERVAL === 0) {
        expect(
          await listSettlementViolations(),
          `${step}: ${settlements}`,
        ).toEqual([]);
      }
    }

    await finishAllWork(company, scenario.drivers);

    expect(await listUnfinishedWork(server, company), exit).toEqual([]);
  },
);

test('the documented invariants are the ones that are checked', () => {
  const [section] = readFileSync('docs/business-rules.md', 'utf8').split(
    '## General rules',
  );
  const sentences = section
    .match(/(?<=^- ).*(?=\.$)/gm)
    .flatMap(item => item.split('. '));

  const checkedSentences = [
    ...QUERIED_INVARIANTS,
    ...Object.values(MONITORED_INVARIANTS),
  ].map(name => name[0].toUpperCase() + name.slice(1));

  expect(sentences.sort()).toEqual(checkedSentences.sort());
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
    {invariant: 'a pending stop of a closed route awaits review', id: stop.id},
  ]);
});
