import {assertRouteIsVisible, routeEstimateEndpoints} from '@tramo/domain';
import {handleEndpoint} from '../../platform/http/endpointHandler.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getRouteEstimate} from './getRouteEstimate.ts';

export const estimateRouter = [
  handleEndpoint(routeEstimateEndpoints.get, async (context, {params}) => {
    const route = await getRouteSummary(context, params.id);
    assertRouteIsVisible(context.accessScope, route);
    return getRouteEstimate(context, route);
  }),
];
