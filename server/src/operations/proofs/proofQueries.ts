import {
  getMediaId,
  getScopedClientId,
  getScopedDriverId,
  type Address,
  type NewProof,
  type Page,
  type Proof,
  type ProofConflicts,
  type ProofPosition,
  type ProofQuery,
} from '@tramo/domain';
import {buildCollectionSelect} from '../../billing/cash/cashQueries.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryFilteredRows,
  queryOptionalRow,
  queryRow,
  queryRows,
  queryValue,
  serializeRows,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';
import {APPLIED_SUCCESS_CONDITION} from '../../shipments/shipmentConditions.ts';
import {VISIT_PROOF_CONDITION} from '../routes/stops/visitOrderQueries.ts';

const SELECT_PROOFS = `
  SELECT proofs.id, stop_id, proofs.shipment_id, route_id, routes.number AS route_number,
         users.name AS author_name, is_office_proof, kind, status, review_reason, receiver_name,
         '/media/' || photo_id AS photo_url, '/media/' || signature_id AS signature_url,
         lat, lng, accuracy_m, distance_m, distance_limit_m, overridden, reason, note,
         undelivered_boxes, scanned_box_ids, unreadable_box_ids, is_left_at_door, undo_status,
         payment, amount_due::text, proofs.currency, ${buildCollectionSelect('proof_id', 'proofs.id')} AS collection,
         picked_boxes, expected_box_count, flags, snapshot, at, occurred_at, uploaded_at, erased_part
  FROM proofs
  JOIN users ON users.id = author_id
  JOIN stops ON stops.company_id = $1 AND stops.id = stop_id
  JOIN routes ON routes.company_id = $1 AND routes.id = route_id
  WHERE proofs.company_id = $1`;

export function getProof(scope: CompanyScope, proofId: string): Promise<Proof> {
  return queryRecord(
    scope,
    'proof',
    proofId,
    `${SELECT_PROOFS} AND proofs.id = $2`,
  );
}

export async function listProofs(
  {db, companyId, accessScope}: RequestContext,
  {shipmentId, routeId, cursor, limit}: ProofQuery,
): Promise<Page<Proof>> {
  const clientId = getScopedClientId(accessScope);
  const authorId = clientId ? null : getScopedDriverId(accessScope);
  const rows = await queryFilteredRows<Proof>(
    db,
    `${SELECT_PROOFS}
       AND ($2::uuid IS NULL OR proofs.shipment_id = $2)
       AND ($3::uuid IS NULL OR route_id = $3)
       AND ($4::uuid IS NULL OR author_id = $4)
       AND ($5::uuid IS NULL
            OR proofs.creation_order > (SELECT creation_order FROM proofs WHERE company_id = $1 AND id = $5))
       AND ($7::uuid IS NULL OR (status = 'applied'
            AND (SELECT client_id FROM shipments WHERE company_id = $1 AND id = proofs.shipment_id) = $7))
     ORDER BY proofs.creation_order
     LIMIT $6 + 1`,
    [companyId, shipmentId, routeId, authorId, cursor, limit, clientId],
  );
  return createPage(rows, limit);
}

/** Returns the proofs in order of arrival. */
export function listProofsOfShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<Proof[]> {
  return queryRows(
    db,
    `${SELECT_PROOFS} AND proofs.shipment_id = ANY($2) ORDER BY proofs.creation_order`,
    [companyId, shipmentIds],
  );
}

export function listProofsOfShipment(
  scope: CompanyScope,
  shipmentId: string,
): Promise<Proof[]> {
  return listProofsOfShipments(scope, [shipmentId]);
}

export function findAppliedSuccess(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<Proof | undefined> {
  return queryOptionalRow(
    db,
    `${SELECT_PROOFS} AND proofs.shipment_id = $2 AND ${APPLIED_SUCCESS_CONDITION}`,
    [companyId, shipmentId],
  );
}

/** Returns the drivers' proofs of the routes that are applied or in review, in order of arrival. */
export function listActiveDriverProofs(
  {db, companyId}: CompanyScope,
  routeIds: string[],
): Promise<Proof[]> {
  return queryRows(
    db,
    `${SELECT_PROOFS} AND route_id = ANY($2) AND ${VISIT_PROOF_CONDITION}
     ORDER BY proofs.creation_order`,
    [companyId, routeIds],
  );
}

export function isProofOfDriver(
  {db, companyId}: CompanyScope,
  proofId: string,
  driverId: string,
): Promise<boolean> {
  return queryValue(
    db,
    'SELECT EXISTS (SELECT FROM proofs WHERE company_id = $1 AND id = $2 AND author_id = $3 AND NOT is_office_proof)',
    [companyId, proofId, driverId],
  );
}

export async function findProofRequestHash(
  {db, companyId}: CompanyScope,
  proofId: string,
): Promise<string | null | undefined> {
  const row = await queryOptionalRow<{requestHash: string | null}>(
    db,
    'SELECT request_hash FROM proofs WHERE company_id = $1 AND id = $2',
    [companyId, proofId],
  );
  return row?.requestHash;
}

export function getProofConflicts(
  {db, companyId}: CompanyScope,
  {stopId, undeliveredBoxes = []}: NewProof,
): Promise<ProofConflicts> {
  return queryRow(
    db,
    `SELECT EXISTS (
              SELECT FROM proofs
              WHERE company_id = $1 AND shipment_id = stops.shipment_id AND ${APPLIED_SUCCESS_CONDITION}
            ) AS has_applied_success,
            EXISTS (
              SELECT FROM boxes
              WHERE company_id = $1 AND shipment_id = stops.shipment_id AND received_at > stops.dispatched_at
                AND id <> ALL($3)
            ) AS has_receipt_after_dispatch
     FROM stops
     WHERE company_id = $1 AND id = $2`,
    [companyId, stopId, undeliveredBoxes.map(box => box.boxId)],
  );
}

/** Returns where a driver last completed a stop at the address. A failure can be recorded from anywhere, so it does not count. */
export function findProofPosition(
  {db, companyId}: CompanyScope,
  {addressText, postalCode}: Address,
): Promise<ProofPosition | undefined> {
  return queryOptionalRow(
    db,
    `SELECT to_lat_lng(proofs.lat, proofs.lng) AS point, at
     FROM shipments
     JOIN proofs ON proofs.company_id = $1 AND shipment_id = shipments.id
     WHERE shipments.company_id = $1 AND NOT is_open
       AND get_address_key(address_text, postal_code) = get_address_key($2, $3)
       AND ${APPLIED_SUCCESS_CONDITION} AND proofs.lat IS NOT NULL AND 'address_changed' <> ALL(flags)
     ORDER BY uploaded_at DESC
     LIMIT 1`,
    [companyId, addressText, postalCode],
  );
}

/** An office proof has no `requestHash`. */
export function insertProof(
  {db, companyId, actor, now}: RequestContext,
  proof: Pick<
    Proof,
    | 'id'
    | 'stopId'
    | 'shipmentId'
    | 'kind'
    | 'status'
    | 'flags'
    | 'snapshot'
    | 'at'
    | 'occurredAt'
    | 'isOfficeProof'
    | 'overridden'
  > &
    Partial<Proof>,
  requestHash: string | null,
): Promise<void> {
  const columns = `
    request_hash, id, stop_id, shipment_id, kind, status, review_reason, is_office_proof, receiver_name, photo_id,
    signature_id, lat, lng, accuracy_m, distance_m, distance_limit_m, overridden, reason, note, picked_boxes,
    expected_box_count, flags, needs_flag_review, snapshot, at, occurred_at,
    undelivered_boxes, scanned_box_ids, unreadable_box_ids, is_left_at_door, undo_status, payment, amount_due, currency`;
  const row = {
    ...proof,
    requestHash,
    photoId: proof.photoUrl && getMediaId(proof.photoUrl),
    signatureId: proof.signatureUrl && getMediaId(proof.signatureUrl),
    needsFlagReview: proof.status === 'applied' && proof.flags.length > 0,
    at: new Date(proof.at),
  };
  return executeStatement(
    db,
    `INSERT INTO proofs (company_id, author_id, uploaded_at, ${columns}, failure_reason_id)
     SELECT $1, $2, $3, ${columns},
            (SELECT id FROM failure_reasons WHERE company_id = $1 AND label = reason AND kind = 'failed')
     FROM json_populate_recordset(NULL::proofs, $4)`,
    [companyId, actor.id, now, serializeRows([row])],
  );
}

export function updateProofStatus(
  {db, companyId}: CompanyScope,
  proofId: string,
  status: Proof['status'],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE proofs SET status = $3 WHERE company_id = $1 AND id = $2',
    [companyId, proofId, status],
  );
}

export function updateBoxReview(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  needsBoxReview: boolean,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE proofs SET needs_box_review = $3
     WHERE company_id = $1 AND shipment_id = $2 AND kind = 'picked' AND status = 'applied'`,
    [companyId, shipmentId, needsBoxReview],
  );
}

export function updateFlagReview(
  {db, companyId}: CompanyScope,
  proofId: string,
  needsFlagReview: boolean,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE proofs SET needs_flag_review = $3 WHERE company_id = $1 AND id = $2',
    [companyId, proofId, needsFlagReview],
  );
}

export function updateUndoStatus(
  {db, companyId}: CompanyScope,
  proofId: string,
  undoStatus: Proof['undoStatus'],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE proofs SET undo_status = $3 WHERE company_id = $1 AND id = $2',
    [companyId, proofId, undoStatus],
  );
}
