import {reportEndpoints, type Page, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {exportPerformanceReport} from './exportPerformanceReport.ts';
import {getPerformanceReport, pricePeriod} from './getPerformanceReport.ts';
import {listFailedShipmentIds, listGroupShipmentIds} from './stopQueries.ts';

async function loadShipmentPage(
  scope: CompanyScope,
  {items, nextCursor}: Page<{id: string}>,
): Promise<Page<Shipment>> {
  const shipmentIds = items.map(({id}) => id);
  return {items: await getShipments(scope, shipmentIds), nextCursor};
}

export const reportRouter = [
  handleSnapshotRead(reportEndpoints.getPerformance, async (context, {query}) =>
    getPerformanceReport(context, await pricePeriod(context, query)),
  ),

  handleEndpoint(reportEndpoints.getPerformanceXlsx, (context, {query}) =>
    exportPerformanceReport(context, query, query.locale),
  ),

  handleSnapshotRead(
    reportEndpoints.listGroupShipments,
    async (context, {query}) =>
      loadShipmentPage(context, await listGroupShipmentIds(context, query)),
  ),

  handleSnapshotRead(
    reportEndpoints.listFailedShipments,
    async (context, {query}) =>
      loadShipmentPage(context, await listFailedShipmentIds(context, query)),
  ),
];
