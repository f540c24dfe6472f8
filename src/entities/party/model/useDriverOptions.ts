import {useTranslation} from 'react-i18next';
import {useDrivers} from '@/entities/company/model/settingsLists';
import {getPendingMessage} from '@/shared/lib/getPendingMessage';
import type {Option} from '@/shared/ui/OptionSheet';

/** Returns the active drivers as the props of an `OptionSheet`. */
export function useDriverOptions(enabled = true): {
  options: Option<string>[];
  emptyMessage: string;
} {
  const {t} = useTranslation();
  const query = useDrivers(enabled);
  return {
    options: (query.data ?? [])
      .filter(driver => driver.active)
      .map(driver => ({value: driver.id, label: driver.name})),
    emptyMessage: getPendingMessage(t, query) ?? t('party.noDrivers'),
  };
}
