import {proofEndpoints, rateEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {findSettlementViolations} from '../../../dev/server/findSettlementViolations.ts';
import {test} from '../../support/apiTest.ts';
import {
  createClosedSettlement,
  createDispatchedRoute,
  createRate,
  getClientParty,
  getPastDate,
  getPastPeriod,
  recordProof,
  voidProof,
} from '../../support/builders.ts';

const WORK_DAYS_AGO = 10;

/** Dispatches a route on a past date. Each call of `closeNextPeriod` closes one more day, from that date on. */
async function createPastRoute(
  company,
  {units = ['stop'], shipments = [{}, {}], party = {}} = {},
) {
  const rates = await Promise.all(
    units.map(unit => createRate(company, {...party, unit})),
  );
  const {stops} = await createDispatchedRoute(company, {
    date: getPastDate(company, WORK_DAYS_AGO),
    shipments,
  });
  let daysAgo = WORK_DAYS_AGO + 1;
  return {
    rates,
    deliverStop: (index, fields) =>
      recordProof(company.driver, stops[index], fields),
    async closeNextPeriod() {
      daysAgo--;
      const {lines} = await createClosedSettlement(company, {
        ...party,
        ...getPastPeriod(company, daysAgo, daysAgo),
      });
      return lines.map(({kind, unit, qty, amount}) => [
        kind,
        unit,
        qty,
        amount,
      ]);
    },
  };
}

test('a late proof joins the next settlement as a prior-period line, once', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company);
  await closeNextPeriod();

  await deliverStop(0);

  expect(await closeNextPeriod()).toEqual([['prior', 'stop', 1, '2.00']]);
  expect(await closeNextPeriod()).toEqual([]);
});

test('a late proof takes the rate of its own date', async ({company}) => {
  const {rates, deliverStop, closeNextPeriod} = await createPastRoute(company);
  await closeNextPeriod();
  await company.admin.request(rateEndpoints.addVersion, {
    params: rates[0],
    body: {amount: '9', effectiveFrom: getPastDate(company, WORK_DAYS_AGO - 1)},
  });

  await deliverStop(0);

  expect(await closeNextPeriod()).toEqual([['prior', 'stop', 1, '2.00']]);
});

test('a late proof does not pay its day, route or address again', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['stop', 'address', 'route', 'day'],
  });
  await deliverStop(0);
  await closeNextPeriod();

  await deliverStop(1);

  expect(await closeNextPeriod()).toEqual([['prior', 'stop', 1, '2.00']]);
});

test('a proof in review is paid only after it is accepted', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company);
  const proof = await deliverStop(0, {
    requestReview: true,
    lat: null,
    lng: null,
  });
  expect(await closeNextPeriod()).toEqual([]);

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(await closeNextPeriod()).toEqual([['prior', 'stop', 1, '2.00']]);
});

test('a proof voided before the close is not paid', async ({company}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company);

  await voidProof(company, await deliverStop(0));

  expect(await closeNextPeriod()).toEqual([]);
});

test('a settled proof that is voided becomes a negative line, once', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    party: getClientParty(company.client),
  });
  const proof = await deliverStop(0);
  await closeNextPeriod();

  await voidProof(company, proof);

  expect(await closeNextPeriod()).toEqual([['reversal', 'stop', -1, '-2.00']]);
  expect(await closeNextPeriod()).toEqual([]);
});

test('a reversal uses the rate and the weight that were settled', async ({
  company,
}) => {
  const {rates, deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['lb'],
    shipments: [{weightLb: 10.5}],
  });
  const proof = await deliverStop(0);
  await closeNextPeriod();
  await company.admin.request(rateEndpoints.delete, {params: rates[0]});
  await createRate(company, {unit: 'day'});

  await voidProof(company, proof);
  await company.admin.request(shipmentEndpoints.update, {
    params: {id: proof.shipmentId},
    body: {weightLb: 99},
  });

  expect(await closeNextPeriod()).toEqual([
    ['reversal', 'lb', -10.5, '-21.00'],
  ]);
});

test('a day, a route and an address are reversed only with their last proof', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['address', 'route', 'day'],
  });
  const firstProof = await deliverStop(0);
  await closeNextPeriod();
  const lateProof = await deliverStop(1);
  await closeNextPeriod();
  await voidProof(company, firstProof);
  expect(await closeNextPeriod()).toEqual([]);

  await voidProof(company, lateProof);

  expect(await closeNextPeriod()).toEqual([
    ['reversal', 'address', -1, '-2.00'],
    ['reversal', 'route', -1, '-2.00'],
    ['reversal', 'day', -1, '-2.00'],
  ]);
});

test('a day stays paid when a late proof replaces its voided one', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['day'],
  });
  const proof = await deliverStop(0);
  await closeNextPeriod();

  await voidProof(company, proof);
  await deliverStop(1);

  expect(await closeNextPeriod()).toEqual([]);
});

test('a reversed day is paid again when a late proof arrives', async ({
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['day'],
  });
  const proof = await deliverStop(0);
  await closeNextPeriod();
  await voidProof(company, proof);
  await closeNextPeriod();

  await deliverStop(1);

  expect(await closeNextPeriod()).toEqual([['prior', 'day', 1, '2.00']]);
});

test('late and voided proofs leave no work counted twice or missed', async ({
  server,
  company,
}) => {
  const {deliverStop, closeNextPeriod} = await createPastRoute(company, {
    units: ['stop', 'box', 'day'],
  });
  const proof = await deliverStop(0);
  await closeNextPeriod();
  await voidProof(company, proof);
  await deliverStop(1);
  await closeNextPeriod();

  expect(await findSettlementViolations(server.dependencies.pool)).toEqual([]);
});
