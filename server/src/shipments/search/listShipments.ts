import {
  DomainError,
  type Page,
  type Shipment,
  type ShipmentQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createPage} from '../../platform/db/query.ts';
import {findScanMatch} from '../scans/scanQueries.ts';
import {findShipments} from './searchQueries.ts';
import {buildSearchPatterns} from './searchText.ts';

/** A carrier's label holds more than the tracking code, so as text it matches nothing. */
async function searchScannedShipment(
  context: RequestContext,
  {search = '', ...query}: ShipmentQuery,
): Promise<Shipment[]> {
  try {
    const {shipment} = await findScanMatch(context, {code: search});
    return await findShipments(context, {...query, id: shipment.id});
  } catch (error) {
    if (error instanceof DomainError) {
      return [];
    }
    throw error;
  }
}

export async function listShipments(
  context: RequestContext,
  query: ShipmentQuery,
): Promise<Page<Shipment>> {
  const rows = await findShipments(
    context,
    query,
    buildSearchPatterns(query.search ?? ''),
  );
  return createPage(
    rows.length === 0 && query.search
      ? await searchScannedShipment(context, query)
      : rows,
    query.limit,
  );
}
