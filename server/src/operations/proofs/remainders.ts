import {
  addCargo,
  assertHasDeliveredBox,
  getElement,
  getRemainderTrackingCode,
  getRouteHolder,
  isBoxDelivered,
  isRemainderHandled,
  locateUndeliveredBox,
  MAX_BOX_COUNT,
  normalizeCode,
  splitCargo,
  type Box,
  type Proof,
  type RouteSummary,
  type Shipment,
  type ShipmentWithBoxes,
  type Stop,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {
  updateBoxes,
  updateBoxShipment,
} from '../../shipments/boxes/boxQueries.ts';
import {
  appendShipmentEvents,
  listShipmentEvents,
} from '../../shipments/eventQueries.ts';
import {
  listRemainders,
  updateRemainderOrigin,
} from '../../shipments/remainderQueries.ts';
import {removeShipments} from '../../shipments/removeShipments.ts';
import {
  getCodeAliases,
  getShipmentAliases,
} from '../../shipments/scans/scanAliases.ts';
import {insertScanAliases} from '../../shipments/scans/scanQueries.ts';
import {refreshSearchText} from '../../shipments/search/searchText.ts';
import {
  findUsedCodes,
  getShipment,
  insertShipments,
  updateShipment,
} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {applyFailureReason} from '../holds/holdCommands.ts';

async function findUnusedTrackingCode(
  scope: CompanyScope,
  trackingCode: string,
): Promise<string> {
  for (let ordinal = 1; ; ordinal++) {
    const code = getRemainderTrackingCode(trackingCode, ordinal);
    if ((await findUsedCodes(scope, [normalizeCode(code)])).size === 0) {
      return code;
    }
  }
}

/** Creates a manifested shipment with the fields of `source`, and moves `boxes` to it. They keep their barcodes. */
async function createRemainder(
  context: CommandContext,
  proofId: string,
  source: Shipment,
  boxes: Box[],
): Promise<Shipment> {
  const original = source.remainderOf ?? source;
  const trackingCode = await findUnusedTrackingCode(
    context,
    original.trackingCode,
  );
  const fields = {
    ...source,
    trackingCode,
    originalCode: null,
    chosenZoneId: null,
    fileZoneId: null,
    // The amount is due once, at the first delivery.
    collectAmount: null,
  };
  const id = getElement(
    await insertShipments(context, [fields], source.importId),
    0,
  );
  await updateRemainderOrigin(context, id, {
    id: proofId,
    shipmentId: source.id,
  });
  await updateBoxShipment(context, boxes, id);
  await insertScanAliases(context, [
    ...getCodeAliases(id, original.trackingCode),
    ...getShipmentAliases({...original, id}, [
      trackingCode,
      original.trackingCode,
      ...boxes.map(box => box.barcode),
    ]),
  ]);
  await refreshSearchText(context, id);
  await appendShipmentEvents(context, [id], {type: 'manifested'});
  return getShipment(context, id);
}

/** Stores `shipment` with exactly `boxes`, numbered in that order. */
async function saveShipmentBoxes(
  scope: CompanyScope,
  shipment: Shipment,
  boxes: Box[],
): Promise<void> {
  await updateBoxShipment(scope, boxes, shipment.id);
  await updateShipment(scope, shipment);
  await refreshSearchText(scope, shipment.id);
}

/** Moves the proof's undelivered boxes to a new shipment that awaits their return. Returns the stop's shipment without them. */
export async function splitOffRemainder(
  context: CommandContext,
  proof: Pick<Proof, 'id' | 'undeliveredBoxes' | 'occurredAt'>,
  {shipment, dispatchedAt}: Stop,
  route: RouteSummary,
): Promise<ShipmentWithBoxes> {
  assertHasDeliveredBox(shipment.boxes, proof);
  const {occurredAt} = proof;
  const holder = getRouteHolder(route);
  const deliveredBoxes = shipment.boxes.filter(box =>
    isBoxDelivered(box, proof),
  );
  const remainingBoxes = shipment.boxes
    .filter(box => !isBoxDelivered(box, proof))
    .map(box => locateUndeliveredBox(box, dispatchedAt ?? occurredAt, holder));
  const {deliveredCargo, remainingCargo} = splitCargo(
    shipment,
    deliveredBoxes.length,
  );

  await updateBoxes(context, remainingBoxes);
  const remainder = await createRemainder(
    context,
    proof.id,
    {...shipment, ...remainingCargo},
    remainingBoxes,
  );
  await transitionShipments(
    context,
    [remainder],
    remainingBoxes.some(box => box.holder) ? 'returned' : 'received',
    {route, occurredAt},
  );
  for (const reason of new Set(proof.undeliveredBoxes.map(box => box.reason))) {
    await applyFailureReason(context, remainder.id, reason);
  }

  await saveShipmentBoxes(
    context,
    {...shipment, ...deliveredCargo},
    deliveredBoxes,
  );
  await appendShipmentEvents(context, [shipment.id], {
    type: 'remainder_created',
    route,
    occurredAt,
    details: {
      trackingCode: remainder.trackingCode,
      boxCount: remainder.boxCount,
    },
  });
  return getShipment(context, shipment.id);
}

export async function findRemainder(
  scope: CompanyScope,
  proofId: string,
): Promise<{id: string; isHandled: boolean} | undefined> {
  const [remainder] = await listRemainders(scope, [proofId]);
  if (!remainder) {
    return undefined;
  }
  const events = await listShipmentEvents(scope, remainder.id);
  return {id: remainder.id, isHandled: isRemainderHandled(events)};
}

/** Gives the shipment of a voided proof its undelivered boxes back, unless their remainder has been handled. */
export async function mergeRemainder(
  context: CommandContext,
  {id, shipmentId, snapshot}: Proof,
): Promise<void> {
  const found = await findRemainder(context, id);
  if (!found || found.isHandled) {
    return;
  }

  function getFormerNumber(box: Box): number {
    const formerBox = snapshot.boxes.find(other => other.id === box.id);
    return formerBox?.number ?? MAX_BOX_COUNT;
  }

  const shipment = await getShipment(context, shipmentId);
  const remainder = await getShipment(context, found.id);
  await saveShipmentBoxes(
    context,
    {...shipment, ...addCargo(shipment, remainder)},
    [...shipment.boxes, ...remainder.boxes].sort(
      (first, second) => getFormerNumber(first) - getFormerNumber(second),
    ),
  );
  await removeShipments(context, [remainder.id]);
}
