import {
  DomainError,
  sumBy,
  type Page,
  type Shipment,
  type ShipmentCount,
  type ShipmentFilter,
  type ShipmentQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createPage} from '../../platform/db/query.ts';
import {getScanMatch} from '../scans/scanQueries.ts';
import {buildSearchRanks} from './buildSearchRanks.ts';
import {
  countMatchesByStatusFacts,
  countMatchingShipments,
  findRankIndex,
  findShipments,
  type SearchRank,
  type StatusFilter,
  type StatusGroup,
} from './searchQueries.ts';

const MAX_FILTER_COUNT = 10_000;
/** Each match of a common word takes many rows to find, and a search is counted at every keystroke. */
const MAX_SEARCH_COUNT = 1000;

/** A carrier's label holds more than the tracking code, so as text it matches nothing. */
async function searchScannedShipment(
  context: RequestContext,
  {search, ...filter}: ShipmentFilter,
): Promise<Shipment[]> {
  if (!search) {
    return [];
  }
  try {
    const {shipment} = await getScanMatch(context, {code: search});
    return await findShipments(
      context,
      {...filter, id: shipment.id},
      {limit: 1},
    );
  } catch (error) {
    if (error instanceof DomainError) {
      return [];
    }
    throw error;
  }
}

/** Reads one rank after another until the page is full. Sorting by rank would read every match of a common word. */
async function findRankedShipments(
  context: RequestContext,
  {search = '', cursor, limit, ...filter}: ShipmentQuery,
): Promise<Shipment[]> {
  const ranks = buildSearchRanks(search);
  if (ranks.length === 0) {
    return findShipments(context, filter, {cursor, limit});
  }

  const firstIndex = cursor
    ? ((await findRankIndex(context, cursor, ranks)) ?? ranks.length - 1)
    : 0;
  let rows: Shipment[] = [];
  for (
    let index = firstIndex;
    index < ranks.length && rows.length <= limit;
    index++
  ) {
    const rankRows = await findShipments(
      context,
      {...filter, rank: ranks[index], excludedRanks: ranks.slice(0, index)},
      {
        cursor: index === firstIndex ? cursor : undefined,
        limit: limit - rows.length,
      },
    );
    rows = rows.concat(rankRows);
  }
  return rows;
}

export async function listShipments(
  context: RequestContext,
  query: ShipmentQuery & StatusFilter,
): Promise<Page<Shipment>> {
  const rows = await findRankedShipments(context, query);
  return createPage(
    rows.length === 0 && !query.cursor
      ? await searchScannedShipment(context, query)
      : rows,
    query.limit,
  );
}

/** The last rank includes the matches of the others. */
function getCountScope({search = ''}: ShipmentFilter): {
  rank: SearchRank | undefined;
  maxCount: number;
} {
  const rank = buildSearchRanks(search).at(-1);
  return {rank, maxCount: rank ? MAX_SEARCH_COUNT : MAX_FILTER_COUNT};
}

export async function countShipments(
  context: RequestContext,
  filter: ShipmentFilter,
): Promise<ShipmentCount> {
  const {rank, maxCount} = getCountScope(filter);
  const count =
    (await countMatchingShipments(context, {...filter, rank}, maxCount + 1)) ||
    (await searchScannedShipment(context, filter)).length;
  return {
    count: Math.min(count, maxCount),
    hasMore: count > maxCount,
  };
}

/** Returns null when the filter matches too many shipments to count. */
export async function listStatusGroups(
  context: RequestContext,
  filter: ShipmentFilter,
): Promise<StatusGroup[] | null> {
  const {rank, maxCount} = getCountScope(filter);
  const groups = await countMatchesByStatusFacts(
    context,
    {...filter, rank},
    maxCount + 1,
  );
  return sumBy(groups, group => group.count) > maxCount ? null : groups;
}
