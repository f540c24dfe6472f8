import {
  getClientStatus,
  type ClientStatus,
  type ClientStatusFacts,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {
  buildNoAttemptLeftCondition,
  LATER_REMAINDER_CONDITION,
} from '../shipmentConditions.ts';

/** The `ClientStatusFacts` of a row of `shipments`. */
export const CLIENT_STATUS_FACTS = `jsonb_build_object(
  'type', shipments.type, 'state', shipments.state, 'hold', hold,
  'hasFailedVisit', last_failure_reason IS NOT NULL,
  'hasAttemptLeft', NOT ${buildNoAttemptLeftCondition('(SELECT max_attempts FROM companies WHERE id = $1)')},
  'hasUndeliveredRemainder', shipments.state = 'delivered' AND EXISTS (
    SELECT FROM shipments remainders WHERE ${LATER_REMAINDER_CONDITION} AND remainders.state <> 'delivered'),
  'cancellationReason', CASE WHEN shipments.state = 'canceled' THEN (
    SELECT details ->> 'reason' FROM shipment_events
    WHERE company_id = $1 AND shipment_id = shipments.id AND type = 'canceled'
    ORDER BY creation_order DESC LIMIT 1
  ) END)`;

/** Adds to each shipment what its client is told. It leaves out one that has been deleted since it was read. */
export async function attachClientStatuses<Item extends {id: string}>(
  {db, companyId}: CompanyScope,
  shipments: Item[],
): Promise<(Item & {clientStatus: ClientStatus})[]> {
  const rows = await queryRows<{id: string; facts: ClientStatusFacts}>(
    db,
    `SELECT id, ${CLIENT_STATUS_FACTS} AS facts FROM shipments WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, shipments.map(shipment => shipment.id)],
  );
  const factsById = new Map(rows.map(({id, facts}) => [id, facts]));
  return shipments.flatMap(shipment => {
    const facts = factsById.get(shipment.id);
    return facts ? [{...shipment, clientStatus: getClientStatus(facts)}] : [];
  });
}
