import {
  assertRouteIsVisible,
  createRecord,
  decideProofOutcome,
  DomainError,
  type NewProof,
  type Proof,
} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {updateProofsAsErased} from '../erasure/evidenceErasureQueries.ts';
import {assertUserUploadedMedia} from '../media/mediaQueries.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {findPendingStop, getStop} from '../routes/stops/stopQueries.ts';
import {listStopVersions} from '../routes/stops/stopVersionQueries.ts';
import {applyProof} from './applyProof.ts';
import {listForeignLabels} from './listForeignLabels.ts';
import {recordProofPayment} from './proofPayments.ts';
import {
  findProofRequestHash,
  getProof,
  getProofConflicts,
  insertProof,
} from './proofQueries.ts';
import {createUndoEvent, undoProof} from './undoProof.ts';

/**
 * Stored hashes cover these fields in this order. Append a new field only if it is optional and has no default.
 * `isUndone` is left out, because a retry can add it.
 */
const HASHED_FIELDS: (keyof NewProof)[] = [
  'id',
  'stopId',
  'kind',
  'at',
  'lat',
  'lng',
  'accuracyM',
  'receiverName',
  'photoUrl',
  'signatureUrl',
  'reason',
  'note',
  'overridden',
  'requestReview',
  'pickedBoxes',
  'stopVersion',
  'undeliveredBoxes',
  'scannedBoxIds',
  'unreadableBoxIds',
  'isLeftAtDoor',
  'payment',
];

/** Stores a driver's proof once. A retry returns the stored proof with its current status. */
export async function recordProof(
  context: CommandContext,
  newProof: NewProof,
): Promise<Proof> {
  const fields = createRecord(HASHED_FIELDS, name => newProof[name]);
  const requestHash = computeSha256(JSON.stringify([context.actor.id, fields]));
  const storedRequestHash = await findProofRequestHash(context, newProof.id);
  if (storedRequestHash === undefined) {
    await storeProof(context, newProof, requestHash);
  } else if (storedRequestHash !== requestHash) {
    throw new DomainError(
      'idempotency_conflict',
      `Proof id=${newProof.id} already names a different proof`,
    );
  }
  const proof = await getProof(context, newProof.id);
  return newProof.isUndone ? undoProof(context, proof) : proof;
}

/** The stop that a transfer created shows a proof of the former stop as its `earlierVisit`. */
async function publishEarlierVisit(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const stop = await findPendingStop(context, shipmentId);
  if (stop) {
    publishRouteChange(context, {id: stop.routeId, driverId: stop.driverId});
  }
}

async function storeProof(
  context: CommandContext,
  newProof: NewProof,
  requestHash: string,
): Promise<void> {
  const stop = await getStop(context, newProof.stopId);
  const route = await getRouteSummary(context, stop.routeId);
  assertRouteIsVisible(context.accessScope, route);
  const [foreignLabel] = await listForeignLabels(
    context,
    stop.shipment,
    newProof.kind === 'picked' ? (newProof.pickedBoxes ?? []) : [],
  );
  const upload = {
    ...(await getProofConflicts(context, newProof)),
    sentVersions: await listStopVersions(context, stop.id),
    foreignLabel,
    uploadedAt: context.now,
    companyCurrency: context.company.currency,
  };
  const proof = {
    ...newProof,
    ...decideProofOutcome(newProof, stop, upload),
    shipmentId: stop.shipmentId,
    isOfficeProof: false,
  };
  await assertUserUploadedMedia(context, proof.photoUrl);
  await assertUserUploadedMedia(context, proof.signatureUrl);
  await insertProof(context, proof, requestHash);
  await recordProofPayment(context, proof, stop.shipment, route);
  if (stop.shipment.recipientErasedAt) {
    // Its media is left to the cleanup, because a queued proof of the same visit can still cite it.
    await updateProofsAsErased(context, [stop.shipmentId]);
  }
  if (stop.state === 'transferred') {
    await publishEarlierVisit(context, stop.shipmentId);
  }

  if (proof.status === 'voided') {
    await appendShipmentEvents(
      context,
      [stop.shipmentId],
      createUndoEvent(route),
    );
    return;
  }
  if (proof.status === 'pending_review') {
    await appendShipmentEvents(context, [stop.shipmentId], {
      type: 'proof_sent_for_review',
      route,
      occurredAt: proof.occurredAt,
    });
    await notifyDriverOfStop(context, stop.id, {type: 'proof_held'});
    return;
  }
  const isRetryOfFailedStop =
    stop.state === 'failed' && route.state === 'dispatched';
  if (stop.state !== 'pending' && !isRetryOfFailedStop) {
    await appendShipmentEvents(context, [stop.shipmentId], {
      type: 'late_proof',
      route,
    });
  }
  await applyProof(context, proof, stop, route);
}
