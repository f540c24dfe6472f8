import {
  getAddressKey,
  getElement,
  getSuccessKind,
  getWorkQuantities,
  hasQuantity,
  NO_WORK,
  subtractQuantities,
  type HandoverItem,
  type RouteSummary,
  type Shipment,
  type WorkEntry,
  type WorkQuantities,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {insertWorkEntries, listRecordedWork} from './workQueries.ts';

/** Returns the entry that bills the shipment's client for the work. */
function createClientEntry(
  shipment: Shipment,
  source: Pick<
    WorkEntry,
    'proofId' | 'routeId' | 'handoverItemId' | 'date' | 'outcome'
  >,
): WorkEntry {
  return {
    ...shipment,
    ...getWorkQuantities(shipment),
    ...source,
    partyId: shipment.clientId,
    shipmentId: shipment.id,
    addressKey: getAddressKey(shipment),
    reversedNumber: null,
  };
}

/** Bills the shipment's client and pays the route's driver for an applied delivery or pickup. */
export async function recordWork(
  scope: CompanyScope,
  proofId: string,
  shipment: Shipment,
  route: RouteSummary,
): Promise<void> {
  const entry = createClientEntry(shipment, {
    proofId,
    routeId: route.id,
    handoverItemId: null,
    date: route.date,
    outcome: getSuccessKind(shipment.type),
  });
  await insertWorkEntries(scope, [entry, {...entry, partyId: route.driverId}]);
}

/** Bills the client of each shipment that its customer took at the counter. It pays no driver. */
export async function recordCounterWork(
  scope: CompanyScope,
  items: HandoverItem[],
  date: string,
): Promise<void> {
  const shipments = await getShipments(
    scope,
    items.map(item => item.shipmentId),
  );
  await insertWorkEntries(
    scope,
    items.map((item, index) =>
      createClientEntry(getElement(shipments, index), {
        proofId: null,
        routeId: null,
        handoverItemId: item.id,
        date,
        outcome: 'counter',
      }),
    ),
  );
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
  quantities: Partial<Omit<WorkQuantities, 'stopCount' | 'packageCount'>>,
): Promise<void> {
  return appendDifference(scope, shipmentId, quantities);
}
