import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClients, useDrivers} from '@/entities/company/model/settingsLists';
import {
  RecordField,
  type RecordFieldProps,
} from '@/entities/company/ui/RecordField';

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

export function DriverField(props: RecordFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useDrivers();
  return (
    <RecordField
      label={t('party.driver')}
      icon="account-outline"
      emptyMessage={t('party.noDrivers')}
      query={query}
      describeRecord={driver => ({label: driver.name})}
      {...props}
    />
  );
}
