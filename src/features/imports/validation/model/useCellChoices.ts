import {useTranslation} from 'react-i18next';
import {
  useInstructions,
  useZones,
} from '@/entities/company/model/settingsLists';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import type {Option} from '@/shared/ui/OptionSheet';

export type ChoiceField = 'type' | 'zone' | 'instruction';

export function useCellChoices(field: ChoiceField): Option<string>[] {
  const {t} = useTranslation();
  const zones = useZones(field === 'zone');
  const instructions = useInstructions(field === 'instruction');
  if (field === 'type') {
    return listShipmentTypeOptions(t);
  }
  const names =
    field === 'zone'
      ? zones.data?.filter(({active}) => active).map(({name}) => name)
      : instructions.data?.filter(({active}) => active).map(({label}) => label);
  return [...new Set(names)].map(name => ({value: name, label: name}));
}
