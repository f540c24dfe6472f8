import {getCoordinates, type RoutePlan} from '@tramo/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DepotMap} from '@/entities/route/ui/DepotMap';
import {MapDot} from '@/entities/route/ui/RouteMarkers';
import type {MapComponents} from '@/shared/device/map';
import type {MapProjection} from '@/shared/lib/createMapProjection';
import {getSeriesColor} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';

/** Each dot is a native view, so a view with more stops shows only the routes' lines. */
const MAX_DOT_COUNT = 300;

interface PlanMapProps extends Pick<ComponentProps<typeof DepotMap>, 'inset'> {
  plan: RoutePlan;
}

export function PlanMap({plan, inset}: PlanMapProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const lines = plan.routes.map(({driverId, driverName, stops}, index) => ({
    driverId,
    driverName,
    color: getSeriesColor(palette, index),
    points: stops.flatMap(stop => getCoordinates(stop) ?? []),
  }));

  function renderRoutes(
    map: MapComponents,
    {projectPoint, isPixelVisible}: MapProjection,
  ): ReactElement {
    const dots = lines
      .flatMap(line =>
        line.points.map((point, index) => ({
          line,
          point,
          key: [line.driverId, line.color, index].join(),
        })),
      )
      .filter(({point}) => isPixelVisible(projectPoint(point)));
    return (
      <>
        {lines.map(({driverId, points, color}) => (
          <map.Polyline key={driverId} points={points} color={color} />
        ))}
        {dots.length <= MAX_DOT_COUNT &&
          dots.map(({key, line, point}) => (
            <map.Marker
              key={key}
              point={point}
              accessibilityLabel={line.driverName}>
              <MapDot color={line.color} />
            </map.Marker>
          ))}
      </>
    );
  }

  return (
    <DepotMap
      label={t('route.map')}
      points={lines.flatMap(line => line.points)}
      inset={inset}>
      {renderRoutes}
    </DepotMap>
  );
}
