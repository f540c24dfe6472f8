import {expect} from 'vitest';
import {checkInvariants} from '../../../dev/server/checkInvariants.ts';
import {test} from '../../support/apiTest.ts';
import {
  buildPickedBoxes,
  createDispatchedRoute,
  getPastDate,
  recordProof,
} from '../../support/builders.ts';
import {operations as billingOperations} from '../../support/random-operations/billingOperations.ts';
import {createScenario} from '../../support/random-operations/createScenario.ts';
import {createSettlementMonitor} from '../../support/random-operations/createSettlementMonitor.ts';
import {operations as rateOperations} from '../../support/random-operations/rateOperations.ts';
import {runRandomOperation} from '../../support/random-operations/runRandomOperation.ts';
import {SEEDS} from '../../support/random-operations/seeds.ts';

// The run of all commands completes few stops. This one has enough of them to change settled work many times.
const OPERATION_COUNT = 70;

async function completeRoute({company, drivers, pickElement}) {
  const driver = pickElement(drivers);
  const type = pickElement(['delivery', 'pickup']);
  const {stops} = await createDispatchedRoute(company, {
    driver,
    type,
    date: getPastDate(company, pickElement([0, 0, 1])),
    shipments: pickElement([
      [{boxCount: 2}],
      [{weightLb: 3}, {volumeFt3: 0.5}],
    ]),
  });
  for (const stop of stops) {
    const pickedBoxes = buildPickedBoxes(stop.shipment.boxes.slice(0, 1));
    await recordProof(
      driver,
      stop,
      type === 'pickup' ? {...driver.pickupEvidence, pickedBoxes} : {},
    );
  }
}

const BILLING_OPERATIONS = [
  ...billingOperations,
  ...rateOperations,
  {runOperation: completeRoute, weight: 2},
];

test.for(SEEDS)(
  'settlements follow the facts after each random billing operation of seed %i',
  async (seed, {server, company}) => {
    const scenario = await createScenario(company, seed);
    const listSettlementViolations = createSettlementMonitor(company);

    for (let index = 0; index < OPERATION_COUNT; index++) {
      await runRandomOperation(scenario, BILLING_OPERATIONS);

      expect(
        await listSettlementViolations(),
        `operation index=${index}`,
      ).toEqual([]);
    }
    expect(
      await checkInvariants({
        db: server.dependencies.pool,
        companyId: company.id,
      }),
    ).toEqual([]);
  },
);
