import {
  isStopAtDepot,
  listRemainingStops,
  type Route,
  type Stop,
} from '@tramo/domain';
import {useMemo} from 'react';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';

/** More finished stops than this would push the next one off a small screen. */
const MAX_UNCOLLAPSED_COUNT = 2;

interface StopList {
  stops: Stop[];
  nextStop: Stop | undefined;
  /** The finished stops that `finishedSection` shows or hides; 0 when they are always listed. */
  collapsibleCount: number;
  finishedSection: Disclosure;
}

/** A dispatched route opens at its next stop, with the finished ones collapsed. */
export function useStopList(route: Route): StopList {
  const finishedSection = useDisclosure();
  const {isOpen} = finishedSection;

  const list = useMemo(() => {
    const remainingStops = listRemainingStops(route);
    if (route.state !== 'dispatched' || remainingStops.length === 0) {
      return {stops: route.stops, nextStop: undefined, collapsibleCount: 0};
    }
    const finishedStops = route.stops.filter(({state}) => state !== 'pending');
    const isCollapsible = finishedStops.length > MAX_UNCOLLAPSED_COUNT;
    return {
      stops:
        isCollapsible && !isOpen
          ? remainingStops
          : [...finishedStops, ...remainingStops],
      nextStop: remainingStops.find(
        stop => !stop.visitedAt && !isStopAtDepot(stop),
      ),
      collapsibleCount: isCollapsible ? finishedStops.length : 0,
    };
  }, [route, isOpen]);

  return {...list, finishedSection};
}
