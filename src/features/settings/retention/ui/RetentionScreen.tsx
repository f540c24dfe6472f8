import type {RetentionPolicy} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {FormCard} from '@/shared/ui/FormCard';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useRetentionForm, useRetentionPolicy} from '../model/useRetentionForm';
import {ExpiredDataCard} from './ExpiredDataCard';
import {PreviewSections} from './PreviewSections';
import {RetentionPeriodField} from './RetentionPeriodField';

function RetentionFormScreen({
  savedPolicy,
}: {
  savedPolicy: RetentionPolicy;
}): ReactElement {
  const {t} = useTranslation();
  const form = useRetentionForm(savedPolicy);
  const {policy, changePolicy, preview, confirmSheet, isSaving} = form;

  return (
    <Screen
      title={t('retention.title')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!form.canSave}
          isBusy={isSaving}
          onPress={form.requestSave}
        />
      }>
      <ScrollBody>
        <FormCard>
          <RetentionPeriodField
            icon="image-outline"
            label={t('activity.field.mediaRetentionMonths')}
            hint={t('retention.mediaHint')}
            monthCount={policy.mediaRetentionMonths}
            onChange={mediaRetentionMonths =>
              changePolicy({mediaRetentionMonths})
            }
          />
          <RetentionPeriodField
            icon="account-outline"
            label={t('activity.field.recipientRetentionMonths')}
            hint={t('retention.recipientHint')}
            monthCount={policy.recipientRetentionMonths}
            onChange={recipientRetentionMonths =>
              changePolicy({recipientRetentionMonths})
            }
          />
        </FormCard>
        <QueryView query={preview}>
          {data => <PreviewSections {...data} />}
        </QueryView>
        <AppText size="small" color="muted">
          {t('retention.note')}
        </AppText>
      </ScrollBody>
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('retention.confirmTitle')}
        message={t('retention.confirmMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('retention.confirm'),
          isBusy: isSaving,
          onPress: form.savePolicy,
        }}>
        {preview.data && <ExpiredDataCard {...preview.data} />}
      </ConfirmSheet>
      <DiscardGuard isDirty={form.isDirty} isSaving={isSaving} />
    </Screen>
  );
}

export function RetentionScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryScreen title={t('retention.title')} query={useRetentionPolicy()}>
      {policy => <RetentionFormScreen savedPolicy={policy} />}
    </QueryScreen>
  );
}
