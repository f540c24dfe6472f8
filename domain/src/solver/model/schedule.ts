import type {LinkedRoute, RouteNode} from './linkedRoute.ts';

// Each node caches the times of its head (the route up to it) and of its tail (the route from it on), so a change
// between two nodes is checked without walking the route. A change only discards the caches that it affects, and
// a read recomputes only those that it needs. Successive changes are near each other, so both walks are short.

/** Caches the head of the start and the tail of the end, which no change discards. */
export function initializeSchedule({start, end}: LinkedRoute): void {
  start.departureSeconds = start.windowStartSeconds;
  start.isHeadCached = true;
  end.latestArrivalSeconds = end.windowEndSeconds;
  end.earliestFinishSeconds = end.windowStartSeconds;
  end.isTailCached = true;
}

/** Discards the times that depend on what lies between `previous` and `next`. */
export function invalidateSchedule(previous: RouteNode, next: RouteNode): void {
  for (let node = next; node.isHeadCached; node = node.next) {
    node.isHeadCached = false;
  }
  for (let node = previous; node.isTailCached; node = node.previous) {
    node.isTailCached = false;
  }
}

export function clearNodeSchedule(node: RouteNode): void {
  node.isHeadCached = false;
  node.isTailCached = false;
}

function cacheHead(target: RouteNode): void {
  let node = target;
  while (!node.isHeadCached) {
    node = node.previous;
  }
  while (node !== target) {
    const arrivalSeconds = node.departureSeconds + node.legSeconds;
    node = node.next;
    node.departureSeconds =
      Math.max(arrivalSeconds, node.windowStartSeconds) + node.serviceSeconds;
    node.isHeadCached = true;
  }
}

function cacheTail(target: RouteNode): void {
  let node = target;
  while (!node.isTailCached) {
    node = node.next;
  }
  while (node !== target) {
    const next = node;
    node = node.previous;
    const workSeconds = node.serviceSeconds + node.legSeconds;
    node.latestArrivalSeconds = Math.min(
      node.windowEndSeconds,
      next.latestArrivalSeconds - workSeconds,
    );
    node.remainingWorkSeconds = workSeconds + next.remainingWorkSeconds;
    node.earliestFinishSeconds = Math.max(
      node.windowStartSeconds + node.remainingWorkSeconds,
      next.earliestFinishSeconds,
    );
    node.isTailCached = true;
  }
}

export function getDepartureSeconds(node: RouteNode): number {
  cacheHead(node);
  return node.departureSeconds;
}

/** Returns whether an arrival at `node` meets its window, every later window and the end of the shift. */
export function isArrivalFeasible(
  node: RouteNode,
  arrivalSeconds: number,
): boolean {
  cacheTail(node);
  return arrivalSeconds <= node.latestArrivalSeconds;
}

/** Returns when the route ends, given an arrival at `node`. */
export function getFinishSeconds(
  node: RouteNode,
  arrivalSeconds: number,
): number {
  cacheTail(node);
  return Math.max(
    arrivalSeconds + node.remainingWorkSeconds,
    node.earliestFinishSeconds,
  );
}

export function getWaitingSeconds(route: LinkedRoute): number {
  const node = route.lastChangedNode;
  const finishSeconds = getFinishSeconds(
    node.next,
    getDepartureSeconds(node) + node.legSeconds,
  );
  return finishSeconds - route.start.departureSeconds - route.workSeconds;
}
