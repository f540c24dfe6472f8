import type {ApiKey} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useApiKeys} from '../model/useApiKeys';

export function ApiKeyListScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const navigation = useAppNavigation();
  const {query, selectedKey, confirmation, askToRevoke, revokeKey, isRevoking} =
    useApiKeys();

  function renderKey(apiKey: ApiKey): ReactElement {
    const {name, clientName, lastUsedAt} = apiKey;
    const lastUse = lastUsedAt
      ? t('apiKeys.lastUsed', {time: formatDateTime(lastUsedAt)})
      : t('apiKeys.neverUsed');
    return (
      <ListRow
        title={name}
        subtitle={`${clientName}\n${lastUse}`}
        leading={<Icon name="key-outline" color="brand" />}
        trailing={
          <AppText size="small" weight="medium" color="danger">
            {t('apiKeys.revoke')}
          </AppText>
        }
        onPress={() => askToRevoke(apiKey)}
      />
    );
  }

  return (
    <Screen
      title={t('apiKeys.title')}
      footer={
        <Button
          icon="plus"
          label={t('apiKeys.add')}
          onPress={() => navigation.navigate('ApiKeyForm')}
        />
      }>
      <PagedList
        query={query}
        renderItem={renderKey}
        emptyState={
          <EmptyState
            icon="key-outline"
            title={t('apiKeys.emptyTitle')}
            message={t('apiKeys.emptyMessage')}
          />
        }
      />
      {selectedKey && (
        <ConfirmSheet
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
          title={t('apiKeys.revokeTitle', {name: selectedKey.name})}
          message={t('apiKeys.revokeMessage', {
            clientName: selectedKey.clientName,
          })}
          confirmButton={{
            variant: 'danger',
            label: t('apiKeys.revoke'),
            isBusy: isRevoking,
            onPress: () => revokeKey(selectedKey),
          }}
        />
      )}
    </Screen>
  );
}
