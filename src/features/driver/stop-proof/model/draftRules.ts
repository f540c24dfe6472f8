import {
  checkProofDistance,
  findMissingProofFields,
  isPinDoubtful,
  type DistanceCheck,
  type ProofField,
  type ProofRules,
  type Stop,
} from '@tramo/domain';
import type {PositionFix} from '@/shared/device/location';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import type {ProofCapture} from '@/shared/offline/createProofQueue';
import {
  getBoxStatus,
  getEnteredFields,
  isBoxChecked,
  isLeftAtDoor,
  selectCompletedStops,
  type BoxStatus,
} from './draftFields';
import {parseStopPayment} from './draftPayments';

export type Distance = DistanceCheck &
  Pick<ProofRules, 'distanceLimitM' | 'distanceMode'> & {
    /** In warn mode, a distance to a doubtful pin says nothing about where the driver is. */
    isGuess: boolean;
  };

/** `override` and `review` are the two ways to save a proof whose position is a problem. Each needs a confirmation. */
export type SaveMode = 'normal' | 'override' | 'review';

export type ProofInput =
  Exclude<ProofField, 'lat' | 'lng'> | 'payment' | 'paymentNote';

interface EvidenceRules extends Pick<
  ProofRules,
  'requirePhoto' | 'requireSignature'
> {
  acceptsSignature: boolean;
}

export function hasDraftContent(draft: ProofDraft): boolean {
  const {receiverName, reason, note, photo, signature} = draft;
  const lists = [
    draft.addedStopIds,
    draft.collectedBoxes,
    draft.undeliveredBoxes,
    draft.scannedBoxIds,
    draft.unreadableBoxIds,
    Object.keys(draft.paymentsByStopId),
  ];
  return (
    [receiverName, reason, note, photo, signature].some(Boolean) ||
    lists.some(list => list.length > 0)
  );
}

/** One capture meets the strictest rule among the stops that it completes. */
export function getEvidenceRules(
  draft: ProofDraft,
  stops: Stop[],
): EvidenceRules {
  const rules = selectCompletedStops(draft, stops).map(stop => stop.proofRules);
  const hasNoReceiver = isLeftAtDoor(draft, stops);
  return {
    requirePhoto: rules.some(rule => rule.requirePhoto || hasNoReceiver),
    requireSignature: rules.some(rule => rule.requireSignature),
    acceptsSignature: rules.length > 0 && !hasNoReceiver,
  };
}

function listBoxStatuses(draft: ProofDraft, stops: Stop[]): BoxStatus[] {
  return stops.flatMap(stop =>
    stop.shipment.boxes.map(box => getBoxStatus(draft, stop, box)),
  );
}

export function countBoxesToDeliver(draft: ProofDraft, stops: Stop[]): number {
  return listBoxStatuses(draft, stops).filter(
    status => status !== 'undelivered',
  ).length;
}

export function countCheckedBoxes(draft: ProofDraft, stops: Stop[]): number {
  return listBoxStatuses(draft, stops).filter(isBoxChecked).length;
}

/** A single box that is simply checked needs no row. */
export function needsBoxList(draft: ProofDraft, stops: Stop[]): boolean {
  const statuses = listBoxStatuses(draft, stops);
  return statuses.length > 1 || statuses.some(status => status !== 'checked');
}

/** Of several pickups at one address, one without a collected box stays pending, to be failed with its own reason. */
function selectProvenStops(draft: ProofDraft, stops: Stop[]): Stop[] {
  const collectedStops = stops.filter(stop =>
    draft.collectedBoxes.some(box => box.stopId === stop.id),
  );
  return draft.kind === 'picked' && collectedStops.length > 0
    ? collectedStops
    : stops;
}

/** Returns the stops whose amount, if they have one, is due with this capture. */
export function selectPayingStops(draft: ProofDraft, stops: Stop[]): Stop[] {
  return selectCompletedStops(draft, selectProvenStops(draft, stops));
}

export function needsPaymentNote(draft: ProofDraft, stops: Stop[]): boolean {
  return selectPayingStops(draft, stops).some(
    stop => parseStopPayment(draft, stop).needsNote,
  );
}

function findMissingPaymentInputs(
  draft: ProofDraft,
  stops: Stop[],
): ProofInput[] {
  if (
    selectPayingStops(draft, stops).some(
      stop => parseStopPayment(draft, stop).missingPart,
    )
  ) {
    return ['payment'];
  }
  return needsPaymentNote(draft, stops) && draft.note.trim() === ''
    ? ['paymentNote']
    : [];
}

/** Returns what the driver must still enter for any of `stops`. */
export function findMissingInputs(
  draft: ProofDraft,
  stops: Stop[],
): ProofInput[] {
  const fields = selectProvenStops(draft, stops).flatMap(stop =>
    findMissingProofFields(
      {
        ...getEnteredFields(draft, stop, stops),
        photoUrl: draft.photo,
        signatureUrl: draft.signature,
        lat: null,
        lng: null,
      },
      stop.proofRules,
    ),
  );
  return [...new Set(fields), ...findMissingPaymentInputs(draft, stops)].filter(
    field => field !== 'lat' && field !== 'lng',
  );
}

/** Returns the distance to the farthest pin, since each of `stops` is checked against its own. */
export function measureDistance(
  fix: PositionFix | null,
  stops: Stop[],
): Distance {
  return stops
    .map(({proofRules, shipment}) => ({
      isGuess: proofRules.distanceMode === 'warn' && isPinDoubtful(shipment),
      ...proofRules,
      ...checkProofDistance(fix, proofRules),
    }))
    .reduce((farthest, distance) =>
      (distance.distanceM ?? -1) > (farthest.distanceM ?? -1)
        ? distance
        : farthest,
    );
}

export function getSaveMode(
  draft: ProofDraft,
  stops: Stop[],
  fix: PositionFix | null,
): SaveMode {
  const completedStops = selectCompletedStops(draft, stops);
  if (completedStops.length === 0) {
    return 'normal';
  }
  const {exceedsLimit, distanceMode} = measureDistance(fix, completedStops);
  if (fix && !exceedsLimit) {
    return 'normal';
  }
  return fix && distanceMode === 'warn' ? 'override' : 'review';
}

export function buildCapture(
  draft: ProofDraft,
  stops: Stop[],
  fix: PositionFix | null,
): Omit<ProofCapture, 'authorId'> {
  const at = new Date().toISOString();
  const {lat = null, lng = null, accuracyM = null} = fix ?? {};
  return {
    photo: draft.photo,
    signature: getEvidenceRules(draft, stops).acceptsSignature
      ? draft.signature
      : null,
    proofs: selectProvenStops(draft, stops).map(stop => {
      const saveMode = getSaveMode(draft, [stop], fix);
      return {
        stop,
        fields: {
          ...getEnteredFields(draft, stop, stops),
          at,
          lat,
          lng,
          accuracyM,
          overridden: saveMode === 'override',
          requestReview: saveMode === 'review',
        },
      };
    }),
  };
}
