import {
  listRemainingStops,
  positionNewStops,
  type Route,
  type Stop,
  type StopPosition,
} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {updateStopNumbers} from './stopQueries.ts';
import {updateNextStop, updateVisitOrder} from './visitOrderQueries.ts';

/** `stopIds` lists every pending stop. Numbers are on the boxes from the first load scan, so only a draft's follow the order. */
export async function saveVisitOrder(
  context: CommandContext,
  route: Route,
  stopIds: string[],
): Promise<void> {
  if (route.state === 'draft') {
    await updateStopNumbers(context, route.id, stopIds);
  } else {
    await updateVisitOrder(context, route.id, stopIds);
  }
  const [firstStopId] = stopIds;
  if (
    route.state === 'dispatched' &&
    firstStopId &&
    firstStopId !== listRemainingStops(route)[0]?.id
  ) {
    // It stays next also when the driver first finishes the stop that they are at.
    await updateNextStop(context, route.id, firstStopId);
  }
}

/** Moves `newStops`, which were just appended to `route`, to `position`. */
export async function saveStopPositions(
  context: CommandContext,
  route: Route,
  newStops: Stop[],
  position: StopPosition = 'cheapest',
): Promise<void> {
  const formerRoute = {
    ...route,
    stops: route.stops.filter(stop => !newStops.includes(stop)),
  };
  const stops = positionNewStops(
    formerRoute,
    newStops,
    position,
    context.company.homeDepot,
  );
  await saveVisitOrder(
    context,
    formerRoute,
    stops.map(stop => stop.id),
  );
}
