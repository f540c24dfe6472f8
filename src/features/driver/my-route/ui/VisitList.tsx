import {
  isRouteUndispatched,
  type Route,
  type RouteEstimate,
  type StopEstimate,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {DepotNotice} from '@/entities/route/ui/DepotNotice';
import {FinishLine} from '@/entities/route/ui/EstimateTexts';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {SPACING} from '@/shared/theme/tokens';
import {CardSegment} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {VirtualList} from '@/shared/ui/VirtualList';
import type {VisitSelection} from '../model/useMyRoute';
import {useVisitList, type VisitListRow} from '../model/useVisitList';
import {RouteProgress} from './RouteProgress';
import {UndispatchedNotice} from './UndispatchedNotice';
import {VisitCard} from './VisitCard';
import {VisitRow} from './VisitRow';

const MAP_HEIGHT_RATIO = 0.38;

/** A visit is as late as the latest of its parcels. */
function findVisitEstimate(
  {stops}: Visit,
  estimate: RouteEstimate | undefined,
): StopEstimate | undefined {
  return estimate?.stops
    .filter(({stopId}) => stops.some(({id}) => id === stopId))
    .sort((first, second) => second.lateMinutes - first.lateMinutes)[0];
}

interface VisitListProps {
  route: Route;
  estimate: RouteEstimate | undefined;
  selection: VisitSelection;
  isMapOpen: boolean;
  onRefresh: RefreshHandler;
}

export function VisitList({
  route,
  estimate,
  selection,
  isMapOpen,
  onRefresh,
}: VisitListProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {activeVisit, listRef, ...list} = useVisitList(route, selection);
  const isUndispatched = isRouteUndispatched(route);

  function renderRow(row: VisitListRow, index: number): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <Section
            title={t(`myRoute.section.${row.section}`)}
            detail={t('counts.stops', {count: row.stopCount})}
          />
        </View>
      );
    }
    const {firstStop} = row.visit;
    const canSelect = row.visit.state !== 'at_depot';
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <VisitRow
          visit={row.visit}
          estimate={findVisitEstimate(row.visit, estimate)}
          onPress={canSelect ? () => list.selectStop(firstStop.id) : undefined}
        />
      </CardSegment>
    );
  }

  return (
    <>
      {isMapOpen && (
        <RouteMap
          route={route}
          height={height * MAP_HEIGHT_RATIO}
          selectedStopId={activeVisit?.firstStop.id}
          onSelectStop={list.selectStop}
        />
      )}
      <VirtualList
        ref={listRef}
        items={list.rows}
        getKey={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        onRefresh={onRefresh}
        header={
          <>
            {isUndispatched ? (
              <UndispatchedNotice route={route} />
            ) : (
              <RouteProgress route={route} />
            )}
            <FinishLine estimate={estimate} />
            <DepotNotice route={route} />
            {activeVisit && (
              <VisitCard
                visit={activeVisit}
                estimate={findVisitEstimate(activeVisit, estimate)}
                isNext={list.isNextVisitActive}
                onOpenProof={kind => list.openProof(activeVisit, kind)}
                onOpenSavedProof={() => selection.openSavedProof(activeVisit)}
              />
            )}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  laterHeading: {paddingTop: SPACING.lg},
});
