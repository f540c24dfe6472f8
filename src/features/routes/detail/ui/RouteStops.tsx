import type {FlashListRef} from '@shopify/flash-list';
import {
  isRouteUndispatched,
  type Route,
  type RouteEstimate,
  type Stop,
} from '@tramo/domain';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useCorrectionOpener} from '@/entities/location/model/useCorrectionOpener';
import {DoubtfulPinsBanner} from '@/entities/location/ui/DoubtfulPinsBanner';
import {listDoubtfulShipments} from '@/entities/route/model/routeAppearance';
import {DepotNotice} from '@/entities/route/ui/DepotNotice';
import {FinishLine} from '@/entities/route/ui/EstimateTexts';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {useSheetGroup} from '@/shared/lib/useSheetGroup';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import {RowCard} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {CardList} from '@/shared/ui/VirtualList';
import {useStopList} from '../model/useStopList';
import type {StopSelection} from '../model/useStopSelection';
import {RouteProgress} from './RouteProgress';
import {RouteTotals} from './RouteTotals';
import {StopRow} from './StopRow';
import {StopSheets, type StopSheetName} from './StopSheets';
import {UnseenChangesBanner} from './UnseenChangesBanner';

const MAP_HEIGHT_RATIO = 0.29;
/** With enlarged text, the footer and the rows need more of the screen. */
const SHORT_MAP_HEIGHT_RATIO = 0.2;

interface RouteStopsProps {
  route: Route;
  estimate: RouteEstimate | undefined;
  selection: StopSelection;
  onAddStops: () => void;
  onRefresh: RefreshHandler;
}

/** The map above the stop list. Both highlight the selected stop. */
export function RouteStops({
  route,
  estimate,
  selection,
  onAddStops,
  onRefresh,
}: RouteStopsProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const listRef = useRef<FlashListRef<Stop>>(null);
  const sheets = useSheetGroup<StopSheetName>();
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const selectedStop = route.stops.find(stop => stop.id === selectedStopId);
  const hasRouteDeparted = !isRouteUndispatched(route);
  const {isChoosing} = selection;
  const {stops, nextStop, collapsibleCount, finishedSection} =
    useStopList(route);
  const doubtfulShipments = listDoubtfulShipments(route);
  const openCorrection = useCorrectionOpener();
  const listedStops = isChoosing ? selection.transferableStops : stops;

  const revealStop = useCallback(
    (stopId: string) => {
      setSelectedStopId(stopId);
      const item = listedStops.find(stop => stop.id === stopId);
      if (item) {
        listRef.current?.scrollToItem({item, animated: true});
      }
    },
    [listedStops],
  );

  function openStopActions(stop: Stop): void {
    setSelectedStopId(stop.id);
    sheets.openSheet('actions');
  }

  function renderStop(stop: Stop): ReactElement {
    return isChoosing ? (
      <StopRow
        stop={stop}
        isCheckbox
        isSelected={selection.stops.includes(stop)}
        onPress={() => selection.toggleStop(stop.id)}
      />
    ) : (
      <StopRow
        stop={stop}
        estimate={estimate?.stops.find(({stopId}) => stopId === stop.id)}
        hasRouteDeparted={hasRouteDeparted}
        isNext={stop === nextStop}
        isStart={
          !hasRouteDeparted &&
          stop.id === route.startStopId &&
          stop.state === 'pending'
        }
        isSelected={stop === selectedStop}
        onPress={() => openStopActions(stop)}
      />
    );
  }

  return (
    <>
      <RouteMap
        route={route}
        height={
          height *
          (isTextEnlarged() ? SHORT_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO)
        }
        selectedStopId={selectedStopId ?? nextStop?.id}
        onSelectStop={revealStop}
      />
      <CardList
        ref={listRef}
        items={listedStops}
        getKey={stop => String(stop.seq)}
        onRefresh={onRefresh}
        header={
          <>
            {route.unseenNotificationCount > 0 && (
              <UnseenChangesBanner route={route} />
            )}
            {!nextStop && <RouteTotals route={route} />}
            {route.state !== 'draft' && <RouteProgress route={route} />}
            <FinishLine estimate={estimate} />
            <DoubtfulPinsBanner
              count={doubtfulShipments.length}
              onPress={() => openCorrection(doubtfulShipments, route.id)}
            />
            <DepotNotice route={route} />
            {collapsibleCount > 0 && !isChoosing && (
              <RowCard>
                <ListRow
                  leading={<Icon name="check-all" />}
                  title={t('routeDetail.finishedCount', {
                    count: collapsibleCount,
                  })}
                  trailing={
                    <Icon
                      name={
                        finishedSection.isOpen ? 'chevron-up' : 'chevron-down'
                      }
                    />
                  }
                  onPress={
                    finishedSection.isOpen
                      ? finishedSection.close
                      : finishedSection.open
                  }
                />
              </RowCard>
            )}
          </>
        }
        renderItem={renderStop}
        footer={nextStop && <RouteTotals route={route} />}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t('routeDetail.emptyTitle')}
            message={t('routeDetail.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('routeDetail.addStops'),
              onPress: onAddStops,
            }}
          />
        }
      />
      {selectedStop && (
        <StopSheets
          route={route}
          stop={selectedStop}
          selection={selection}
          sheets={sheets}
        />
      )}
    </>
  );
}
