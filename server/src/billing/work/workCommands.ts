import {
  getAddressKey,
  getElement,
  getEntryPartyType,
  getWorkQuantities,
  hasQuantity,
  isCompletedOutcome,
  isVisitOnTime,
  NO_WORK,
  splitCargo,
  subtractQuantities,
  type HandoverItem,
  type Proof,
  type RouteSummary,
  type Shipment,
  type WorkEntry,
  type WorkQuantities,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {
  listPendingCharges,
  type StoredCharge,
} from '../charges/chargeQueries.ts';
import {insertWorkEntries, listRecordedWork} from './workQueries.ts';

/** Returns the entry that bills the shipment's client for the work. */
function createClientEntry(
  shipment: Shipment,
  source: Pick<
    WorkEntry,
    'proofId' | 'routeId' | 'handoverItemId' | 'date' | 'outcome' | 'isOnTime'
  >,
): WorkEntry {
  return {
    ...shipment,
    ...getWorkQuantities(shipment),
    ...source,
    partyId: shipment.clientId,
    shipmentId: shipment.id,
    addressKey: getAddressKey(shipment),
    isFirstAttempt: shipment.attempts === 0,
    chargeId: null,
    reversedNumber: null,
  };
}

/** Records a one-off charge with the date, the party and the proof or handover of `work`. */
export function recordCharge(
  scope: CompanyScope,
  {id, amount}: StoredCharge,
  work: WorkEntry,
): Promise<void> {
  return insertWorkEntries(scope, [
    {
      ...work,
      ...NO_WORK,
      chargeId: id,
      chargeAmount: amount,
      reversedNumber: null,
    },
  ]);
}

async function recordPendingCharges(
  scope: CompanyScope,
  completedWork: WorkEntry[],
): Promise<void> {
  const shipmentIds = completedWork.map(work => work.shipmentId);
  for (const charge of await listPendingCharges(scope, shipmentIds)) {
    const chargedWork = completedWork.find(
      work =>
        work.shipmentId === charge.shipmentId &&
        getEntryPartyType(work) === charge.partyType,
    );
    if (chargedWork) {
      await recordCharge(scope, charge, chargedWork);
    }
  }
}

/** Records an applied proof for the shipment's client and for the route's driver. */
export async function recordWork(
  context: CommandContext,
  proof: Pick<Proof, 'id' | 'kind' | 'occurredAt'>,
  shipment: Shipment,
  route: RouteSummary,
): Promise<void> {
  const entry = createClientEntry(shipment, {
    proofId: proof.id,
    routeId: route.id,
    handoverItemId: null,
    date: route.date,
    outcome: proof.kind,
    isOnTime: isVisitOnTime(
      shipment,
      new Date(proof.occurredAt),
      context.company.timeZone,
    ),
  });
  const entries = [entry, {...entry, partyId: route.driverId}];
  await insertWorkEntries(context, entries);
  if (isCompletedOutcome(proof.kind)) {
    await recordPendingCharges(context, entries);
  }
}

/** Returns a client's entry for the boxes of each item. A handover pays no driver. */
async function createHandoverEntries(
  scope: CompanyScope,
  items: HandoverItem[],
  source: Pick<WorkEntry, 'date' | 'outcome'>,
): Promise<WorkEntry[]> {
  const shipments = await getShipments(
    scope,
    items.map(item => item.shipmentId),
  );
  return items.map((item, index) => {
    const shipment = getElement(shipments, index);
    return createClientEntry(
      {...shipment, ...splitCargo(shipment, item.boxes.length).deliveredCargo},
      {
        ...source,
        proofId: null,
        routeId: null,
        handoverItemId: item.id,
        isOnTime: true,
      },
    );
  });
}

/** Records each shipment that its customer took at the counter. */
export async function recordCounterWork(
  scope: CompanyScope,
  items: HandoverItem[],
  date: string,
): Promise<void> {
  const entries = await createHandoverEntries(scope, items, {
    date,
    outcome: 'counter',
  });
  await insertWorkEntries(scope, entries);
  await recordPendingCharges(scope, entries);
}

/**
 * Records each delivery that was handed back to its client, as one package however many handovers it takes.
 * A collected pickup that reaches its client is not a return.
 */
export async function recordReturnWork(
  scope: CompanyScope,
  items: HandoverItem[],
  date: string,
): Promise<void> {
  const entries = await createHandoverEntries(
    scope,
    items.filter(item => item.type === 'delivery'),
    {date, outcome: 'returned'},
  );
  const recordedWork = await listRecordedWork(
    scope,
    entries.map(entry => entry.shipmentId),
  );
  const returnedIds = new Set(
    recordedWork
      .filter(work => work.outcome === 'returned' && work.packageCount > 0)
      .map(work => work.shipmentId),
  );
  await insertWorkEntries(
    scope,
    entries.map(entry =>
      returnedIds.has(entry.shipmentId) ? {...entry, packageCount: 0} : entry,
    ),
  );
}

/** Appends, for each party, the entries that take the selected work to `target`, at the settled prices if it was settled. */
async function appendDifference(
  scope: CompanyScope,
  shipmentId: string,
  isSelected: (work: WorkEntry) => boolean,
  target: Partial<WorkQuantities>,
): Promise<void> {
  const recordedWork = await listRecordedWork(scope, [shipmentId]);
  const entries = recordedWork.filter(isSelected).map(work => ({
    ...work,
    ...subtractQuantities({...work, ...target}, work),
    reversedNumber: work.settlementNumber,
  }));
  await insertWorkEntries(scope, entries.filter(hasQuantity));
}

/** Takes back all that was recorded for a proof or a handover's item. Its one-off charges are pending again. */
export function reverseWork(
  scope: CompanyScope,
  {id, shipmentId}: Proof | HandoverItem,
): Promise<void> {
  return appendDifference(
    scope,
    shipmentId,
    work => (work.proofId ?? work.handoverItemId) === id,
    NO_WORK,
  );
}

export function reverseCharge(
  scope: CompanyScope,
  {id, shipmentId}: StoredCharge,
): Promise<void> {
  return appendDifference(
    scope,
    shipmentId,
    work => work.chargeId === id,
    NO_WORK,
  );
}

/** Sets the given quantities of the shipment's completed work. A failed visit or a return keeps those of its day. */
export function correctWork(
  scope: CompanyScope,
  shipmentId: string,
  quantities: Partial<Omit<WorkQuantities, 'stopCount' | 'packageCount'>>,
): Promise<void> {
  return appendDifference(
    scope,
    shipmentId,
    work => !work.chargeId && isCompletedOutcome(work.outcome),
    quantities,
  );
}
