import type {UnloadedBox} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {Banner} from '@/shared/ui/Banner';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {LeaveBehind} from '../model/useLeaveBehind';

interface LeaveBehindSheetProps {
  leaveBehind: LeaveBehind;
  missingBoxes: UnloadedBox[];
}

export function LeaveBehindSheet({
  leaveBehind: {sheet, box, isSaving, leaveStopBehind},
  missingBoxes,
}: LeaveBehindSheetProps): ReactElement | null {
  const {t} = useTranslation();
  if (!box) {
    return null;
  }
  const missingBoxCount = missingBoxes.filter(
    ({stopId}) => stopId === box.stopId,
  ).length;
  const isPartlyLoaded = missingBoxCount > 0 && missingBoxCount < box.boxCount;

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('loadAudit.leaveBehindTitle', {seq: box.seq})}
      message={t('loadAudit.leaveBehindMessage', {name: getShipmentTitle(box)})}
      cancelLabel={t('loadAudit.keepLooking')}
      confirmButton={{
        variant: 'danger',
        icon: 'package-variant-closed-remove',
        label: t('loadAudit.leaveBehind'),
        isBusy: isSaving,
        onPress: () => leaveStopBehind(box.stopId),
      }}>
      {isPartlyLoaded && (
        <Banner
          tone="warning"
          icon="dolly"
          title={t('loadAudit.unloadOtherBoxes', {
            count: box.boxCount - missingBoxCount,
          })}
        />
      )}
    </ConfirmSheet>
  );
}
