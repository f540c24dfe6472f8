import {clientEndpoints, userEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListQuery} from '@/shared/api/queryHooks';
import {translateError} from '@/shared/i18n/translateError';
import type {PickerFieldProps} from '@/shared/ui/PickerField';
import type {QueryState} from '@/shared/ui/QueryView';
import {SelectField} from '@/shared/ui/SelectField';

interface PartyFieldProps extends Partial<PickerFieldProps> {
  value: string | null;
  onChange: (partyId: string) => void;
}

interface PartySelectProps extends PartyFieldProps {
  label: string;
  query: QueryState<{id: string; name: string; active: boolean}[]>;
  emptyMessage: string;
}

function PartySelect({
  query: {data: parties, error},
  emptyMessage,
  ...fieldProps
}: PartySelectProps): ReactElement {
  const {t} = useTranslation();
  const options = (parties ?? [])
    .filter(party => party.active || party.id === fieldProps.value)
    .map(party => ({value: party.id, label: party.name}));
  const pendingMessage = error ? translateError(t, error) : t('common.loading');
  return (
    <SelectField
      {...fieldProps}
      options={options}
      emptyMessage={parties ? emptyMessage : pendingMessage}
    />
  );
}

export function ClientField(props: PartyFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useListQuery(clientEndpoints.list, {query: {}});
  return (
    <PartySelect
      label={t('party.client')}
      icon="domain"
      emptyMessage={t('party.noClients')}
      query={query}
      {...props}
    />
  );
}

export function DriverField(props: PartyFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useListQuery(userEndpoints.list, {query: {role: 'driver'}});
  return (
    <PartySelect
      label={t('party.driver')}
      icon="account-outline"
      emptyMessage={t('party.noDrivers')}
      query={query}
      {...props}
    />
  );
}
