import {
  DomainError,
  type Page,
  type Shipment,
  type ShipmentQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createPage, queryRowsUnprepared} from '../../platform/db/query.ts';
import {findScanMatch} from '../scans/findScanMatch.ts';
import {SELECT_SHIPMENTS} from '../shipmentQueries.ts';
import {
  getTodayParameters,
  IS_SHIPMENT_OF_TODAY,
  TODAY_CONDITIONS,
} from '../todayScope.ts';
import {buildSearchPatterns} from './shipmentSearch.ts';

function queryShipments(
  context: RequestContext,
  {
    search = '',
    scope,
    state,
    type,
    clientId,
    zoneId,
    serviceDate,
    cursor,
    limit,
  }: ShipmentQuery,
  shipmentId?: string,
): Promise<Shipment[]> {
  const values = [
    ...getTodayParameters(context.company),
    scope,
    state,
    type,
    clientId,
    zoneId,
    serviceDate,
    shipmentId,
    cursor,
    limit,
  ];
  const patterns = buildSearchPatterns(search);
  // One condition per pattern, because the trigram index cannot serve LIKE ALL.
  const searchJoin = `
    JOIN shipment_search ON shipment_search.company_id = $1 AND shipment_search.creation_order = shipments.creation_order
      ${patterns.map((_, index) => `AND text LIKE $${values.length + index + 1}`).join(' ')}`;

  // Apart, each of today's conditions can follow its own index and stop at the limit.
  const pages = (scope ? TODAY_CONDITIONS : [IS_SHIPMENT_OF_TODAY]).map(
    condition => `(
     SELECT shipments.creation_order FROM shipments ${patterns.length > 0 ? searchJoin : ''}
     WHERE shipments.company_id = $1
       AND ($4::text IS NULL OR ${condition})
       AND ($5::text IS NULL OR state = $5)
       AND ($6::text IS NULL OR type = $6)
       AND ($7::uuid IS NULL OR client_id = $7)
       AND ($8::uuid IS NULL OR zone_id = $8)
       AND ($9::date IS NULL OR service_date = $9)
       AND ($10::uuid IS NULL OR shipments.id = $10)
       AND ($11::uuid IS NULL
            OR shipments.creation_order < (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = $11))
     ORDER BY shipments.creation_order DESC
     LIMIT $12 + 1)`,
  );

  return queryRowsUnprepared(
    context.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND shipments.creation_order = ANY(ARRAY(${pages.join(' UNION ALL ')}))
     ORDER BY shipments.creation_order DESC
     LIMIT $12 + 1`,
    [...values, ...patterns],
  );
}

/** A carrier's label holds more than the tracking code, so as text it matches nothing. */
async function queryScannedShipment(
  context: RequestContext,
  {search = '', ...query}: ShipmentQuery,
): Promise<Shipment[]> {
  try {
    const {shipment} = await findScanMatch(context, search);
    return await queryShipments(context, query, shipment.id);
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
  const rows = await queryShipments(context, query);
  return createPage(
    rows.length === 0 && query.search
      ? await queryScannedShipment(context, query)
      : rows,
    query.limit,
  );
}
