import type {UseQueryResult} from '@tanstack/react-query';
import {
  getCoordinates,
  getElement,
  getStopPoints,
  locationEndpoints,
  routeEndpoints,
  shipmentEndpoints,
  type LatLng,
  type ProofPosition,
  type Route,
  type ShipmentDetail,
} from '@tramo/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {getQueryKey, useApiQuery} from '@/shared/api/queryHooks';
import type {RouteParams} from '@/shared/navigation/routeParams';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

export interface LocationCorrection {
  shipmentIndex: number;
  query: UseQueryResult<ShipmentDetail>;
  proofPosition: ProofPosition | null;
  /** Another stop of the route, where the map opens for a shipment without a location. */
  nearbyPoint: LatLng | undefined;
  /** The stored location until the user changes it. */
  point: LatLng | null;
  setPoint: (point: LatLng | null) => void;
  isChanged: boolean;
  undoChange: () => void;
  saveLocation: () => void;
  isSaving: boolean;
  /** Leaves the screen after the last shipment. */
  showNextShipment: () => void;
}

export function useLocationCorrection({
  shipmentIds,
  routeId,
}: RouteParams['CorrectLocation']): LocationCorrection {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useServices();
  const showToast = useToast();
  const [handledCount, setHandledCount] = useState(0);
  const isFinished = handledCount >= shipmentIds.length;
  const shipmentIndex = Math.min(handledCount, shipmentIds.length - 1);
  const [change, setChange] = useState<{point: LatLng | null} | null>(null);
  const params = {id: getElement(shipmentIds, shipmentIndex)};
  const query = useApiQuery(shipmentEndpoints.get, {params});
  const positionQuery = useApiQuery(locationEndpoints.getProofPosition, {
    params,
  });
  const route = routeId
    ? queryClient.getQueryData<Route>(
        getQueryKey(routeEndpoints.get, {params: {id: routeId}}),
      )
    : undefined;
  const storedPoint = query.data ? getCoordinates(query.data) : null;

  // An effect runs after the render that clears `change`, so the discard guard lets the screen go.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function showNextShipment(): void {
    setChange(null);
    setHandledCount(handledCount + 1);
  }

  const mutation = useApiMutation(locationEndpoints.correct, {
    onSuccess() {
      showToast(t('correctLocation.saved'));
      showNextShipment();
    },
  });

  return {
    shipmentIndex,
    query,
    proofPosition: positionQuery.data?.position ?? null,
    nearbyPoint: route && getStopPoints(route.stops)[0],
    point: change ? change.point : storedPoint,
    setPoint: point => setChange({point}),
    isChanged: change !== null,
    undoChange: () => setChange(null),
    saveLocation() {
      if (change?.point) {
        mutation.mutate({params, body: change.point});
      }
    },
    isSaving: mutation.isPending,
    showNextShipment,
  };
}
