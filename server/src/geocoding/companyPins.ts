import {
  acceptsLearnedPin,
  comparePinKeys,
  createPinKey,
  getElement,
  groupBy,
  isPinRedundant,
  isPinShareable,
  listPinTerms,
  selectLearnedPin,
  type LatLng,
  type LearnedPin,
  type PinKey,
  type RecipientAddress,
  type ShipmentLocation,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {insertLearnedPins, listLearnedPins} from './learnedPinQueries.ts';
import {
  createCorrectionKey,
  listLocationCorrections,
  upsertLocationCorrection,
} from './locationCorrectionQueries.ts';

/** The cost of one search grows with the product of its terms and its matches. */
const BATCH_SIZE = 250;

export interface PinScope extends CompanyScope {
  company: {country: string};
}

/** What the company's office and drivers have found out about one address. */
interface CompanyPins {
  correction: LatLng | null;
  learnedPin: LearnedPin | null;
}

async function findPinsOfBatch(
  scope: PinScope,
  addresses: RecipientAddress[],
): Promise<CompanyPins[]> {
  const pinKeys = addresses.map(address =>
    createPinKey(address, scope.company.country),
  );
  const terms = pinKeys.flatMap(listPinTerms);
  const addressKeys = addresses.map(createCorrectionKey);
  const corrections = await listLocationCorrections(scope, [
    ...terms,
    ...addressKeys,
  ]);
  const learnedPinsByNumber = groupBy(
    await listLearnedPins(scope, terms),
    pin => pin.pinKey.houseNumber,
  );

  return pinKeys.map((pinKey, index) => {
    const correction = corrections.find(stored =>
      stored.pinKey
        ? comparePinKeys(pinKey, stored.pinKey) === 'same'
        : stored.addressKey === getElement(addressKeys, index),
    );
    return {
      correction: correction?.point ?? null,
      learnedPin: selectLearnedPin(
        pinKey,
        learnedPinsByNumber.get(pinKey.houseNumber) ?? [],
      ),
    };
  });
}

/** Returns one result per address, in order. */
export async function findCompanyPins(
  scope: PinScope,
  addresses: RecipientAddress[],
): Promise<CompanyPins[]> {
  const pins: CompanyPins[] = [];
  for (let offset = 0; offset < addresses.length; offset += BATCH_SIZE) {
    pins.push(
      ...(await findPinsOfBatch(
        scope,
        addresses.slice(offset, offset + BATCH_SIZE),
      )),
    );
  }
  return pins;
}

/** Returns the company's pin that outranks `location`, or null if none does. */
export function selectCompanyPin(
  location: ShipmentLocation,
  {correction, learnedPin}: CompanyPins,
): ShipmentLocation | null {
  if (correction) {
    return {...correction, precision: 'manual', pinProofId: null};
  }
  if (learnedPin && acceptsLearnedPin(location)) {
    const {lat, lng, proofId} = learnedPin;
    return {lat, lng, precision: 'street', pinProofId: proofId};
  }
  return null;
}

/** Stores those of `pins` that add something, and returns their count. */
export async function saveLearnedPins(
  scope: CompanyScope,
  pins: LearnedPin[],
): Promise<number> {
  const storedPins = await listLearnedPins(
    scope,
    pins.flatMap(pin => listPinTerms(pin.pinKey)),
  );
  const newPins = pins.filter(
    pin => isPinShareable(pin.pinKey) && !isPinRedundant(pin, storedPins),
  );
  await insertLearnedPins(scope, newPins);
  return newPins.length;
}

/** Stores `point` for the later shipments that share the pin of `address`, and returns their key. */
export async function saveLocationCorrection(
  scope: PinScope,
  address: RecipientAddress,
  point: LatLng,
  importId: string | null = null,
): Promise<PinKey> {
  const pinKey = createPinKey(address, scope.company.country);
  if (isPinShareable(pinKey)) {
    await upsertLocationCorrection(
      scope,
      {addressKey: createCorrectionKey(address), pinKey, point},
      importId,
    );
  }
  return pinKey;
}
