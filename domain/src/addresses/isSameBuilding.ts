import type {Address} from '../shipments/getAddressKey.ts';
import {parseBuilding, type Building} from './parseBuilding.ts';

/** In a shorter name, one edit gives another real name: Elm and Elk. */
const MIN_MISSPELLED_NAME_LENGTH = 4;

/** One typo adds, drops or replaces a letter, or swaps two neighbors. */
function differsByOneTypo(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  return (
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2) ===
      secondRest
  );
}

function isEqualOrOmitted(first: string, second: string): boolean {
  return first === second || first === '' || second === '';
}

function hasAreas(building: Building, areas: string[]): boolean {
  return areas.every(area => building.areas.includes(area));
}

/** Either address can omit areas or the postal code, but the two must have one of these in common. */
function isSameLocality(first: Building, second: Building): boolean {
  if (first.areas.length === 0 || second.areas.length === 0) {
    return first.postalCode !== '' && first.postalCode === second.postalCode;
  }
  return hasAreas(first, second.areas) || hasAreas(second, first.areas);
}

/** `similar` is the same building if one of the two has a typo, and another building otherwise. */
export type BuildingComparison = 'same' | 'similar' | 'different';

export function compareBuildings(
  first: Building,
  second: Building,
): BuildingComparison {
  if (
    first.houseNumber !== second.houseNumber ||
    first.streetCode !== second.streetCode ||
    !isEqualOrOmitted(first.postalCode, second.postalCode) ||
    !hasAreas(first, second.requiredAreas) ||
    !hasAreas(second, first.requiredAreas)
  ) {
    return 'different';
  }
  const matchesApartFromName =
    isEqualOrOmitted(first.streetType, second.streetType) &&
    first.directional === second.directional &&
    isSameLocality(first, second);
  if (
    first.text === second.text ||
    (matchesApartFromName && first.streetName === second.streetName)
  ) {
    return 'same';
  }
  const isSimilar =
    Math.max(first.streetName.length, second.streetName.length) >=
      MIN_MISSPELLED_NAME_LENGTH &&
    (differsByOneTypo(first.text, second.text) ||
      (matchesApartFromName &&
        differsByOneTypo(first.streetName, second.streetName)));
  return isSimilar ? 'similar' : 'different';
}

/** Returns true for two addresses that differ at most in their wording, and in their apartment, office or floor. */
export function isSameBuilding(
  first: Address,
  second: Address,
  country: string,
): boolean {
  return (
    compareBuildings(
      parseBuilding(first, country),
      parseBuilding(second, country),
    ) === 'same'
  );
}
