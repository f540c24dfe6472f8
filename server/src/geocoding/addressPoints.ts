import {foldText, type LatLng} from '@tramo/domain';
import {
  executeStatement,
  extractColumns,
  queryRows,
  type Database,
} from '../db/query.ts';

export interface AddressPoint extends LatLng {
  houseNumber: string;
  street: string;
  postalCode: string;
}

type StreetAddress = Omit<AddressPoint, 'lat' | 'lng'>;

function extractKeyColumns(addresses: StreetAddress[]): string[][] {
  return [
    addresses.map(({postalCode}) => postalCode),
    addresses.map(({street}) =>
      foldText(street)
        .replace(/[^a-z0-9]+/g, ' ')
        .trim(),
    ),
    addresses.map(({houseNumber}) => foldText(houseNumber)),
  ];
}

export function insertAddressPoints(
  db: Database,
  country: string,
  points: AddressPoint[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO address_points (country, postal_code, street_key, house_number, lat, lng)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[], $5::float8[], $6::float8[])
     ON CONFLICT DO NOTHING`,
    [
      country,
      ...extractKeyColumns(points),
      ...extractColumns(points, ['lat', 'lng']),
    ],
  );
}

/** Returns each address's point, or null, in the order of `addresses`. */
export async function findAddressPoints(
  db: Database,
  country: string,
  addresses: StreetAddress[],
): Promise<(LatLng | null)[]> {
  const rows = await queryRows<{point: LatLng | null}>(
    db,
    `SELECT to_lat_lng(lat, lng) AS point
     FROM unnest($2::text[], $3::text[], $4::text[]) WITH ORDINALITY AS input (postal_code, street_key, house_number, index)
     LEFT JOIN (SELECT * FROM address_points WHERE country = $1) points USING (postal_code, street_key, house_number)
     ORDER BY index`,
    [country, ...extractKeyColumns(addresses)],
  );
  return rows.map(row => row.point);
}
