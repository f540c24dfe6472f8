import {
  getElement,
  type Cutoff,
  type ExpiredData,
  type RetainedShipment,
} from '@tramo/domain';
import {MEDIA_CITATIONS} from '../operations/media/mediaRemovalQueries.ts';
import {
  HANDOVER_IN_REVIEW_CONDITION,
  PROOF_IN_REVIEW_CONDITION,
} from '../operations/review/reviewQueries.ts';
import type {CompanyScope} from '../platform/context.ts';
import {queryFilteredRows} from '../platform/db/query.ts';
import {buildStartOfDay} from '../shipments/shipmentConditions.ts';

/** The shipments whose data is still needed: for a visit, or for a manager's decision. Each branch reads a partial index. */
const SELECT_UNFINISHED_IDS = `
  SELECT id FROM shipments WHERE company_id = $1 AND is_open
  UNION
  SELECT id FROM shipments WHERE company_id = $1 AND lacks_proof
  UNION
  SELECT shipment_id FROM proofs WHERE company_id = $1 AND ${PROOF_IN_REVIEW_CONDITION}
  UNION
  SELECT shipment_id FROM handover_items WHERE company_id = $1 AND ${HANDOVER_IN_REVIEW_CONDITION}
  UNION
  SELECT shipment_id FROM stops
  WHERE company_id = $1 AND state = 'pending'
    AND route_id = ANY(ARRAY(SELECT id FROM routes WHERE company_id = $1 AND state <> 'closed'))`;

/** The rows that retention can erase, and the time from which their age counts. Each value is SQL. */
const RETAINED_DATA = {
  media: {
    time: 'created_at',
    rows: `media WHERE company_id = $1 AND id NOT IN (
      SELECT media_id FROM ${MEDIA_CITATIONS}
      WHERE company_id = $1 AND shipment_id = ANY(ARRAY(${SELECT_UNFINISHED_IDS})) AND media_id IS NOT NULL)`,
  },
  shipments: {
    time: 'state_changed_at',
    rows: `shipments WHERE company_id = $1 AND NOT is_open AND recipient_erased_at IS NULL
      AND id NOT IN (${SELECT_UNFINISHED_IDS})`,
  },
  imports: {
    time: 'created_at',
    rows: "import_batches WHERE company_id = $1 AND NOT is_erased AND state <> 'review'",
  },
};

/** Returns the oldest first. */
export async function listExpiredIds(
  {db, companyId}: CompanyScope,
  kind: keyof typeof RETAINED_DATA,
  {cutoffDate, timeZone}: Cutoff,
  limit: number,
): Promise<string[]> {
  const {time, rows} = RETAINED_DATA[kind];
  const expiredRows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT id FROM ${rows} AND ${time} < ${buildStartOfDay('$2', '$3')} ORDER BY ${time} LIMIT $4`,
    [companyId, cutoffDate, timeZone, limit],
  );
  return expiredRows.map(row => row.id);
}

export async function countExpiredData(
  {db, companyId}: CompanyScope,
  kind: keyof typeof RETAINED_DATA,
  {cutoffDate, timeZone}: Cutoff,
): Promise<ExpiredData> {
  const {time, rows} = RETAINED_DATA[kind];
  const counts = await queryFilteredRows<ExpiredData>(
    db,
    `SELECT $2::date AS cutoff_date,
            (SELECT count(*) FROM ${rows} AND ${time} < ${buildStartOfDay('$2', '$3')}) AS expired_count,
            (SELECT (${time} AT TIME ZONE $3)::date FROM ${rows} ORDER BY ${time} LIMIT 1) AS oldest_date`,
    [companyId, cutoffDate, timeZone],
  );
  return getElement(counts, 0);
}

export function listOldestShipments(
  {db, companyId}: CompanyScope,
  timeZone: string,
  limit: number,
): Promise<RetainedShipment[]> {
  const {time, rows} = RETAINED_DATA.shipments;
  return queryFilteredRows(
    db,
    `SELECT id, tracking_code, recipient_name, (${time} AT TIME ZONE $2)::date AS finished_on
     FROM ${rows} ORDER BY ${time} LIMIT $3`,
    [companyId, timeZone, limit],
  );
}

/** Returns `shipmentIds` with the other parts of their orders, since a remainder copies the recipient. */
export async function listOrderPartIds(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<string[]> {
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `WITH original AS (SELECT coalesce(remainder_of_id, id) AS id FROM shipments WHERE company_id = $1 AND id = ANY($2))
     SELECT unnest($2::uuid[]) AS id
     UNION
     SELECT id FROM original
     UNION
     SELECT id FROM shipments
     WHERE company_id = $1 AND remainder_of_id IS NOT NULL AND remainder_of_id = ANY(ARRAY(SELECT id FROM original))`,
    [companyId, shipmentIds],
  );
  return rows.map(row => row.id);
}

export async function findUnfinishedShipment(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<{id: string; trackingCode: string} | undefined> {
  const [shipment] = await queryFilteredRows<{
    id: string;
    trackingCode: string;
  }>(
    db,
    `SELECT id, tracking_code FROM shipments WHERE company_id = $1 AND id = ANY($2) AND id IN (${SELECT_UNFINISHED_IDS})`,
    [companyId, shipmentIds],
  );
  return shipment;
}
