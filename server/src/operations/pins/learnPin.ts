import {
  acceptsLearnedPin,
  createPinKey,
  getCoordinates,
  isPositionLearnable,
  isSameBuilding,
  type Proof,
  type Stop,
} from '@tramo/domain';
import {saveLearnedPins} from '../../geocoding/companyPins.ts';
import {deleteLearnedPin} from '../../geocoding/learnedPinQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {refreshCompanyPins} from '../../shipments/locateShipments.ts';
import {listShipmentsPinnedByProof} from '../../shipments/pinQueries.ts';
import {listShipmentsAtPin, movePins} from './movePins.ts';

/** Gives the position of an applied success to its address, unless the pin that the driver saw had a better source. */
export async function learnPin(
  context: CommandContext,
  proof: Pick<Proof, 'id' | 'kind' | 'snapshot'> &
    Partial<Pick<Proof, 'lat' | 'lng' | 'accuracyM'>>,
  {routeId, shipment}: Stop,
): Promise<void> {
  const {country, homeDepot} = context.company;
  const {snapshot, lat = null, lng = null, accuracyM = null} = proof;
  const position = getCoordinates({lat, lng});
  // A snapshot does not record that its pin was learned.
  const shownPin = {...snapshot, pinProofId: shipment.pinProofId};
  if (
    proof.kind === 'failed' ||
    !position ||
    !isPositionLearnable({...position, accuracyM}, shownPin, homeDepot) ||
    shipment.recipientErasedAt ||
    // After a change of address, the driver can have been at either.
    !isSameBuilding(snapshot, shipment, country)
  ) {
    return;
  }

  const pinKey = createPinKey(snapshot, country);
  const pin = {...position, proofId: proof.id, routeId, pinKey};
  if ((await saveLearnedPins(context, [pin])) > 0) {
    const shipments = (
      await listShipmentsAtPin(context, pinKey, ['same', 'similar'])
    ).filter(acceptsLearnedPin);
    await movePins(
      context,
      shipments,
      await refreshCompanyPins(context, shipments),
      {type: 'location_learned', sourceRouteId: routeId},
    );
  }
}

/** Deletes the pin that was learned from a voided proof. Finished shipments lose it too, because they can be reopened. */
export async function revertLearnedPin(
  context: CommandContext,
  proof: Proof,
): Promise<void> {
  const pin = await deleteLearnedPin(context, proof.id);
  // Without the proof's confirmation, another visit's position can rank first.
  const openShipments = pin
    ? await listShipmentsAtPin(context, pin.pinKey, ['same', 'similar'])
    : [];
  const shipments = [
    ...(await listShipmentsPinnedByProof(context, proof.id)),
    ...openShipments.filter(
      ({pinProofId}) => pinProofId && pinProofId !== proof.id,
    ),
  ];
  await movePins(
    context,
    shipments,
    await refreshCompanyPins(context, shipments),
    {type: 'location_reverted', sourceRouteId: proof.routeId},
  );
}
