import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useWebhooks} from '../model/useWebhooks';

export function WebhookListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useWebhooks();

  return (
    <Screen
      title={t('webhooks.title')}
      footer={
        <Button
          icon="plus"
          label={t('webhooks.add')}
          onPress={() => navigation.navigate('WebhookForm')}
        />
      }>
      <PagedList
        query={query}
        renderItem={webhook => (
          <ListRow
            title={webhook.clientName}
            subtitle={webhook.url}
            leading={<Icon name="webhook" color="brand" />}
            trailing={
              webhook.isFailing ? (
                <Badge tone="danger" label={t('webhooks.failing')} />
              ) : (
                <Icon name="chevron-right" />
              )
            }
            onPress={() => navigation.navigate('WebhookDetail', {webhook})}
          />
        )}
        emptyState={
          <EmptyState
            icon="webhook"
            title={t('webhooks.emptyTitle')}
            message={t('webhooks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
