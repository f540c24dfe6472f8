import {refreshStatistics} from '@tramo/server/shipments/refreshStatistics.ts';
import {expect, vi} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {buildManifest, saveBatch, uploadFile} from '../../support/builders.ts';

async function runsAnalyze({dependencies: {pool}}, company, newShipmentCount) {
  const query = vi.fn(statement => pool.query(statement));
  await refreshStatistics(
    {db: {query}, companyId: company.id},
    newShipmentCount,
  );
  return query.mock.calls.some(([statement]) =>
    String(statement).startsWith('ANALYZE'),
  );
}

test("analyzes the tables after a company's first 100 shipments", async ({
  server,
  company,
}) => {
  expect(await runsAnalyze(server, company, 100)).toBe(true);
});

test("leaves less than a tenth of a company's shipments to autovacuum", async ({
  server,
  company,
}) => {
  const codes = Array.from({length: 1001}, (_, index) => `A${index}`);
  await saveBatch(company, await uploadFile(company, buildManifest(...codes)));

  expect(await runsAnalyze(server, company, 100)).toBe(false);
});
