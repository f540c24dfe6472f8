import {routeEndpoints, type RouteChanges} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function useRouteEditing(
  routeId: string,
  onRestarted: () => void,
): {
  editRoute: (changes: RouteChanges) => void;
  isSaving: boolean;
  restartLoading: () => void;
  isRestarting: boolean;
} {
  const params = {id: routeId};
  const update = useApiMutation(routeEndpoints.update);
  const restart = useApiMutation(routeEndpoints.restartLoading, {
    onSuccess: onRestarted,
  });
  return {
    editRoute: body => update.mutate({params, body}),
    isSaving: update.isPending,
    restartLoading: () => restart.mutate({params}),
    isRestarting: restart.isPending,
  };
}
