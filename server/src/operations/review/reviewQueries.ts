import {
  DomainError,
  getElement,
  groupBy,
  type Page,
  type ReviewItem,
  type ReviewQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {
  createPage,
  queryOptionalRow,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';
import {
  buildNoAttemptLeftCondition,
  MISSING_BOX_CONDITION,
} from '../../shipments/shipmentConditions.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {listProofsOfShipments} from '../proofs/proofQueries.ts';

export const PROOF_IN_REVIEW_CONDITION =
  "(status = 'pending_review' OR (status = 'applied' AND (needs_box_review OR needs_flag_review OR undo_status = 'requested')))";
export const HANDOVER_IN_REVIEW_CONDITION =
  '(needs_payment_review AND NOT is_voided)';

/**
 * Items are derived from current states, so whichever command resolves one also removes it. Each branch reads
 * partial indexes, which resolved work is not in. A proof or a shipment has one item at a time, the first of its CASE.
 * Each argument is an SQL expression.
 */
function buildReviewItems(maxAttempts: string, now: string): string {
  return `(
  SELECT id, shipment_id, uploaded_at AS since,
         CASE
           WHEN status = 'pending_review' THEN 'proof_pending_review'
           WHEN undo_status = 'requested' THEN 'undo_requested'
           WHEN needs_box_review THEN 'box_count_mismatch'
           WHEN flags && '{payment_missing,payment_differs}' THEN 'payment_flagged'
           ELSE 'proof_flagged'
         END AS type
  FROM proofs
  WHERE company_id = $1 AND ${PROOF_IN_REVIEW_CONDITION}
  UNION ALL
  SELECT shipment_id, shipment_id, (SELECT at FROM handovers WHERE company_id = $1 AND id = handover_id),
         'counter_payment_flagged'
  FROM handover_items
  WHERE company_id = $1 AND ${HANDOVER_IN_REVIEW_CONDITION}
  UNION ALL
  SELECT id, id, state_changed_at, 'pickup_without_proof'
  FROM shipments
  WHERE company_id = $1 AND lacks_proof
    AND NOT EXISTS (SELECT FROM stops WHERE company_id = $1 AND shipment_id = shipments.id AND state = 'pending')
    AND NOT EXISTS (SELECT FROM proofs WHERE company_id = $1 AND shipment_id = shipments.id AND status = 'pending_review')
  UNION ALL
  SELECT id, id, state_changed_at, 'box_left_behind'
  FROM shipments
  WHERE company_id = $1 AND ${MISSING_BOX_CONDITION} AND NOT is_open AND NOT lacks_proof
  UNION ALL
  SELECT * FROM (
    SELECT id, id AS shipment_id, state_changed_at,
           CASE
             WHEN ${MISSING_BOX_CONDITION} THEN 'box_left_behind'
             WHEN state IN ('returned', 'picked') AND state_changed_at <= ${now}::timestamptz - interval '24 hours'
               THEN CASE state WHEN 'returned' THEN 'return_not_scanned' ELSE 'pickup_not_scanned' END
             WHEN hold = 'for_office' THEN 'held'
             WHEN hold IS NULL AND state IN ('manifested', 'received') AND ${buildNoAttemptLeftCondition(maxAttempts)}
               THEN 'max_attempts'
           END AS type
    FROM shipments
    WHERE company_id = $1 AND is_open
  ) open_shipments
  WHERE type IS NOT NULL
) items`;
}

export function countReviewItems({
  db,
  company,
  now,
}: RequestContext): Promise<number> {
  return queryValue(
    db,
    `SELECT count(*) FROM ${buildReviewItems('$2', '$3')}`,
    [company.id, company.maxAttempts, now],
  );
}

export async function listReviewItems(
  context: RequestContext,
  {shipmentId, cursor, limit}: ReviewQuery,
): Promise<Page<ReviewItem>> {
  const {db, company, now} = context;
  // The cursor is looked up in the tables, so that it stays valid after its item is resolved.
  const rows = await queryRows<Omit<ReviewItem, 'shipment' | 'proofs'>>(
    db,
    `SELECT items.*
     FROM ${buildReviewItems('$2', '$3')}
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
     WHERE ($4::uuid IS NULL OR shipment_id = $4)
       AND ($5::uuid IS NULL OR (creation_order, items.id) > (
         SELECT creation_order, $5 FROM shipments
         WHERE company_id = $1 AND id = coalesce((SELECT shipment_id FROM proofs WHERE company_id = $1 AND id = $5), $5)))
     ORDER BY creation_order, items.id
     LIMIT $6 + 1`,
    [company.id, company.maxAttempts, now, shipmentId, cursor, limit],
  );
  const shipmentIds = rows.map(row => row.shipmentId);
  const shipments = await getShipments(context, shipmentIds);
  const proofsByShipmentId = groupBy(
    await listProofsOfShipments(context, shipmentIds),
    proof => proof.shipmentId,
  );
  return createPage(
    rows.map((row, index) => ({
      ...row,
      shipment: getElement(shipments, index),
      proofs: proofsByShipmentId.get(row.shipmentId) ?? [],
    })),
    limit,
  );
}

/** Throws when the shipment has no item of any of `types`, as after another manager's decision. `itemId` narrows it to one. */
export async function assertShipmentIsInReview(
  {db, company, now}: RequestContext,
  shipmentId: string,
  types: ReviewItem['type'][],
  itemId?: string,
): Promise<void> {
  const item = await queryOptionalRow(
    db,
    `SELECT id FROM ${buildReviewItems('$2', '$3')} WHERE shipment_id = $4 AND type = ANY($5) AND id = coalesce($6, id)`,
    [company.id, company.maxAttempts, now, shipmentId, types, itemId],
  );
  if (!item) {
    throw new DomainError(
      'review_item_resolved',
      `Shipment ${shipmentId} has no review item of types=[${types.join(', ')}]`,
    );
  }
}
