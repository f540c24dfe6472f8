import type {ReceivingProgress} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {queryRow} from '../db/query.ts';
import {
  getTodayParameters,
  IS_SHIPMENT_OF_TODAY,
} from '../shipments/todayScope.ts';

/** The boxes of today's deliveries, for a statement that takes `getTodayParameters`. */
export const FROM_INBOUND_BOXES = `
  FROM shipments
  JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
  JOIN clients ON clients.company_id = $1 AND clients.id = client_id
  WHERE shipments.company_id = $1 AND ${IS_SHIPMENT_OF_TODAY}
    AND shipments.type = 'delivery' AND shipments.state <> 'canceled'`;

export function getReceivingProgress({
  db,
  company,
}: RequestContext): Promise<ReceivingProgress> {
  return queryRow(
    db,
    `SELECT count(received_at) AS received_box_count, count(*) AS total_box_count ${FROM_INBOUND_BOXES}`,
    getTodayParameters(company),
  );
}
