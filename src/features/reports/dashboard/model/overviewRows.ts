import type {Dashboard, FailedDelivery, RouteSummary} from '@tramo/domain';

export type OverviewRow = {key: string} & (
  | {type: 'routeCounts' | 'failureHeading'}
  | {type: 'route'; route: RouteSummary}
  | {type: 'failure'; failure: FailedDelivery}
);

export function buildOverviewRows({
  routes,
  failedDeliveries,
}: Dashboard): OverviewRow[] {
  const failureHeading: OverviewRow[] =
    failedDeliveries.length > 0
      ? [{type: 'failureHeading', key: 'failureHeading'}]
      : [];
  return [
    {type: 'routeCounts', key: 'routeCounts'},
    ...routes.map((route): OverviewRow => ({
      type: 'route',
      key: route.id,
      route,
    })),
    ...failureHeading,
    ...failedDeliveries.map((failure): OverviewRow => ({
      type: 'failure',
      key: failure.shipmentId,
      failure,
    })),
  ];
}
