import {z} from 'zod';
import {DISTANCE_MODES, type Company} from '../accounts/company.ts';
import {
  getCoordinates,
  latLngSchema,
  measureDistanceM,
  type LatLng,
} from '../common/geography.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Stop} from '../routes/route.ts';
import type {Instruction} from '../settings/instruction.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {NewProof} from './proof.ts';

export const proofRulesSchema = z
  .object({
    requirePhoto: z.boolean(),
    requireSignature: z.boolean(),
    distanceMode: z.enum(DISTANCE_MODES),
    distanceLimitM: z.number(),
    destination: latLngSchema.nullable(),
  })
  .meta({id: 'ProofRules'});
export type ProofRules = z.output<typeof proofRulesSchema>;

/** The fields that the rules inspect. Media has no URL until it is uploaded, so any non-null value counts as present. */
export type ProofEvidence = Pick<
  NewProof,
  'kind' | 'lat' | 'lng' | 'receiverName' | 'reason'
> &
  Record<'photoUrl' | 'signatureUrl', string | object | null>;
export type ProofField = Exclude<keyof ProofEvidence, 'kind'>;

export function getProofRules(
  shipment: Pick<Shipment, 'type' | 'lat' | 'lng'>,
  instruction: Pick<Instruction, 'requirePhoto' | 'requireSignature'> | null,
  {
    distanceMode,
    distanceLimitM,
  }: Pick<Company, 'distanceMode' | 'distanceLimitM'>,
): ProofRules {
  const isPickup = shipment.type === 'pickup';
  return {
    requirePhoto: isPickup || (instruction?.requirePhoto ?? false),
    requireSignature: isPickup || (instruction?.requireSignature ?? false),
    distanceMode,
    distanceLimitM,
    destination: getCoordinates(shipment),
  };
}

export function findMissingProofFields(
  evidence: ProofEvidence,
  rules: ProofRules,
): ProofField[] {
  if (evidence.kind === 'failed') {
    return evidence.reason ? [] : ['reason'];
  }
  const requiredFields: ProofField[] = ['receiverName', 'lat', 'lng'];
  if (rules.requirePhoto) {
    requiredFields.push('photoUrl');
  }
  if (rules.requireSignature) {
    requiredFields.push('signatureUrl');
  }
  return requiredFields.filter(
    field => evidence[field] === null || evidence[field] === '',
  );
}

export interface DistanceCheck {
  /** Whole meters; null without a position or a destination. */
  distanceM: number | null;
  exceedsLimit: boolean;
}

export function checkProofDistance(
  position: LatLng | null,
  {destination, distanceLimitM}: ProofRules,
): DistanceCheck {
  const distanceM =
    position &&
    destination &&
    Math.round(measureDistanceM(position, destination));
  return {
    distanceM,
    exceedsLimit: distanceM !== null && distanceM > distanceLimitM,
  };
}

function findRuleViolation(
  proof: NewProof,
  rules: ProofRules,
): DomainError | null {
  const fields = findMissingProofFields(proof, rules);
  if (fields.length > 0) {
    return new DomainError(
      'proof_incomplete',
      `Proof ${proof.id} lacks fields=[${fields.join(', ')}]`,
      {fields},
    );
  }
  const {distanceMode, distanceLimitM} = rules;
  const {distanceM, exceedsLimit} = checkProofDistance(
    getCoordinates(proof),
    rules,
  );
  const isConfirmed = distanceMode === 'warn' && proof.overridden;
  if (proof.kind !== 'failed' && exceedsLimit && !isConfirmed) {
    return new DomainError(
      'distance_exceeded',
      `Proof ${proof.id} has distanceM=${distanceM}, distanceLimitM=${distanceLimitM}, distanceMode=${distanceMode}`,
      {distanceM, distanceLimitM, distanceMode},
    );
  }
  return null;
}

/**
 * Throws unless `proof` meets the stop's current rules or those copied at dispatch, since the phone
 * may have been offline when the rules changed. Returns the distance under the rules that it met.
 */
export function validateProof(proof: NewProof, stop: Stop): DistanceCheck {
  if (
    !stop.dispatchedProofRules ||
    (stop.state !== 'pending' && stop.state !== 'failed')
  ) {
    throw new DomainError(
      'stop_not_open',
      `Stop ${stop.id} is undispatched or finished: state=${stop.state}`,
    );
  }
  const violation = findRuleViolation(proof, stop.proofRules);
  if (violation && findRuleViolation(proof, stop.dispatchedProofRules)) {
    throw violation;
  }
  return checkProofDistance(
    getCoordinates(proof),
    violation ? stop.dispatchedProofRules : stop.proofRules,
  );
}

export function getStopStateAfterProof(kind: NewProof['kind']): Stop['state'] {
  return kind === 'failed' ? 'failed' : 'done';
}
