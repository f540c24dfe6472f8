import {isWorkInDraft, type SettlementSelector} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listOpenDays} from '../pricing/workDayQueries.ts';
import {listSettledDates} from '../pricing/workSubtotalQueries.ts';

/** Returns, in order, the dates of the entries that a closed settlement holds, or that a draft would take. */
export async function listSettlementDates(
  scope: CompanyScope,
  settlement: SettlementSelector,
): Promise<string[]> {
  if (settlement.id && settlement.state === 'closed') {
    return listSettledDates(scope, settlement.id);
  }
  const days = await listOpenDays(scope, settlement.partyId);
  return days
    .filter(day => isWorkInDraft(day, settlement))
    .map(day => day.date);
}
