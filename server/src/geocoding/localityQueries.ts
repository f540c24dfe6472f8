import {groupBy, sumBy, type CityName, type LatLng} from '@tramo/domain';
import {
  extractColumns,
  queryRows,
  type Database,
} from '../platform/db/query.ts';

/** A street name that occurs in more localities than this needs a city or a postal code. */
const MAX_LOCALITIES_PER_STREET = 20;

const NEARBY_LOCALITY_COUNT = 12;
/** About 15 km. */
const NEARBY_RADIUS_DEGREES = 0.15;

const LOCALITY_COLUMNS =
  'localities.id, postal_code, city, city_type, region, point_count, lat_sum, lng_sum';

/** The part of one city that has one postal code. */
export interface Locality extends CityName {
  id: number;
  postalCode: string;
  region: string;
  pointCount: number;
  latSum: number;
  lngSum: number;
}

export interface CountryScope {
  db: Database;
  country: string;
}

export type LocalitiesByKey = Map<string, Locality[]>;

/** Returns the mean position of the localities' address points, or null if they have none. */
export function computeCentroid(localities: Locality[]): LatLng | null {
  const pointCount = sumBy(localities, locality => locality.pointCount);
  return pointCount === 0
    ? null
    : {
        lat: sumBy(localities, ({latSum}) => latSum) / pointCount,
        lng: sumBy(localities, ({lngSum}) => lngSum) / pointCount,
      };
}

async function queryLocalities(
  {db, country}: CountryScope,
  keys: string[],
  statement: string,
): Promise<LocalitiesByKey> {
  const distinctKeys = [...new Set(keys)].filter(Boolean);
  const rows =
    distinctKeys.length > 0
      ? await queryRows<Locality & {key: string}>(db, statement, [
          country,
          distinctKeys,
        ])
      : [];
  return groupBy(rows, row => row.key);
}

export function findLocalities(
  scope: CountryScope,
  column: 'postal_code' | 'city',
  keys: string[],
): Promise<LocalitiesByKey> {
  return queryLocalities(
    scope,
    keys,
    `SELECT ${column} AS key, ${LOCALITY_COLUMNS} FROM localities WHERE country = $1 AND ${column} = ANY($2)`,
  );
}

/** Finds the localities that have a street with each of `baseNames`, except for common names. */
export function findStreetLocalities(
  scope: CountryScope,
  baseNames: string[],
): Promise<LocalitiesByKey> {
  return queryLocalities(
    scope,
    baseNames,
    `SELECT key, ${LOCALITY_COLUMNS}
     FROM (
       SELECT base_name AS key, array_agg(DISTINCT locality_id) AS locality_ids
       FROM streets JOIN localities ON localities.id = locality_id
       WHERE country = $1 AND base_name = ANY($2)
       GROUP BY base_name
     ) names
     JOIN localities ON localities.id = ANY(locality_ids)
     WHERE cardinality(locality_ids) <= ${MAX_LOCALITIES_PER_STREET}`,
  );
}

/** Returns the localities nearest to each of `centers`, in order. */
export async function findNearbyLocalities(
  {db, country}: CountryScope,
  centers: LatLng[],
): Promise<Locality[][]> {
  if (centers.length === 0) {
    return [];
  }
  const rows = await queryRows<Locality & {index: number}>(
    db,
    `SELECT center.ordinal - 1 AS index, nearby.*
     FROM unnest($2::float8[], $3::float8[]) WITH ORDINALITY AS center (lat, lng, ordinal)
     CROSS JOIN LATERAL (
       SELECT ${LOCALITY_COLUMNS} FROM localities
       WHERE country = $1 AND centroid <@ circle(point(lng, lat), ${NEARBY_RADIUS_DEGREES})
       ORDER BY centroid <-> point(lng, lat) LIMIT ${NEARBY_LOCALITY_COUNT}
     ) nearby`,
    [country, ...extractColumns(centers, ['lat', 'lng'])],
  );
  const rowsByIndex = groupBy(rows, row => row.index);
  return centers.map((_, index) => rowsByIndex.get(index) ?? []);
}
