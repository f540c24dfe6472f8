import {
  listPinGroups,
  type DoubtfulPinQuery,
  type DoubtfulPins,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listDoubtfulShipmentIds} from '../../shipments/pinQueries.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {getStoredPlan} from '../plans/planQueries.ts';

export async function listDoubtfulPins(
  context: RequestContext,
  {importId, planId, limit}: DoubtfulPinQuery,
): Promise<DoubtfulPins> {
  const plan = planId ? await getStoredPlan(context, planId) : undefined;
  const shipmentIds = await listDoubtfulShipmentIds(context, {
    importId,
    shipmentIds: plan && Object.keys(plan.shipmentVersions),
  });
  const shipments = await getShipments(context, shipmentIds.slice(0, limit));
  return {
    items: listPinGroups(shipments, context.company.country),
    shipmentCount: shipmentIds.length,
  };
}
