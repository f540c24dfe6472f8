import {
  SHIPMENT_TYPES,
  type Dashboard,
  type FailedDelivery,
  type RouteSummary,
  type ShipmentType,
} from '@tramo/domain';
import {listRoadRoutes, type RoadRoute} from './roadRoutes';

type CardContent = {key: string} & (
  | {type: 'roadRoute'; route: RoadRoute}
  | {type: 'failure'; failure: FailedDelivery}
  | {type: 'routeCounts'}
  | {type: 'route'; route: RouteSummary}
);

export type CardRow = CardContent & {isFirst: boolean; isLast: boolean};

export type HeadingRow = {key: string} & (
  | {type: 'roadHeading'}
  | {type: 'failureHeading'; shipmentType: ShipmentType; count: number}
  | {type: 'shipmentCounts'}
  | {type: 'routeHeading'}
);

function buildSection(
  heading: HeadingRow,
  contents: CardContent[],
): (HeadingRow | CardRow)[] {
  const rows = contents.map((content, index) => ({
    ...content,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
  return rows.length > 0 ? [heading, ...rows] : [];
}

/** The drivers on the road come first, then the failures, then the counts with the other routes. */
export function buildOverviewRows(
  dashboard: Dashboard,
): (HeadingRow | CardRow)[] {
  const otherRoutes = dashboard.routes.filter(
    ({state}) => state !== 'dispatched',
  );
  return [
    ...buildSection(
      {type: 'roadHeading', key: 'roadHeading'},
      listRoadRoutes(dashboard).map(route => ({
        type: 'roadRoute',
        key: route.id,
        route,
      })),
    ),
    ...SHIPMENT_TYPES.flatMap(shipmentType => {
      const failures = dashboard.failedDeliveries.filter(
        ({type}) => type === shipmentType,
      );
      return buildSection(
        {
          type: 'failureHeading',
          key: shipmentType,
          shipmentType,
          count: failures.length,
        },
        failures.map(failure => ({
          type: 'failure',
          key: failure.shipmentId,
          failure,
        })),
      );
    }),
    {type: 'shipmentCounts', key: 'shipmentCounts'},
    ...buildSection({type: 'routeHeading', key: 'routeHeading'}, [
      {type: 'routeCounts', key: 'routeCounts'},
      ...otherRoutes.map((route): CardContent => ({
        type: 'route',
        key: route.id,
        route,
      })),
    ]),
  ];
}
