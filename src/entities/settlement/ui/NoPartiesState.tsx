import type {PartyType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';

export function NoPartiesState({
  partyType,
}: {
  partyType: PartyType;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="cash-multiple"
      title={t('settlements.noParties')}
      message={t(
        partyType === 'driver' ? 'party.noDrivers' : 'party.noClients',
      )}
      action={{
        label: t('common.openSettings'),
        onPress: () => navigation.popTo('Main', {screen: 'Settings'}),
      }}
    />
  );
}
