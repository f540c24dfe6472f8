import {
  isPlanTooLarge,
  routePlanEndpoints,
  type PlanningObjective,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {useDriverChoices, type DriverChoices} from './useDriverChoices';
import {cachePlan} from './useRoutePlan';
import {useZoneChoices, type ZoneChoices} from './useZoneChoices';

export interface RoutePlanning {
  date: string;
  setDate: (date: string) => void;
  objective: PlanningObjective;
  setObjective: (objective: PlanningObjective) => void;
  drivers: DriverChoices;
  zones: ZoneChoices;
  isTooLarge: boolean;
  canPropose: boolean;
  isProposing: boolean;
  proposeRoutes: () => void;
}

export function useRoutePlanning(): RoutePlanning {
  const navigation = useAppNavigation();
  const {queryClient} = useServices();
  const {today} = useCompany();
  const [pickedDate, setDate] = useState<string | null>(null);
  const [objective, setObjective] =
    useState<PlanningObjective>('even_workload');
  const date = pickedDate ?? today;
  const drivers = useDriverChoices(date);
  const zones = useZoneChoices(date);
  const driverIds = drivers.checkedChoices.map(({driver}) => driver.id);
  const isTooLarge = isPlanTooLarge({
    stopCount: zones.stopCount,
    driverCount: driverIds.length,
  });

  const proposal = useApiMutation(routePlanEndpoints.create, {
    onSuccess(plan) {
      cachePlan(queryClient, plan);
      if (navigation.isFocused()) {
        navigation.navigate('ProposedRoutes', {planId: plan.id});
      }
    },
  });

  function proposeRoutes(): void {
    const driverLimits = drivers.checkedChoices
      .filter(choice => choice.hasEditedLimits)
      .map(({driver, limits}) => ({...limits, driverId: driver.id}));
    proposal.mutate({
      body: {date, objective, driverIds, driverLimits, zoneIds: zones.zoneIds},
    });
  }

  return {
    date,
    setDate,
    objective,
    setObjective,
    drivers,
    zones,
    isTooLarge,
    canPropose: driverIds.length > 0 && zones.stopCount > 0 && !isTooLarge,
    isProposing: proposal.isPending,
    proposeRoutes,
  };
}
