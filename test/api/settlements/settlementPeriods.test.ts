import {addDays, settlementEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildClose,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getPastPeriod,
} from '../../support/builders.ts';

function getFuturePeriod({today}, firstDayOffset) {
  return {
    periodFrom: addDays(today, firstDayOffset),
    periodTo: addDays(today, 365),
  };
}

test('closing a period that ends next year ends it today', async ({
  company,
}) => {
  const {periodTo} = await createClosedSettlement(
    company,
    getFuturePeriod(company, -6),
  );

  expect(periodTo).toBe(company.today);
});

test('a period that starts tomorrow ends tomorrow, and takes the late work', async ({
  company,
}) => {
  await createRate(company);
  await createClosedSettlement(company);
  await deliverRoute(company);

  expect(
    await createClosedSettlement(company, getFuturePeriod(company, 1)),
  ).toMatchObject({
    periodTo: addDays(company.today, 1),
    total: '2.00',
  });
});

test('refuses to close a period that starts after tomorrow', async ({
  company,
}) => {
  await expect(
    createClosedSettlement(company, getFuturePeriod(company, 2)),
  ).rejects.toThrow('settlement_period_not_started');
});

test('refuses a total that includes work dated after the closed period', async ({
  company,
}) => {
  await createRate(company);
  await deliverRoute(company);
  await deliverRoute(company, {date: addDays(company.today, 3)});
  const draft = await createDraftSettlement(
    company,
    getFuturePeriod(company, 0),
  );

  const {body} = await company.admin.send(
    settlementEndpoints.close,
    buildClose(draft),
  );

  expect(body.error).toMatchObject({
    code: 'settlement_total_changed',
    details: {total: '2.00'},
  });
});

test("closes the confirmed period after another user changed the draft's", async ({
  company,
}) => {
  const period = getPastPeriod(company, 6, 3);
  const draft = await createDraftSettlement(company, period);
  await company.admin.request(settlementEndpoints.update, {
    params: draft,
    body: getPastPeriod(company, 9, 0),
  });

  const settlement = await company.admin.request(settlementEndpoints.close, {
    params: draft,
    body: {...period, expectedTotal: draft.total},
  });

  expect(settlement).toMatchObject(period);
});
