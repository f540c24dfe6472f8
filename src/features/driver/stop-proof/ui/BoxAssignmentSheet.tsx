import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import type {PickupBoxes} from '../model/usePickupBoxes';

export function BoxAssignmentSheet({
  pickup,
}: {
  pickup: PickupBoxes;
}): ReactElement {
  const {t} = useTranslation();
  const {code = '', isSharedCode, stops = []} = pickup.unassignedScan ?? {};

  return (
    <Sheet
      isOpen={pickup.isAssigning}
      onClose={pickup.cancelAssignment}
      title={t('pickupStop.assignTitle')}
      message={t(
        isSharedCode ? 'pickupStop.sharedCode' : 'pickupStop.unexpectedCode',
        {code},
      )}>
      {stops.map(stop => (
        <RowCard key={stop.id}>
          {stop.shipment.boxes
            .filter(box => !pickup.findCollectedBox(box))
            .map(box => (
              <ListRow
                key={box.id}
                leading={<Icon name="package-variant-closed" color="brand" />}
                title={t('shipment.boxOfTotal', {
                  number: box.number,
                  total: stop.shipment.boxCount,
                })}
                trailing={box.barcode}
                onPress={() => pickup.assignScan(stop, box)}
              />
            ))}
          <ListRow
            leading={<Icon name="plus" color="brand" />}
            title={t('pickupStop.extraBox')}
            trailing={stop.shipment.trackingCode}
            onPress={() => pickup.assignScan(stop, null)}
          />
        </RowCard>
      ))}
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={pickup.cancelAssignment}
      />
    </Sheet>
  );
}
