import {
  hasRoomForStops,
  routeEndpoints,
  type Route,
  type RouteSummary,
  type StopPosition,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverOptions} from '@/entities/party/model/useDriverOptions';
import {useEmptySheetClosing} from '@/entities/route/model/useEmptySheetClosing';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';
import type {Option} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import type {StopSelection} from './useStopSelection';

interface TransferTarget extends Option<string> {
  /** The driver's dispatched route that has room for the stops. */
  route: RouteSummary | undefined;
}

type Placement = StopPosition | 'newRoute';

interface TransferModel {
  /** One for each other driver. */
  targets: TransferTarget[];
  emptyMessage: string;
  target: TransferTarget | undefined;
  selectDriver: (driverId: string | null) => void;
  placement: Placement;
  setPlacement: (placement: Placement) => void;
  transferStops: () => void;
  isTransferring: boolean;
}

export function useTransfer(
  source: Route,
  {stops, isChoosing, stopChoosing}: StopSelection,
  sheet: SheetProps,
): TransferModel {
  const {t} = useTranslation();
  const showToast = useToast();
  const drivers = useDriverOptions({date: source.date, enabled: sheet.isOpen});
  const [driverId, selectDriver] = useState<string | null>(null);
  const [chosenPlacement, setPlacement] = useState<Placement>('cheapest');
  const targets = drivers.options
    .filter(({value}) => value !== source.driverId)
    .map(({routes, ...option}) => {
      const route = routes.find(
        candidate =>
          candidate.state === 'dispatched' &&
          hasRoomForStops(candidate, stops.length),
      );
      return {
        ...option,
        route,
        trailing: t(route ? 'route.addToRoute' : 'transfer.newRoute'),
      };
    });
  const target = targets.find(({value}) => value === driverId);
  const placement = target?.route ? chosenPlacement : 'newRoute';

  function finishTransfer(): void {
    sheet.onClose();
    stopChoosing();
    selectDriver(null);
  }

  const {mutate, isPending} = useApiMutation(routeEndpoints.transfer, {
    onSuccess({driverName}) {
      finishTransfer();
      showToast(t('transfer.done', {driverName}));
    },
  });
  useEmptySheetClosing(
    {isOpen: sheet.isOpen, onClose: finishTransfer},
    stops.length === 0 && !isPending,
  );

  function transferStops(): void {
    if (!target) {
      return;
    }
    mutate({
      params: {id: source.id},
      body: {
        driverId: target.value,
        // Without stopIds, the server skips a stop that the driver has just finished.
        stopIds: isChoosing ? stops.map(stop => stop.id) : undefined,
        ...(placement !== 'newRoute' && {
          targetRouteId: target.route?.id,
          position: placement,
        }),
      },
    });
  }

  return {
    targets,
    emptyMessage:
      drivers.options.length > 0
        ? t('transfer.noOtherDriver')
        : drivers.emptyMessage,
    target,
    selectDriver,
    placement,
    setPlacement,
    transferStops,
    isTransferring: isPending,
  };
}
