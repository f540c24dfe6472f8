import {listPinGroups, type Shipment} from '@tramo/domain';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';

/** Returns a function that opens the correction of `shipments`, with one step per building. */
export function useCorrectionOpener(): (
  shipments: Shipment[],
  routeId?: string,
) => void {
  const navigation = useAppNavigation();
  const {country} = useCompany();
  return (shipments, routeId) =>
    navigation.navigate('CorrectLocation', {
      pins: listPinGroups(shipments, country),
      routeId,
    });
}
