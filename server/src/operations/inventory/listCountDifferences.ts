import type {
  CountDifference,
  CountDifferenceType,
  Page,
  PageQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createPage} from '../../platform/db/query.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {listDifferenceRows} from './countQueries.ts';

export async function listCountDifferences(
  context: RequestContext,
  type: CountDifferenceType,
  query: PageQuery,
): Promise<Page<CountDifference>> {
  const rows = await listDifferenceRows(context, type, query);
  const shipments = await getShipments(context, [
    ...new Set(rows.flatMap(row => row.shipmentId ?? [])),
  ]);
  const matchesByBoxId = new Map<
    string | null,
    Pick<CountDifference, 'box' | 'shipment'>
  >(
    shipments.flatMap(({boxes, ...shipment}) =>
      boxes.map(box => [box.id, {box, shipment}] as const),
    ),
  );
  return createPage(
    rows.map(({id, code, boxId}) => ({
      id,
      type,
      code,
      ...(matchesByBoxId.get(boxId) ?? {box: null, shipment: null}),
    })),
    query.limit,
  );
}
