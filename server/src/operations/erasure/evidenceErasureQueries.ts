import {ERASED_SNAPSHOT_FIELDS, ERASED_TEXT} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';

const ERASED_PROOF_RULES = {destination: null};

/** The distance to the pin stays, as does the reason of a failure, which comes from a list. */
export function updateProofsAsErased(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE proofs
     SET erased_part = 'recipient', snapshot = snapshot || $3, photo_id = NULL, signature_id = NULL,
         lat = NULL, lng = NULL, accuracy_m = NULL, note = NULL,
         receiver_name = CASE WHEN receiver_name IS NOT NULL THEN $4 END,
         reason = CASE WHEN kind = 'failed' OR reason IS NULL THEN reason ELSE $4 END
     WHERE company_id = $1 AND shipment_id = ANY($2)`,
    [companyId, shipmentIds, ERASED_SNAPSHOT_FIELDS, ERASED_TEXT],
  );
}

export function updateStopsAsErased(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `WITH erased_stops AS (
       UPDATE stops SET dispatched_proof_rules = dispatched_proof_rules || $3
       WHERE company_id = $1 AND shipment_id = ANY($2)
       RETURNING id
     )
     UPDATE stop_versions SET proof_rules = proof_rules || $3, snapshot = snapshot || $4
     WHERE company_id = $1 AND stop_id = ANY(ARRAY(SELECT id FROM erased_stops))`,
    [companyId, shipmentIds, ERASED_PROOF_RULES, ERASED_SNAPSHOT_FIELDS],
  );
}

export function updateNotificationsAsErased(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE notifications
     SET stops = (
       SELECT jsonb_agg(CASE WHEN (stop ->> 'shipmentId')::uuid = ANY($2) THEN stop || $3 ELSE stop END ORDER BY ordinality)
       FROM jsonb_array_elements(notifications.stops) WITH ORDINALITY AS notified (stop))
     WHERE company_id = $1 AND route_id = ANY(ARRAY(SELECT route_id FROM stops WHERE company_id = $1 AND shipment_id = ANY($2)))`,
    [companyId, shipmentIds, {addressText: ERASED_TEXT}],
  );
}

/** The receiver's name and signature are evidence for each item, so they go with the last of the shipments. */
export function updateHandoversAsErased(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `WITH erased_items AS (
       UPDATE handover_items SET recipient_name = '' WHERE company_id = $1 AND shipment_id = ANY($2) RETURNING handover_id
     )
     UPDATE handovers SET receiver_name = $3, signature_id = NULL
     WHERE company_id = $1 AND id = ANY(ARRAY(SELECT handover_id FROM erased_items)) AND NOT EXISTS (
       SELECT FROM handover_items
       JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
       WHERE handover_items.company_id = $1 AND handover_id = handovers.id AND recipient_erased_at IS NULL)`,
    [companyId, shipmentIds, ERASED_TEXT],
  );
}

/** A count keeps an unknown code as it was scanned, and a carrier's 2D code can hold a name and an address. A short text can match by chance. */
export function deleteUnmatchedScans(
  {db, companyId}: CompanyScope,
  recipientTexts: string[],
): Promise<void> {
  return executeStatement(
    db,
    `DELETE FROM count_scans
     WHERE company_id = $1 AND box_id IS NULL
       AND EXISTS (SELECT FROM unnest($2::text[]) AS text WHERE length(text) >= 8 AND strpos(upper(code), upper(text)) > 0)`,
    [companyId, recipientTexts],
  );
}
