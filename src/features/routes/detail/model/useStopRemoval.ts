import {routeEndpoints, type Stop} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function useStopRemoval(
  {id, routeId}: Stop,
  onRemoved: () => void,
): {removeStop: () => void; isRemoving: boolean} {
  const {mutate, isPending} = useApiMutation(routeEndpoints.removeStop, {
    onSuccess: onRemoved,
  });
  return {
    removeStop: () => mutate({params: {id: routeId, stopId: id}}),
    isRemoving: isPending,
  };
}
