import {createRecord, dashboardEndpoints, ROUTE_STATES} from '@tramo/domain';
import {listOpenUploads} from '../imports/uploadQueries.ts';
import {countReviewItems} from '../operations/review/reviewQueries.ts';
import {getReceivingProgress} from '../operations/warehouse/summarizeReceiving.ts';
import {handleEndpoint} from '../platform/http/endpointHandler.ts';
import {
  countScansByHour,
  countShipmentsByState,
  listFailedDeliveries,
  listRoutesOfToday,
} from './dashboardQueries.ts';
import {listRoadStatuses} from './listRoadStatuses.ts';

export const dashboardRouter = [
  handleEndpoint(dashboardEndpoints.get, async context => {
    const [
      shipmentCounts,
      routes,
      roadStatuses,
      receiving,
      scansByHour,
      reviewCount,
      failedDeliveries,
      openUploads,
    ] = await Promise.all([
      countShipmentsByState(context),
      listRoutesOfToday(context),
      listRoadStatuses(context),
      getReceivingProgress(context),
      countScansByHour(context),
      countReviewItems(context),
      listFailedDeliveries(context),
      listOpenUploads(context),
    ]);
    const routeCounts = createRecord(
      ROUTE_STATES,
      state => routes.filter(route => route.state === state).length,
    );
    return {
      date: context.company.today,
      shipmentCounts,
      routeCounts,
      routes,
      roadStatuses,
      receiving,
      scansByHour,
      reviewCount,
      failedDeliveries,
      openUploads,
    };
  }),
];
