import {getElement, type Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';

interface StopPickerSheetProps extends SheetProps {
  stops: Stop[];
  currentStopId?: string | null;
  onPick: (stop: Stop, index: number) => void;
}

export function StopPickerSheet({
  stops,
  currentStopId,
  onPick,
  ...sheetProps
}: StopPickerSheetProps): ReactElement {
  const {t} = useTranslation();

  function pickStop(stopId: string): void {
    const index = stops.findIndex(stop => stop.id === stopId);
    onPick(getElement(stops, index), index);
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={stops.map(({id, seq, shipment}) => ({
        value: id,
        label: `${seq}. ${getShipmentTitle(shipment)}`,
        description: shipment.addressText,
        trailing: t(`precision.${shipment.precision}`),
      }))}
      value={currentStopId}
      onChange={pickStop}
    />
  );
}
