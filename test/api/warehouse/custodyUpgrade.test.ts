import {expect, test} from 'vitest';
import {startUpgradedServer} from '../../support/startUpgradedServer.ts';

/** Cancels shipments of the release as version 1.0.0 did, without touching their boxes. */
const CANCEL_SHIPMENTS = `
  INSERT INTO shipment_events (company_id, shipment_id, type, user_id, details, at)
  SELECT company_id, id, events.type, created_by, details::jsonb, state_changed_at
  FROM (VALUES
    (1, 'PHONE-3', 'canceled', '{"reason": "withdrawn"}'),
    (2, 'PHONE-4', 'canceled', '{"reason": "lost"}'),
    (3, 'PHONE-5', 'canceled', '{"reason": "withdrawn"}'),
    (4, 'PHONE-5', 'box_set_aside', '{"boxNumber": 1}'),
    (5, 'PAST-4', 'canceled', '{"reason": "returned_to_client"}')
  ) AS events (index, tracking_code, type, details)
  JOIN shipments USING (tracking_code)
  ORDER BY index;
  UPDATE shipments SET state = 'canceled' WHERE id IN (SELECT shipment_id FROM shipment_events WHERE type = 'canceled');
  UPDATE stops SET state = 'canceled'
  WHERE state = 'pending' AND shipment_id IN (SELECT id FROM shipments WHERE state = 'canceled')`;

test("the upgrade locates the boxes of the release's canceled shipments", async ({
  onTestFinished,
}) => {
  const server = await startUpgradedServer(CANCEL_SHIPMENTS);
  onTestFinished(server.stopServer);

  const {rows} = await server.dependencies.pool.query({
    text: 'SELECT barcode, coalesce(role, state) FROM boxes LEFT JOIN users ON users.id = holder_driver_id',
    rowMode: 'array',
  });

  expect(Object.fromEntries(rows)).toMatchObject({
    'PHONE-3': 'driver',
    'PHONE-4': 'written_off',
    'PHONE-5': 'in_warehouse',
    'PAST-4': 'handed_over',
  });
});
