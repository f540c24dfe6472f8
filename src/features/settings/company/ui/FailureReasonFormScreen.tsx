import {failureReasonEndpoints, NEXT_STEPS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {useRecordForm} from '../model/useRecordForm';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';

export function FailureReasonFormScreen({
  route,
}: ScreenProps<'FailureReasonForm'>): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const storedReason = route.params.reason;
  const reason = storedReason && {
    ...storedReason,
    label: formatFailureReason(storedReason.label),
  };
  const form = useRecordForm({
    endpoints: failureReasonEndpoints,
    record: reason,
    schema: failureReasonEndpoints.create.body,
    defaultValues: reason ?? {label: '', nextStep: 'retry'},
  });

  return (
    <RecordFormScreen
      kind="failureReason"
      recordName={reason?.label}
      form={form}
      readOnlyContent={
        <>
          <ReadOnlyField
            label={t('records.failureReason.label')}
            value={reason?.label}
          />
          <ReadOnlyField
            label={t('nextStep.label')}
            value={reason && t(`nextStep.${reason.nextStep}.name`)}
          />
        </>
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
      <Section title={t('nextStep.label')}>
        <FormField control={form.control} name="nextStep">
          {({value, onChange}) => (
            <OptionList
              options={NEXT_STEPS.map(nextStep => ({
                value: nextStep,
                label: t(`nextStep.${nextStep}.name`),
                description: t(`nextStep.${nextStep}.description`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Section>
    </RecordFormScreen>
  );
}
