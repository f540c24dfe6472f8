import {clientEndpoints, userEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  RecordField,
  type RecordFieldProps,
} from '@/entities/company/ui/RecordField';
import {useListQuery} from '@/shared/api/queryHooks';

export function ClientField(props: RecordFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useListQuery(clientEndpoints.list, {query: {}});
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
  const query = useListQuery(userEndpoints.list, {query: {role: 'driver'}});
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
