import {
  canRouteReceiveMove,
  hasRoomForStops,
  routeEndpoints,
  type RouteSummary,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {
  useDriverOptions,
  type DriverOptions,
} from '@/entities/party/model/useDriverOptions';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useToast} from '@/shared/services/storeHooks';
import type {Option} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {formatStopCount} from './routeAppearance';
import {useEmptySheetClosing} from './useEmptySheetClosing';
import {useOpenRoutes} from './useOpenRoutes';

interface StopMoveModel {
  routeOptions: Option<string>[];
  drivers: DriverOptions;
  targetRouteId: string | null;
  /** The driver of a new route. At most one of it and `targetRouteId` is set. */
  driverId: string | null;
  selectTarget: (routeOrDriverId: string | null) => void;
  moveStops: () => void;
  isMoving: boolean;
}

export function useStopMove(
  source: RouteSummary,
  stopIds: string[],
  sheet: SheetProps,
  onMoved?: () => void,
): StopMoveModel {
  const {t} = useTranslation();
  const showToast = useToast();
  const {formatWeight} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const drivers = useDriverOptions({date: source.date, enabled: sheet.isOpen});
  const routes = useOpenRoutes(sheet.isOpen).filter(
    route =>
      canRouteReceiveMove(route, source) &&
      hasRoomForStops(route, stopIds.length),
  );
  const [targetId, selectTarget] = useState<string | null>(null);
  const targetRouteId = routes.find(({id}) => id === targetId)?.id ?? null;
  const driverId =
    drivers.options.find(({value}) => value === targetId)?.value ?? null;

  function finishMove(): void {
    sheet.onClose();
    selectTarget(null);
    onMoved?.();
  }

  const {mutate, isPending} = useApiMutation(routeEndpoints.moveStops, {
    onSuccess({number, driverName}) {
      finishMove();
      showToast(t('moveStops.done', {number, driverName}));
    },
  });
  useEmptySheetClosing(
    {isOpen: sheet.isOpen, onClose: finishMove},
    stopIds.length === 0 && !isPending,
  );

  return {
    routeOptions: routes.map(route => ({
      value: route.id,
      label: joinDetails(
        t('route.number', {number: route.number}),
        route.zoneName,
      ),
      description: joinDetails(
        route.driverName,
        route.date !== source.date && formatRelativeDate(route.date),
        formatStopCount(t, route),
        route.weightLb > 0 && formatWeight(route.weightLb),
      ),
      trailing: t(`routeState.${route.state}`),
    })),
    drivers,
    targetRouteId,
    driverId,
    selectTarget,
    moveStops() {
      const params = {id: source.id};
      if (targetRouteId) {
        mutate({params, body: {stopIds, targetRouteId}});
      } else if (driverId) {
        mutate({params, body: {stopIds, driverId}});
      }
    },
    isMoving: isPending,
  };
}
