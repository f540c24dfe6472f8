import {
  checkProofDistance,
  findMissingProofFields,
  type DistanceCheck,
  type ProofField,
  type ProofRules,
  type Stop,
} from '@tramo/domain';
import type {PositionFix} from '@/shared/device/location';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import type {ProofCapture} from '@/shared/offline/createProofQueue';
import type {ProofFields} from '@/shared/offline/queuedProof';

export type Distance = DistanceCheck &
  Pick<ProofRules, 'distanceLimitM' | 'distanceMode'>;

/** `override` and `review` are the two ways to save a proof whose position is a problem. Each needs a confirmation. */
export type SaveMode = 'normal' | 'override' | 'review';

export type ProofInput = Exclude<ProofField, 'lat' | 'lng'>;

type EnteredFields = Pick<
  ProofFields,
  'kind' | 'receiverName' | 'reason' | 'note' | 'pickedBoxes'
>;

export function hasDraftContent(draft: ProofDraft): boolean {
  const {receiverName, reason, note, photo, signature, collectedBoxes} = draft;
  return (
    [receiverName, reason, note, photo, signature].some(Boolean) ||
    collectedBoxes.length > 0
  );
}

/** A draft keeps the fields of both outcomes, so that switching between them loses nothing. */
function getEnteredFields(draft: ProofDraft, stop: Stop): EnteredFields {
  const {kind} = draft;
  const pickedBoxes = draft.collectedBoxes
    .filter(box => box.stopId === stop.id)
    .map(({boxId, code}) => ({boxId, code}));
  return {
    kind,
    receiverName: kind === 'failed' ? null : draft.receiverName.trim(),
    reason: kind === 'failed' ? draft.reason : null,
    note: draft.note.trim() || null,
    pickedBoxes: kind === 'picked' ? pickedBoxes : null,
  };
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

/** Returns what the driver must still enter for any of `stops`. */
export function findMissingInputs(
  draft: ProofDraft,
  stops: Stop[],
): ProofInput[] {
  const fields = selectProvenStops(draft, stops).flatMap(stop =>
    findMissingProofFields(
      {
        ...getEnteredFields(draft, stop),
        photoUrl: draft.photo,
        signatureUrl: draft.signature,
        lat: null,
        lng: null,
      },
      stop.proofRules,
    ),
  );
  return [...new Set(fields)].filter(
    field => field !== 'lat' && field !== 'lng',
  );
}

/** Returns the distance to the farthest pin, since each of `stops` is checked against its own. */
export function measureDistance(
  fix: PositionFix | null,
  stops: Stop[],
): Distance {
  return stops
    .map(({proofRules}) => ({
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
  {kind}: ProofDraft,
  stops: Stop[],
  fix: PositionFix | null,
): SaveMode {
  const {exceedsLimit, distanceMode} = measureDistance(fix, stops);
  if (kind === 'failed' || (fix && !exceedsLimit)) {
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
    signature: draft.kind === 'failed' ? null : draft.signature,
    proofs: selectProvenStops(draft, stops).map(stop => {
      const saveMode = getSaveMode(draft, [stop], fix);
      return {
        stop,
        fields: {
          ...getEnteredFields(draft, stop),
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
