import {
  assertDateOrder,
  getDefaultPeriod,
  getElement,
  type Adjustment,
  type PartyBalance,
  type PartyKey,
  type PartyProgress,
  type Period,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {SELECT_PARTIES} from '../rates/partyQueries.ts';
import {computeDrafts} from './computeDrafts.ts';

interface OpenParty extends PartyKey, PartyProgress {
  draftId: string | null;
  adjustments: Adjustment[];
}

/** An inactive party is listed for as long as it has something to settle. */
function listOpenParties({db, companyId}: CompanyScope): Promise<OpenParty[]> {
  return queryFilteredRows(
    db,
    `SELECT party.*, first_unsettled_date, draft.id AS draft_id, coalesce(adjustments, '[]') AS adjustments,
            EXISTS (
              SELECT FROM unsettled_work WHERE company_id = $1 AND party_id = party.party_id AND is_late
            ) AS has_late_work
     FROM (${SELECT_PARTIES}) AS party
     CROSS JOIN LATERAL (
       SELECT min(date) FROM unsettled_work WHERE company_id = $1 AND party_id = party.party_id
     ) AS work (first_unsettled_date)
     LEFT JOIN LATERAL (
       SELECT id, adjustments FROM settlements
       WHERE company_id = $1 AND party_id = party.party_id AND state = 'draft'
       ORDER BY adjustments <> '[]' DESC, creation_order DESC
       LIMIT 1
     ) AS draft ON true
     WHERE active OR first_unsettled_date IS NOT NULL OR adjustments <> '[]'
     ORDER BY party_name, party_id`,
    [companyId],
  );
}

export async function listPartyBalances(
  context: RequestContext,
  {periodFrom, periodTo = context.company.today}: Partial<Period>,
): Promise<PartyBalance[]> {
  assertDateOrder(periodFrom ?? null, periodTo);
  const parties = await listOpenParties(context);
  const drafts = await computeDrafts(
    context,
    parties.map(party => ({
      ...party,
      ...(periodFrom
        ? {periodFrom, periodTo}
        : getDefaultPeriod(party, periodTo)),
    })),
  );
  return drafts.map(({preview}, index) => ({
    ...preview,
    draftId: getElement(parties, index).draftId,
  }));
}
