import {
  getActiveStops,
  getStopPoints,
  listRemainingStops,
  measureDistanceM,
  type Route,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapComponents} from '@/shared/device/map';
import type {MapProjection} from '@/shared/lib/createMapProjection';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {usePalette} from '@/shared/theme/themeHooks';
import {selectNumberedStops} from '../model/selectNumberedStops';
import {DepotMap} from './DepotMap';
import {SiteMarker, StopMarker} from './RouteMarkers';

interface RouteMapProps {
  route: Route;
  /** Without it, the map takes the parent's remaining space. */
  height?: number;
  selectedStopId?: string | null;
  /** Pass a stable function: a new one renders every marker again. */
  onSelectStop?: (stopId: string) => void;
}

export function RouteMap({
  route,
  height,
  selectedStopId,
  onSelectStop,
}: RouteMapProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const {homeDepot} = useCompany();
  const {endPoint} = route;
  const finishedStops = getActiveStops(route).filter(
    ({state}) => state !== 'pending',
  );
  const remainingStops = listRemainingStops(route);
  const stops = [...finishedStops, ...remainingStops];
  const stopPoints = getStopPoints(stops);

  function renderRoute(
    map: MapComponents,
    projection: MapProjection,
  ): ReactElement {
    const numberedStops = selectNumberedStops(
      [...remainingStops, ...finishedStops],
      projection,
    );
    return (
      <>
        <map.Polyline
          points={[
            homeDepot,
            ...getStopPoints(stops.slice(0, finishedStops.length + 1)),
          ]}
          color={palette.muted}
        />
        <map.Polyline
          points={[...stopPoints.slice(-1), endPoint]}
          color={palette.muted}
        />
        <map.Polyline
          points={getStopPoints(remainingStops)}
          color={palette.brand}
        />
        {measureDistanceM(homeDepot, endPoint) > 0 && (
          <SiteMarker
            map={map}
            point={endPoint}
            icon="flag-checkered"
            label={t('route.returnPoint')}
          />
        )}
        {stops.map(stop => (
          <StopMarker
            key={stop.id}
            map={map}
            stop={stop}
            isNumbered={numberedStops.includes(stop)}
            isSelected={stop.id === selectedStopId}
            onSelect={onSelectStop}
          />
        ))}
      </>
    );
  }

  return (
    <DepotMap
      label={t('route.map')}
      points={stopPoints}
      endPoint={endPoint}
      inset={
        height
          ? {
              height,
              onExpand: () =>
                navigation.navigate('RouteMap', {route, selectedStopId}),
            }
          : undefined
      }>
      {renderRoute}
    </DepotMap>
  );
}
