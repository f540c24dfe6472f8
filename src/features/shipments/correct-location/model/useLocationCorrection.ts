import {
  getCoordinates,
  getElement,
  getStopPoints,
  locationEndpoints,
  pinEndpoints,
  routeEndpoints,
  type LatLng,
  type PinGroup,
  type ProofPosition,
  type Route,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {getQueryKey, useApiQuery} from '@/shared/api/queryHooks';
import type {RouteParams} from '@/shared/navigation/routeParams';
import {useExitAfterRender} from '@/shared/navigation/useExitAfterRender';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

export interface LocationCorrection {
  pinIndex: number;
  pin: PinGroup;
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
  /** Leaves the screen after the last pin. */
  showNextPin: () => void;
}

export function useLocationCorrection({
  pins,
  routeId,
  batchId,
}: RouteParams['CorrectLocation']): LocationCorrection {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const showToast = useToast();
  const [handledCount, setHandledCount] = useState(0);
  const pinIndex = Math.min(handledCount, pins.length - 1);
  const [change, setChange] = useState<{point: LatLng | null} | null>(null);
  const pin = getElement(pins, pinIndex);
  const {shipmentId, row} = pin;
  const positionQuery = useApiQuery(
    locationEndpoints.getProofPosition,
    {params: {id: shipmentId ?? ''}},
    {enabled: shipmentId !== null},
  );
  const route = routeId
    ? queryClient.getQueryData<Route>(
        getQueryKey(routeEndpoints.get, {params: {id: routeId}}),
      )
    : undefined;
  const storedPoint = getCoordinates(pin);

  useExitAfterRender(handledCount >= pins.length);

  function showNextPin(): void {
    setChange(null);
    setHandledCount(handledCount + 1);
  }

  function onSuccess(): void {
    showToast(t('correctLocation.saved'));
    showNextPin();
  }

  const shipmentMutation = useApiMutation(locationEndpoints.correct, {
    onSuccess,
  });
  const rowMutation = useApiMutation(pinEndpoints.correctRow, {onSuccess});

  return {
    pinIndex,
    pin,
    proofPosition: positionQuery.data?.position ?? null,
    nearbyPoint: route && getStopPoints(route.stops)[0],
    point: change ? change.point : storedPoint,
    setPoint: point => setChange({point}),
    isChanged: change !== null,
    undoChange: () => setChange(null),
    saveLocation() {
      const body = change?.point;
      if (body && shipmentId) {
        shipmentMutation.mutate({params: {id: shipmentId}, body});
      } else if (body && batchId && row) {
        rowMutation.mutate({params: {id: batchId, row}, body});
      }
    },
    isSaving: shipmentMutation.isPending || rowMutation.isPending,
    showNextPin,
  };
}
