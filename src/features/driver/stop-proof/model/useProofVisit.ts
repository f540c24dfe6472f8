import {useState} from 'react';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {createVisit, type Visit} from '@/entities/assigned-route/model/visits';

/**
 * Returns the stops with the office's latest changes, such as a corrected pin. A stop that is transferred
 * or closed while the form is open remains, because the server still accepts its proof.
 */
export function useProofVisit(stopIds: string[]): Visit | null {
  const currentStops = (useAssignedRoutes().data ?? [])
    .flatMap(route => route.stops)
    .filter(stop => stopIds.includes(stop.id));
  const [initialStops] = useState(currentStops);
  const stops = initialStops.map(
    stop => currentStops.find(({id}) => id === stop.id) ?? stop,
  );
  return stops.length > 0 ? createVisit(stops) : null;
}
