import {failureReasonEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {useRecordForm} from '../model/useRecordForm';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';

export function FailureReasonFormScreen({
  route,
}: ScreenProps<'FailureReasonForm'>): ReactElement {
  const {t} = useTranslation();
  const {reason} = route.params;
  const form = useRecordForm({
    endpoints: failureReasonEndpoints,
    record: reason,
    schema: failureReasonEndpoints.create.body,
    defaultValues: reason ?? {label: ''},
  });

  return (
    <RecordFormScreen
      kind="failureReason"
      recordName={reason?.label}
      form={form}
      readOnlyContent={
        <ReadOnlyField
          label={t('records.failureReason.label')}
          value={reason?.label}
        />
      }>
      <FormCard>
        <FormTextField
          control={form.control}
          name="label"
          label={t('records.failureReason.label')}
          hint={t('records.failureReason.labelHint')}
        />
        {reason && (
          <FormSwitch
            control={form.control}
            name="active"
            label={t('records.failureReason.active')}
            hint={t('records.failureReason.activeHint')}
          />
        )}
      </FormCard>
    </RecordFormScreen>
  );
}
