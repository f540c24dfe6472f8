import {
  companyEndpoints,
  rateEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
  userEndpoints,
} from '@tramo/domain';
import {closeSettlement} from '@tramo/server/billing/settlements/closeSettlement.ts';
import {runCommand} from '@tramo/server/platform/db/runCommand.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildClose,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getClientParty,
  getPastDate,
  getPastPeriod,
  getSettlement,
  voidProof,
} from '../../support/builders.ts';
import {createRequestContext} from '../../support/createRequestContext.ts';
import {createTestCompany} from '../../support/testCompany.ts';

function sendClose(company, draft, actor = company.admin) {
  return actor.send(settlementEndpoints.close, buildClose(draft));
}

test('a manager cannot close', async ({company}) => {
  const manager = await company.createActor('manager');

  const response = await sendClose(
    company,
    await createDraftSettlement(company),
    manager,
  );

  expect(response.status).toBe(403);
});

test('refuses a total that changed after the admin saw it', async ({
  company,
}) => {
  await createRate(company);
  const draft = await createDraftSettlement(company);
  await deliverRoute(company);

  const response = await sendClose(company, draft);

  expect(response.body.error).toMatchObject({
    code: 'settlement_total_changed',
    details: {total: '2.00'},
  });
});

test('refuses work that has no rate on its date', async ({company}) => {
  await createRate(company, {effectiveFrom: company.today});
  await deliverRoute(company, {date: getPastDate(company, 1)});

  const response = await sendClose(
    company,
    await createDraftSettlement(company),
  );

  expect(response.body.error.code).toBe('settlement_has_unrated_work');
});

test('accepts a rate of 0', async ({company}) => {
  await createRate(company, {amount: '0'});
  await deliverRoute(company);

  expect(await createClosedSettlement(company)).toMatchObject({
    state: 'closed',
    total: '0.00',
  });
});

test('refuses an overlapping period with the number that it overlaps', async ({
  company,
}) => {
  const {number} = await createClosedSettlement(
    company,
    getPastPeriod(company, 13, 6),
  );

  const response = await sendClose(
    company,
    await createDraftSettlement(company, getPastPeriod(company, 6, 0)),
  );

  expect(response).toMatchObject({
    status: 409,
    body: {error: {code: 'settlement_period_overlap', details: {number}}},
  });
});

test.for(['update', 'addAdjustment', 'close', 'delete'])(
  'a closed settlement refuses %s',
  async (endpointName, {company}) => {
    const {id, total} = await createClosedSettlement(company);

    const response = await company.admin.send(
      settlementEndpoints[endpointName],
      {
        params: {id},
        body: {
          periodFrom: company.today,
          desc: 'Toll',
          amount: '1',
          expectedTotal: total,
        },
      },
    );

    expect(response.body.error.code).toBe('settlement_closed');
  },
);

test('concurrent closes leave no gap or repeat in the numbers', async ({
  company,
}) => {
  const drafts = await Promise.all(
    [1, 1, 2, 2, 3, 4].map(daysAgo =>
      createDraftSettlement(company, getPastPeriod(company, daysAgo, daysAgo)),
    ),
  );

  const responses = await Promise.all(
    [...drafts, ...drafts].map(draft => sendClose(company, draft)),
  );

  expect(
    responses
      .filter(({status}) => status === 200)
      .map(({body}) => body.number.slice(5))
      .sort(),
  ).toEqual(['0001', '0002', '0003', '0004']);
});

test('a rolled-back close leaves its number and its work to the next close', async ({
  server,
  company,
}) => {
  await createRate(company);
  await deliverRoute(company);
  const draft = await createDraftSettlement(company);
  const context = createRequestContext(server, company);
  await expect(
    runCommand(context, async commandContext => {
      await closeSettlement(commandContext, draft.id, {
        expectedTotal: draft.total,
      });
      throw new Error('Failure before the commit');
    }),
  ).rejects.toThrow('Failure before the commit');

  const response = await sendClose(company, draft);

  expect(response.body).toMatchObject({
    number: `${company.today.slice(0, 4)}-0001`,
    total: '2.00',
  });
});

test("numbers restart at New Year in the company's time zone", async ({
  server,
}) => {
  server.setTime(new Date('2031-01-01T03:59:00Z'));
  const company = await createTestCompany(server, {
    timeZone: 'America/Puerto_Rico',
  });
  const lastOfYear = await createClosedSettlement(company);

  server.setTime(new Date('2031-01-01T04:01:00Z'));
  const firstOfYear = await createClosedSettlement(
    company,
    getClientParty(company.client),
  );

  expect([lastOfYear.number, firstOfYear.number]).toEqual([
    '2030-0001',
    '2031-0001',
  ]);
});

test('later edits of rates, weights and names leave a closed settlement unchanged', async ({
  company,
}) => {
  const {admin, driver} = company;
  const rate = await createRate(company, {unit: 'lb'});
  const [proof] = await deliverRoute(company, {
    shipments: [{weightLb: 10, recipientName: 'Rita'}],
  });
  const settlement = await createClosedSettlement(company);

  await voidProof(company, proof);
  await admin.request(shipmentEndpoints.update, {
    params: {id: proof.shipmentId},
    body: {weightLb: 99, recipientName: 'Renamed'},
  });
  await admin.request(rateEndpoints.update, {
    params: rate,
    body: {amount: '9'},
  });
  await admin.request(userEndpoints.update, {
    params: driver.user,
    body: {name: 'Renamed'},
  });
  await admin.request(companyEndpoints.update, {
    body: {name: 'Renamed', locale: 'es'},
  });

  expect(await getSettlement(company, settlement)).toEqual(settlement);
  expect(
    await admin.request(settlementEndpoints.listStops, {params: settlement}),
  ).toMatchObject({items: [{weightLb: 10, recipientName: 'Rita'}]});
});

test('a later correction leaves a closed settlement unchanged', async ({
  company,
}) => {
  await createRate(company, {unit: 'lb'});
  const [proof] = await deliverRoute(company, {shipments: [{weightLb: 10}]});
  const settlement = await createClosedSettlement(company);

  await company.admin.request(shipmentEndpoints.update, {
    params: {id: proof.shipmentId},
    body: {weightLb: 99},
  });

  expect(await getSettlement(company, settlement)).toEqual(settlement);
});

test('a driver lists only their own closed settlements', async ({company}) => {
  const statement = await createClosedSettlement(company);
  await createClosedSettlement(company, getClientParty(company.client));
  await createDraftSettlement(company);

  const {items} = await company.driver.request(settlementEndpoints.list, {});

  expect(items).toEqual([statement]);
});

test.for(['get', 'listStops', 'getPdf', 'getXlsx'])(
  "%s hides a draft and another party's settlement from a driver",
  async (endpointName, {company}) => {
    const settlements = [
      await createDraftSettlement(company),
      await createClosedSettlement(company, getClientParty(company.client)),
    ];

    const responses = await Promise.all(
      settlements.map(params =>
        company.driver.send(settlementEndpoints[endpointName], {params}),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual([404, 404]);
  },
);
