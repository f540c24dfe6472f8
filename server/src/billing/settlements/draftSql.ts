import type {NewSettlement} from '@tramo/domain';
import {extractColumns} from '../../platform/db/query.ts';

/** A relation of several drafts, with a zero-based `index`. Its parameters are `getDraftValues`. */
export const DRAFTS = `(
  SELECT party_id, period_from, period_to, ordinality - 1 AS index
  FROM unnest($2::uuid[], $3::date[], $4::date[]) WITH ORDINALITY AS terms (party_id, period_from, period_to)
) AS draft`;

export function getDraftValues(
  companyId: string,
  drafts: NewSettlement[],
): unknown[] {
  return [
    companyId,
    ...extractColumns(drafts, ['partyId', 'periodFrom', 'periodTo']),
  ];
}

/** Returns the condition for the unsettled work that a draft takes. Each argument is an SQL expression. */
export function buildDraftWorkCondition(
  partyId: string,
  periodFrom: string,
  periodTo: string,
): string {
  return `company_id = $1 AND party_id = ${partyId}
    AND (date BETWEEN ${periodFrom} AND ${periodTo} OR (is_late AND date < ${periodFrom}))`;
}
