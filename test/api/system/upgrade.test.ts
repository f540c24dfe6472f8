import {
  getMediaId,
  importEndpoints,
  mediaEndpoints,
  authEndpoints,
  proofEndpoints,
  settlementEndpoints,
} from '@tramo/domain';
import {expect, test as baseTest} from 'vitest';
import {checkInvariants} from '../../../dev/server/checkInvariants.ts';
import {findSettlementViolations} from '../../../dev/server/findSettlementViolations.ts';
import {
  buildBalanceClosing,
  buildClose,
  getSettlement,
  readSampleImage,
} from '../../support/builders.ts';
import {finishAllWork} from '../../support/finishAllWork.ts';
import {listReportViolations} from '../../support/random-operations/listReportViolations.ts';
import {readReleaseFixture} from '../../support/releaseFixture.ts';
import {startUpgradedServer} from '../../support/startUpgradedServer.ts';
import {buildActor} from '../../support/testCompany.ts';

const RELEASED_RESPONSES = readReleaseFixture('responses');

const test = baseTest
  .extend('server', async ({}, {onCleanup}) => {
    const server = await startUpgradedServer();
    onCleanup(server.stopServer);
    return server;
  })
  .extend('company', ({server}) => {
    const [admin, dispatcher, ...drivers] = readReleaseFixture('sessions').map(
      session => buildActor(server, null, session),
    );
    return {...admin.session.company, admin, dispatcher, drivers};
  });

test('every record and total is what the release returned', async ({
  company,
}) => {
  for (const [path, expected] of Object.entries(RELEASED_RESPONSES)) {
    const body = await company.admin.request({method: 'get', path});

    expect(body, path).toMatchObject(expected);
  }
});

test("Reports agrees with the release's settlements and with those that follow them", async ({
  company,
}) => {
  const balances = await company.admin.request(
    settlementEndpoints.listBalances,
    {query: {}},
  );
  for (const balance of balances.items.filter(({lines}) => lines.length > 0)) {
    const draft = balance.draftId
      ? {id: balance.draftId}
      : await company.admin.request(settlementEndpoints.create, {
          body: balance,
        });
    await company.admin.request(settlementEndpoints.close, {
      params: draft,
      body: buildBalanceClosing(balance),
    });
  }

  const {items} = await company.admin.request(settlementEndpoints.list, {
    query: {},
  });

  expect(await listReportViolations(company, items, 'driver')).toEqual([]);
});

test('a stored signature has its bytes', async ({company}) => {
  const {signatureUrl} = RELEASED_RESPONSES['/proofs'].items.find(
    proof => proof.signatureUrl,
  );

  const bytes = await company.admin.request(mediaEndpoints.get, {
    params: {id: getMediaId(signatureUrl)},
  });

  expect(Buffer.from(bytes)).toEqual(readSampleImage('signature.png'));
});

test('a stored session refreshes', async ({company: {admin}}) => {
  const session = await admin.request(authEndpoints.refresh, {
    body: admin.session,
  });

  expect(session.user.id).toBe(admin.user.id);
});

test('the retry of a proof that the release stored gets the stored proof', async ({
  company,
}) => {
  for (const body of readReleaseFixture('proof-requests')) {
    const proof = await company.drivers[0].request(proofEndpoints.create, {
      body,
    });

    expect(proof).toMatchObject(
      RELEASED_RESPONSES['/proofs'].items.find(({id}) => id === body.id),
    );
  }
});

test("the day continues from the open import to the client's closed settlement", async ({
  server,
  company,
}) => {
  const {pool} = server.dependencies;
  const [batch] = RELEASED_RESPONSES['/imports'].items;
  const draft = RELEASED_RESPONSES['/settlements'].items.find(
    ({state}) => state === 'draft',
  );

  await company.admin.request(importEndpoints.save, {
    params: batch,
    body: {skipInvalid: true},
  });
  await finishAllWork(company, company.drivers);
  const {number, total, lines} = await company.admin.request(
    settlementEndpoints.close,
    buildClose(await getSettlement(company, draft)),
  );

  // 14 packages of the period, the late one and the voided one.
  expect(lines.filter(({unit}) => unit === 'package')).toMatchObject([
    {kind: 'period', qty: 14},
    {kind: 'prior', qty: 1},
    {kind: 'reversal', qty: -1},
  ]);
  // Packages 70.00, pounds 8.94 + 0.94 - 0.31, six routes 60.00, and the adjustment of -7.50.
  expect({number, total}).toEqual({number: '2026-0004', total: '132.07'});
  expect(await checkInvariants({db: pool, companyId: company.id})).toEqual([]);
  expect(await findSettlementViolations(pool)).toEqual([]);
});
