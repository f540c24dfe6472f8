import type {Page, Shipment, ShipmentQuery} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {createPage, queryRows} from '../db/query.ts';
import {SELECT_SHIPMENTS} from './shipmentQueries.ts';
import {getTodayParameters, IS_SHIPMENT_OF_TODAY} from './todayScope.ts';

export async function listShipments(
  context: RequestContext,
  {scope, state, type, clientId, zoneId, cursor, limit}: ShipmentQuery,
): Promise<Page<Shipment>> {
  const rows = await queryRows<Shipment>(
    context.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1
       AND ($4::text IS NULL OR ${IS_SHIPMENT_OF_TODAY})
       AND ($5::text IS NULL OR state = $5)
       AND ($6::text IS NULL OR type = $6)
       AND ($7::uuid IS NULL OR client_id = $7)
       AND ($8::uuid IS NULL OR zone_id = $8)
       AND ($9::uuid IS NULL
            OR shipments.creation_order < (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = $9))
     ORDER BY shipments.creation_order DESC
     LIMIT $10 + 1`,
    [
      ...getTodayParameters(context.company),
      scope,
      state,
      type,
      clientId,
      zoneId,
      cursor,
      limit,
    ],
  );
  return createPage(rows, limit);
}
