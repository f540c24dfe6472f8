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
  queryRow,
  queryRows,
} from '../../platform/db/query.ts';
import {
  HAS_MISSING_BOX,
  HAS_NO_ATTEMPT_LEFT,
} from '../../shipments/holdConditions.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {listProofsOfShipments} from '../proofs/proofQueries.ts';

/**
 * Items are derived from current states, so whichever command resolves one also removes it. Both
 * branches read partial indexes, which finished work is not in.
 */
const REVIEW_ITEMS = `(
  SELECT id, shipment_id, uploaded_at AS since,
         CASE status WHEN 'pending_review' THEN 'proof_pending_review' ELSE 'box_count_mismatch' END AS type
  FROM proofs
  WHERE company_id = $1 AND (status = 'pending_review' OR (status = 'applied' AND needs_box_review))
  UNION ALL
  SELECT * FROM (
    SELECT id, id AS shipment_id, state_changed_at,
           CASE
             WHEN ${HAS_MISSING_BOX} THEN 'box_left_behind'
             WHEN state IN ('manifested', 'received') AND ${HAS_NO_ATTEMPT_LEFT}
               THEN 'max_attempts'
             WHEN state_changed_at <= $3::timestamptz - interval '24 hours'
               THEN CASE state WHEN 'returned' THEN 'return_not_scanned' WHEN 'picked' THEN 'pickup_not_scanned' END
           END AS type
    FROM shipments
    WHERE company_id = $1 AND is_open
  ) open_shipments
  WHERE type IS NOT NULL
) items`;

function getReviewParameters({
  companyId,
  company,
  now,
}: RequestContext): unknown[] {
  return [companyId, company.maxAttempts, now];
}

export async function countReviewItems(
  context: RequestContext,
): Promise<number> {
  const {count} = await queryRow<{count: number}>(
    context.db,
    `SELECT count(*) FROM ${REVIEW_ITEMS}`,
    getReviewParameters(context),
  );
  return count;
}

export async function listReviewItems(
  context: RequestContext,
  {shipmentId, cursor, limit}: ReviewQuery,
): Promise<Page<ReviewItem>> {
  // The cursor is looked up in the tables, so that it stays valid after its item is resolved.
  const rows = await queryRows<Omit<ReviewItem, 'shipment' | 'proofs'>>(
    context.db,
    `SELECT items.*
     FROM ${REVIEW_ITEMS}
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
     WHERE ($4::uuid IS NULL OR shipment_id = $4)
       AND ($5::uuid IS NULL OR (creation_order, items.id) > (
         SELECT creation_order, $5 FROM shipments
         WHERE company_id = $1 AND id = coalesce((SELECT shipment_id FROM proofs WHERE company_id = $1 AND id = $5), $5)))
     ORDER BY creation_order, items.id
     LIMIT $6 + 1`,
    [...getReviewParameters(context), shipmentId, cursor, limit],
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

/** Throws when the shipment has no item of any of `types`, as after another manager's decision. */
export async function assertShipmentIsInReview(
  context: RequestContext,
  shipmentId: string,
  types: ReviewItem['type'][],
): Promise<void> {
  const item = await queryOptionalRow(
    context.db,
    `SELECT id FROM ${REVIEW_ITEMS} WHERE shipment_id = $4 AND type = ANY($5)`,
    [...getReviewParameters(context), shipmentId, types],
  );
  if (!item) {
    throw new DomainError(
      'review_item_resolved',
      `Shipment ${shipmentId} has no review item of types=[${types.join(', ')}]`,
    );
  }
}
