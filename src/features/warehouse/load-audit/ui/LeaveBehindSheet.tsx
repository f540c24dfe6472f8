import type {UnloadedBox} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import type {LeaveBehind} from '../model/useLeaveBehind';

interface LeaveBehindSheetProps {
  leaveBehind: LeaveBehind;
  missingBoxes: UnloadedBox[];
}

export function LeaveBehindSheet({
  leaveBehind: {
    sheet,
    box,
    missingBoxIds,
    isSaving,
    toggleBox,
    leaveStopBehind,
  },
  missingBoxes,
}: LeaveBehindSheetProps): ReactElement | null {
  const {t} = useTranslation();
  if (!box) {
    return null;
  }
  const stopBoxes = missingBoxes.filter(({stopId}) => stopId === box.stopId);
  const isPartlyLoaded =
    stopBoxes.length > 0 && stopBoxes.length < box.boxCount;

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
        disabled: missingBoxIds.length === 0,
        onPress: () => leaveStopBehind(box.stopId),
      }}>
      {stopBoxes.length > 1 && (
        <Section title={t('loadAudit.missingBoxesQuestion')}>
          <RowCard>
            {stopBoxes.map(({id, barcode, number, boxCount}) => (
              <ListRow
                key={id}
                title={barcode}
                trailing={t('shipment.boxOfTotal', {number, total: boxCount})}
                selection={{
                  role: 'checkbox',
                  isChecked: missingBoxIds.includes(id),
                }}
                onPress={() => toggleBox(id)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {isPartlyLoaded && (
        <Banner
          tone="warning"
          icon="dolly"
          title={t('loadAudit.unloadOtherBoxes', {
            count: box.boxCount - stopBoxes.length,
          })}
        />
      )}
    </ConfirmSheet>
  );
}
