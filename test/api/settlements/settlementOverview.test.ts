import {settlementEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getClientParty,
  getDriverParty,
  getPastDate,
  getPastPeriod,
  updateUser,
} from '../../support/builders.ts';

async function getBalance(company, {partyId} = getDriverParty(company.driver)) {
  const {items} = await company.admin.request(
    settlementEndpoints.listBalances,
    {query: {}},
  );
  return items.find(balance => balance.partyId === partyId);
}

test("the overview counts from the day after a party's last close", async ({
  company,
}) => {
  await createRate(company);
  await deliverRoute(company, {date: getPastDate(company, 8)});
  await createClosedSettlement(company, getPastPeriod(company, 13, 7));
  await deliverRoute(company, {shipments: [{}, {}]});

  expect(await getBalance(company)).toMatchObject({
    ...getPastPeriod(company, 6, 0),
    total: '4.00',
  });
});

test('the overview flags work that has no rate', async ({company}) => {
  await createRate(company);
  await deliverRoute(company);

  const balance = await getBalance(company, getClientParty(company.client));

  expect(balance.unratedStopCount).toBe(1);
});

test("the overview includes the adjustments of a party's draft", async ({
  company,
}) => {
  const draft = await addAdjustment(
    company,
    await createDraftSettlement(company),
    '14.50',
  );

  expect(await getBalance(company)).toMatchObject({
    draftId: draft.id,
    total: '14.50',
  });
});

test('the overview keeps a deactivated driver who has unpaid work', async ({
  company,
}) => {
  await createRate(company);
  await deliverRoute(company);

  await updateUser(company, company.driver, {active: false});

  expect((await getBalance(company)).total).toBe('2.00');
});

test('the overview offers tomorrow to an adjustment that is left after today closed', async ({
  company,
}) => {
  await createClosedSettlement(company);
  await addAdjustment(company, await createDraftSettlement(company), '14.50');

  expect(await getBalance(company)).toMatchObject({
    total: '14.50',
    overlappedSettlement: null,
  });
});

test('the overview gives the dates of unsettled work before a closed period', async ({
  company,
}) => {
  await deliverRoute(company, {date: getPastDate(company, 9)});
  await createClosedSettlement(company);

  expect((await getBalance(company)).earlierWorkPeriod).toEqual(
    getPastPeriod(company, 9, 9),
  );
});
