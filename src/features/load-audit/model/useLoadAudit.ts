import type {UseQueryResult} from '@tanstack/react-query';
import {
  getPendingStops,
  routeEndpoints,
  warehouseEndpoints,
  type Box,
  type LoadScanResult,
  type Route,
  type Stop,
} from '@tramo/domain';
import {
  useRouteDispatch,
  type RouteDispatch,
} from '@/entities/route/model/useRouteDispatch';
import {useScanQueue, type Scan} from '@/entities/scan/model/useScanQueue';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

interface MissingBox {
  box: Box;
  stop: Stop;
}

interface LoadAudit extends RouteDispatch {
  query: UseQueryResult<Route>;
  /** Last stop first, which is the order of loading a van. */
  missingBoxes: MissingBox[];
  lastScan: Scan<LoadScanResult> | undefined;
  scanBox: (code: string) => void;
}

function listMissingBoxes(route: Route): MissingBox[] {
  return getPendingStops(route)
    .reverse()
    .flatMap(stop =>
      stop.shipment.boxes
        .filter(box => !box.loadedAt)
        .map(box => ({box, stop})),
    );
}

export function useLoadAudit(routeId: string): LoadAudit {
  const {api} = useServices();
  const navigation = useAppNavigation();
  const params = {id: routeId};
  const query = useApiQuery(routeEndpoints.get, {params});
  const dispatch = useRouteDispatch(routeId, () => navigation.goBack());
  const {scans, submitCode} = useScanQueue({
    sendScan: (code: string, idempotencyKey: string) =>
      api.request(
        warehouseEndpoints.loadBox,
        {params, body: {code}},
        {idempotencyKey},
      ),
    isRepeat: result => result.outcome === 'already_loaded',
  });

  return {
    ...dispatch,
    query,
    missingBoxes: query.data ? listMissingBoxes(query.data) : [],
    lastScan: scans[0],
    scanBox: submitCode,
  };
}
