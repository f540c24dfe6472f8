import {
  computeSettlement,
  getElement,
  listSettlementWarnings,
  type Party,
  type PendingActivity,
  type SettlementPreview,
  type SharedUnitChanges,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {SELECT_PARTIES} from '../rates/partyQueries.ts';
import {DRAFTS, getDraftValues} from './draftSql.ts';
import {loadLedgers} from './loadLedgers.ts';
import type {DraftTerms} from './settlementQueries.ts';

type DraftStatus = PendingActivity &
  Pick<Party, 'partyName' | 'currency'> &
  Pick<SettlementPreview, 'overlappedSettlement'>;

interface ComputedDraft {
  preview: SettlementPreview;
  unitChanges: SharedUnitChanges;
}

function listDraftStatuses(
  {db, companyId}: CompanyScope,
  drafts: DraftTerms[],
): Promise<DraftStatus[]> {
  return queryFilteredRows(
    db,
    `WITH open_route AS MATERIALIZED (
       SELECT date, driver_id || ARRAY(
         SELECT DISTINCT shipment_client_id FROM stops WHERE company_id = $1 AND route_id = routes.id
       ) AS party_ids
       FROM routes
       WHERE company_id = $1 AND state <> 'closed' AND date <= ANY($4::date[])
     ),
     pending_proof AS MATERIALIZED (
       SELECT date,
              ARRAY[driver_id, (SELECT client_id FROM shipments WHERE company_id = $1 AND id = shipment_id)] AS party_ids
       FROM proofs, LATERAL (
         SELECT date, driver_id FROM routes
         WHERE company_id = $1 AND id = (SELECT route_id FROM stops WHERE company_id = $1 AND id = proofs.stop_id)
         LIMIT 1
       ) AS route
       WHERE company_id = $1 AND status = 'pending_review'
     )
     SELECT party.party_name, party.currency,
       (SELECT count(*) FROM open_route
        WHERE party_id = ANY(party_ids) AND date BETWEEN period_from AND period_to) AS open_route_count,
       (SELECT count(*) FROM pending_proof
        WHERE party_id = ANY(party_ids) AND date BETWEEN period_from AND period_to) AS pending_proof_count,
       (SELECT min(date) FROM unsettled_work
        WHERE company_id = $1 AND party_id = draft.party_id AND NOT is_late) < period_from IS TRUE AS has_earlier_work,
       (SELECT json_build_object('id', id, 'number', number) FROM settlements
        WHERE company_id = $1 AND party_id = draft.party_id AND state = 'closed'
          AND period_from <= draft.period_to AND period_to >= draft.period_from
        ORDER BY period_to DESC
        LIMIT 1) AS overlapped_settlement
     FROM ${DRAFTS}
     JOIN (${SELECT_PARTIES}) AS party USING (party_id)
     ORDER BY draft.index`,
    getDraftValues(companyId, drafts),
  );
}

/** Computes each of `drafts` from the current work and rates, in order. */
export async function computeDrafts(
  context: RequestContext,
  drafts: DraftTerms[],
): Promise<ComputedDraft[]> {
  if (drafts.length === 0) {
    return [];
  }
  const {company} = context;
  const ledgers = await loadLedgers(context, drafts);
  const statuses = await listDraftStatuses(context, drafts);

  return drafts.map((draft, index) => {
    const {partyType, partyId, periodFrom, periodTo} = draft;
    const status = getElement(statuses, index);
    const {unitChanges, ...amounts} = computeSettlement(
      getElement(ledgers, index),
      {...draft, locale: company.locale},
    );
    const preview = {
      partyType,
      partyId,
      periodFrom,
      periodTo,
      partyName: status.partyName,
      companyName: company.name,
      currency: status.currency ?? company.currency,
      ...amounts,
      warnings: listSettlementWarnings(status, periodTo, company.today),
      overlappedSettlement: status.overlappedSettlement,
    };
    return {preview, unitChanges};
  });
}
