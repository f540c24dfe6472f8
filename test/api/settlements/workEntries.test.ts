import {shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClosedSettlement,
  createRate,
  createZone,
  deliverRoute,
  voidProof,
} from '../../support/builders.ts';

async function listDriverEntries(server, {driver}) {
  const {rows} = await server.dependencies.pool.query(
    'SELECT * FROM work_entries WHERE party_id = $1 ORDER BY creation_order',
    [driver.user.id],
  );
  return rows;
}

test('an entry has the outcome, client, zone and quantities of its delivery', async ({
  server,
  company,
}) => {
  const zone = await createZone(company);

  await deliverRoute(company, {
    shipments: [{zoneId: zone.id, boxCount: 2, weightLb: 3.5}],
  });

  expect(await listDriverEntries(server, company)).toMatchObject([
    {
      outcome: 'delivered',
      client_id: company.client.id,
      zone_id: zone.id,
      stop_count: 1,
      box_count: 2,
      weight_lb: 3.5,
    },
  ]);
});

test('a correction and a void each append a signed entry', async ({
  server,
  company,
}) => {
  const [proof] = await deliverRoute(company, {shipments: [{weightLb: 0.3}]});

  await company.admin.request(shipmentEndpoints.update, {
    params: {id: proof.shipmentId},
    body: {weightLb: 0.1},
  });
  await voidProof(company, proof);

  expect(await listDriverEntries(server, company)).toMatchObject([
    {stop_count: 1, weight_lb: 0.3},
    {stop_count: 0, weight_lb: -0.2},
    {stop_count: -1, weight_lb: -0.1},
  ]);
});

test('a close stamps its entries', async ({server, company}) => {
  await createRate(company);
  await deliverRoute(company);

  const {id} = await createClosedSettlement(company);

  expect(await listDriverEntries(server, company)).toMatchObject([
    {settlement_id: id},
  ]);
});
