import {useIsFocused} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {
  groupBy,
  isRouteUndispatched,
  listRemainingStops,
  listSkippedStops,
  sumBy,
  type Route,
} from '@tramo/domain';
import {useCallback, useEffect, useMemo, useRef, type Ref} from 'react';
import {
  groupIntoVisits,
  type Visit,
} from '@/entities/assigned-route/model/visits';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {ProofFields} from '@/shared/offline/queuedProof';
import type {VisitSelection} from './useMyRoute';

const ROAD_SECTIONS = ['skipped', 'atDepot', 'later', 'finished'] as const;

type SectionName = 'planned' | (typeof ROAD_SECTIONS)[number];

export type VisitListRow = {key: string} & (
  | {type: 'heading'; section: SectionName; stopCount: number}
  | {type: 'visit'; visit: Visit; isFirst: boolean; isLast: boolean}
);

interface VisitList {
  /** The visit on the large card: the selected one, or else the next. */
  activeVisit: Visit | undefined;
  isNextVisitActive: boolean;
  rows: VisitListRow[];
  listRef: Ref<FlashListRef<VisitListRow>>;
  selectStop: (stopId: string) => void;
  openProof: (visit: Visit, kind: ProofFields['kind']) => void;
}

function createSection(section: SectionName, visits: Visit[]): VisitListRow[] {
  if (visits.length === 0) {
    return [];
  }
  const stopCount = sumBy(visits, visit => visit.stops.length);
  return [
    {key: section, type: 'heading', section, stopCount},
    ...visits.map((visit, index): VisitListRow => ({
      key: visit.firstStop.id,
      type: 'visit',
      visit,
      isFirst: index === 0,
      isLast: index === visits.length - 1,
    })),
  ];
}

/** Returns the pending visits as the driver will make them, then the finished ones. */
function listVisits(route: Route): Visit[] {
  return groupIntoVisits([
    ...listRemainingStops(route),
    ...route.stops.filter(({state}) => state !== 'pending'),
  ]);
}

function buildRows(route: Route, visits: Visit[]): VisitListRow[] {
  if (isRouteUndispatched(route)) {
    return createSection('planned', visits);
  }
  const skippedStops = listSkippedStops(route);
  const visitsBySection = groupBy(visits, ({state, firstStop}): SectionName => {
    if (state === 'pending') {
      return skippedStops.includes(firstStop) ? 'skipped' : 'later';
    }
    return state === 'at_depot' ? 'atDepot' : 'finished';
  });
  return ROAD_SECTIONS.flatMap(section =>
    createSection(section, visitsBySection.get(section) ?? []),
  );
}

export function useVisitList(
  route: Route,
  {selectedVisit, openStop, clearSelection}: VisitSelection,
): VisitList {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<VisitListRow>>(null);
  const visits = useMemo(() => listVisits(route), [route]);

  const nextVisit = visits.find(({state}) => state === 'pending');
  // A proof changes the visit's state, which ends its selection.
  const activeVisit =
    visits.find(
      ({stops, state}) =>
        state === selectedVisit?.state &&
        stops.some(({id}) => id === selectedVisit.firstStop.id),
    ) ?? nextVisit;
  const otherVisits = visits.filter(visit => visit !== activeVisit);

  const selectStop = useCallback(
    (id: string) => openStop({id, routeId: route.id}),
    [openStop, route.id],
  );

  useEffect(() => {
    if (selectedVisit) {
      listRef.current?.scrollToOffset({offset: 0, animated: true});
    }
  }, [selectedVisit]);

  // On a small screen the driver scrolls to the card's buttons, which hides the next stop's address.
  const nextStopId = nextVisit?.firstStop.id;
  const shownStopIdRef = useRef(nextStopId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && nextStopId !== shownStopIdRef.current) {
      shownStopIdRef.current = nextStopId;
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [isFocused, nextStopId]);

  return {
    activeVisit,
    isNextVisitActive: activeVisit === nextVisit,
    rows: buildRows(route, otherVisits),
    listRef,
    selectStop,
    openProof({stops, state}, kind) {
      // A second failure leaves the state as it is.
      if (state === 'failed') {
        clearSelection();
      }
      navigation.navigate('StopProof', {
        stopIds: stops.map(stop => stop.id),
        kind,
      });
    },
  };
}
