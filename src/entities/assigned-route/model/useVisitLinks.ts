import {getCoordinates, type LatLng} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {formatFullAddress} from '@/entities/location/model/formatFullAddress';
import {useDevice} from '@/shared/services/AppServices';
import {useCompany, useSession} from '@/shared/services/SessionContext';
import {usePreference} from '@/shared/services/storeHooks';
import {useUrlOpener} from '@/shared/services/useUrlOpener';
import {buildDirectionsUrl} from './visitLinks';
import type {Visit} from './visits';

interface VisitLinks {
  /** Prefers the coordinates, because the address would lose a manual correction. */
  navigateToPin: () => void;
  navigateToAddress: () => void;
  onMyWayText: string;
}

/** Returns the actions that open the phone's map app, and the message for the recipient. */
export function useVisitLinks({
  firstStop: {shipment, trackingUrl},
}: Visit): VisitLinks {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {user} = useSession();
  const company = useCompany();
  const [mapApp] = usePreference('mapApp');
  const openUrl = useUrlOpener();
  const address = formatFullAddress(shipment);
  const greeting = t(`visit.onMyWay.${shipment.type}`, {
    driver: user.name,
    company: company.name,
    address: shipment.addressText,
  });

  function openDirections(destination: LatLng | string): void {
    links
      .openUrl(buildDirectionsUrl(mapApp, destination))
      .catch(() => openUrl(buildDirectionsUrl('google', destination)));
  }

  return {
    navigateToPin: () => openDirections(getCoordinates(shipment) ?? address),
    navigateToAddress: () => openDirections(address),
    onMyWayText: trackingUrl
      ? `${greeting} ${t('trackingLink.invitation', {url: trackingUrl})}`
      : greeting,
  };
}
