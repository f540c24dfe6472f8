import {
  MAX_PENDING_STOP_COUNT,
  routePlanEndpoints,
  type RoutePlan,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEstimateFormatters} from '@/entities/route/model/useEstimateFormatters';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useServices} from '@/shared/services/AppServices';
import type {Option} from '@/shared/ui/OptionSheet';
import {useLoadFormatter} from './useLoadFormatter';
import {cachePlan} from './useRoutePlan';

interface ManualAssignment {
  driverOptions: Option<string>[];
  driverId: string | null;
  setDriverId: (driverId: string) => void;
  addStop: (shipmentId: string) => void;
  isAdding: boolean;
}

export function useManualAssignment(
  plan: RoutePlan,
  onAdded: () => void,
): ManualAssignment {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const {formatEstimatedTime} = useEstimateFormatters();
  const formatLoad = useLoadFormatter();
  const [driverId, setDriverId] = useState<string | null>(null);
  const {mutate, isPending} = useApiMutation(routePlanEndpoints.addStop, {
    onSuccess(currentPlan) {
      cachePlan(queryClient, currentPlan);
      onAdded();
    },
  });

  return {
    driverOptions: [
      ...plan.routes
        .filter(route => route.stops.length < MAX_PENDING_STOP_COUNT)
        .map(route => ({
          value: route.driverId,
          label: route.driverName,
          description: joinDetails(
            formatLoad(route),
            t('estimate.finish', {
              time: formatEstimatedTime(route.estimatedFinishAt),
            }),
          ),
        })),
      ...plan.idleDrivers.map(driver => ({
        value: driver.driverId,
        label: driver.driverName,
        description: t('transfer.newRoute'),
      })),
    ],
    driverId,
    setDriverId,
    addStop(shipmentId) {
      if (driverId) {
        mutate({params: {id: plan.id}, body: {shipmentId, driverId}});
      }
    },
    isAdding: isPending,
  };
}
