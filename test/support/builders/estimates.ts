import {getLocalTime, routeEstimateEndpoints} from '@tramo/domain';
import dayjs from 'dayjs';

export function getRouteEstimate(company, {id}) {
  return company.dispatcher.request(routeEstimateEndpoints.get, {params: {id}});
}

export function getTomorrow(company) {
  return dayjs(company.today).add(1, 'day').format('YYYY-MM-DD');
}

export function listArrivalTimes(company, {stops}) {
  return stops.map(stop =>
    getLocalTime(new Date(stop.estimatedArrivalAt), company.timeZone),
  );
}
