import {
  getDrivingDate,
  hasRoomForStops,
  routeEndpoints,
  warehouseEndpoints,
  type Route,
  type RouteSummary,
  type ShipmentWithBoxes,
  type StopPosition,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLabelPrinter} from '@/entities/label/model/useLabelPrinter';
import {
  useDriverOptions,
  type DriverOptions,
} from '@/entities/party/model/useDriverOptions';
import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';

export interface ShipmentAssignment {
  drivers: DriverOptions;
  driverId: string | null;
  setDriverId: (driverId: string | null) => void;
  /** The driver's route that takes the stop. Without one, the driver gets a new draft. */
  route: RouteSummary | undefined;
  position: StopPosition;
  setPosition: (position: StopPosition) => void;
  /** Calls `onSettled` also after a failure, which it shows. */
  assignShipment: (shipment: ShipmentWithBoxes, onSettled: () => void) => void;
  isAssigning: boolean;
}

/** Gives a shipment that is due on `date` to a driver, who is at first the driver of `initialRoute`. */
export function useShipmentAssignment(
  date: string,
  initialRoute?: Pick<RouteSummary, 'id' | 'driverId'>,
): ShipmentAssignment {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const showToast = useToast();
  const {today} = useCompany();
  const {printLabels} = useLabelPrinter();
  const drivers = useDriverOptions({date});
  const [driverId, setDriverId] = useState(initialRoute?.driverId ?? null);
  const [position, setPosition] = useState<StopPosition>('cheapest');
  const driver = drivers.options.find(({value}) => value === driverId);
  const routes = driver?.routes.filter(route => hasRoomForStops(route, 1));
  const route = routes?.find(({id}) => id === initialRoute?.id) ?? routes?.[0];

  /** A delivery is routed only once it is received, and its load scans need its labels. */
  async function receiveExpectedBoxes({
    type,
    boxes,
  }: ShipmentWithBoxes): Promise<void> {
    const expectedBoxes = boxes.filter(box => box.state === 'expected');
    if (type === 'pickup' || expectedBoxes.length === 0) {
      return;
    }
    for (const {barcode, shipmentId} of expectedBoxes) {
      await api.request(warehouseEndpoints.receiveBox, {
        body: {code: barcode, shipmentId},
      });
    }
    printLabels(expectedBoxes);
  }

  function addStop(
    {id, type}: ShipmentWithBoxes,
    newRouteDriverId: string,
  ): Promise<Route> {
    const shipmentIds = [id];
    if (!route) {
      return api.request(routeEndpoints.create, {
        body: {
          driverId: newRouteDriverId,
          date: getDrivingDate({date}, today),
          type,
          shipmentIds,
        },
      });
    }
    return api.request(routeEndpoints.addStops, {
      params: {id: route.id},
      body: route.state === 'draft' ? {shipmentIds} : {shipmentIds, position},
    });
  }

  const {mutate, isPending} = useAction(async (shipment: ShipmentWithBoxes) => {
    if (!driver) {
      return;
    }
    try {
      await receiveExpectedBoxes(shipment);
      const {number, driverName} = await addStop(shipment, driver.value);
      showToast(t('assignment.done', {number, driverName}));
    } finally {
      void queryClient.invalidateQueries();
    }
  });

  return {
    drivers,
    driverId: driver?.value ?? null,
    setDriverId,
    route,
    position,
    setPosition,
    assignShipment: (shipment, onSettled) => mutate(shipment, {onSettled}),
    isAssigning: isPending,
  };
}
