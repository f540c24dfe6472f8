import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Field, FieldError} from '@/shared/ui/Field';
import {FormCard} from '@/shared/ui/FormCard';
import {FormScreen} from '@/shared/ui/FormScreen';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import type {FormSubmission} from '../model/useSettingsForm';

export interface SettingsFormScreenProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  form: FormSubmission & {isRemoving?: boolean};
  /** Replaces the fields for a role that may read the settings but not change them. */
  readOnlyContent: ReactNode;
  children: ReactNode;
}

export function ReadOnlyField({
  label,
  value,
}: {
  label: string;
  value: string | undefined;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Field label={label}>
      <AppText selectable color={value ? 'text' : 'muted'}>
        {value || t('records.notSet')}
      </AppText>
    </Field>
  );
}

export function SettingsFormScreen({
  form,
  readOnlyContent,
  ...screenProps
}: SettingsFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const canEdit = usePermission('editSettings');
  const {isDirty, isSaving, isRemoving = false, hasErrors, submitForm} = form;

  if (!canEdit) {
    return (
      <Screen title={screenProps.title} subtitle={screenProps.subtitle}>
        <ScrollBody>
          <FormCard>{readOnlyContent}</FormCard>
          <Banner
            tone="neutral"
            icon="lock-outline"
            title={t('records.readOnly')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      {...screenProps}
      isDirty={isDirty}
      isSaving={isSaving || isRemoving}
      footer={
        <>
          {hasErrors && <FieldError message={t('records.checkFields')} />}
          <Button
            label={t('common.save')}
            isBusy={isSaving}
            onPress={submitForm}
          />
        </>
      }
    />
  );
}
