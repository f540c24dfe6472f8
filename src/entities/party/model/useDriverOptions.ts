import type {DriverWorkload} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useDrivers} from '@/entities/company/model/settingsLists';
import {getPendingMessage} from '@/shared/lib/getPendingMessage';
import type {Option} from '@/shared/ui/OptionSheet';
import {useDriverWorkloads, type WorkloadOptions} from './useDriverWorkloads';

export interface DriverOptions {
  options: (Option<string> & Pick<DriverWorkload, 'routes'>)[];
  emptyMessage: string;
}

/** Returns the active drivers, each with the work that they already hold, as the props of an `OptionSheet`. */
export function useDriverOptions(options: WorkloadOptions): DriverOptions {
  const {t} = useTranslation();
  const driverQuery = useDrivers(options.enabled);
  const {query, getWorkload, describeWorkload} = useDriverWorkloads(options);
  const drivers = (query.data && driverQuery.data) ?? [];
  return {
    options: drivers
      .filter(driver => driver.active)
      .map(({id, name}) => ({
        value: id,
        label: name,
        description: describeWorkload(id),
        routes: getWorkload(id).routes,
      })),
    emptyMessage:
      getPendingMessage(t, driverQuery) ??
      getPendingMessage(t, query) ??
      t('party.noDrivers'),
  };
}
