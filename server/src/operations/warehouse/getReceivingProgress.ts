import type {ReceivingProgress} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {queryRow} from '../../platform/db/query.ts';
import {
  getTodayParameters,
  IS_SHIPMENT_OF_TODAY,
} from '../../shipments/todayScope.ts';

/** Matches today's deliveries, in a statement that takes `getTodayParameters`. */
export const IS_INBOUND_SHIPMENT = `
  shipments.company_id = $1 AND ${IS_SHIPMENT_OF_TODAY}
  AND shipments.type = 'delivery' AND shipments.state <> 'canceled'`;

export function getReceivingProgress({
  db,
  company,
}: RequestContext): Promise<ReceivingProgress> {
  return queryRow(
    db,
    `SELECT coalesce(sum(received_box_count), 0) AS received_box_count, coalesce(sum(box_count), 0) AS total_box_count
     FROM shipments
     WHERE ${IS_INBOUND_SHIPMENT}`,
    getTodayParameters(company),
  );
}
