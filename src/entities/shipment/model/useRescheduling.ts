import {addDays, shipmentEndpoints} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';

interface Rescheduling {
  minDate: string;
  /** Tomorrow, until the user picks a date. */
  serviceDate: string;
  setServiceDate: (date: string) => void;
  rescheduleShipment: () => void;
  isSaving: boolean;
}

export function useRescheduling(
  shipmentId: string,
  onRescheduled: () => void,
): Rescheduling {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const showToast = useToast();
  const {today} = useCompany();
  const [pickedDate, setServiceDate] = useState<string>();
  const serviceDate = pickedDate ?? addDays(today, 1);
  const {mutate, isPending} = useApiMutation(shipmentEndpoints.reschedule, {
    onSuccess(shipment) {
      showToast(
        t('reschedule.done', {date: formatShortDate(shipment.serviceDate)}),
      );
      onRescheduled();
    },
  });

  return {
    minDate: today,
    serviceDate,
    setServiceDate,
    rescheduleShipment: () =>
      mutate({params: {id: shipmentId}, body: {serviceDate}}),
    isSaving: isPending,
  };
}
