import {
  DOUBTFUL_PRECISIONS,
  type PinKey,
  type Shipment,
  type ShipmentDetail,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {
  queryFilteredRows,
  queryOptionalRow,
  queryRows,
  serializeRows,
} from '../platform/db/query.ts';
import {SELECT_SHIPMENTS} from './shipmentQueries.ts';

/** The equivalent of `isAwaitingVisit`. */
const AWAITING_VISIT_CONDITION = "(is_open AND state <> 'picked')";

/** Returns the shipments awaiting a visit that can share the pin of `key`. Only their parsed addresses can decide. */
export function listPinCandidates(
  {db, companyId}: CompanyScope,
  {houseNumber, recipientKey}: PinKey,
): Promise<Shipment[]> {
  return queryRows(
    db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND ${AWAITING_VISIT_CONDITION}
       AND CASE WHEN $2::text IS NULL THEN get_address_key(recipient_name, '') = $3
                ELSE strpos(address_text, $2) > 0 AND address_text ~ ('(^|\\D)' || $2 || '(\\D|$)') END`,
    [companyId, /\d+/.exec(houseNumber)?.[0], recipientKey],
  );
}

export function listShipmentsPinnedByProof(
  {db, companyId}: CompanyScope,
  proofId: string,
): Promise<Shipment[]> {
  return queryRows(
    db,
    `${SELECT_SHIPMENTS} WHERE shipments.company_id = $1 AND pin_proof_id = $2`,
    [companyId, proofId],
  );
}

/** Returns the shipments awaiting a visit whose pin is doubtful, those without one first. */
export async function listDoubtfulShipmentIds(
  {db, companyId}: CompanyScope,
  {importId, shipmentIds}: {importId?: string; shipmentIds?: string[]} = {},
): Promise<string[]> {
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT id FROM shipments
     WHERE company_id = $1 AND ${AWAITING_VISIT_CONDITION} AND precision = ANY($2)
       AND ($3::uuid IS NULL OR import_id = $3) AND ($4::uuid[] IS NULL OR id = ANY($4))
     ORDER BY precision <> 'none', service_date, creation_order`,
    [companyId, DOUBTFUL_PRECISIONS, importId, shipmentIds],
  );
  return rows.map(row => row.id);
}

/** Returns the shipments that a user has corrected, in the order of their corrections. */
export function listCorrectedShipments({
  db,
  companyId,
}: CompanyScope): Promise<Shipment[]> {
  return queryFilteredRows(
    db,
    `${SELECT_SHIPMENTS}
     CROSS JOIN LATERAL (
       SELECT max(creation_order) AS correction_order FROM shipment_events
       WHERE company_id = $1 AND shipment_id = shipments.id AND type = 'location_corrected'
     ) corrections
     WHERE shipments.company_id = $1 AND precision = 'manual' AND correction_order IS NOT NULL
     ORDER BY correction_order`,
    [companyId],
  );
}

export async function findPinVisit(
  {db, companyId}: CompanyScope,
  {pinProofId}: Shipment,
): Promise<ShipmentDetail['pinVisit']> {
  if (!pinProofId) {
    return null;
  }
  const visit = await queryOptionalRow<ShipmentDetail['pinVisit']>(
    db,
    `SELECT occurred_at, users.name AS driver_name FROM proofs JOIN users ON users.id = author_id
     WHERE proofs.company_id = $1 AND proofs.id = $2`,
    [companyId, pinProofId],
  );
  return visit ?? null;
}

export async function updateShipmentPins(
  {db, companyId}: CompanyScope,
  shipments: Shipment[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `UPDATE shipments
     SET (lat, lng, precision, pin_proof_id, postal_code) = (input.lat, input.lng, input.precision, input.pin_proof_id, input.postal_code)
     FROM json_populate_recordset(NULL::shipments, $2) input
     WHERE shipments.company_id = $1 AND shipments.id = input.id`,
    [companyId, serializeRows(shipments)],
  );
}
