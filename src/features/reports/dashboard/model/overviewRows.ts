import {
  SHIPMENT_TYPES,
  type Dashboard,
  type FailedDelivery,
  type RouteSummary,
  type ShipmentType,
} from '@tramo/domain';

export type OverviewRow = {key: string} & (
  | {type: 'routeCounts'}
  | {type: 'route'; route: RouteSummary}
  | {type: 'failureHeading'; shipmentType: ShipmentType; count: number}
  | {
      type: 'failure';
      failure: FailedDelivery;
      isFirst: boolean;
      isLast: boolean;
    }
);

function buildFailureRows(
  allFailures: FailedDelivery[],
  shipmentType: ShipmentType,
): OverviewRow[] {
  const failures = allFailures.filter(({type}) => type === shipmentType);
  if (failures.length === 0) {
    return [];
  }
  return [
    {
      type: 'failureHeading',
      key: shipmentType,
      shipmentType,
      count: failures.length,
    },
    ...failures.map((failure, index): OverviewRow => ({
      type: 'failure',
      key: failure.shipmentId,
      failure,
      isFirst: index === 0,
      isLast: index === failures.length - 1,
    })),
  ];
}

export function buildOverviewRows({
  routes,
  failedDeliveries,
}: Dashboard): OverviewRow[] {
  return [
    {type: 'routeCounts', key: 'routeCounts'},
    ...routes.map((route): OverviewRow => ({
      type: 'route',
      key: route.id,
      route,
    })),
    ...SHIPMENT_TYPES.flatMap(type => buildFailureRows(failedDeliveries, type)),
  ];
}
