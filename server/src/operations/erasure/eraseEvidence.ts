import type {CompanyScope} from '../../platform/context.ts';
import {listMediaIdsOfShipments} from '../media/mediaRemovalQueries.ts';
import {removeUncitedMedia} from '../media/removeUncitedMedia.ts';
import {
  updateHandoversAsErased,
  updateNotificationsAsErased,
  updateProofsAsErased,
  updateStopsAsErased,
} from './evidenceErasureQueries.ts';

/** Erases the recipient from the proofs, stops, notifications and handovers of shipments that are marked as erased. */
export async function eraseEvidence(
  scope: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  const mediaIds = await listMediaIdsOfShipments(scope, shipmentIds);
  await updateProofsAsErased(scope, shipmentIds);
  await updateStopsAsErased(scope, shipmentIds);
  await updateNotificationsAsErased(scope, shipmentIds);
  await updateHandoversAsErased(scope, shipmentIds);
  await removeUncitedMedia(scope, mediaIds);
}
