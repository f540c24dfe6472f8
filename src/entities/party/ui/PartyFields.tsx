import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClients, useDrivers} from '@/entities/company/model/settingsLists';
import {
  RecordField,
  type RecordFieldProps,
} from '@/entities/company/ui/RecordField';
import {useDriverWorkloads} from '../model/useDriverWorkloads';

export function ClientField(props: RecordFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useClients();
  return (
    <RecordField
      label={t('party.client')}
      placeholder={t('party.chooseClient')}
      icon="domain"
      emptyMessage={t('party.noClients')}
      query={query}
      describeRecord={client => ({label: client.name})}
      {...props}
    />
  );
}

/** Lists each driver with the work that they hold on `date`, or else today. */
export function DriverField({
  date,
  ...props
}: RecordFieldProps & {date?: string}): ReactElement {
  const {t} = useTranslation();
  const query = useDrivers();
  const {describeWorkload} = useDriverWorkloads({date});
  return (
    <RecordField
      label={t('party.driver')}
      icon="account-outline"
      emptyMessage={t('party.noDrivers')}
      query={query}
      describeRecord={driver => ({
        label: driver.name,
        description: describeWorkload(driver.id),
      })}
      {...props}
    />
  );
}
