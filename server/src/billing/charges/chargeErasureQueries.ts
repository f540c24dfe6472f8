import {ERASED_TEXT} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';

/** A user types a charge's label, and can name the recipient in it. A closed settlement has it as a line's `label`, and at the start of its `desc`. */
export async function updateChargesAsErased(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `WITH erased AS (
       UPDATE shipment_charges SET label = $3 WHERE company_id = $1 AND shipment_id = ANY($2) RETURNING id
     )
     UPDATE settlements
     SET lines = (
       SELECT jsonb_agg(
         CASE WHEN (line ->> 'shipmentId')::uuid = ANY($2)
              THEN line || jsonb_build_object('label', $3, 'desc', $3 || substr(line ->> 'desc', length(line ->> 'label') + 1))
              ELSE line END
         ORDER BY position)
       FROM jsonb_array_elements(lines) WITH ORDINALITY AS element (line, position))
     WHERE company_id = $1 AND id = ANY(ARRAY(
       SELECT settlement_id FROM work_entries WHERE company_id = $1 AND charge_id = ANY(ARRAY(SELECT id FROM erased))))`,
    [companyId, shipmentIds, ERASED_TEXT],
  );
}
