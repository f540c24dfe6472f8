import {canWriteOffBox, type Box, type ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WriteOffButton} from '@/entities/shipment/ui/WriteOffButton';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission} from '@/shared/services/storeHooks';
import type {Tone} from '@/shared/theme/palettes';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {useBoxReceipt} from '../model/useBoxReceipt';

const INITIAL_BOX_COUNT = 10;

const BOX_STATE_TONES: Record<Box['state'], Tone> = {
  expected: 'neutral',
  in_warehouse: 'violet',
  on_vehicle: 'brand',
  delivered: 'success',
  missing: 'danger',
  handed_over: 'success',
  relabeled: 'neutral',
  written_off: 'neutral',
};

/** A collected box can arrive with no label to scan, so it is received here and gets one. */
function ReceiveBoxButton({box}: {box: Box}): ReactElement {
  const {t} = useTranslation();
  const {receiveBox, isReceiving} = useBoxReceipt(box);
  return (
    <Button
      variant="soft"
      label={t('shipmentDetail.receiveBox')}
      isBusy={isReceiving}
      onPress={receiveBox}
    />
  );
}

export function BoxesSection({
  shipment: {type, state, boxes, boxCount, volumeFt3},
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMeasure} = useFormatters();
  const canWriteOff = usePermission('resolveReview');
  const fullList = useDisclosure();
  const visibleBoxes = fullList.isOpen
    ? boxes
    : boxes.slice(0, INITIAL_BOX_COUNT);

  return (
    <Section
      title={t('shipmentField.boxCount')}
      detail={
        volumeFt3 > 0 ? formatMeasure('volumeFt3', volumeFt3) : undefined
      }>
      <RowCard>
        {visibleBoxes.map(box => (
          <ListRow
            key={box.id}
            title={box.barcode}
            subtitle={joinDetails(
              t('shipment.boxOfTotal', {
                number: box.number,
                total: boxCount,
              }),
              box.holder !== null &&
                t('shipment.withDriver', {name: box.holder.driverName}),
            )}
            trailing={
              type === 'pickup' && box.state === 'on_vehicle' ? (
                <ReceiveBoxButton box={box} />
              ) : (
                <Badge
                  tone={BOX_STATE_TONES[box.state]}
                  label={t(`boxState.${box.state}`)}
                />
              )
            }
          />
        ))}
        {visibleBoxes.length < boxes.length && (
          <Button
            variant="text"
            label={t('shipmentDetail.showAllBoxes')}
            onPress={fullList.open}
          />
        )}
      </RowCard>
      {visibleBoxes
        .filter(box => canWriteOff && canWriteOffBox(box, {type, state}))
        .map(box => (
          <WriteOffButton key={box.id} box={box} />
        ))}
    </Section>
  );
}
