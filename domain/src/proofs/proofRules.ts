import {z} from 'zod';
import {DISTANCE_MODES, type Company} from '../accounts/company.ts';
import {
  getCoordinates,
  latLngSchema,
  measureDistanceM,
  type LatLng,
} from '../common/geography.ts';
import type {Instruction} from '../settings/instruction.ts';
import type {Shipment} from '../shipments/shipment.ts';
import {getDeliveryDetails, listCheckedBoxIds} from './deliveredBoxes.ts';
import {hasBoxMismatch} from './pickedBoxes.ts';
import type {NewProof} from './proof.ts';

export const proofRulesSchema = z
  .object({
    requirePhoto: z.boolean(),
    requireSignature: z.boolean(),
    /** Each delivered box must be scanned or ticked by hand. Absent from the rules that version 1.0.0 stored. */
    requireScan: z.boolean().optional(),
    distanceMode: z.enum(DISTANCE_MODES),
    distanceLimitM: z.number(),
    destination: latLngSchema.nullable(),
    /** A pickup with a missing or an extra box needs a note. */
    boxCount: z.int(),
  })
  .meta({id: 'ProofRules'});
export type ProofRules = z.output<typeof proofRulesSchema>;

/** The fields that the rules inspect. Media has no URL until it is uploaded, so any non-null value counts as present. */
type ProofEvidence = Pick<
  NewProof,
  'kind' | 'lat' | 'lng' | 'receiverName' | 'reason'
> &
  Partial<
    Pick<
      NewProof,
      | 'note'
      | 'pickedBoxes'
      | 'undeliveredBoxes'
      | 'scannedBoxIds'
      | 'unreadableBoxIds'
      | 'isLeftAtDoor'
    >
  > &
  Record<'photoUrl' | 'signatureUrl', string | object | null>;
export type ProofField = Exclude<
  keyof ProofEvidence,
  'kind' | 'undeliveredBoxes' | 'unreadableBoxIds' | 'isLeftAtDoor'
>;

export function getProofRules(
  shipment: Pick<Shipment, 'type' | 'lat' | 'lng' | 'boxCount'>,
  instruction: Pick<
    Instruction,
    'requirePhoto' | 'requireSignature' | 'requireScan'
  > | null,
  {
    distanceMode,
    distanceLimitM,
  }: Pick<Company, 'distanceMode' | 'distanceLimitM'>,
): ProofRules {
  const isPickup = shipment.type === 'pickup';
  return {
    requirePhoto: isPickup || (instruction?.requirePhoto ?? false),
    requireSignature: isPickup || (instruction?.requireSignature ?? false),
    requireScan: !isPickup && (instruction?.requireScan ?? false),
    distanceMode,
    distanceLimitM,
    destination: getCoordinates(shipment),
    boxCount: shipment.boxCount,
  };
}

export function findMissingProofFields(
  evidence: ProofEvidence,
  rules: ProofRules,
): ProofField[] {
  if (evidence.kind === 'failed') {
    return evidence.reason ? [] : ['reason'];
  }
  const delivery = getDeliveryDetails(evidence);
  const needsReceiver = !delivery.isLeftAtDoor || rules.requireSignature;
  const requiredFields: ProofField[] = needsReceiver
    ? ['receiverName', 'lat', 'lng']
    : ['lat', 'lng'];
  if (rules.requirePhoto || delivery.isLeftAtDoor) {
    requiredFields.push('photoUrl');
  }
  if (rules.requireSignature) {
    requiredFields.push('signatureUrl');
  }
  const pickedBoxes =
    evidence.kind === 'picked' ? (evidence.pickedBoxes ?? null) : null;
  if (hasBoxMismatch(pickedBoxes, rules.boxCount)) {
    requiredFields.push('note');
  }
  const missingFields = requiredFields.filter(
    field => (evidence[field] ?? '') === '',
  );
  if (pickedBoxes?.length === 0) {
    missingFields.push('pickedBoxes');
  }
  if (
    rules.requireScan &&
    listCheckedBoxIds(delivery).length < rules.boxCount
  ) {
    missingFields.push('scannedBoxIds');
  }
  return missingFields;
}

export interface DistanceCheck {
  /** Whole meters; null without a position or a destination. */
  distanceM: number | null;
  exceedsLimit: boolean;
}

export function checkProofDistance(
  position: LatLng | null,
  {
    destination,
    distanceLimitM,
  }: Pick<ProofRules, 'destination' | 'distanceLimitM'>,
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

interface RuleViolation {
  code: 'proof_incomplete' | 'distance_exceeded';
  message: string;
  details: Record<string, unknown>;
}

export function findRuleViolation(
  proof: NewProof,
  rules: ProofRules,
): RuleViolation | null {
  const fields = findMissingProofFields(proof, rules);
  if (fields.length > 0) {
    return {
      code: 'proof_incomplete',
      message: `Proof ${proof.id} lacks fields=[${fields.join(', ')}]`,
      details: {fields},
    };
  }
  const {distanceMode, distanceLimitM} = rules;
  const {distanceM, exceedsLimit} = checkProofDistance(
    getCoordinates(proof),
    rules,
  );
  const isConfirmed = distanceMode === 'warn' && proof.overridden;
  if (proof.kind !== 'failed' && exceedsLimit && !isConfirmed) {
    return {
      code: 'distance_exceeded',
      message: `Proof ${proof.id} has distanceM=${distanceM}, distanceLimitM=${distanceLimitM}, distanceMode=${distanceMode}`,
      details: {distanceM, distanceLimitM, distanceMode},
    };
  }
  return null;
}
