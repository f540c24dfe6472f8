import type {Shipment, ShipmentState} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {MonthCalendar} from '@/shared/ui/MonthCalendar';
import {Sheet, type SheetProps} from '@/shared/ui/Sheet';
import {useRescheduling} from '../model/useRescheduling';

const ON_ROUTE_STATES: ShipmentState[] = ['routed', 'loaded', 'out'];

interface RescheduleSheetProps extends SheetProps {
  shipment: Pick<Shipment, 'id' | 'trackingCode' | 'type' | 'state'>;
  /** Runs after the sheet has closed. */
  onRescheduled?: () => void;
}

export function RescheduleSheet({
  shipment: {id, trackingCode, type, state},
  onRescheduled,
  ...sheetProps
}: RescheduleSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {serviceDate, ...rescheduling} = useRescheduling(id, () => {
    sheetProps.onClose();
    onRescheduled?.();
  });
  const isOnVehicle = type === 'delivery' && state !== 'routed';

  return (
    <Sheet {...sheetProps} title={t('reschedule.title', {trackingCode})}>
      <MonthCalendar
        firstDate={serviceDate}
        lastDate={serviceDate}
        minDate={rescheduling.minDate}
        onSelect={rescheduling.setServiceDate}
      />
      {ON_ROUTE_STATES.includes(state) && (
        <Banner
          tone="warning"
          icon="map-marker-remove-outline"
          title={t('reschedule.leavesRoute')}
          message={t(
            isOnVehicle ? 'reschedule.boxesReturn' : 'reschedule.noAttempt',
          )}
        />
      )}
      <Button
        icon="calendar-arrow-right"
        label={t('reschedule.confirm', {date: formatShortDate(serviceDate)})}
        isBusy={rescheduling.isSaving}
        onPress={rescheduling.rescheduleShipment}
      />
    </Sheet>
  );
}
