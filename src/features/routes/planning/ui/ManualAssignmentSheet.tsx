import {
  MAX_PENDING_STOP_COUNT,
  type RoutePlan,
  type UnassignedStop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {Banner} from '@/shared/ui/Banner';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {OptionList} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useManualAssignment} from '../model/useManualAssignment';

interface ManualAssignmentSheetProps extends SheetProps {
  plan: RoutePlan;
  stop: UnassignedStop;
}

export function ManualAssignmentSheet({
  plan,
  stop,
  ...sheetProps
}: ManualAssignmentSheetProps): ReactElement {
  const {t} = useTranslation();
  const {driverOptions, driverId, setDriverId, addStop, isAdding} =
    useManualAssignment(plan, sheetProps.onClose);

  return (
    <ConfirmSheet
      {...sheetProps}
      title={getShipmentTitle(stop)}
      message={stop.addressText}
      confirmButton={{
        label: t('unassigned.addAnyway'),
        disabled: !driverId,
        isBusy: isAdding,
        onPress: () => addStop(stop.shipmentId),
      }}>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t(`unassigned.reasons.${stop.reason}`)}
        message={t(`unassigned.warnings.${stop.reason}`)}
      />
      <OptionList
        options={driverOptions}
        value={driverId}
        onChange={setDriverId}
        emptyMessage={t('errors.too_many_stops', {
          limit: MAX_PENDING_STOP_COUNT,
        })}
      />
    </ConfirmSheet>
  );
}
