import type {ManifestSummary, MissingBox} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {MISSING_BOX_COLUMNS} from '../../shipments/boxes/boxQueries.ts';
import {buildStartOfDay} from '../../shipments/shipmentConditions.ts';

interface ManifestCounts extends Omit<ManifestSummary, 'missingBoxes'> {
  /** True when it was saved today, or a box arrived for it today. */
  isOfToday: boolean;
  /** The first shipments that lack a box, by tracking code. */
  incompleteShipmentIds: string[];
}

export type ClientManifest = Omit<
  ManifestCounts,
  'clientId' | 'clientName' | 'isOfToday'
>;

export interface ExtraBox extends MissingBox {
  clientId: string;
  clientName: string;
}

interface ManifestFilter {
  /** Adds the earlier manifests that lack a box. */
  includeShortages: boolean;
  maxShipmentIdCount?: number;
}

/** Counts the manifests of `days.client_id` on `days.date`. A remainder's boxes count with the order that they came in. */
function buildManifestsOfDay(timeZone: string): string {
  return `
    SELECT import_id, min(created_at) AS saved_at, greatest(max(created_at), max(last_arrived_at)) AS last_changed_at,
           sum(received_count) AS received_box_count, sum(missing_count) AS missing_box_count,
           array_agg(id ORDER BY tracking_code) FILTER (WHERE missing_count > 0) AS shipment_ids
    FROM shipments
    CROSS JOIN LATERAL (
      SELECT count(arrived_at) AS received_count, max(arrived_at) AS last_arrived_at,
             count(*) FILTER (WHERE boxes.state = 'expected' AND shipments.is_open) AS missing_count
      FROM boxes
      WHERE company_id = $1 AND shipment_id = ANY(shipments.id || ARRAY(
        SELECT id FROM shipments remainders WHERE company_id = $1 AND remainder_of_id = shipments.id))
    ) box_counts
    WHERE company_id = $1 AND client_id = days.client_id
      AND created_at >= ${buildStartOfDay('days.date', timeZone)} AND created_at < ${buildStartOfDay('(days.date + 1)', timeZone)}
      AND type = 'delivery' AND NOT is_unmanifested AND pickup_id IS NULL AND remainder_of_id IS NULL
    GROUP BY import_id`;
}

/**
 * Counts today's manifests, newest first. Indexes name their clients and days, and only the shipments
 * of those are read.
 */
export function listManifestCounts(
  {db, company}: RequestContext,
  {includeShortages, maxShipmentIdCount}: ManifestFilter,
): Promise<ManifestCounts[]> {
  const startOfToday = buildStartOfDay('$2', '$3');
  const selectClientDays = `
    SELECT client_id, (created_at AT TIME ZONE $3)::date AS date FROM shipments WHERE company_id = $1`;
  return queryRows(
    db,
    `WITH new_shipments AS (
       SELECT id, client_id FROM shipments
       WHERE client_id = ANY(ARRAY(SELECT id FROM clients WHERE company_id = $1)) AND created_at >= ${startOfToday}
     )
     SELECT client_id, date, import_id, is_of_today, received_box_count, missing_box_count,
            received_box_count + missing_box_count AS expected_box_count,
            coalesce(shipment_ids[:coalesce($4, cardinality(shipment_ids))], '{}') AS incomplete_shipment_ids,
            (SELECT name FROM clients WHERE company_id = $1 AND id = days.client_id) AS client_name,
            (SELECT file_name FROM import_batches WHERE company_id = $1 AND id = import_id) AS file_name
     FROM (
       SELECT DISTINCT client_id, $2::date AS date FROM new_shipments
       UNION
       ${selectClientDays} AND id = ANY(ARRAY(
         SELECT shipment_id FROM boxes WHERE company_id = $1 AND arrived_at >= ${startOfToday}
         EXCEPT
         SELECT id FROM new_shipments))
       UNION
       ${selectClientDays} AND $5 AND state = 'manifested' AND type = 'delivery'
     ) days
     CROSS JOIN LATERAL (${buildManifestsOfDay('$3')}) manifests
     CROSS JOIN LATERAL (SELECT last_changed_at >= ${startOfToday} AS is_of_today) timing
     WHERE (is_of_today AND received_box_count + missing_box_count > 0) OR ($5 AND missing_box_count > 0)
     ORDER BY date DESC, client_name, saved_at`,
    [
      company.id,
      company.today,
      company.timeZone,
      maxShipmentIdCount,
      includeShortages,
    ],
  );
}

/** Counts a client's manifests, newest first. A shipment can come from another client's file, whose name is left out. */
export function listClientManifests(
  {db, company}: RequestContext,
  clientId: string,
  firstDate: string,
  lastDate: string,
): Promise<ClientManifest[]> {
  return queryRows(
    db,
    `SELECT date, import_id, received_box_count, missing_box_count,
            received_box_count + missing_box_count AS expected_box_count, coalesce(shipment_ids, '{}') AS incomplete_shipment_ids,
            (SELECT file_name FROM import_batches
             WHERE company_id = $1 AND id = import_id AND coalesce(uploader_client_id, client_id) = $2) AS file_name
     FROM (SELECT $2::uuid AS client_id, $4::date + generate_series(0, $5::date - $4::date) AS date) days
     CROSS JOIN LATERAL (${buildManifestsOfDay('$3')}) manifests
     WHERE received_box_count + missing_box_count > 0
     ORDER BY saved_at DESC`,
    [company.id, clientId, company.timeZone, firstDate, lastDate],
  );
}

export function listExpectedBoxes(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<MissingBox[]> {
  return queryRows(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}
     FROM shipments
     JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
     WHERE shipments.company_id = $1 AND shipments.id = ANY($2) AND boxes.state = 'expected'
     ORDER BY tracking_code, boxes.number`,
    [companyId, shipmentIds],
  );
}

/** Returns the boxes that arrived on `date` on no manifest. */
export function listExtraBoxes(
  {db, company}: RequestContext,
  date = company.today,
): Promise<ExtraBox[]> {
  return queryRows(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}, client_id, clients.name AS client_name
     FROM shipments
     JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
     JOIN clients ON clients.company_id = $1 AND clients.id = client_id
     WHERE shipments.company_id = $1 AND is_unmanifested AND arrived_at IS NOT NULL
       AND shipments.created_at >= ${buildStartOfDay('$2', '$3')} AND shipments.created_at < ${buildStartOfDay('($2::date + 1)', '$3')}
     ORDER BY tracking_code, boxes.number`,
    [company.id, date, company.timeZone],
  );
}
