import {addDays, getLocalTime, routeEstimateEndpoints} from '@tramo/domain';

export function getRouteEstimate(company, {id}) {
  return company.dispatcher.request(routeEstimateEndpoints.get, {params: {id}});
}

export function getTomorrow(company) {
  return addDays(company.today, 1);
}

export function listArrivalTimes(company, {stops}) {
  return stops.map(stop =>
    getLocalTime(new Date(stop.estimatedArrivalAt), company.timeZone),
  );
}
