import {isShipmentOnRoute, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

/** Says what another service date does to a shipment that is on a route. */
export function RescheduleNotice({
  shipment,
}: {
  shipment: Pick<Shipment, 'type' | 'state'>;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!isShipmentOnRoute(shipment)) {
    return null;
  }
  const isOnVehicle =
    shipment.type === 'delivery' && shipment.state !== 'routed';
  return (
    <Banner
      tone="warning"
      icon="map-marker-remove-outline"
      title={t('reschedule.leavesRoute')}
      message={t(
        isOnVehicle ? 'reschedule.boxesReturn' : 'reschedule.noAttempt',
      )}
    />
  );
}
