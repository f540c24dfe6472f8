import {addDays, routeEndpoints, type RouteSummary} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteToast} from '@/entities/location/model/doubtfulPinHooks';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useCompany} from '@/shared/services/SessionContext';
import {listDoubtfulShipments} from './routeAppearance';

export interface RouteDispatch {
  /** Set when the route's date is neither today nor tomorrow. */
  dateConflict: 'past' | 'future' | null;
  keepDate: boolean;
  setKeepDate: (keepDate: boolean) => void;
  dispatchRoute: () => void;
  isDispatching: boolean;
}

function getDateConflict(
  date: string,
  today: string,
): RouteDispatch['dateConflict'] {
  if (date < today) {
    return 'past';
  }
  return date > addDays(today, 1) ? 'future' : null;
}

export function useRouteDispatch(
  {id, date}: RouteSummary,
  onDispatched: () => void,
): RouteDispatch {
  const {t} = useTranslation();
  const showRouteToast = useRouteToast();
  const {today} = useCompany();
  const [keepDate, setKeepDate] = useState(false);
  const {mutate, isPending} = useApiMutation(routeEndpoints.dispatch, {
    onSuccess(route) {
      showRouteToast(
        t('route.dispatched', {driverName: route.driverName}),
        listDoubtfulShipments(route).length,
      );
      onDispatched();
    },
  });
  return {
    dateConflict: getDateConflict(date, today),
    keepDate,
    setKeepDate,
    dispatchRoute: () => mutate({params: {id}, body: {keepDate}}),
    isDispatching: isPending,
  };
}
