import type {UseQueryResult} from '@tanstack/react-query';
import {
  routeBoardEndpoints,
  type Route,
  type RouteBoard,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {createProposedRoutes} from './createProposedRoutes';
import {buildProposals, type DriverChoices, type Proposal} from './proposals';

export interface PlanProgress {
  routes: Route[];
  totalCount: number;
  isRunning: boolean;
  error: Error | null;
}

export interface RoutePlanning {
  query: UseQueryResult<RouteBoard>;
  date: string;
  setDate: (date: string) => void;
  proposals: Proposal[];
  assignedCount: number;
  chooseDriver: (proposal: Proposal, driverId: string | null) => void;
  createRoutes: () => void;
  /** Null until the user confirms the plan. */
  progress: PlanProgress | null;
  planRemainder: () => void;
}

export function useRoutePlanning(type: ShipmentType): RoutePlanning {
  const {api, queryClient} = useServices();
  const {today, homeDepot} = useCompany();
  const [pickedDate, setDate] = useState<string | null>(null);
  const [driverChoices, setDriverChoices] = useState<DriverChoices>({});
  const [routesById, setRoutesById] = useState<Record<string, Route>>({});
  const date = pickedDate ?? today;
  const query = useApiQuery(routeBoardEndpoints.get, {query: {date}});
  const proposals = buildProposals(
    query.data?.zones.filter(zone => zone.type === type) ?? [],
    driverChoices,
  );
  const assignedProposals = proposals.filter(proposal => proposal.driverId);

  const creation = useAction(async (confirmedProposals: Proposal[]) => {
    try {
      await createProposedRoutes(api, {
        proposals: confirmedProposals,
        date,
        depot: homeDepot,
        onRouteSaved: route =>
          setRoutesById(current => ({...current, [route.id]: route})),
      });
    } finally {
      void queryClient.invalidateQueries();
    }
  });

  return {
    query,
    date,
    setDate,
    proposals,
    assignedCount: assignedProposals.length,
    chooseDriver: ({key}, driverId) =>
      setDriverChoices({...driverChoices, [key]: {driverId}}),
    createRoutes: () => creation.mutate(assignedProposals),
    progress: creation.isIdle
      ? null
      : {
          routes: Object.values(routesById),
          totalCount: creation.variables.length,
          isRunning: creation.isPending,
          error: creation.error,
        },
    planRemainder() {
      setRoutesById({});
      creation.reset();
      void query.refetch();
    },
  };
}
