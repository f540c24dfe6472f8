import {getMediaId, requireRecord, type Proof} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../context.ts';
import {executeStatement, queryOptionalRow, queryRows} from '../db/query.ts';

const SELECT_PROOFS = `
  SELECT proofs.id, stop_id, shipment_id, users.name AS author_name, kind, status, receiver_name,
         '/media/' || photo_id AS photo_url, '/media/' || signature_id AS signature_url,
         lat, lng, accuracy_m, distance_m, overridden, reason, note, at, uploaded_at
  FROM proofs
  JOIN users ON users.id = author_id
  WHERE proofs.company_id = $1`;

export async function getProof(
  {db, companyId}: CompanyScope,
  proofId: string,
): Promise<Proof> {
  const proof = await queryOptionalRow<Proof>(
    db,
    `${SELECT_PROOFS} AND proofs.id = $2`,
    [companyId, proofId],
  );
  return requireRecord(proof, 'proof', proofId);
}

/** Returns the proofs in order of arrival. */
export function listProofsOfShipment(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<Proof[]> {
  return queryRows(
    db,
    `${SELECT_PROOFS} AND shipment_id = $2 ORDER BY creation_order`,
    [companyId, shipmentId],
  );
}

export async function findProofRequestHash(
  {db, companyId}: CompanyScope,
  proofId: string,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{requestHash: string}>(
    db,
    'SELECT request_hash FROM proofs WHERE company_id = $1 AND id = $2',
    [companyId, proofId],
  );
  return row?.requestHash;
}

export function insertProof(
  {db, companyId, user, now}: RequestContext,
  proof: Omit<Proof, 'authorName' | 'uploadedAt'>,
  requestHash: string,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO proofs (
       company_id, author_id, uploaded_at, request_hash, id, stop_id, shipment_id, kind, status, receiver_name,
       photo_id, signature_id, lat, lng, accuracy_m, distance_m, overridden, reason, note, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)`,
    [
      companyId,
      user.id,
      now,
      requestHash,
      proof.id,
      proof.stopId,
      proof.shipmentId,
      proof.kind,
      proof.status,
      proof.receiverName,
      proof.photoUrl && getMediaId(proof.photoUrl),
      proof.signatureUrl && getMediaId(proof.signatureUrl),
      proof.lat,
      proof.lng,
      proof.accuracyM,
      proof.distanceM,
      proof.overridden,
      proof.reason,
      proof.note,
      new Date(proof.at),
    ],
  );
}
