import {getElement, measureDistanceM, sumBy, type LatLng} from '@tramo/domain';
import {compareCandidate, type Difference} from './compareCandidate.ts';
import type {Candidate} from './candidateQueries.ts';
import {locateHouseNumber, type HouseLocation} from './locateHouseNumber.ts';

/** Equally good positions farther apart than this make an address ambiguous. */
const MAX_EQUIVALENT_DISTANCE_M = 100;
/** Bounds the quadratic search for a central position, since a tower can have a point per unit. */
const MAX_COMPARED_POSITION_COUNT = 20;

type MatchPrecision = 'exact' | 'street' | 'approximate';

/** The candidate with the lowest sum of penalties is selected, and gets the worst precision among its findings. */
const FINDINGS: Record<
  Difference | HouseLocation['method'],
  {penalty: number; precision: MatchPrecision}
> = {
  numberFound: {penalty: 0, precision: 'exact'},
  cityTypeOmitted: {penalty: 0, precision: 'exact'},
  urbanizationUnconfirmed: {penalty: 1, precision: 'exact'},
  wording: {penalty: 1, precision: 'exact'},
  cityOmitted: {penalty: 1, precision: 'exact'},
  streetTypeOmitted: {penalty: 5, precision: 'exact'},

  numberInterpolated: {penalty: 5, precision: 'street'},
  directionalOmitted: {penalty: 5, precision: 'street'},
  postalCodeConflict: {penalty: 6, precision: 'street'},
  partialLine: {penalty: 7, precision: 'street'},
  numberNearby: {penalty: 8, precision: 'street'},
  oneTypo: {penalty: 9, precision: 'street'},
  twoTypos: {penalty: 15, precision: 'street'},

  unmatchedWord: {penalty: 1, precision: 'approximate'},
  mailingCity: {penalty: 7, precision: 'approximate'},
  relatedName: {penalty: 9, precision: 'approximate'},
  cityTypeConflict: {penalty: 9, precision: 'approximate'},
  cityConflict: {penalty: 12, precision: 'approximate'},
  streetTypeConflict: {penalty: 11, precision: 'approximate'},
  numberDistant: {penalty: 14, precision: 'approximate'},
  numberOmitted: {penalty: 13, precision: 'approximate'},
  directionalConflict: {penalty: 16, precision: 'approximate'},
  nearbyLocality: {penalty: 20, precision: 'approximate'},

  urbanizationConflict: {penalty: Infinity, precision: 'approximate'},
  otherName: {penalty: Infinity, precision: 'approximate'},
};

/** Above this, a candidate is less reliable than a centroid. */
const MAX_PENALTY = 25;

export interface Match extends LatLng {
  precision: MatchPrecision;
  postalCode: string;
}

interface ScoredCandidate {
  postalCode: string;
  positions: LatLng[];
  penalty: number;
  precisions: MatchPrecision[];
}

function scoreCandidate(candidate: Candidate): ScoredCandidate | null {
  if (!candidate.points) {
    return null;
  }
  const house = locateHouseNumber(
    candidate.hypothesis.line.houseNumber,
    candidate.points,
  );
  const findings = [house.method, ...compareCandidate(candidate)].map(
    name => FINDINGS[name],
  );
  return {
    postalCode: candidate.locality.postalCode,
    positions: house.positions,
    penalty: sumBy(findings, ({penalty}) => penalty),
    precisions: findings.map(({precision}) => precision),
  };
}

/** Returns the position with the least total distance to the others. */
function findCentralPosition(positions: LatLng[]): LatLng {
  const totalsM = positions.map(position =>
    sumBy(positions, other => measureDistanceM(position, other)),
  );
  return getElement(positions, totalsM.indexOf(Math.min(...totalsM)));
}

/** Returns the location of the best among one address's `candidates`, or null if none is plausible. */
export function selectBestMatch(candidates: Candidate[]): Match | null {
  const scoredCandidates = candidates.flatMap(
    candidate => scoreCandidate(candidate) ?? [],
  );
  const minPenalty = Math.min(...scoredCandidates.map(({penalty}) => penalty));
  if (minPenalty > MAX_PENALTY) {
    return null;
  }

  const bestCandidates = scoredCandidates.filter(
    ({penalty}) => penalty === minPenalty,
  );
  const positions = bestCandidates.flatMap(candidate => candidate.positions);
  const {lat, lng} = findCentralPosition(
    positions.slice(0, MAX_COMPARED_POSITION_COUNT),
  );
  const isAmbiguous = positions.some(
    position =>
      measureDistanceM(position, {lat, lng}) > MAX_EQUIVALENT_DISTANCE_M,
  );
  const precisions = bestCandidates.flatMap(candidate => candidate.precisions);
  const {postalCode} = getElement(bestCandidates, 0);
  if (isAmbiguous || precisions.includes('approximate')) {
    return {lat, lng, postalCode, precision: 'approximate'};
  }
  return {
    lat,
    lng,
    postalCode,
    precision: precisions.includes('street') ? 'street' : 'exact',
  };
}
