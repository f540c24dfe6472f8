import type {TrackingLinkFacts} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../platform/db/query.ts';
import {LATER_REMAINDER_CONDITION} from '../shipmentConditions.ts';

export interface TrackingLink extends TrackingLinkFacts {
  companyId: string;
  shipmentId: string;
  clientId: string;
  secret: string;
  version: number;
}

const SELECT_LINKS = `
  SELECT company_id, id AS shipment_id, client_id, tracking_link_version AS version,
         (SELECT tracking_secret FROM companies WHERE id = company_id) AS secret,
         recipient_erased_at IS NOT NULL AS is_recipient_erased,
         CASE WHEN NOT is_open THEN (
           SELECT CASE WHEN bool_or(is_open) IS NOT TRUE THEN greatest(shipments.state_changed_at, max(state_changed_at)) END
           FROM shipments remainders
           WHERE company_id = shipments.company_id AND remainder_of_id = shipments.id
         ) END AS ended_at
  FROM shipments`;

export function listTrackingLinks(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<TrackingLink[]> {
  return queryRows(
    db,
    `${SELECT_LINKS} WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, shipmentIds],
  );
}

/** Runs before a company is known. Naming every company lets it use the primary key. */
export function listTrackingLinksOfAnyCompany(
  db: Database,
  shipmentId: string,
): Promise<TrackingLink[]> {
  return queryRows(
    db,
    `${SELECT_LINKS} WHERE company_id = ANY(ARRAY(SELECT id FROM companies)) AND id = $1`,
    [shipmentId],
  );
}

/** Includes the remainders, because the shipment's page links to theirs. */
export function updateTrackingLinkVersions(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE shipments SET tracking_link_version = tracking_link_version + 1
     WHERE company_id = $1 AND id = ANY($2::uuid || ARRAY(
       SELECT remainders.id FROM shipments JOIN shipments remainders ON ${LATER_REMAINDER_CONDITION}
       WHERE shipments.company_id = $1 AND shipments.id = $2))`,
    [companyId, shipmentId],
  );
}
