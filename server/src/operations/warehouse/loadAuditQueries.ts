import {
  assertRouteIsVisible,
  isRouteUndispatched,
  type LoadAudit,
  type UnloadedBox,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {MISSING_BOX_COLUMNS} from '../../shipments/boxes/boxQueries.ts';
import {listBoxesToUnload} from '../routes/heldBoxQueries.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {VISIT_ORDER} from '../routes/stops/visitOrderQueries.ts';

export async function getLoadAudit(
  context: RequestContext,
  routeId: string,
): Promise<LoadAudit> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsVisible(context.accessScope, route);
  const missingBoxes = await queryRows<UnloadedBox>(
    context.db,
    `SELECT ${MISSING_BOX_COLUMNS}, stops.id AS stop_id, seq
     FROM stops
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = stops.shipment_id
     JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = stops.shipment_id
     WHERE stops.company_id = $1 AND route_id = $2 AND stops.state = 'pending'
       AND shipments.type = 'delivery' AND loaded_at IS NULL
     ORDER BY ${VISIT_ORDER} DESC, boxes.number`,
    [context.companyId, routeId],
  );
  const boxesToUnload = isRouteUndispatched(route)
    ? await listBoxesToUnload(context, routeId)
    : [];
  return {...route, missingBoxes, boxesToUnload};
}
