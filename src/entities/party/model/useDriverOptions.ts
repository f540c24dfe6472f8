import {userEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useListQuery} from '@/shared/api/queryHooks';
import {translateError} from '@/shared/i18n/translateError';
import type {Option} from '@/shared/ui/OptionSheet';

/** Returns the active drivers as the props of an `OptionSheet`. */
export function useDriverOptions(enabled = true): {
  options: Option<string>[];
  emptyMessage: string;
} {
  const {t} = useTranslation();
  const {data: drivers, error} = useListQuery(
    userEndpoints.list,
    {query: {role: 'driver'}},
    {enabled},
  );
  const pendingMessage = error ? translateError(t, error) : t('common.loading');
  return {
    options: (drivers ?? [])
      .filter(driver => driver.active)
      .map(driver => ({value: driver.id, label: driver.name})),
    emptyMessage: drivers ? t('party.noDrivers') : pendingMessage,
  };
}
