import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {MonthCalendar} from '@/shared/ui/MonthCalendar';
import {Sheet, type SheetProps} from '@/shared/ui/Sheet';
import {useRescheduling} from '../model/useRescheduling';
import {RescheduleNotice} from './RescheduleNotice';

interface RescheduleSheetProps extends SheetProps {
  shipment: Pick<Shipment, 'id' | 'trackingCode' | 'type' | 'state'>;
  /** Runs after the sheet has closed. */
  onRescheduled?: () => void;
}

export function RescheduleSheet({
  shipment,
  onRescheduled,
  ...sheetProps
}: RescheduleSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {serviceDate, ...rescheduling} = useRescheduling(shipment.id, () => {
    sheetProps.onClose();
    onRescheduled?.();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('reschedule.title', {trackingCode: shipment.trackingCode})}>
      <MonthCalendar
        firstDate={serviceDate}
        lastDate={serviceDate}
        minDate={rescheduling.minDate}
        onSelect={rescheduling.setServiceDate}
      />
      <RescheduleNotice shipment={shipment} />
      <Button
        icon="calendar-arrow-right"
        label={t('reschedule.confirm', {date: formatShortDate(serviceDate)})}
        isBusy={rescheduling.isSaving}
        onPress={rescheduling.rescheduleShipment}
      />
    </Sheet>
  );
}
