import {
  getAddressKey,
  getSuccessKind,
  getWorkQuantities,
  hasQuantity,
  NO_WORK,
  subtractQuantities,
  type RouteSummary,
  type Shipment,
  type WorkQuantities,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {insertWorkEntries, listRecordedWork} from './workQueries.ts';

/** Bills the shipment's client and pays the route's driver for an applied delivery or pickup. */
export async function recordWork(
  scope: CompanyScope,
  proofId: string,
  shipment: Shipment,
  route: RouteSummary,
): Promise<void> {
  const entry = {
    ...shipment,
    ...getWorkQuantities(shipment),
    proofId,
    shipmentId: shipment.id,
    routeId: route.id,
    date: route.date,
    outcome: getSuccessKind(shipment.type),
    addressKey: getAddressKey(shipment),
    reversedNumber: null,
  };
  await insertWorkEntries(scope, [
    {...entry, partyId: shipment.clientId},
    {...entry, partyId: route.driverId},
  ]);
}

/** Appends, for each party, the entry that takes the shipment's recorded work to `target`. */
async function appendDifference(
  scope: CompanyScope,
  shipmentId: string,
  target: Partial<WorkQuantities>,
): Promise<void> {
  const entries = (await listRecordedWork(scope, shipmentId)).map(work => ({
    ...work,
    ...subtractQuantities({...work, ...target}, work),
    reversedNumber: work.settlementNumber,
  }));
  await insertWorkEntries(scope, entries.filter(hasQuantity));
}

/** Takes back all that was recorded for the shipment, at the settled rates if it was settled. */
export function reverseWork(
  scope: CompanyScope,
  shipmentId: string,
): Promise<void> {
  return appendDifference(scope, shipmentId, NO_WORK);
}

/** Sets the given quantities of the shipment's recorded work, at the settled rates if it was settled. */
export function correctWork(
  scope: CompanyScope,
  shipmentId: string,
  quantities: Partial<Omit<WorkQuantities, 'stopCount'>>,
): Promise<void> {
  return appendDifference(scope, shipmentId, quantities);
}
