import {getCoordinates} from '../common/geography.ts';
import {getAddressKey, type Address} from '../shipments/getAddressKey.ts';
import type {Precision, ShipmentLocation} from '../shipments/shipment.ts';
import type {NewProof, ProofFlag} from './proof.ts';
import {checkProofDistance} from './proofRules.ts';

type Destination = Address & ShipmentLocation;

/** A pin of any other precision can be far from the door. */
const DOOR_PRECISIONS: Precision[] = ['exact', 'street', 'manual'];

/** Returns what a manager should check about a proof, the most serious first. */
export function listProofFlags(
  proof: NewProof,
  shownDestination: Destination,
  currentDestination: Destination,
  distanceLimitM: number,
): ProofFlag[] {
  // A failure can be recorded from anywhere.
  function isTooFarFrom(destination: Destination): boolean {
    return (
      proof.kind !== 'failed' &&
      DOOR_PRECISIONS.includes(destination.precision) &&
      checkProofDistance(getCoordinates(proof), {
        destination: getCoordinates(destination),
        distanceLimitM,
      }).exceedsLimit
    );
  }

  const flags: ProofFlag[] = [];
  if (getAddressKey(shownDestination) !== getAddressKey(currentDestination)) {
    flags.push('address_changed');
  } else if (isTooFarFrom(shownDestination)) {
    flags.push('far_from_pin');
  } else if (isTooFarFrom(currentDestination)) {
    flags.push('pin_moved');
  }
  if (proof.accuracyM !== null && proof.accuracyM > distanceLimitM) {
    flags.push('low_accuracy');
  }
  return flags;
}
