import type {WebhookDelivery} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import type {Appearance} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

type ShownStatus = WebhookDelivery['status'] | 'retrying';

const STATUS_APPEARANCE: Record<ShownStatus, Appearance> = {
  pending: {tone: 'brand', icon: 'clock-outline'},
  retrying: {tone: 'warning', icon: 'clock-alert-outline'},
  succeeded: {tone: 'success', icon: 'check-circle-outline'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
};

const EVENT_LABEL_KEYS = {
  'shipment.received': 'webhooks.event.received',
  'shipment.out': 'webhooks.event.out',
  'shipment.delivered': 'webhooks.event.delivered',
  'shipment.failed': 'webhooks.event.failed',
  'shipment.picked': 'webhooks.event.picked',
  'shipment.canceled': 'webhooks.event.canceled',
  'shipment.proof_voided': 'webhooks.event.proof_voided',
  'shipment.removed': 'webhooks.event.removed',
  'webhook.test': 'webhooks.event.test',
} as const;

interface DeliveryRowProps {
  delivery: WebhookDelivery;
  onResend: () => void;
}

export function DeliveryRow({
  delivery,
  onResend,
}: DeliveryRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {attemptCount, failure, responseStatus, nextAttemptAt} = delivery;
  const status = failure && nextAttemptAt ? 'retrying' : delivery.status;
  const {icon, tone} = STATUS_APPEARANCE[status];

  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color={tone} />
      <Column accessible fill>
        <AppText weight="medium">
          {joinDetails(
            delivery.trackingCode,
            t(EVENT_LABEL_KEYS[delivery.type]),
          )}
        </AppText>
        <AppText size="small" color="muted">
          {formatDateTime(delivery.createdAt)}
        </AppText>
        <AppText size="small" color={tone}>
          {joinDetails(
            t(`webhooks.status.${status}`),
            attemptCount > 1 && t('webhooks.attempts', {count: attemptCount}),
          )}
        </AppText>
        {failure && (
          <AppText size="small">
            {t(`webhooks.failure.${failure}`, {responseStatus})}
          </AppText>
        )}
        {failure && nextAttemptAt && (
          <AppText size="small" color="muted">
            {t('webhooks.nextAttempt', {time: formatDateTime(nextAttemptAt)})}
          </AppText>
        )}
      </Column>
      {status !== 'pending' && (
        <Button
          variant="text"
          label={t('webhooks.resend')}
          onPress={onResend}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingStart: SPACING.lg, paddingVertical: SPACING.md},
});
