import type {
  NewSettlement,
  Party,
  PendingActivity,
  SettlementPreview,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  extractColumns,
  queryFilteredRows,
  queryRows,
} from '../../platform/db/query.ts';
import {SELECT_PARTIES} from '../rates/partyQueries.ts';
import type {SettlementRow} from './settlementQueries.ts';

type DraftStatus = Omit<PendingActivity, 'hasEarlierWork'> &
  Pick<Party, 'partyName' | 'currency' | 'settledThrough'> &
  Pick<
    SettlementPreview,
    'overlappedSettlement' | 'partyBillingDetails' | 'companyBillingDetails'
  >;

/** Returns the status of each of `drafts`, in order. It reads the stops of open routes only when a draft is a client's. */
export function listDraftStatuses(
  {db, companyId}: CompanyScope,
  drafts: NewSettlement[],
): Promise<DraftStatus[]> {
  return queryFilteredRows(
    db,
    `WITH open_route AS MATERIALIZED (
       SELECT date, driver_id || ARRAY(
         SELECT DISTINCT client_id FROM stops
         JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
         WHERE stops.company_id = $1 AND route_id = routes.id AND 'client' = ANY($5)
       ) AS party_ids
       FROM routes
       WHERE company_id = $1 AND state <> 'closed' AND date <= ANY($4::date[])
     ),
     pending_proof AS MATERIALIZED (
       SELECT date, status, ARRAY[driver_id, client_id] AS party_ids
       FROM proofs
       JOIN shipments ON shipments.company_id = $1 AND shipments.id = proofs.shipment_id
       JOIN stops ON stops.company_id = $1 AND stops.id = stop_id
       JOIN routes ON routes.company_id = $1 AND routes.id = route_id
       WHERE proofs.company_id = $1 AND (status = 'pending_review' OR (status = 'applied' AND needs_box_review))
     ),
     unproven_pickup AS MATERIALIZED (
       SELECT DISTINCT ON (shipments.id) date, ARRAY[driver_id, client_id] AS party_ids
       FROM shipments
       JOIN stops ON stops.company_id = $1 AND shipment_id = shipments.id
       JOIN routes ON routes.company_id = $1 AND routes.id = route_id
       WHERE shipments.company_id = $1 AND lacks_proof
       ORDER BY shipments.id, stops.creation_order DESC
     )
     SELECT party.party_name, party.currency, party.settled_through,
       (SELECT billing_details FROM clients WHERE company_id = $1 AND id = party_id) AS party_billing_details,
       (SELECT billing_details FROM companies WHERE id = $1) AS company_billing_details,
       (SELECT count(*) FROM open_route
        WHERE party_id = ANY(party_ids) AND date BETWEEN period_from AND period_to) AS open_route_count,
       (SELECT count(*) FROM pending_proof
        WHERE status = 'pending_review' AND party_id = ANY(party_ids)
          AND date BETWEEN period_from AND period_to) AS pending_proof_count,
       (SELECT count(*) FROM pending_proof
        WHERE status = 'applied' AND party_id = ANY(party_ids) AND date <= period_to) AS pending_pickup_count,
       (SELECT count(*) FROM unproven_pickup WHERE party_id = ANY(party_ids) AND date <= period_to) AS unproven_pickup_count,
       (SELECT json_build_object('id', id, 'number', number) FROM settlements
        WHERE company_id = $1 AND party_id = draft.party_id AND state = 'closed'
          AND period_from <= draft.period_to AND period_to >= draft.period_from
        ORDER BY period_to DESC
        LIMIT 1) AS overlapped_settlement
     FROM unnest($2::uuid[], $3::date[], $4::date[]) WITH ORDINALITY AS draft (party_id, period_from, period_to)
     JOIN (${SELECT_PARTIES}) AS party USING (party_id)
     ORDER BY ordinality`,
    [
      companyId,
      ...extractColumns(drafts, [
        'partyId',
        'periodFrom',
        'periodTo',
        'partyType',
      ]),
    ],
  );
}

/** Returns one draft per party: the newest with adjustments, or else the newest. */
export function listCurrentDrafts({
  db,
  companyId,
}: CompanyScope): Promise<
  Pick<SettlementRow, 'id' | 'partyId' | 'adjustments'>[]
> {
  return queryRows(
    db,
    `SELECT DISTINCT ON (party_id) id, party_id, adjustments
     FROM settlements
     WHERE company_id = $1 AND state = 'draft'
     ORDER BY party_id, adjustments <> '[]' DESC, creation_order DESC`,
    [companyId],
  );
}
