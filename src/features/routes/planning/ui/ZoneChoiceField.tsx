import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {PickerField} from '@/shared/ui/PickerField';
import {Sheet} from '@/shared/ui/Sheet';
import type {ZoneChoices} from '../model/useZoneChoices';

export function ZoneChoiceField({zones}: {zones: ZoneChoices}): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {zoneIds} = zones;

  return (
    <>
      <PickerField
        hideLabel
        label={t('planRoutes.zones')}
        valueText={
          zoneIds
            ? t('planRoutes.zoneCount', {count: zoneIds.length})
            : t('planRoutes.allZones')
        }
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('planRoutes.zones')}>
        <RowCard>
          <ListRow
            title={t('planRoutes.allZones')}
            selection={{role: 'checkbox', isChecked: !zoneIds}}
            onPress={zones.clearZones}
          />
          {zones.choices.map(choice => (
            <ListRow
              key={choice.zoneId}
              title={choice.zoneName ?? t('shipment.noZone')}
              trailing={t('counts.stops', {count: choice.stopCount})}
              selection={{role: 'checkbox', isChecked: choice.isChecked}}
              onPress={() => zones.toggleZone(choice)}
            />
          ))}
        </RowCard>
        <Button
          label={t('transfer.continue', {count: zones.stopCount})}
          onPress={sheet.close}
        />
      </Sheet>
    </>
  );
}
