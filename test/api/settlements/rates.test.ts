import {rateEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {buildRate, createRate, getDriverParty} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

function sendRate(company, fields) {
  return company.admin.send(rateEndpoints.create, {
    body: buildRate(company, fields),
  });
}

function sendCopy(company, target, fields = {}) {
  return company.admin.send(rateEndpoints.copy, {
    body: {
      ...getDriverParty(company.driver),
      targetPartyIds: [target.user.id],
      ...fields,
    },
  });
}

async function listRates(company, driver = company.driver) {
  const {items} = await company.admin.request(rateEndpoints.list, {
    query: getDriverParty(driver),
  });
  return items
    .map(rate => [rate.unit, rate.amount, rate.effectiveFrom, rate.effectiveTo])
    .sort();
}

test("a rate defaults to the company's currency and to no dates", async ({
  company,
}) => {
  expect(await createRate(company, {amount: '2'})).toMatchObject({
    amount: '2.00',
    currency: 'USD',
    effectiveFrom: null,
    effectiveTo: null,
  });
});

test.for(['-1', '0.00001', '1e3', '1234567890'])(
  'refuses the amount %s',
  async (amount, {company}) => {
    expect((await sendRate(company, {amount})).status).toBe(400);
  },
);

test("refuses a rate for another company's driver", async ({
  server,
  company,
}) => {
  const {driver} = await createTestCompany(server);

  expect((await sendRate(company, getDriverParty(driver))).status).toBe(404);
});

test('refuses a rate that shares a date with another of its unit', async ({
  company,
}) => {
  await createRate(company, {effectiveTo: '2027-01-10'});

  const response = await sendRate(company, {effectiveFrom: '2027-01-10'});

  expect(response.body.error.code).toBe('rate_overlap');
});

test('refuses a second currency for a party', async ({company}) => {
  await createRate(company, {currency: 'MXN'});

  const response = await sendRate(company, {unit: 'day', currency: 'USD'});

  expect(response.body.error.code).toBe('rate_currency_mismatch');
});

test('keeps a rate when its new end is before its start', async ({company}) => {
  const rate = await createRate(company, {effectiveFrom: '2027-01-10'});

  const response = await company.admin.send(rateEndpoints.update, {
    params: rate,
    body: {effectiveTo: '2027-01-09'},
  });

  expect(response.body.error.code).toBe('invalid_date_range');
  expect(
    await company.admin.request(rateEndpoints.get, {params: rate}),
  ).toEqual(rate);
});

test('a change from a date ends the previous version the day before', async ({
  company,
}) => {
  const rate = await createRate(company, {effectiveTo: '2027-06-30'});

  await company.admin.request(rateEndpoints.addVersion, {
    params: rate,
    body: {amount: '2.125', effectiveFrom: '2027-01-01'},
  });

  expect(await listRates(company)).toEqual([
    ['stop', '2.00', null, '2026-12-31'],
    ['stop', '2.125', '2027-01-01', '2027-06-30'],
  ]);
});

test('refuses a change from a date after the rate has ended', async ({
  company,
}) => {
  const rate = await createRate(company, {effectiveTo: '2026-06-30'});

  const response = await company.admin.send(rateEndpoints.addVersion, {
    params: rate,
    body: {amount: '3', effectiveFrom: '2027-01-01'},
  });

  expect(response.body.error.code).toBe('rate_change_out_of_range');
});

test("a copy without a date replaces the target's rates", async ({company}) => {
  const target = await company.createActor('driver');
  await createRate(company);
  await createRate(company, {...getDriverParty(target), unit: 'day'});

  await sendCopy(company, target);

  expect(await listRates(company, target)).toEqual([
    ['stop', '2.00', null, null],
  ]);
});

test("a copy from a date keeps the target's rates before it", async ({
  company,
}) => {
  const target = await company.createActor('driver');
  await createRate(company);
  await createRate(company, {unit: 'lb', effectiveTo: '2026-12-31'});
  await createRate(company, {...getDriverParty(target), amount: '1.50'});

  await sendCopy(company, target, {effectiveFrom: '2027-01-01'});

  expect(await listRates(company, target)).toEqual([
    ['stop', '1.50', null, '2026-12-31'],
    ['stop', '2.00', '2027-01-01', null],
  ]);
});

test("refuses a copy to another company's driver", async ({
  server,
  company,
}) => {
  const {driver} = await createTestCompany(server);
  await createRate(company);

  expect((await sendCopy(company, driver)).status).toBe(404);
});

test('a deletion returns the deleted rate', async ({company}) => {
  const rate = await createRate(company);

  const response = await company.admin.send(rateEndpoints.delete, {
    params: rate,
  });

  expect(response).toMatchObject({status: 200, body: rate});
});
