import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {reportEndpoints, type ReportPeriod, type Shipment} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {ReportRowFilter} from '@/shared/navigation/reportParams';

export function useReportShipments(
  query: ReportPeriod & ReportRowFilter,
): UseInfiniteQueryResult<Shipment[]> {
  return usePagedQuery(
    'reason' in query
      ? reportEndpoints.listFailedShipments
      : reportEndpoints.listGroupShipments,
    {query},
  );
}
