import {
  getMediaId,
  getMediaUrl,
  requireRecord,
  type Handover,
  type HandoverSelection,
  type NewHandover,
} from '@tramo/domain';
import {buildCollectionSelect} from '../../billing/cash/cashQueries.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  executeStatement,
  queryRows,
  queryValue,
  serializeRows,
} from '../../platform/db/query.ts';

/** `condition` takes `id` as $2. Returns the newest handover first. */
async function queryHandovers(
  {db, companyId}: CompanyScope,
  condition: string,
  id: string,
): Promise<Handover[]> {
  const rows = await queryRows<
    Omit<Handover, 'signatureUrl'> & {signatureId: string | null}
  >(
    db,
    `SELECT id, recipient_type, receiver_name, signature_id, author_name, at,
            (SELECT json_agg(json_build_object(
                      'id', id, 'shipmentId', shipment_id, 'type', type, 'trackingCode', tracking_code,
                      'recipientName', recipient_name, 'clientName', client_name, 'boxes', boxes,
                      'previousState', previous_state, 'previousHold', previous_hold, 'isVoided', is_voided,
                      'collection', ${buildCollectionSelect('handover_item_id', 'handover_items.id')}
                    ) ORDER BY tracking_code COLLATE natural_order)
             FROM handover_items WHERE company_id = $1 AND handover_id = handovers.id) AS items
     FROM handovers
     WHERE company_id = $1 AND ${condition}
     ORDER BY id DESC`,
    [companyId, id],
  );
  return rows.map(({signatureId, ...row}) => ({
    ...row,
    signatureUrl: signatureId && getMediaUrl(signatureId),
  }));
}

export async function getHandover(
  scope: CompanyScope,
  handoverId: string,
): Promise<Handover> {
  const [handover] = await queryHandovers(scope, 'id = $2', handoverId);
  return requireRecord(handover, 'handover', handoverId);
}

export function listHandoversOfShipment(
  scope: CompanyScope,
  shipmentId: string,
): Promise<Handover[]> {
  return queryHandovers(
    scope,
    'id = ANY(ARRAY(SELECT handover_id FROM handover_items WHERE company_id = $1 AND shipment_id = $2))',
    shipmentId,
  );
}

/** Writes the handover with one item per selection, and returns its id. */
export async function insertHandover(
  {db, companyId, actor, now}: RequestContext,
  {recipientType, receiverName, signatureUrl}: NewHandover,
  selections: HandoverSelection[],
): Promise<string> {
  const id = await queryValue<string>(
    db,
    `INSERT INTO handovers (company_id, recipient_type, receiver_name, signature_id, at, author_id, author_name)
     SELECT $1, $2, $3, $4, $5, id, name FROM users WHERE company_id = $1 AND id = $6
     RETURNING id`,
    [
      companyId,
      recipientType,
      receiverName,
      getMediaId(signatureUrl),
      now,
      actor.id,
    ],
  );
  const columns =
    'shipment_id, type, tracking_code, recipient_name, client_name, boxes, previous_state, previous_hold';
  const items = selections.map(({shipment, boxes}) => ({
    ...shipment,
    shipmentId: shipment.id,
    boxes: boxes.map(box => ({id: box.id, barcode: box.barcode})),
    previousState: shipment.state,
    previousHold: shipment.hold,
  }));
  await executeStatement(
    db,
    `INSERT INTO handover_items (company_id, handover_id, ${columns})
     SELECT $1, $2, ${columns} FROM json_populate_recordset(NULL::handover_items, $3)`,
    [companyId, id, serializeRows(items)],
  );
  return id;
}

export function updateItemsAsVoided(
  {db, companyId}: CompanyScope,
  itemIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE handover_items SET is_voided = true WHERE company_id = $1 AND id = ANY($2)',
    [companyId, itemIds],
  );
}

/** Sets the flag on the item that gave the shipment to its customer, of which at most one is not voided. */
export function updatePaymentReview(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  needsReview: boolean,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE handover_items SET needs_payment_review = $3
     WHERE company_id = $1 AND shipment_id = $2 AND NOT is_voided
       AND (SELECT recipient_type FROM handovers WHERE company_id = $1 AND id = handover_id) = 'customer'`,
    [companyId, shipmentId, needsReview],
  );
}
