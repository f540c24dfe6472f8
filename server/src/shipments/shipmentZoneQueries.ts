import type {Shipment} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryFilteredRows} from '../platform/db/query.ts';
import {WAITING_CONDITION} from './shipmentConditions.ts';

/** While active, these take precedence over the zone of the shipment's location. */
export interface NamedZones {
  /** A user's choice, which outlasts a change of address. */
  chosenZoneId: string | null;
  /** The zone that a file named for the current address. */
  fileZoneId: string | null;
}

export type RezonableShipment = NamedZones &
  Pick<Shipment, 'id' | 'zoneId' | 'lat' | 'lng' | 'postalCode'>;

/** Returns the open shipments of `shipmentIds`, or else all that wait for a route. */
export function listRezonableShipments(
  {db, companyId}: CompanyScope,
  shipmentIds?: string[],
): Promise<RezonableShipment[]> {
  return queryFilteredRows(
    db,
    `SELECT id, zone_id, chosen_zone_id, file_zone_id, lat, lng, postal_code
     FROM shipments
     WHERE company_id = $1 AND is_open AND (id = ANY($2) OR ($2 IS NULL AND ${WAITING_CONDITION}))`,
    [companyId, shipmentIds],
  );
}

/** With a null `zoneId`, the location decides. */
export function updateChosenZone(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  zoneId: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET chosen_zone_id = $3, file_zone_id = NULL WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId, zoneId],
  );
}

export function updateFileZone(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  zoneId: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET file_zone_id = $3 WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId, zoneId],
  );
}

export function updateShipmentZones(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
  zoneId: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET zone_id = $3 WHERE company_id = $1 AND id = ANY($2)',
    [companyId, shipmentIds, zoneId],
  );
}
