import {getCoordinates} from '../common/geography.ts';
import {getAddressKey, type Address} from '../shipments/getAddressKey.ts';
import {isPinDoubtful, type ShipmentLocation} from '../shipments/shipment.ts';
import type {NewProof, ProofFlag} from './proof.ts';
import {checkProofDistance} from './proofRules.ts';

type Destination = Address & ShipmentLocation;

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
      !isPinDoubtful(destination) &&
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
  } else if (
    !currentDestination.pinProofId &&
    isTooFarFrom(currentDestination)
  ) {
    // A pin that was learned meanwhile is only another proof's position, and no evidence against this one.
    flags.push('pin_moved');
  }
  if (proof.accuracyM !== null && proof.accuracyM > distanceLimitM) {
    flags.push('low_accuracy');
  }
  return flags;
}
