import {getCoordinates, type Shipment, type Stop} from '@tramo/domain';
import {Platform} from 'react-native';
import {useAction} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useDevice} from '@/shared/services/AppServices';

interface StopActions {
  navigateToStop: (stop: Stop) => void;
  callRecipient: (stop: Stop) => void;
  openProof: (stop: Stop) => void;
}

/** Prefers coordinates, because the address text would lose a manual correction. */
function buildDirectionsUrl(shipment: Shipment): string {
  const point = getCoordinates(shipment);
  const destination = point
    ? `${point.lat.toFixed(6)},${point.lng.toFixed(6)}`
    : encodeURIComponent(shipment.addressText);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:0,0?q=${destination}`;
}

export function useStopActions(): StopActions {
  const navigation = useAppNavigation();
  const {links} = useDevice();
  const {mutate: openUrl} = useAction((url: string) => links.openUrl(url));

  return {
    navigateToStop: stop => openUrl(buildDirectionsUrl(stop.shipment)),
    callRecipient: stop =>
      openUrl(`tel:${stop.shipment.phone.replace(/[^\d+]/g, '')}`),
    openProof: stop => navigation.navigate('StopProof', {stopId: stop.id}),
  };
}
