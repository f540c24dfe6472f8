import {
  newShipmentChargeSchema,
  rateEndpoints,
  routeEndpoints,
  shipmentChargeEndpoints,
  type NewShipmentCharge,
  type ShipmentDetail,
} from '@tramo/domain';
import {useWatch} from 'react-hook-form';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useCompany} from '@/shared/services/SessionContext';

export function useChargeForm({
  id,
  clientId,
  route,
}: ShipmentDetail): ApiForm<NewShipmentCharge> & {currency: string} {
  const company = useCompany();
  const exitScreen = useScreenExit();
  const {data: parties} = useApiQuery(rateEndpoints.listParties, {});
  const form = useApiForm({
    schema: newShipmentChargeSchema,
    defaultValues: {partyType: 'client', label: '', amount: ''},
    endpoint: shipmentChargeEndpoints.create,
    buildRequest: body => ({params: {id}, body}),
    onSuccess: () => exitScreen(),
  });

  const partyType = useWatch({control: form.control, name: 'partyType'});
  const {data: driverRoute} = useApiQuery(
    routeEndpoints.get,
    {params: {id: route?.id ?? ''}},
    {enabled: partyType === 'driver' && route !== null},
  );
  const partyId = partyType === 'client' ? clientId : driverRoute?.driverId;
  const party = parties?.items.find(item => item.partyId === partyId);
  return {...form, currency: party?.currency ?? company.currency};
}
