import {
  ERASED_SHIPMENT_FIELDS,
  type Address,
  type PersonalEventDetails,
  type ShipmentEvent,
} from '@tramo/domain';
import type {CompanyScope, TimedScope} from '../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
  serializeRows,
} from '../platform/db/query.ts';

interface StoredEventDetails extends Pick<ShipmentEvent, 'id' | 'type'> {
  shipmentId: string;
  details: PersonalEventDetails;
}

export function listEventDetails(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<StoredEventDetails[]> {
  return queryRows(
    db,
    `SELECT id, shipment_id, type, details FROM shipment_events
     WHERE company_id = $1 AND shipment_id = ANY($2) AND details <> '{}'`,
    [companyId, shipmentIds],
  );
}

export async function updateEventDetails(
  {db, companyId}: CompanyScope,
  events: StoredEventDetails[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `UPDATE shipment_events events SET details = input.details
     FROM json_populate_recordset(NULL::shipment_events, $2) input
     WHERE events.company_id = $1 AND events.shipment_id = input.shipment_id AND events.id = input.id`,
    [companyId, serializeRows(events)],
  );
}

/** A repeated erasure keeps the time of the first. */
export function updateShipmentsAsErased(
  {db, companyId, now}: TimedScope,
  shipmentIds: string[],
): Promise<void> {
  const columns =
    'recipient_name, phone, address_text, postal_code, notes, lat, lng, precision, pin_proof_id';
  return executeStatement(
    db,
    `UPDATE shipments
     SET (${columns}) = (SELECT ${columns} FROM json_populate_recordset(NULL::shipments, $3)),
         recipient_erased_at = coalesce(recipient_erased_at, $4)
     WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, shipmentIds, serializeRows([ERASED_SHIPMENT_FIELDS]), now],
  );
}

/** Returns those of `addresses` that no shipment has. */
export function listUnusedAddresses(
  {db, companyId}: CompanyScope,
  addresses: Address[],
): Promise<Address[]> {
  // Only finished shipments have an index on the key.
  return queryFilteredRows(
    db,
    `WITH open_address AS MATERIALIZED (
       SELECT get_address_key(address_text, postal_code) AS key FROM shipments WHERE company_id = $1 AND is_open
     )
     SELECT address.*
     FROM unnest($2::text[], $3::text[]) AS address (address_text, postal_code),
          get_address_key(address.address_text, address.postal_code) AS address_key
     WHERE address_key NOT IN (SELECT key FROM open_address) AND NOT EXISTS (
       SELECT FROM shipments WHERE company_id = $1 AND NOT is_open AND get_address_key(address_text, postal_code) = address_key)`,
    [companyId, ...extractColumns(addresses, ['addressText', 'postalCode'])],
  );
}
