import {sumBy} from '../../common/collections.ts';
import {hasCapacityFor} from '../model/linkedRoute.ts';
import type {Solution} from '../model/solution.ts';

/** Idle time below this share of the work is too scattered to use. */
const MIN_IDLE_SHARE = 0.1;
/** Allows as much time for reaching a stop as for serving it. */
const WORK_PER_SERVICE = 2;

/** Estimates whether the fleet lacks time or capacity. If not, only windows keep visits unassigned. */
export function isFleetOverloaded({nodes, routes}: Solution): boolean {
  const unassignedNodes = nodes.filter(node => !node.route);
  const idleSeconds = sumBy(
    routes,
    route => route.shiftSeconds - route.workSeconds,
  );
  const requiredSeconds =
    MIN_IDLE_SHARE * sumBy(routes, route => route.workSeconds) +
    WORK_PER_SERVICE * sumBy(unassignedNodes, node => node.serviceSeconds);
  return (
    idleSeconds < requiredSeconds ||
    unassignedNodes.some(
      node => !routes.some(route => hasCapacityFor(route, node)),
    )
  );
}
