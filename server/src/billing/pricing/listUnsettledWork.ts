import {
  sumDayTotals,
  type PartyKey,
  type UnsettledWork,
  type WorkDayKey,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {summarizeUnpricedDays} from './priceDays.ts';
import {listOpenDays} from './workDayQueries.ts';

function formatDayKey({partyId, date}: WorkDayKey): string {
  return `${partyId} ${date}`;
}

/** Returns, by party and date, the days on which `parties` have something to settle, at today's prices. */
export async function listUnsettledWork(
  scope: CompanyScope,
  parties: PartyKey[],
): Promise<UnsettledWork[]> {
  if (parties.length === 0) {
    return [];
  }
  const partyIds = [...new Set(parties.map(party => party.partyId))];
  const totalsByKey = new Map(
    await summarizeUnpricedDays(
      scope,
      {partyIds},
      day => [formatDayKey(day), sumDayTotals(day)] as const,
    ),
  );

  const work: UnsettledWork[] = [];
  // One statement per party, so that no result is large enough to stall the event loop.
  for (const partyId of partyIds) {
    for (const day of await listOpenDays(scope, partyId)) {
      const computedTotals = totalsByKey.get(formatDayKey(day));
      const {hasWork, completedStopCount} = computedTotals ?? day;
      if (hasWork) {
        work.push({
          partyId,
          date: day.date,
          isLate: day.isLate,
          completedStopCount: completedStopCount ?? 0,
          computedTotals,
        });
      }
    }
  }
  return work;
}
