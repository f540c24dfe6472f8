import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getRouteTitle,
  getStopAppearance,
} from '@/entities/route/model/routeAppearance';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';

export function RouteMapScreen({
  route: {params},
}: ScreenProps<'RouteMap'>): ReactElement {
  const {t} = useTranslation();
  const {route} = params;
  const [selectedStopId, setSelectedStopId] = useState(params.selectedStopId);
  const stop = route.stops.find(({id}) => id === selectedStopId);

  return (
    <Screen title={getRouteTitle(t, route)} subtitle={route.driverName}>
      <RouteMap
        route={route}
        selectedStopId={selectedStopId}
        onSelectStop={setSelectedStopId}
      />
      {stop && (
        <ListRow
          leading={
            <Badge
              solid
              tone={getStopAppearance(stop).tone}
              label={String(stop.seq)}
            />
          }
          title={stop.shipment.addressText}
          subtitle={joinDetails(
            getShipmentTitle(stop.shipment),
            t(`stopState.${stop.state}`),
            t(`precision.${stop.shipment.precision}`),
          )}
        />
      )}
    </Screen>
  );
}
