import {
  getElement,
  groupBy,
  isPinDoubtful,
  isValidPostalCode,
  normalizeAddress,
  type Address,
  type ShipmentLocation,
} from '@tramo/domain';
import type {GeocodedLocation} from '../platform/context.ts';
import type {Database} from '../platform/db/query.ts';
import {
  findCandidates,
  type Candidate,
  type NameComparison,
} from './candidateQueries.ts';
import {findNearbyLocalities, type CountryScope} from './localityQueries.ts';
import {
  planSearches,
  type Hypothesis,
  type SearchPlan,
} from './planSearches.ts';
import {selectBestMatch, type Match} from './selectBestMatch.ts';

interface Search extends SearchPlan {
  candidates: Candidate[];
  match: Match | null;
}

function isUnresolved({match}: Search): boolean {
  return !match || match.precision === 'approximate';
}

/** Adds candidates to each of `searches` with one statement, and selects its match again. */
async function addCandidates(
  db: Database,
  searches: Search[],
  comparison: NameComparison,
): Promise<void> {
  const candidatesByHypothesis = groupBy(
    await findCandidates(
      db,
      searches.flatMap(({hypotheses}) => hypotheses),
      comparison,
    ),
    candidate => candidate.hypothesis,
  );
  for (const search of searches) {
    search.candidates.push(
      ...search.hypotheses.flatMap(
        hypothesis => candidatesByHypothesis.get(hypothesis) ?? [],
      ),
    );
    search.match = selectBestMatch(search.candidates);
  }
}

/** Searches around each address's centroid, because a mailing address often names the neighboring town. */
async function addNearbyCandidates(
  scope: CountryScope,
  searches: Search[],
): Promise<void> {
  const centeredSearches = searches.flatMap(search => {
    const center = search.postalCentroid ?? search.cityCentroid;
    return center ? {search, center} : [];
  });
  const localityLists = await findNearbyLocalities(
    scope,
    centeredSearches.map(({center}) => center),
  );
  for (const [index, {search}] of centeredSearches.entries()) {
    const localities = getElement(localityLists, index);
    search.hypotheses = search.hypotheses.map((hypothesis): Hypothesis => ({
      ...hypothesis,
      localities,
      isNearbySearch: true,
    }));
  }
  await addCandidates(
    scope.db,
    centeredSearches.map(({search}) => search),
    'equal',
  );
}

function getCentroidLocation({
  postalCentroid,
  cityCentroid,
}: SearchPlan): ShipmentLocation {
  if (postalCentroid) {
    return {...postalCentroid, precision: 'area'};
  }
  return cityCentroid
    ? {...cityCentroid, precision: 'approximate'}
    : {lat: null, lng: null, precision: 'none'};
}

/** A precise match supplies the postal code that its address lacks. */
function getMatchLocation(
  {postalCode, ...location}: Match,
  plan: SearchPlan,
  country: string,
): GeocodedLocation {
  const suppliesPostalCode =
    !plan.hasPostalCode &&
    !isPinDoubtful(location) &&
    postalCode !== '' &&
    isValidPostalCode(postalCode, country);
  return suppliesPostalCode
    ? {...location, postalCode: postalCode.toUpperCase()}
    : location;
}

/** Locates `addresses` from the country's address points and centroids. Returns one location per address. */
export async function geocodeAddresses(
  scope: CountryScope,
  addresses: Address[],
): Promise<GeocodedLocation[]> {
  const plans = await planSearches(
    scope,
    addresses.map(address => normalizeAddress(address, scope.country)),
  );
  const searches = plans.map((plan): Search => ({
    candidates: [],
    match: null,
    ...plan,
  }));

  await addCandidates(scope.db, searches, 'equal');
  await addCandidates(scope.db, searches.filter(isUnresolved), 'similar');
  await addCandidates(
    scope.db,
    searches.filter(({match}) => !match),
    'related',
  );
  await addNearbyCandidates(scope, searches.filter(isUnresolved));

  return searches.map(search =>
    search.match
      ? getMatchLocation(search.match, search, scope.country)
      : getCentroidLocation(search),
  );
}
