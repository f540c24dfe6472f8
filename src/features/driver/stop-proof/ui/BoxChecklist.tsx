import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {CollectedBox} from '@/shared/offline/createDraftStorage';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import type {PickupBoxes} from '../model/usePickupBoxes';

interface BoxChecklistProps {
  stop: Stop;
  collectedBoxes: CollectedBox[];
  pickup: PickupBoxes;
}

export function BoxChecklist({
  stop,
  collectedBoxes,
  pickup,
}: BoxChecklistProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const extraBoxes = collectedBoxes.filter(
    ({stopId, boxId}) => stopId === stop.id && boxId === null,
  );

  return (
    <RowCard>
      {stop.shipment.boxes.map(box => {
        const collectedBox = pickup.findCollectedBox(box);
        const hasOtherCode = collectedBox && collectedBox.code !== box.barcode;
        return (
          <ListRow
            key={box.id}
            title={box.barcode}
            subtitle={
              hasOtherCode
                ? (collectedBox.code ?? t('pickupStop.unlabeled'))
                : undefined
            }
            trailing={joinDetails(
              t('shipment.boxNumber', {number: box.number}),
              collectedBox && formatTime(collectedBox.collectedAt),
            )}
            selection={{role: 'checkbox', isChecked: Boolean(collectedBox)}}
            onPress={() =>
              collectedBox
                ? pickup.removeBox(collectedBox)
                : pickup.addUnlabeledBox(stop, box)
            }
          />
        );
      })}
      {extraBoxes.map((extraBox, index) => (
        <ListRow
          key={index}
          title={t('pickupStop.extraBox')}
          subtitle={extraBox.code ?? t('pickupStop.unlabeled')}
          trailing={formatTime(extraBox.collectedAt)}
          selection={{role: 'checkbox', isChecked: true}}
          onPress={() => pickup.removeBox(extraBox)}
        />
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('pickupStop.addExtraBox')}
        onPress={() => pickup.addUnlabeledBox(stop, null)}
      />
    </RowCard>
  );
}
