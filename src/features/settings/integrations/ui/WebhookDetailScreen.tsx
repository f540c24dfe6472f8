import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {useWebhookDetail} from '../model/useWebhookDetail';
import {DeliveryRow} from './DeliveryRow';

export function WebhookDetailScreen({
  route,
}: ScreenProps<'WebhookDetail'>): ReactElement {
  const {t} = useTranslation();
  const {id, clientName, url} = route.params.webhook;
  const detail = useWebhookDetail(id);
  const confirmation = useDisclosure();

  return (
    <Screen
      title={t('activity.type.webhook')}
      subtitle={clientName}
      headerRight={
        <IconButton
          variant="header"
          icon="trash-can-outline"
          label={t('webhooks.delete')}
          onPress={confirmation.open}
        />
      }
      footer={
        <Button
          icon="send-outline"
          label={t('webhooks.sendTest')}
          isBusy={detail.isSendingTest}
          onPress={detail.sendTest}
        />
      }>
      <PagedList
        query={detail.deliveriesQuery}
        header={
          <>
            <Card>
              <AppText selectable>{url}</AppText>
            </Card>
            <Section title={t('webhooks.deliveries')} />
          </>
        }
        renderItem={delivery => (
          <DeliveryRow
            delivery={delivery}
            onResend={() => detail.resendDelivery(delivery)}
          />
        )}
        emptyState={
          <EmptyState
            icon="webhook"
            title={t('webhooks.noDeliveriesTitle')}
            message={t('webhooks.noDeliveriesMessage')}
          />
        }
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('webhooks.deleteTitle')}
        message={t('webhooks.deleteMessage', {clientName})}
        confirmButton={{
          variant: 'danger',
          label: t('common.delete'),
          isBusy: detail.isDeleting,
          onPress: detail.deleteWebhook,
        }}
      />
    </Screen>
  );
}
