import {
  getCoordinates,
  measureDistanceM,
  type LatLng,
} from '../common/geography.ts';
import {MAX_PLAUSIBLE_DEPOT_DISTANCE_M} from '../routes/locationCorrection.ts';
import {isPinDoubtful, type ShipmentLocation} from '../shipments/shipment.ts';
import {comparePinKeys, type PinKey} from './pinKey.ts';

const MAX_ACCURACY_M = 50;
const DEPOT_RADIUS_M = 150;
/** A rural postal code reaches about this far from its center. */
const MAX_POSTAL_RADIUS_M = 25_000;
/** Two visits within this distance confirm each other. */
const CONFIRMATION_RADIUS_M = 100;
/** Further visits are not stored, so that a daily customer's pin does not become slow to read. */
const MAX_CONFIRMATION_COUNT = 3;

/** Where a driver completed a stop. */
export interface LearnedPin extends LatLng {
  proofId: string;
  routeId: string;
  pinKey: PinKey;
}

/** A correction, a file's coordinates and a match among the address points take precedence over a learned pin. */
export function acceptsLearnedPin(location: ShipmentLocation): boolean {
  return isPinDoubtful(location) || Boolean(location.pinProofId);
}

/** Returns true if a success at `position` can be taken for the address of `shownPin`. */
export function isPositionLearnable(
  position: LatLng & {accuracyM: number | null},
  shownPin: ShipmentLocation,
  depot: LatLng,
): boolean {
  const pin = getCoordinates(shownPin);
  const depotDistanceM = measureDistanceM(position, depot);
  const isPlausible = pin
    ? measureDistanceM(position, pin) <= MAX_POSTAL_RADIUS_M
    : depotDistanceM <= MAX_PLAUSIBLE_DEPOT_DISTANCE_M;
  return (
    acceptsLearnedPin(shownPin) &&
    position.accuracyM !== null &&
    position.accuracyM <= MAX_ACCURACY_M &&
    depotDistanceM > DEPOT_RADIUS_M &&
    isPlausible
  );
}

/** It counts routes, because one visit leaves a proof per parcel. */
function countConfirmations(point: LatLng, pins: LearnedPin[]): number {
  const nearbyPins = pins.filter(
    pin => measureDistanceM(pin, point) <= CONFIRMATION_RADIUS_M,
  );
  return new Set(nearbyPins.map(pin => pin.routeId)).size;
}

function selectPins(
  key: PinKey,
  pins: LearnedPin[],
  comparison: 'same' | 'similar',
): LearnedPin[] {
  return pins.filter(pin => comparePinKeys(key, pin.pinKey) === comparison);
}

export function isPinRedundant(
  pin: LearnedPin,
  candidates: LearnedPin[],
): boolean {
  return (
    countConfirmations(pin, selectPins(pin.pinKey, candidates, 'same')) >=
    MAX_CONFIRMATION_COUNT
  );
}

/**
 * Returns the pin that the most visits confirm, and among equals the first of `candidates`, which are oldest first.
 * A similar spelling counts only until the address has a visit under its own.
 */
export function selectLearnedPin(
  key: PinKey,
  candidates: LearnedPin[],
): LearnedPin | null {
  const samePins = selectPins(key, candidates, 'same');
  const pins =
    samePins.length > 0 ? samePins : selectPins(key, candidates, 'similar');
  const counts = pins.map(pin => countConfirmations(pin, pins));
  return pins[counts.indexOf(Math.max(...counts))] ?? null;
}
