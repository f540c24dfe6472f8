import {routeEndpoints, type Route} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';
import type {SheetProps} from '@/shared/ui/Sheet';
import type {TransferSelection} from './useTransferSelection';
import {useTransferTargets, type TransferTarget} from './useTransferTargets';

interface TransferModel {
  targets: TransferTarget[];
  emptyMessage: string;
  target: TransferTarget | undefined;
  selectTarget: (value: string | null) => void;
  transferStops: () => void;
  isTransferring: boolean;
}

export function useTransfer(
  route: Route,
  {stops, isChoosing, stopChoosing}: TransferSelection,
  {isOpen, onClose}: SheetProps,
): TransferModel {
  const {t} = useTranslation();
  const showToast = useToast();
  const {targets, emptyMessage} = useTransferTargets(
    route,
    stops.length,
    isOpen,
  );
  const [targetValue, selectTarget] = useState<string | null>(null);
  const target = targets.find(({value}) => value === targetValue);
  const mutation = useApiMutation(routeEndpoints.transfer, {
    onSuccess({driverName}) {
      onClose();
      stopChoosing();
      selectTarget(null);
      showToast(t('transfer.done', {driverName}));
    },
  });

  function transferStops(): void {
    if (target) {
      const {driverId, targetRouteId} = target;
      // Without stopIds, the server skips a stop that the driver has just finished.
      const stopIds = isChoosing ? stops.map(stop => stop.id) : undefined;
      mutation.mutate({
        params: {id: route.id},
        body: {driverId, targetRouteId, stopIds},
      });
    }
  }

  return {
    targets,
    emptyMessage,
    target,
    selectTarget,
    transferStops,
    isTransferring: mutation.isPending,
  };
}
