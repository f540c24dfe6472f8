import type {ReceivingProgress} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {queryRow} from '../db/query.ts';
import {
  getTodayParameters,
  IS_SHIPMENT_OF_TODAY,
} from '../shipments/todayScope.ts';

export function getReceivingProgress({
  db,
  company,
}: RequestContext): Promise<ReceivingProgress> {
  return queryRow(
    db,
    `SELECT count(boxes.received_at) AS received_box_count, count(*) AS total_box_count
     FROM shipments
     JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
     WHERE shipments.company_id = $1 AND ${IS_SHIPMENT_OF_TODAY}
       AND shipments.type = 'delivery' AND shipments.state <> 'canceled'`,
    getTodayParameters(company),
  );
}
